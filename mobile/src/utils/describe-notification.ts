import type { Message } from '@liftgate/domain/documents/message';
import type { Notification } from '@liftgate/domain/documents/notification';
import type { User } from '@liftgate/domain/documents/user';

import { i18n } from '../locales/i18n';
import { formatMoney } from './format-number';
import { getFirstName } from './format-text';
import { formatDayAndTime } from './format-time';

const t = i18n.getFixedT(null, 'notificationTexts');

export function getMessageId({ params }: Notification): string | null {
  return typeof params.messageId === 'string' ? params.messageId : null;
}

/** `actor` and `message` are the documents that the notification names, if they are readable. */
export function describeNotification(
  { type, params }: Notification,
  actor: User | null | undefined,
  message: Message | null | undefined,
): { title: string; body: string } {
  const { amountMinor, currency } = params;
  const replace = {
    ...params,
    name: actor?.name ? getFirstName(actor.name) : t('unknownNeighbour'),
    amount: typeof currency === 'string' ? formatMoney(Number(amountMinor), currency) : '',
  };
  return {
    title: t(`${type}.title`, { replace }),
    body: message?.body ?? t(`${type}.body`, { replace }),
  };
}

/** Says which ride the notification is about. Null when it is about none. */
export function describePickup(
  { params }: Notification,
  timeZone: string,
  nowMs: number,
): string | null {
  if (typeof params.scheduledAt !== 'number') return null;
  const time = formatDayAndTime(params.scheduledAt, timeZone, nowMs);
  return i18n.t('pickup', { ns: 'notifications', time });
}

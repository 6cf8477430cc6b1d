import type { Notification } from '@liftgate/domain/documents/notification';
import { toMajorUnits } from '@liftgate/domain/money';
import { NOTIFICATION_RULES } from '@liftgate/domain/notification-rules';
import { DateTime } from 'luxon';

import { translateText } from '../../locales/translate';
import type { MailMessage } from '../../services/mail/mail-service';
import type { Services } from '../../services/services';

async function getFirstName({ database }: Services, userId: string | null) {
  if (userId === null) return undefined;
  return (await database.collection('users').doc(userId).get()).data()?.name.split(' ')[0];
}

function formatAmount({ amountMinor, currency }: Notification['params'], language: string): string {
  if (typeof amountMinor !== 'number' || typeof currency !== 'string') return '';
  const amount = toMajorUnits(amountMinor, currency);
  return amount.toLocaleString(language, { style: 'currency', currency });
}

async function describePickup(
  { database }: Services,
  notification: Notification,
  language: string,
) {
  const { scheduledAt } = notification.params;
  if (typeof scheduledAt !== 'number') return null;
  const membership = (
    await database.collection('memberships').doc(notification.userId).get()
  ).data();
  if (!membership || membership.status === 'left') return null;

  const time = DateTime.fromMillis(scheduledAt, { zone: membership.community.timeZone })
    .setLocale(language)
    .toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY);
  return translateText(language, 'notificationEmail.pickup', { time });
}

/** Returns `null` when the user has switched these emails off or deleted their account. */
export async function composeEmail(
  services: Services,
  notification: Notification,
): Promise<MailMessage | null> {
  const { userId, type, actorId, params } = notification;
  const details = (await services.database.collection('userDetails').doc(userId).get()).data();
  if (!details || details.mutedEmailTopics.includes(NOTIFICATION_RULES[type].topic)) return null;

  const { email, language } = details;
  const values = {
    ...params,
    name: (await getFirstName(services, actorId)) || translateText(language, 'unknownNeighbour'),
    amount: formatAmount(params, language),
  };
  const subject = translateText(language, `${type}.title`, values);
  const paragraphs = [
    subject,
    translateText(language, `${type}.body`, values),
    await describePickup(services, notification, language),
    translateText(language, 'notificationEmail.footer'),
  ];
  return { to: email, subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

import type { Notification } from '@liftgate/domain/documents/notification';
import { HOUR_MS, MINUTE_MS } from '@liftgate/domain/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { readRateLimit } from '../rate-limits/consume-rate-limit';
import { composeEmail } from './compose-email';

type NotificationReference = DocumentReference<Notification, Notification>;

/** Also the delay before a failed email is tried again. */
export const EMAIL_LEASE_MS = 5 * MINUTE_MS;

/** An email about a ride that is long over would only mislead. */
export const MAX_EMAIL_AGE_MS = 6 * HOUR_MS;

/** For each recipient, actor and type, so that a flood of one kind delays no other email. */
export const EMAIL_LIMIT = { name: 'notificationEmails', maxCount: 10, windowMs: HOUR_MS };

function readEmailLimit(
  transaction: Transaction,
  services: Services,
  { userId, actorId, type }: Notification,
) {
  return readRateLimit(
    transaction,
    services,
    EMAIL_LIMIT,
    `${userId}_${actorId ?? 'server'}_${type}`,
  );
}

/** Returns the notification, with its lease in `emailAt`, when this run is the one to email it. */
function claimNotification(services: Services, reference: NotificationReference) {
  return services.database.runTransaction(async (transaction) => {
    const now = services.clock.getTime();
    const notification = await readDocument(transaction, reference);
    if (!notification || notification.emailAt === null || notification.emailAt > now) return null;

    if (notification.read || now - notification.at > MAX_EMAIL_AGE_MS) {
      transaction.update(reference, { emailAt: null });
      return null;
    }

    const { retryAfterMs } = await readEmailLimit(transaction, services, notification);
    const emailAt = now + (retryAfterMs || EMAIL_LEASE_MS);
    transaction.update(reference, { emailAt });
    return retryAfterMs === 0 ? { ...notification, emailAt } : null;
  });
}

async function emailNotification(services: Services, reference: NotificationReference) {
  const claimed = await claimNotification(services, reference);
  if (!claimed) return;

  const email = await composeEmail(services, claimed);
  if (email) await services.mail.sendMail(email);

  // A chat's notification is reused, so a new message may have scheduled another email meanwhile.
  await services.database.runTransaction(async (transaction) => {
    const current = await readDocument(transaction, reference);
    const { recordUse } = await readEmailLimit(transaction, services, claimed);
    if (email) recordUse();
    if (current?.emailAt === claimed.emailAt) transaction.update(reference, { emailAt: null });
  });
}

export function emailUnreadNotifications(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('notifications').where('emailAt', '<=', services.clock.getTime()),
    (snapshot) => emailNotification(services, snapshot.ref),
  );
}

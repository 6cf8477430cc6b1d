import type { Message } from '@liftgate/domain/documents/message';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { createNotification } from '../notifications/write-notification';
import { readRide } from '../rides/read-rides';

/**
 * A chat has one notification for each party, which counts their unread messages. It names the
 * last message by id, so that the text stays behind the chat's own rules.
 */
async function writeMessageNotification(
  transaction: Transaction,
  services: Services,
  { id: messageId, rideId, senderId }: Message,
) {
  const { database, clock } = services;
  const ride = await readRide(transaction, services, rideId);
  const userId = ride && getOtherPartyId(ride, senderId);
  if (!ride || !userId) return;

  const recipient = await readDocument(transaction, database.collection('memberships').doc(userId));
  if (recipient?.status !== 'approved' || recipient.communityId !== ride.communityId) return;

  const reference = database.collection('notifications').doc(`chat_${rideId}_${userId}`);
  const previous = await readDocument(transaction, reference);
  const unread = previous?.read === false ? previous : null;
  const count = Number(unread?.params.count ?? 0) + 1;
  const notification = createNotification(reference.id, clock.getTime(), {
    userId,
    type: 'messageReceived',
    rideId,
    actorId: senderId,
    params: { scheduledAt: ride.scheduledAt, messageId, count },
  });
  // A run of unread messages sends one email.
  transaction.set(reference, unread ? { ...notification, emailAt: unread.emailAt } : notification);
}

function notifyRecipientOnce(services: Services, messageId: string, senderId: string) {
  return services.database.runTransaction(async (transaction) => {
    const reference = services.database.collection('messages').doc(messageId);
    const message = await readDocument(transaction, reference);
    if (message?.senderId !== senderId) {
      throw new ProcedureError('notFound', { collection: 'messages' });
    }
    if (message.isNotified) return;

    await writeMessageNotification(transaction, services, message);
    transaction.update(reference, { isNotified: true });
  });
}

/** The sender's app calls this after it has written the message to Firestore. */
export function notifyMessage({ services, userId }: MemberContext, messageId: string) {
  return notifyRecipientOnce(services, messageId, userId);
}

/** Covers a sender who lost their connection between the write and `notifyMessage`. */
export function notifyMissedMessages(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('messages').where('isNotified', '==', false),
    (snapshot) => notifyRecipientOnce(services, snapshot.id, snapshot.data().senderId),
  );
}

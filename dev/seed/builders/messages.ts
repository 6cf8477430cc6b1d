import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { devClock } from '../../functions/dev-clock';
import { getDevServices } from '../../functions/dev-services';
import type { Person } from './people';

/** Writes the document that the sender's app would, then notifies the recipient. */
export async function sendMessage(sender: Person, rideId: string, body: string): Promise<void> {
  const id = randomUUID();
  const sentAt = Timestamp.fromMillis(devClock.getTime());
  await getDevServices()
    .database.doc(`messages/${id}`)
    .create({ id, rideId, senderId: sender.id, body, sentAt, isNotified: false });
  await sender.api.chat.notifyMessage({ messageId: id });
}

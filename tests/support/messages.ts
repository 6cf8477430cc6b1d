import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

/** Writes a message as the sender's app would, and returns its id. */
export async function writeMessage(backend, rideId, sender, body = 'I’m outside') {
  const id = randomUUID();
  await backend.database.doc(`messages/${id}`).create({
    id,
    rideId,
    senderId: sender.id,
    body,
    sentAt: FieldValue.serverTimestamp(),
    isNotified: false,
  });
  return id;
}

export async function sendMessage(backend, rideId, sender, body) {
  const messageId = await writeMessage(backend, rideId, sender, body);
  await sender.api.chat.notifyMessage({ messageId });
  return messageId;
}

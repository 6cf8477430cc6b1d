import type { BackendServices } from '../app-services';
import { SERVER_TIME } from '../document-store';
import { readDocument } from '../read-document';
import type { QueuedMessage } from './chat-outbox';

export async function deliverMessage(
  { api, store }: Pick<BackendServices, 'api' | 'store'>,
  senderId: string,
  { id, rideId, body }: QueuedMessage,
): Promise<void> {
  try {
    await store.setDocument('messages', id, {
      id,
      rideId,
      senderId,
      body,
      sentAt: SERVER_TIME,
      isNotified: false,
    });
  } catch (error) {
    // The rules also refuse a second write of a message whose first acknowledgement was lost.
    if ((await readDocument(store, 'messages', id)) === null) throw error;
  }

  api.chat.notifyMessage.mutate({ messageId: id }).catch((error: unknown) => {
    console.warn('chat.notifyMessage failed, so the scheduled job will notify instead.', error);
  });
}

import type { Message } from '@liftgate/domain/documents/message';
import { MINUTE_MS } from '@liftgate/domain/time';

import { createNotification, DRIVER_ID, NOW_MS } from './sample-documents';

export function createMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    rideId: 'ride-1',
    senderId: DRIVER_ID,
    body: 'Leaving the house now.',
    sentAt: NOW_MS - MINUTE_MS,
    isNotified: true,
    ...overrides,
  };
}

export function createMessageNotification(messageId = 'message-1', count = 1) {
  return createNotification({ id: 'chat', type: 'messageReceived', params: { messageId, count } });
}

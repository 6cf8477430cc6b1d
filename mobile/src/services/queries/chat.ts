import type { QuerySpec } from '../document-store';

const MESSAGE_PAGE_SIZE = 40;

/** Newest first. */
export function getMessagesQuery(rideId: string): QuerySpec<'messages'> {
  return {
    collection: 'messages',
    where: [['rideId', '==', rideId]],
    orderBy: [['sentAt', 'desc']],
    limit: MESSAGE_PAGE_SIZE,
  };
}

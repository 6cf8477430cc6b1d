import type { QuerySpec } from '../document-store';

const INBOX_PAGE_SIZE = 30;

/** Unread notifications beyond the newest ones of this count are left out of badges. */
const MAX_UNREAD_COUNT = 50;

export function getInboxQuery(userId: string): QuerySpec<'notifications'> {
  return {
    collection: 'notifications',
    where: [['userId', '==', userId]],
    orderBy: [['at', 'desc']],
    limit: INBOX_PAGE_SIZE,
  };
}

export function getUnreadNotificationsQuery(userId: string): QuerySpec<'notifications'> {
  return {
    collection: 'notifications',
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: [['at', 'desc']],
    limit: MAX_UNREAD_COUNT,
  };
}

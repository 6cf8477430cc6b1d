import type { Announcement } from '@liftgate/domain/documents/announcement';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../../database/read-documents';
import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { readMemberPage } from '../memberships/read-member-page';
import { createNotification } from '../notifications/write-notification';

export const DELIVERY_PAGE_SIZE = 200;

/**
 * `announcementTasks/{announcementId}`: exists until every member has the announcement's
 * notification or, once it is removed, until none has.
 */
export interface AnnouncementTask {
  /** Members are notified in the order of their ids. Empty before the first page. */
  lastUserId: string;
}

function getTaskReference({ database }: Services, announcementId: string) {
  return database.collection('announcementTasks').doc(announcementId);
}

export function writeAnnouncementTask(
  transaction: Transaction,
  services: Services,
  announcementId: string,
): void {
  transaction.set(getTaskReference(services, announcementId), { lastUserId: '' });
}

/** Returns the number of members in the page. */
async function notifyMemberPage(
  transaction: Transaction,
  services: Services,
  { id: announcementId, communityId, authorId, title }: Announcement,
  { lastUserId }: AnnouncementTask,
): Promise<number> {
  const { database, clock } = services;
  const members = await readMemberPage(transaction, services, {
    communityId,
    lastUserId,
    pageSize: DELIVERY_PAGE_SIZE,
  });
  for (const { userId } of members.filter((member) => member.userId !== authorId)) {
    const notification = createNotification(`${announcementId}_${userId}`, clock.getTime(), {
      userId,
      type: 'announcementPosted',
      params: { announcementId, title },
    });
    transaction.set(database.collection('notifications').doc(notification.id), notification);
  }
  transaction.set(getTaskReference(services, announcementId), {
    lastUserId: members.at(-1)?.userId ?? lastUserId,
  });
  return members.length;
}

/** Returns the number of notifications deleted. */
async function deleteNotificationPage(
  transaction: Transaction,
  { database }: Services,
  announcementId: string,
): Promise<number> {
  const { docs } = await transaction.get(
    database
      .collection('notifications')
      .where('params.announcementId', '==', announcementId)
      .limit(DELIVERY_PAGE_SIZE),
  );
  for (const { ref } of docs) transaction.delete(ref);
  return docs.length;
}

/** Commits a page with its cursor, so overlapping runs notify once. Returns whether more remain. */
function runTaskPage(services: Services, announcementId: string): Promise<boolean> {
  const { database } = services;
  const taskReference = getTaskReference(services, announcementId);
  return database.runTransaction(async (transaction) => {
    const [task, announcement] = await Promise.all([
      readDocument(transaction, taskReference),
      readDocument(transaction, database.collection('announcements').doc(announcementId)),
    ]);
    if (!task) return false;

    const itemCount = announcement
      ? await notifyMemberPage(transaction, services, announcement, task)
      : await deleteNotificationPage(transaction, services, announcementId);
    if (itemCount === DELIVERY_PAGE_SIZE) return true;
    transaction.delete(taskReference);
    return false;
  });
}

async function runAnnouncementTask(services: Services, announcementId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await runTaskPage(services, announcementId);
}

export function runAnnouncementTasks(services: Services): Promise<void> {
  return processDocuments(services.database.collection('announcementTasks'), ({ id }) =>
    runAnnouncementTask(services, id),
  );
}

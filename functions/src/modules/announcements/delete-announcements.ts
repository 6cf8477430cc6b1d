import { iteratePages } from '../../database/iterate-pages';
import type { Services } from '../../services/services';
import { writeAnnouncementRemoval } from './remove-announcement';

/** Deletes the announcements of an author or a community. A job deletes their notifications. */
export async function deleteAnnouncements(
  services: Services,
  field: 'authorId' | 'communityId',
  value: string,
): Promise<void> {
  const { database } = services;
  const announcements = database.collection('announcements').where(field, '==', value);
  for await (const page of iteratePages(announcements)) {
    for (const { id } of page) {
      await database.runTransaction(async (transaction) =>
        writeAnnouncementRemoval(transaction, services, id),
      );
    }
  }
}

import type { Transaction } from 'firebase-admin/firestore';

import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { runAdminTransaction } from '../admin/admin-transaction';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { writeAnnouncementTask } from './announcement-tasks';

export function writeAnnouncementRemoval(
  transaction: Transaction,
  services: Services,
  announcementId: string,
): void {
  transaction.delete(services.database.collection('announcements').doc(announcementId));
  writeAnnouncementTask(transaction, services, announcementId);
}

/** Does nothing when the caller's community has no such announcement, as on a retry. */
export function removeAnnouncement(context: MemberContext, announcementId: string): Promise<void> {
  const { services, communityId } = context;
  const reference = services.database.collection('announcements').doc(announcementId);

  return runAdminTransaction(context, async (transaction) => {
    const announcement = await readDocument(transaction, reference);
    if (announcement?.communityId !== communityId) return;

    writeAnnouncementRemoval(transaction, services, announcementId);
    writeAuditEntry(transaction, context, {
      action: 'announcementRemoved',
      subjectId: announcement.authorId,
      note: announcement.title,
    });
  });
}

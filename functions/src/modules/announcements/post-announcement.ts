import { type AnnouncementInput, MAX_ANNOUNCEMENTS_PER_DAY } from '@liftgate/domain/announcements';
import { DAY_MS } from '@liftgate/domain/time';

import { ProcedureError } from '../../api/procedure-error';
import type { MemberContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { runAdminTransaction } from '../admin/admin-transaction';
import { writeAuditEntry } from '../admin/write-audit-entry';
import { checkRateLimit } from '../rate-limits/consume-rate-limit';
import { writeAnnouncementTask } from './announcement-tasks';

const RATE_LIMIT = { name: 'announcements', maxCount: MAX_ANNOUNCEMENTS_PER_DAY, windowMs: DAY_MS };

/** Leaves the notifications to a job. A retry whose text was edited replaces the first attempt. */
export function postAnnouncement(
  context: MemberContext,
  { announcementId: id, title, body }: AnnouncementInput,
): Promise<void> {
  const { services, communityId, userId: authorId } = context;
  const reference = services.database.collection('announcements').doc(id);

  return runAdminTransaction(context, async (transaction) => {
    const existing = await readDocument(transaction, reference);
    if (existing && (existing.authorId !== authorId || existing.communityId !== communityId)) {
      throw new ProcedureError('invalidInput', { fields: 'announcementId' });
    }
    if (existing?.title === title && existing.body === body) return;

    const recordUse = await checkRateLimit(transaction, services, RATE_LIMIT, communityId);
    const postedAt = services.clock.getTime();
    transaction.set(reference, { id, communityId, authorId, title, body, postedAt });
    writeAnnouncementTask(transaction, services, id);
    writeAuditEntry(transaction, context, {
      action: 'announcementPosted',
      subjectId: authorId,
      note: title,
    });
    recordUse();
  });
}

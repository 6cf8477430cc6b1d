import type { AuditEntry } from '@liftgate/domain/documents/community';
import type { Transaction } from 'firebase-admin/firestore';

import type { MemberContext } from '../../api/trpc';

type NewAuditEntry = Pick<AuditEntry, 'action'> &
  Partial<Pick<AuditEntry, 'subjectId' | 'note' | 'changedSettings'>>;

/** Records an action of the caller. Reads nothing, so it can follow other writes. */
export function writeAuditEntry(
  transaction: Transaction,
  { services, userId, communityId }: MemberContext,
  { action, subjectId = null, note = null, changedSettings = [] }: NewAuditEntry,
): void {
  const reference = services.database.collection('auditEntries').doc();
  transaction.create(reference, {
    id: reference.id,
    communityId,
    action,
    actorId: userId,
    subjectId,
    note,
    changedSettings,
    at: services.clock.getTime(),
  });
}

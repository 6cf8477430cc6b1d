import type { Community } from '@liftgate/domain/documents/community';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { readDocument } from '../../database/read-documents';
import { getSuspensionReference } from '../memberships/suspension-records';

/** Throws when the community has closed or has suspended the caller. */
export async function readJoinableCommunity(
  transaction: Transaction,
  { services, userId }: UserContext,
  communityId: string,
): Promise<Community> {
  const reference = services.database.collection('communities').doc(communityId);
  const community = await readDocument(transaction, reference);
  if (!community) throw new ProcedureError('inviteCodeUnknown');
  const suspension = await transaction.get(
    getSuspensionReference(services, { communityId, userId }),
  );
  if (suspension.exists) throw new ProcedureError('suspendedFromCommunity');
  return community;
}

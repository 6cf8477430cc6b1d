import type { ResidentInput } from '@liftgate/domain/community-inputs';
import type { Community, Membership } from '@liftgate/domain/documents/community';
import { createMemberSearchFields } from '@liftgate/domain/member-search';
import { normalizePhoneNumber } from '@liftgate/domain/phone-number';
import type { Transaction } from 'firebase-admin/firestore';

import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { requireActiveUser } from '../accounts/require-active-user';
import { prepareDocumentExpiry } from '../identity-documents/document-lifecycle';

type MembershipStart = Pick<Membership, 'role' | 'status' | 'idDocument'> & {
  community: Community;
  resident: ResidentInput;
  previous: Membership | undefined;
};

export function requireNoCurrentMembership(membership: Membership | undefined): void {
  if (membership && membership.status !== 'rejected' && membership.status !== 'left') {
    throw new ProcedureError('alreadyInCommunity');
  }
}

/** Returns the write that replaces the caller's `previous` membership with a new one. */
export async function prepareMembershipStart(
  transaction: Transaction,
  { services, userId }: UserContext,
  { community, resident, previous, role, status, idDocument }: MembershipStart,
): Promise<() => Membership> {
  const { database, clock } = services;
  const { name, unit } = resident;
  const { id: communityId, countryCode, timeZone } = community;
  const phone = normalizePhoneNumber(resident.phone, countryCode);
  if (phone === null) throw new ProcedureError('phoneInvalid');

  await requireActiveUser(transaction, services, userId);
  const preferences = await transaction.get(database.collection('driverPreferences').doc(userId));
  const previousDocument = previous?.idDocument ?? null;
  const expireReplacedDocument = await prepareDocumentExpiry(
    transaction,
    services,
    { ownerId: userId, summary: previousDocument?.id === idDocument?.id ? null : previousDocument },
    clock.getTime(),
  );

  return () => {
    const membership: Membership = {
      userId,
      communityId,
      community: { name: community.name, countryCode, timeZone },
      role,
      status,
      isSuspensionPending: false,
      suspensionReason: null,
      name,
      unit,
      phone,
      ...createMemberSearchFields(name, unit),
      idDocument,
      submittedAt: clock.getTime(),
      isResubmission: previous?.status === 'rejected' && previous.communityId === communityId,
      rejectReason: null,
      reviewedBy: null,
      reviewedAt: null,
    };
    expireReplacedDocument();
    transaction.set(database.collection('memberships').doc(userId), membership);
    transaction.update(database.collection('users').doc(userId), {
      name,
      communityId: status === 'approved' ? communityId : null,
    });
    // A home address belongs to the previous community's radius.
    transaction.update(database.collection('userDetails').doc(userId), { phone, home: null });
    // Request alerts find their subscribers by this copy of the community's id.
    if (preferences.exists) transaction.update(preferences.ref, { communityId });
    return membership;
  };
}

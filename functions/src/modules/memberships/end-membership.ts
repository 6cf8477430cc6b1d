import { type Membership, VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import { createMemberSearchFields } from '@liftgate/domain/member-search';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { readDocument, readDocuments } from '../../database/read-documents';
import type { Services } from '../../services/services';
import { prepareDocumentExpiry } from '../identity-documents/document-lifecycle';
import { prepareLicenceRemoval } from '../licences/prepare-licence-removal';
import { requireAnotherAdmin } from './active-admins';

export async function isSoleMember(
  transaction: Transaction,
  { database }: Services,
  membership: Membership,
): Promise<boolean> {
  if (membership.status !== 'approved') return false;
  const members = await readDocuments(
    transaction,
    database
      .collection('memberships')
      .where('communityId', '==', membership.communityId)
      .where('status', '==', 'approved')
      .limit(2),
  );
  return members.length === 1;
}

/** Returns the write that sets `membership` to `left` and blanks what admins could read of it. */
export async function prepareMembershipRemoval(
  transaction: Transaction,
  services: Services,
  { userId, idDocument }: Membership,
): Promise<() => void> {
  const { database, clock } = services;
  const [expireDocument, removeLicence] = await Promise.all([
    prepareDocumentExpiry(
      transaction,
      services,
      { ownerId: userId, summary: idDocument },
      clock.getTime(),
    ),
    prepareLicenceRemoval(transaction, services, userId),
  ]);
  return () => {
    expireDocument();
    removeLicence();
    transaction.update(database.collection('users').doc(userId), { communityId: null });
    transaction.update(database.collection('memberships').doc(userId), {
      status: 'left',
      role: 'member',
      isSuspensionPending: false,
      suspensionReason: null,
      name: '',
      unit: '',
      phone: '',
      ...createMemberSearchFields('', ''),
      idDocument: null,
      rejectReason: null,
    });
  };
}

/**
 * Returns the write that ends `membership`. A sole member's departure closes the community, as
 * `isClosing` states; otherwise the last admin is refused with `lastAdmin`.
 */
export async function prepareDeparture(
  transaction: Transaction,
  services: Services,
  membership: Membership,
  isClosing: boolean,
): Promise<() => void> {
  const { database } = services;
  const { communityId } = membership;
  const communityReference = database.collection('communities').doc(communityId);
  if (!isClosing) await requireAnotherAdmin(transaction, services, membership);
  const [openCommunity, removeMembership] = await Promise.all([
    readDocument(transaction, communityReference),
    prepareMembershipRemoval(transaction, services, membership),
  ]);

  return () => {
    removeMembership();
    if (isClosing) {
      transaction.delete(communityReference);
      transaction.delete(database.collection('inviteCodes').doc(communityId));
      transaction.set(database.collection('communityClosures').doc(communityId), { communityId });
    } else if (openCommunity && VERIFIED_STATUSES.includes(membership.status)) {
      transaction.update(communityReference, { memberCount: FieldValue.increment(-1) });
    }
  };
}

/** Returns the write that ends the membership of `userId`, if they have one. */
export async function prepareMembershipEnd(
  transaction: Transaction,
  services: Services,
  userId: string,
): Promise<() => void> {
  const reference = services.database.collection('memberships').doc(userId);
  const membership = await readDocument(transaction, reference);
  if (!membership || membership.status === 'left') return () => {};
  const isClosing = await isSoleMember(transaction, services, membership);
  return prepareDeparture(transaction, services, membership, isClosing);
}

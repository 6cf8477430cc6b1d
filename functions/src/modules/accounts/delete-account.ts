import { ProcedureError } from '../../api/procedure-error';
import type { UserContext } from '../../api/trpc';
import { prepareMembershipEnd } from '../memberships/end-membership';
import { applyMemberRideDeadlines } from '../rides/apply-ride-deadlines';
import { hasCommittedRide } from '../rides/read-rides';
import { eraseAccounts } from './erase-account';
import { requireActiveUser } from './require-active-user';

/** One transaction ends all access. Erasing the rest takes many, and a job can resume it. */
export async function deleteAccount({ services, userId }: UserContext): Promise<void> {
  const { database, clock } = services;
  const deletions = database.collection('accountDeletions');
  await applyMemberRideDeadlines(services, userId);

  await database.runTransaction(async (transaction) => {
    await requireActiveUser(transaction, services, userId);
    if (await hasCommittedRide(transaction, services, userId)) {
      throw new ProcedureError('deletionBlockedByRide');
    }
    const endMembership = await prepareMembershipEnd(transaction, services, userId);

    const now = clock.getTime();
    endMembership();
    transaction.update(database.collection('users').doc(userId), {
      name: '',
      photoUrl: null,
      ratingAvg: 0,
      ratingCount: 0,
      karma: 0,
      rideCount: 0,
      deletedAt: now,
    });
    // Each of the user's phones signs out when this disappears, and the email is free again.
    transaction.delete(database.collection('userDetails').doc(userId));
    transaction.create(deletions.doc(userId), { userId, deletedAt: now, dueAt: now });
  });

  await eraseAccounts(services, deletions.where('userId', '==', userId));
}

import { DAY_MS, type EpochMs } from '@liftgate/domain/time';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';

import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { releaseMemberRides } from '../rides/release-member-rides';
import { USER_DATA_POLICIES } from './user-data-policies';

/** Longer than a sign-in token, a request in flight and a charge's retry can outlive an account. */
const FINAL_ERASURE_DELAY_MS = 2 * DAY_MS;

/** `accountDeletions/{userId}`: exists until the account's final erasure. */
export interface AccountDeletion {
  userId: string;
  deletedAt: EpochMs;
  dueAt: EpochMs;
}

async function deleteAuthUser({ auth }: Services, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

async function eraseAccount(services: Services, deletion: AccountDeletion): Promise<void> {
  const { userId, deletedAt } = deletion;
  await deleteAuthUser(services, userId);
  await releaseMemberRides(services, userId);
  for (const { eraseData } of Object.values(USER_DATA_POLICIES)) {
    await eraseData?.(services, userId);
  }

  const reference = services.database.collection('accountDeletions').doc(userId);
  const finalErasureAt = deletedAt + FINAL_ERASURE_DELAY_MS;
  if (services.clock.getTime() >= finalErasureAt) await reference.delete();
  else await reference.set({ ...deletion, dueAt: finalErasureAt });
}

/** A failure is logged and leaves the deletion due, so `eraseDeletedAccounts` resumes it. */
export function eraseAccounts(
  services: Services,
  deletions: Query<AccountDeletion, AccountDeletion>,
): Promise<void> {
  return processDocuments(deletions, (snapshot) => eraseAccount(services, snapshot.data()));
}

export function eraseDeletedAccounts(services: Services): Promise<void> {
  const { database, clock } = services;
  return eraseAccounts(
    services,
    database.collection('accountDeletions').where('dueAt', '<=', clock.getTime()),
  );
}

import { deleteAll, listAll } from '../../database/bulk-operations';
import type { ServerDocuments } from '../../database/database';
import type { Services } from '../../services/services';

/** What data export and account deletion do with one collection. `null` does nothing. */
export interface UserDataPolicy {
  /** Returns the user's own data. A suspended user can call it, so it omits neighbours' details. */
  exportData: ((services: Services, userId: string) => Promise<unknown>) | null;
  /** Runs after the user's rides are released. It is repeated, so it must be idempotent. */
  eraseData: ((services: Services, userId: string) => Promise<unknown>) | null;
}

export type UserDataPolicies = Record<keyof ServerDocuments, UserDataPolicy>;

export const NO_USER_DATA: UserDataPolicy = { exportData: null, eraseData: null };

/** Exports and deletes `{name}/{userId}`. */
export function createOwnDocumentPolicy(name: keyof ServerDocuments): UserDataPolicy {
  return {
    exportData: async ({ database }, userId) =>
      (await database.collection(name).doc(userId).get()).data() ?? null,
    eraseData: ({ database }, userId) => database.collection(name).doc(userId).delete(),
  };
}

/** Exports and deletes the documents of `name` whose `ownerField` is the user's id. */
export function createOwnedDocumentsPolicy<Name extends keyof ServerDocuments>(
  name: Name,
  ownerField: keyof ServerDocuments[Name] & string,
): UserDataPolicy {
  return {
    exportData: ({ database }, userId) =>
      listAll(database.collection(name).where(ownerField, '==', userId)),
    eraseData: ({ database }, userId) =>
      deleteAll(database.collection(name).where(ownerField, '==', userId)),
  };
}

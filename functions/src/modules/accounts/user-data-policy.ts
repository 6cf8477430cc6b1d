import type { DocumentData, Query, UpdateData } from 'firebase-admin/firestore';

import type { ServerDocuments } from '../../database/database';
import { iteratePages } from '../../database/iterate-pages';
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

export async function listAll<Data extends DocumentData>(
  query: Query<Data, Data>,
): Promise<Data[]> {
  const documents: Data[] = [];
  for await (const page of iteratePages(query)) {
    documents.push(...page.map((snapshot) => snapshot.data()));
  }
  return documents;
}

export async function deleteAll<Data extends DocumentData>(
  query: Query<Data, Data>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    await Promise.all(page.map((snapshot) => snapshot.ref.delete()));
  }
}

export async function updateAll<Data extends DocumentData>(
  query: Query<Data, Data>,
  fields: UpdateData<Data>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    await Promise.all(page.map((snapshot) => snapshot.ref.update(fields)));
  }
}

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

import type { DocumentData } from 'firebase-admin/firestore';

import type { ServerDocuments } from '../database/database';

export const FIRST_FORMAT_VERSION = 1;

export interface Migration {
  collection: keyof ServerDocuments;
  /**
   * Returns the fields to update, or `null` for a document that has the new format already.
   * Operations keep writing while a migration runs, so it meets both formats.
   */
  getChanges(data: DocumentData): DocumentData | null;
}

/**
 * Each entry raises the format version by one. Append only: the stored version is an index into
 * this list. docs/data.md describes how to add one.
 */
export const MIGRATIONS: Migration[] = [];

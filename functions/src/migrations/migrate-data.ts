import { FieldPath, type Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../database/read-documents';
import type { Services } from '../services/services';
import { FIRST_FORMAT_VERSION, type Migration, MIGRATIONS } from './migrations';

export const MIGRATION_PAGE_SIZE = 100;
/** Keeps a run short. The next one continues from the stored cursor. */
const MAX_PAGES_PER_RUN = 20;

/** `dataFormats/current` */
export interface DataFormat {
  /** Every document has at least this format. */
  version: number;
  /** The id of the last document that the next migration has handled. */
  cursor: string | null;
}

const FIRST_FORMAT: DataFormat = { version: FIRST_FORMAT_VERSION, cursor: null };

async function migratePage(
  transaction: Transaction,
  { database }: Services,
  migration: Migration,
  { version, cursor }: DataFormat,
): Promise<DataFormat> {
  const documents = database.collection(migration.collection).orderBy(FieldPath.documentId());
  const remainingDocuments = cursor === null ? documents : documents.startAfter(cursor);
  const { docs } = await transaction.get(remainingDocuments.limit(MIGRATION_PAGE_SIZE));

  for (const snapshot of docs) {
    const changes = migration.getChanges(snapshot.data());
    if (changes) transaction.update(snapshot.ref, changes);
  }
  const fullPageEnd = docs[MIGRATION_PAGE_SIZE - 1];
  return fullPageEnd ? { version, cursor: fullPageEnd.id } : { version: version + 1, cursor: null };
}

/**
 * Returns false when the data is up to date. A page and its cursor share a commit, so neither a
 * crash nor an overlapping run handles a document twice.
 */
function migrateNextPage(services: Services, migrations: Migration[]): Promise<boolean> {
  const reference = services.database.collection('dataFormats').doc('current');
  const latestVersion = FIRST_FORMAT_VERSION + migrations.length;

  return services.database.runTransaction(async (transaction) => {
    const format = await readDocument(transaction, reference);
    if (!format) {
      transaction.create(reference, FIRST_FORMAT);
      return true;
    }
    if (format.version > latestVersion) {
      throw new RangeError(`Stored format ${format.version} is newer than ${latestVersion}`);
    }

    const migration = migrations[format.version - FIRST_FORMAT_VERSION];
    if (!migration) return false;
    transaction.set(reference, await migratePage(transaction, services, migration, format));
    return true;
  });
}

export async function migrateData(services: Services, migrations = MIGRATIONS): Promise<void> {
  for (let pageCount = 0; pageCount < MAX_PAGES_PER_RUN; pageCount += 1) {
    if (!(await migrateNextPage(services, migrations))) return;
  }
}

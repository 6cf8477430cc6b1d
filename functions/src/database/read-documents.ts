import DataLoader from 'dataloader';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { ProcedureError } from '../api/procedure-error';

type DocumentLoader = DataLoader<DocumentReference, DocumentSnapshot>;

const loaders = new WeakMap<Transaction, DocumentLoader>();

/** The loader has no cache, because Firestore reuses `transaction` for each retry. */
function getLoader(transaction: Transaction): DocumentLoader {
  const loader: DocumentLoader =
    loaders.get(transaction) ??
    new DataLoader((references) => transaction.getAll(...references), { cache: false });
  loaders.set(transaction, loader);
  return loader;
}

export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (!data) throw new ProcedureError('notFound', { collection: snapshot.ref.parent.id });
  return data;
}

/** Concurrent calls share one request, which reads each distinct document once. */
export async function readDocument<Data extends DocumentData>(
  transaction: Transaction,
  reference: DocumentReference<Data, Data>,
): Promise<Data | undefined> {
  return (await getLoader(transaction).load(reference)).data() as Data | undefined;
}

export async function readDocuments<Data extends DocumentData>(
  transaction: Transaction,
  query: Query<Data, Data>,
): Promise<Data[]> {
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

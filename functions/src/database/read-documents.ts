import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { ProcedureError } from '../api/procedure-error';

export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (!data) throw new ProcedureError('notFound', { collection: snapshot.ref.parent.id });
  return data;
}

export async function readDocument<Data extends DocumentData>(
  transaction: Transaction,
  reference: DocumentReference<Data, Data>,
): Promise<Data | undefined> {
  return (await transaction.get(reference)).data();
}

export async function readDocuments<Data extends DocumentData>(
  transaction: Transaction,
  query: Query<Data, Data>,
): Promise<Data[]> {
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

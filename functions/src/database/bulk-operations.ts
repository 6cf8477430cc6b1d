import type { DocumentData, Query, UpdateData } from 'firebase-admin/firestore';

import { iteratePages } from './iterate-pages';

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

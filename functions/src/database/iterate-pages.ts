import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Yields every result of `query`, one page at a time. */
export async function* iteratePages<Data extends DocumentData>(
  query: Query<Data, Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data, Data>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  yield page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield page.docs;
  }
}

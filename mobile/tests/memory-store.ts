import {
  SERVER_TIME,
  type CollectionName,
  type DocumentStore,
  type FilterOperator,
  type QuerySpec,
} from '../src/services/document-store';

/** Each collection as a list of documents with an `id` or `userId`, or as documents by id. */
export type Documents = Partial<Record<CollectionName, object[] | Record<string, object | null>>>;

const FILTERS: Record<FilterOperator, (actual, expected) => boolean> = {
  '==': (actual, expected) => actual === expected,
  '!=': (actual, expected) => actual !== expected && actual !== null,
  '<': (actual, expected) => actual !== null && actual < expected,
  '<=': (actual, expected) => actual !== null && actual <= expected,
  '>': (actual, expected) => actual !== null && actual > expected,
  '>=': (actual, expected) => actual !== null && actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};

const getField = (document, path: string) =>
  path.split('.').reduce((value, name) => value?.[name], document);

function runQuery(documents: object[], { where, orderBy = [], limit }: QuerySpec) {
  function compareDocuments(first, second) {
    for (const [field, direction] of orderBy) {
      const [firstValue, secondValue] = [getField(first, field), getField(second, field)];
      if (firstValue !== secondValue) {
        return firstValue < secondValue === (direction === 'asc') ? -1 : 1;
      }
    }
    return 0;
  }

  return documents
    .filter((document) =>
      where.every(([field, operator, value]) =>
        FILTERS[operator](getField(document, field), value),
      ),
    )
    .sort(compareDocuments)
    .slice(0, limit);
}

export function createFirestoreError(code: 'permission-denied' | 'unavailable' | 'internal') {
  return Object.assign(new Error(code), { code });
}

/** A `DocumentStore` with no rules. Its write methods are Jest mocks. */
export function createMemoryStore(getNow: () => number) {
  const collections: Record<string, Record<string, object | null>> = {};
  const failures: Record<string, Error | 'pending' | null> = {};
  const listeners = new Set<{ collection: string; read; observer }>();

  function notifyListeners(collection: string) {
    [...listeners].filter((listener) => listener.collection === collection).forEach(notifyListener);
  }

  function notifyListener(listener) {
    const failure = failures[listener.collection];
    if (failure === 'pending') return;
    if (!failure) return listener.observer.onValue(listener.read());
    listeners.delete(listener);
    listener.observer.onError(failure);
  }

  function addListener(collection: string, read, observer) {
    const listener = { collection, read, observer };
    listeners.add(listener);
    void Promise.resolve().then(() => listeners.has(listener) && notifyListener(listener));
    return () => void listeners.delete(listener);
  }

  /** Writes as the server would. A null document is deleted. */
  function putDocuments(documents: Documents) {
    for (const [collection, entries] of Object.entries(documents)) {
      const documentsById = Array.isArray(entries)
        ? Object.fromEntries(entries.map((entry) => [entry.id ?? entry.userId, entry]))
        : entries;
      collections[collection] = { ...collections[collection], ...documentsById };
    }
    Object.keys(documents).forEach(notifyListeners);
  }

  const getDocument = (collection: CollectionName, id: string) =>
    collections[collection]?.[id] ?? null;

  async function writeDocument(collection: CollectionName, id: string, fields: object) {
    const entries = Object.entries(fields).map(([name, value]) => [
      name,
      value === SERVER_TIME ? getNow() : value,
    ]);
    putDocuments({ [collection]: { [id]: Object.fromEntries(entries) } });
  }

  const store = {
    watchDocument: (collection, id, observer) =>
      addListener(collection, () => getDocument(collection, id), observer),
    watchQuery: (spec, observer) =>
      addListener(
        spec.collection,
        () => runQuery(Object.values(collections[spec.collection] ?? {}).filter(Boolean), spec),
        observer,
      ),
    setDocument: jest.fn(writeDocument),
    updateDocument: jest.fn((collection, id, fields) =>
      writeDocument(collection, id, { ...getDocument(collection, id), ...fields }),
    ),
    deleteDocument: jest.fn(async (collection, id) =>
      putDocuments({ [collection]: { [id]: null } }),
    ),
  } satisfies DocumentStore;

  return {
    ...store,
    getDocument,
    putDocuments,
    /** Ends the collection's listeners with an error, silences them, or with null restores them. */
    setFailure(collection: CollectionName, failure: Error | 'pending' | null) {
      failures[collection] = failure;
      notifyListeners(collection);
    },
    getListenerCount: (collection: CollectionName) =>
      [...listeners].filter((listener) => listener.collection === collection).length,
  };
}

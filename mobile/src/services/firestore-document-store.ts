import {
  collection,
  deleteDoc,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type DocumentData,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import {
  SERVER_TIME,
  type CollectionName,
  type DocumentOf,
  type DocumentStore,
} from './document-store';

// Without metadata changes, a listener is not called when the server confirms a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function mapFields(fields: object, mapValue: (value: unknown) => unknown): DocumentData {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, mapValue(value)]));
}

function encodeFields(fields: object): DocumentData {
  return mapFields(fields, (value) => (value === SERVER_TIME ? serverTimestamp() : value));
}

function decodeDocument<Name extends CollectionName>(snapshot: QueryDocumentSnapshot) {
  return mapFields(snapshot.data({ serverTimestamps: 'estimate' }), (value) =>
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ) as DocumentOf<Name>;
}

/**
 * Snapshots from Firestore's memory cache are dropped: after an offline start they are empty, and
 * would replace the data that the app persisted.
 */
export function createFirestoreDocumentStore(firestore: Firestore): DocumentStore {
  return {
    watchDocument: (name, id, { onValue, onError }, options) =>
      onSnapshot(
        doc(firestore, name, id),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          if (options?.skipsPendingWrites && snapshot.metadata.hasPendingWrites) return;
          onValue(snapshot.exists() ? decodeDocument<typeof name>(snapshot) : null);
        },
        onError,
      ),

    watchQuery: (spec, { onValue, onError }) =>
      onSnapshot(
        query(
          collection(firestore, spec.collection),
          ...spec.where.map(([field, operator, value]) => where(field, operator, value)),
          ...(spec.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
          limit(spec.limit),
        ),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          onValue(snapshot.docs.map(decodeDocument<typeof spec.collection>));
        },
        onError,
      ),

    setDocument: (name, id, document) => setDoc(doc(firestore, name, id), encodeFields(document)),
    updateDocument: (name, id, fields) => updateDoc(doc(firestore, name, id), encodeFields(fields)),
    deleteDocument: (name, id) => deleteDoc(doc(firestore, name, id)),
  };
}

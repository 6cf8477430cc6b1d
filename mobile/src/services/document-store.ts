import type { DocumentsByCollection } from '@liftgate/domain/documents/collections';

export type CollectionName = keyof DocumentsByCollection;
export type DocumentOf<Name extends CollectionName> = DocumentsByCollection[Name];

/** A top-level field, or a dotted path below one. */
type FieldPath<Document> = Document extends unknown
  ? (keyof Document & string) | `${keyof Document & string}.${string}`
  : never;

export type FilterOperator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
type FilterValue = string | number | boolean | null | readonly (string | number)[];

/** A Firestore query as plain data. It is also the query's cache key. */
export interface QuerySpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  where: readonly (readonly [FieldPath<DocumentOf<Name>>, FilterOperator, FilterValue])[];
  orderBy?: readonly (readonly [FieldPath<DocumentOf<Name>>, 'asc' | 'desc'])[];
  limit: number;
}

export interface Observer<Value> {
  onValue(value: Value): void;
  /** The listener has ended when this is called. */
  onError(error: Error): void;
}

export interface WatchOptions {
  /** Reports this phone's own write only once the server has stored and timestamped it. */
  skipsPendingWrites?: boolean;
}

/** In a top-level field of a write, stores the server's time, which is read back in epoch ms. */
export const SERVER_TIME = Symbol('SERVER_TIME');

type WritableDocument<Name extends CollectionName> = {
  [Field in keyof DocumentOf<Name>]: DocumentOf<Name>[Field] extends number
    ? number | typeof SERVER_TIME
    : DocumentOf<Name>[Field];
};

/**
 * Listeners report only what the server has confirmed is current, so they are silent offline.
 * A write's promise stays pending until the server answers.
 */
export interface DocumentStore {
  watchDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<DocumentOf<Name> | null>,
    options?: WatchOptions,
  ): () => void;
  watchQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    observer: Observer<DocumentOf<Name>[]>,
  ): () => void;
  setDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    document: WritableDocument<Name>,
  ): Promise<void>;
  updateDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<WritableDocument<Name>>,
  ): Promise<void>;
  deleteDocument(collection: CollectionName, id: string): Promise<void>;
}

/** True when the security rules refused a listener or a write. */
export function isPermissionDenied(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

import {
  isPermissionDenied,
  type CollectionName,
  type DocumentOf,
  type DocumentStore,
} from './document-store';

/** Waits for the server, however long the phone is offline. Null when missing or denied. */
export function readDocument<Name extends CollectionName>(
  store: DocumentStore,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  return new Promise((resolve, reject) => {
    const stopListener = store.watchDocument(collection, id, {
      onValue(document) {
        stopListener();
        resolve(document);
      },
      onError: (error) => (isPermissionDenied(error) ? resolve(null) : reject(error)),
    });
  });
}

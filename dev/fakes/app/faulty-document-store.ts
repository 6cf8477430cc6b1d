import type {
  CollectionName,
  DocumentStore,
  Observer,
} from '@liftgate/mobile/src/services/document-store';

/** `pending` never answers, `error` ends the listener, and `corrupt` sends malformed documents. */
export type ReadFault = 'pending' | 'error' | 'corrupt';

/** The app shows no screen until these documents have loaded. */
const SESSION_COLLECTIONS: CollectionName[] = ['userDetails', 'memberships', 'communities'];

/** Applies `fault` to every listener but the session's, which puts each screen in that state. */
export function createFaultyDocumentStore(store: DocumentStore, fault: ReadFault): DocumentStore {
  function startFaultyListener(observer: Observer<never>, corruptValue: unknown) {
    const timer = setTimeout(() => {
      if (fault === 'corrupt') observer.onValue(corruptValue as never);
      if (fault === 'error') {
        observer.onError(Object.assign(new Error('Injected read fault.'), { code: 'unavailable' }));
      }
    });
    return () => clearTimeout(timer);
  }

  return {
    ...store,
    watchDocument: (collection, id, observer, options) =>
      SESSION_COLLECTIONS.includes(collection)
        ? store.watchDocument(collection, id, observer, options)
        : startFaultyListener(observer, {}),
    watchQuery: (_spec, observer) => startFaultyListener(observer, [null]),
  };
}

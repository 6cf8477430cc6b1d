import type { DocumentStore } from '@liftgate/mobile/src/services/document-store';

declare global {
  /** Stops the page's query listeners permanently. Resolves once the emulator has removed them. */
  var liftgateStopListeners: (() => Promise<void>) | undefined;
}

/**
 * The Firestore emulator keeps the listeners of a closed page, and runs their queries again within
 * every later write. The browser tests and benchmarks therefore stop them before they close it.
 */
export function createStoppableDocumentStore(store: DocumentStore): DocumentStore {
  const stopFunctions = new Set<() => void>();
  let isStopped = false;

  globalThis.liftgateStopListeners = async () => {
    isStopped = true;
    for (const stopListener of stopFunctions) stopListener();
    // The emulator handles a stream's requests in order, so this response follows the removals.
    await new Promise((resolve) => {
      store.watchDocument('users', 'none', { onValue: resolve, onError: resolve });
    });
  };

  return {
    ...store,
    watchQuery(spec, observer) {
      if (isStopped) return () => {};
      const stopListener = store.watchQuery(spec, observer);
      stopFunctions.add(stopListener);
      return () => {
        stopFunctions.delete(stopListener);
        stopListener();
      };
    },
  };
}

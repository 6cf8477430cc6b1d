import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../contexts/services-context';
import {
  isPermissionDenied,
  type CollectionName,
  type DocumentOf,
  type WatchOptions,
} from '../../services/document-store';
import { findListedDocument } from '../../services/find-listed-document';
import type { StartListener } from '../../services/listener-registry';
import { useListener, type ListenerOptions, type LiveResult } from './use-listener';

export function getDocumentQueryKey(collection: CollectionName, id: string | null) {
  return ['document', collection, id];
}

/**
 * `data` is null when the document is missing or the rules deny it. A denial ends the listener, so
 * a document that may be created later needs a rule that allows reading it while it is missing.
 */
export function useLiveDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
  options?: WatchOptions & ListenerOptions,
): LiveResult<DocumentOf<Name> | null> {
  const { store } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getDocumentQueryKey(collection, id);

  const startListener: StartListener | null =
    id === null
      ? null
      : (observer) => {
          // A ride that Home has listed then opens at once, and offline too.
          const cachedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
          const listedDocument = findListedDocument(queryClient, collection, id, cachedAtMs);
          if (listedDocument) observer.onValue(listedDocument);
          return store.watchDocument(collection, id, observer, options);
        };

  const result = useListener<DocumentOf<Name> | null>(queryKey, startListener, options);
  return isPermissionDenied(result.error) ? { ...result, data: null, error: null } : result;
}

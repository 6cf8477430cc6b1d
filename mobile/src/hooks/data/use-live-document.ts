import { useServices } from '../../contexts/services-context';
import {
  isPermissionDenied,
  type CollectionName,
  type DocumentOf,
  type WatchOptions,
} from '../../services/document-store';
import { useListener, type LiveResult } from './use-listener';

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
  options?: WatchOptions,
): LiveResult<DocumentOf<Name> | null> {
  const { store } = useServices();

  const result = useListener<DocumentOf<Name> | null>(
    getDocumentQueryKey(collection, id),
    id === null ? null : (observer) => store.watchDocument(collection, id, observer, options),
  );
  return isPermissionDenied(result.error) ? { ...result, data: null, error: null } : result;
}

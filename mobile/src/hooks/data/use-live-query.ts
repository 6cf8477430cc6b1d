import { useServices } from '../../contexts/services-context';
import type { CollectionName, DocumentOf, QuerySpec } from '../../services/document-store';
import { useListener, type LiveResult } from './use-listener';

/** `spec` is the cache key: it must hold no value that changes on each render, such as the time. */
export function useLiveQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): LiveResult<DocumentOf<Name>[]> {
  const { store } = useServices();

  return useListener(['query', spec], spec && ((observer) => store.watchQuery(spec, observer)));
}

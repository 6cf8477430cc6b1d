import type { LiveResult } from './use-listener';

/** One result for two listeners. Its data is undefined until both have answered. */
export function combineResults<First, Second, Data>(
  first: LiveResult<First>,
  second: LiveResult<Second>,
  combineData: (firstData: First, secondData: Second) => Data,
): LiveResult<Data> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : combineData(first.data, second.data),
    isPending: first.isPending || second.isPending,
    error: first.error ?? second.error,
    refetch() {
      first.refetch();
      second.refetch();
    },
  };
}

import type { UseQueryResult } from '@tanstack/react-query';

/**
 * True when one of `queries` has no data and has failed. Unlike `isError` it stays true during an
 * automatic retry, so an error view does not alternate with the skeleton.
 */
export function hasLoadFailed(
  ...queries: Pick<UseQueryResult, 'data' | 'errorUpdateCount'>[]
): boolean {
  return queries.some((query) => query.data === undefined && query.errorUpdateCount > 0);
}

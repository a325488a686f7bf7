import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { persistQuery } from './query-persistence';

/** The first element of every query key. */
export type Resource =
  'air' | 'allergens' | 'articles' | 'cities' | 'pollen' | 'regions' | 'sponsors' | 'status';

const staleTimeMs = {
  measurements: 2 * millisecondsInMinute,
  content: millisecondsInHour,
} as const;

const POLL_INTERVAL_MS = 5 * millisecondsInMinute;
const ERROR_POLL_INTERVAL_MS = 15_000;

/** Query options for data that changes while a screen is open. */
export const measurementPolicy = {
  staleTime: staleTimeMs.measurements,
  refetchInterval: ({ state }: { state: { status: string } }): number =>
    state.status === 'error' ? ERROR_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
};

/** A dropped connection is retried once. Other failures are shown at once and polled. */
function shouldRetryRequest(failureCount: number, error: Error): boolean {
  const isNetworkError = isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
  return failureCount === 0 && isNetworkError && onlineManager.isOnline();
}

/** Holds server data only: every successful query is written to device storage. */
export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onSuccess: (_data, query) => void persistQuery(query.queryKey, queryClient),
  }),
  defaultOptions: {
    queries: {
      staleTime: staleTimeMs.content,
      gcTime: Infinity,
      // The default mode pauses an offline request, which would leave a spinner or skeleton forever.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchInterval: ({ state }) => state.status === 'error' && ERROR_POLL_INTERVAL_MS,
      retry: shouldRetryRequest,
    },
  },
});

/** Refetches the resources whose text depends on Accept-Language; offline they keep their data. */
export function invalidateLocalizedQueries(): void {
  const resources: Resource[] = ['allergens', 'articles', 'regions', 'sponsors'];
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
}

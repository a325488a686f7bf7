import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

const STORAGE_PREFIX = 'query-cache';
/** Increment when a response shape changes incompatibly: older rows are then discarded. */
const CACHE_VERSION = '1';
const MAX_OTHER_CITY_QUERY_COUNT = 32;

async function readCacheRows(): Promise<[string, string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_PREFIX));
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return rows.map(([key, value]) => [key, value ?? '']);
}

// One row per query, because Android cannot read a row above 2 MB.
const persister = experimental_createQueryPersister({
  storage: { ...AsyncStorage, entries: readCacheRows },
  prefix: STORAGE_PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
});

export async function persistQuery(queryKey: QueryKey, queryClient: QueryClient): Promise<void> {
  try {
    await persister.persistQueryByKey(queryKey, queryClient);
  } catch (error) {
    console.warn(`Failed to persist query ${JSON.stringify(queryKey)}.`, error);
  }
}

/** Evicts the oldest `['air', kind, cityId]` queries of cities other than `myCityId`. */
async function evictOtherCityQueries(
  queryClient: QueryClient,
  myCityId: string | null,
): Promise<void> {
  const evictedQueries = queryClient
    .getQueryCache()
    .findAll({
      queryKey: ['air'],
      predicate: ({ queryKey: [, , cityId] }) => cityId !== undefined && cityId !== myCityId,
    })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(MAX_OTHER_CITY_QUERY_COUNT);

  for (const query of evictedQueries) {
    queryClient.getQueryCache().remove(query);
    await AsyncStorage.removeItem(`${STORAGE_PREFIX}-${query.queryHash}`);
  }
}

/** Loads the stored responses and marks them for a refetch. An unreadable cache counts as empty. */
export async function restoreQueries(
  queryClient: QueryClient,
  myCityId: string | null,
): Promise<void> {
  try {
    await persister.restoreQueries(queryClient);
    await evictOtherCityQueries(queryClient, myCityId);
  } catch (error) {
    console.warn('Failed to restore the query cache.', error);
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';

import {
  MIN_FETCH_INTERVAL_MINUTES,
  type WidgetPublisher,
} from '@/adapters/widgets/widget-publisher';
import { queryClient } from '@/api/query-client';
import { currentAirQuery } from '@/features/air/air-queries';
import { citiesQuery } from '@/features/cities/city-queries';
import { allergensQuery, createRegionPollenQuery } from '@/features/pollen/pollen-queries';
import { getLanguage } from '@/i18n/i18n';
import { loadAppState } from '@/startup/app-state';
import { usePreferences } from '@/store/preferences';

import type { WidgetData } from './widget-data';
import { buildWidgetTimelines } from './widget-timelines';

const LAST_FETCH_STORAGE_KEY = 'widgets/v1/last-fetch';
const MIN_FETCH_INTERVAL_MS = MIN_FETCH_INTERVAL_MINUTES * millisecondsInMinute;

/** Android starts one task per widget at the same time. */
const runExclusively = pLimit(1);

function readCachedData(): WidgetData {
  const { cityId, followedAllergenIds } = usePreferences.getState();
  const cities = queryClient.getQueryData(citiesQuery.queryKey);
  const city = cities?.find(({ id }) => id === cityId);
  return {
    language: getLanguage(),
    city,
    followedAllergenIds,
    cities,
    readings: queryClient.getQueryData(currentAirQuery.queryKey),
    allergens: queryClient.getQueryData(allergensQuery.queryKey),
    pollenLevels: city && queryClient.getQueryData(createRegionPollenQuery(city.regionId).queryKey),
  };
}

/** The absolute difference keeps a clock that was set back from blocking every fetch. */
function isRecent(instant: number, maxAgeMs: number): boolean {
  return Math.abs(Date.now() - instant) < maxAgeMs;
}

/** Compares ages itself, because a restored query is stale whatever its `staleTime`. */
async function fetchExpiredQuery<Data, Key extends readonly unknown[]>(
  query: FetchQueryOptions<Data, Error, Data, Key>,
  maxAgeMs: number,
): Promise<void> {
  const updatedAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
  if (!isRecent(updatedAt, maxAgeMs))
    await queryClient.prefetchQuery({ ...query, staleTime: 0, retry: false });
}

/** Returns false if no fetch is due. A failed attempt counts towards the limit and keeps the cache. */
async function fetchWidgetData(): Promise<boolean> {
  if (usePreferences.getState().cityId === null) return false;
  const lastFetchAt = Number(await AsyncStorage.getItem(LAST_FETCH_STORAGE_KEY));
  if (isRecent(lastFetchAt, MIN_FETCH_INTERVAL_MS)) return false;
  await AsyncStorage.setItem(LAST_FETCH_STORAGE_KEY, String(Date.now()));

  await fetchExpiredQuery(citiesQuery, millisecondsInDay);
  const { city } = readCachedData();
  await Promise.all([
    fetchExpiredQuery(allergensQuery, millisecondsInDay),
    fetchExpiredQuery(currentAirQuery, MIN_FETCH_INTERVAL_MS),
    city && fetchExpiredQuery(createRegionPollenQuery(city.regionId), MIN_FETCH_INTERVAL_MS),
  ]);
  return true;
}

/** The widgets' background task. It draws from the cache first, so it never waits for the network. */
export async function refreshWidgets(
  apiUrl: string,
  publish: WidgetPublisher['publish'],
): Promise<void> {
  const publishCachedData = (): Promise<void> =>
    publish(buildWidgetTimelines(readCachedData(), Date.now()));
  await loadAppState(apiUrl);
  await publishCachedData();
  if (await runExclusively(fetchWidgetData)) await publishCachedData();
}

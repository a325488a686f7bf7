import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createAirTrendQuery } from '@/features/air/air-queries';
import { citiesQuery } from '@/features/cities/city-queries';
import { createRegionPollenQuery, nationalPollenQuery } from '@/features/pollen/pollen-queries';
import { usePreferences } from '@/store/preferences';

import type { ConditionSources } from './day-conditions';

/**
 * Observes the pollen and air windows of the user's city. Diary screens use `cache`, which never
 * sends a request, so that the server cannot tell when the diary is used.
 */
export function useConditionSources(mode: 'cache' | 'network' = 'cache'): ConditionSources {
  const enabled = mode === 'network';
  const cityId = usePreferences((preferences) => preferences.cityId);
  const cities = useQuery({ ...citiesQuery, enabled }).data;
  const city = cities?.find(({ id }) => id === cityId);
  const airCity = cities?.find(({ id }) => id === city?.airCityId);

  const pollenQueries = city ? [{ ...createRegionPollenQuery(city.regionId), enabled }] : [];
  const airQueries = airCity ? [{ ...createAirTrendQuery(airCity.id, 30), enabled }] : [];
  const regionLevels = useQueries({ queries: pollenQueries })[0]?.data;
  const airTrend = useQueries({ queries: airQueries })[0]?.data;
  // Cached by the pollen map and ranking. It completes the entries of a previous region.
  const nationalLevels = useQuery({ ...nationalPollenQuery, enabled: false }).data;

  return useMemo(
    () => ({
      cityId,
      cities: cities ?? [],
      pollenLevels: [
        ...(regionLevels ?? []),
        ...(nationalLevels ?? []).filter((row) => row.measured && row.regionId !== city?.regionId),
      ],
      airCity,
      airTrend: airTrend ?? [],
    }),
    [cityId, cities, city, regionLevels, nationalLevels, airCity, airTrend],
  );
}

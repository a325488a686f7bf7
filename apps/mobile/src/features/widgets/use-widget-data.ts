import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasLoadFailed } from '@/api/query-state';
import { currentAirQuery } from '@/features/air/air-queries';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';
import { allergensQuery, createRegionPollenQuery } from '@/features/pollen/pollen-queries';
import { useFormatter } from '@/i18n/formatter';
import { usePreferences } from '@/store/preferences';

import type { WidgetData } from './widget-data';

/** Returns undefined while a list is loading for the first time and no request has failed. */
export function useWidgetData(): WidgetData | undefined {
  const { language } = useFormatter();
  const city = useMyCity();
  const followedAllergenIds = usePreferences((preferences) => preferences.followedAllergenIds);
  const queries = [
    useQuery(citiesQuery),
    useQuery(currentAirQuery),
    useQuery(allergensQuery),
    useQuery({ ...createRegionPollenQuery(city?.regionId ?? ''), enabled: city !== undefined }),
  ] as const;
  const [{ data: cities }, { data: readings }, { data: allergens }, { data: pollenLevels }] =
    queries;
  const hasAllLists = cities && readings && allergens && (pollenLevels || !city);
  const isLoading = !hasAllLists && !hasLoadFailed(...queries);

  const data = useMemo(
    () => ({ language, city, followedAllergenIds, cities, readings, allergens, pollenLevels }),
    [language, city, followedAllergenIds, cities, readings, allergens, pollenLevels],
  );
  return isLoading ? undefined : data;
}

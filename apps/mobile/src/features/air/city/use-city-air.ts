import { useQuery } from '@tanstack/react-query';

import { hasLoadFailed } from '@/api/query-state';
import { citiesQuery } from '@/features/cities/city-queries';
import { statusQuery } from '@/features/status/status-queries';

import { currentAirQuery, pollutantScalesQuery } from '../air-queries';
import { resolveCityAir, type CityAir } from './city-air';

export function useCityAir(cityId: string | null, now: number): CityAir {
  const cities = useQuery(citiesQuery);
  const readings = useQuery(currentAirQuery);
  const isFeedFailing = useQuery(statusQuery).data?.feeds.air.failing ?? false;
  // Loaded in advance, so that the pollutant sheets also open offline.
  useQuery(pollutantScalesQuery);

  const city = cities.data?.find(({ id }) => id === cityId);
  if (cities.data && !city) return { status: 'unknownCity' };
  if (!cities.data || !city || !readings.data) {
    return { status: hasLoadFailed(cities, readings) ? 'failed' : 'loading', city };
  }
  return resolveCityAir(city, { cities: cities.data, readings: readings.data, isFeedFailing, now });
}

import { useState } from 'react';

import { useServices } from '@/adapters/services';
import { queryClient } from '@/api/query-client';

import { citiesQuery } from './city-queries';
import { findNearestCities, type NearestCitiesResult } from './nearest-cities';

interface CityLocator {
  isLocating: boolean;
  locateCities: () => Promise<NearestCitiesResult>;
}

/** The only reader of the position. The coordinates never enter state, storage or a request. */
export function useCityLocator(): CityLocator {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function locateCities(): Promise<NearestCitiesResult> {
    setIsLocating(true);
    try {
      const cities = await queryClient.ensureQueryData(citiesQuery);
      return findNearestCities(cities, await location.requestPosition());
    } catch {
      // The city request failed, which the city list reports and retries.
      return { status: 'unavailable' };
    } finally {
      setIsLocating(false);
    }
  }

  return { isLocating, locateCities };
}

import { useQuery } from '@tanstack/react-query';

import type { Allergen, PollenRegion } from '@/api/generated';
import { hasLoadFailed } from '@/api/query-state';
import { useRefresh, type Refresh } from '@/api/use-refresh';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';

import { allergensQuery, pollenRegionsQuery } from './pollen-queries';

export interface PollenCatalog {
  allergens: Allergen[];
  regions: PollenRegion[];
  /** Undefined when the stored city is not in the city list. */
  myRegion: PollenRegion | undefined;
}

interface PollenCatalogState {
  catalog: PollenCatalog | undefined;
  hasFailed: boolean;
  /** Refreshes the catalogue and the pollen levels on screen. */
  refresh: Refresh;
}

/** Loads the reference data that every pollen screen needs. */
export function usePollenCatalog(): PollenCatalogState {
  const cities = useQuery(citiesQuery);
  const allergens = useQuery(allergensQuery);
  const regions = useQuery(pollenRegionsQuery);
  const myCity = useMyCity();
  const refresh = useRefresh(['pollen', 'status', 'cities', 'allergens', 'regions']);

  const myRegion = regions.data?.find((region) => region.id === myCity?.regionId);
  const isLoaded = cities.data && allergens.data && regions.data;
  return {
    catalog: isLoaded ? { allergens: allergens.data, regions: regions.data, myRegion } : undefined,
    hasFailed: hasLoadFailed(cities, allergens, regions),
    refresh,
  };
}

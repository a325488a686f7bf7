import { useQuery } from '@tanstack/react-query';

import type { Allergen, City, PollenRegion } from '@/api/generated';
import { hasLoadFailed } from '@/api/query-state';
import { useRefresh, type Refresh } from '@/api/use-refresh';
import { citiesQuery, useMyCity } from '@/features/cities/city-queries';

import { allergensQuery, pollenRegionsQuery } from './pollen-queries';

export interface LocalPollenCatalog {
  allergens: Allergen[];
  /** Undefined when the stored city is not in the city list. */
  myCity: City | undefined;
  /** Undefined without `myCity`, and until the regions have loaded. */
  myRegion: PollenRegion | undefined;
}

export interface PollenCatalog extends LocalPollenCatalog {
  regions: PollenRegion[];
}

interface CatalogState<Catalog> {
  catalog: Catalog | undefined;
  hasFailed: boolean;
  /** Refreshes the catalogue and the pollen levels on screen. */
  refresh: Refresh;
}

/** Waits only for the lists that every launch caches, which exclude the regions and their polygons. */
export function useLocalPollenCatalog(): CatalogState<LocalPollenCatalog> {
  const cities = useQuery(citiesQuery);
  const allergens = useQuery(allergensQuery);
  const myCity = useMyCity();
  const myRegion = useQuery(pollenRegionsQuery).data?.find(({ id }) => id === myCity?.regionId);
  const refresh = useRefresh(['pollen', 'status', 'cities', 'allergens', 'regions']);
  return {
    catalog: cities.data && allergens.data && { allergens: allergens.data, myCity, myRegion },
    hasFailed: hasLoadFailed(cities, allergens),
    refresh,
  };
}

/** Also waits for the regions, for a screen that covers the whole country. */
export function usePollenCatalog(): CatalogState<PollenCatalog> {
  const { catalog, hasFailed, refresh } = useLocalPollenCatalog();
  const regions = useQuery(pollenRegionsQuery);
  return {
    catalog: catalog && regions.data && { ...catalog, regions: regions.data },
    hasFailed: hasFailed || hasLoadFailed(regions),
    refresh,
  };
}

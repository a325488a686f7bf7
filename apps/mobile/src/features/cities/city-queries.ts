import { queryOptions, useQuery } from '@tanstack/react-query';

import { requireCatalogItems } from '@/api/catalog';
import { listCities, type City } from '@/api/generated';
import { usePreferences } from '@/store/preferences';

export const citiesQuery = queryOptions({
  queryKey: ['cities'],
  queryFn: async () => requireCatalogItems((await listCities()).data, 'city'),
});

/** Returns undefined until the city list has loaded. */
export function useMyCity(): City | undefined {
  const cityId = usePreferences((preferences) => preferences.cityId);
  return useQuery(citiesQuery).data?.find((city) => city.id === cityId);
}

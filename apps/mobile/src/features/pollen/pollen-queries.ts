import { queryOptions } from '@tanstack/react-query';

import { requireCatalogItems } from '@/api/catalog';
import {
  listAllergens,
  listPollenLevels,
  listPollenRegions,
  type PollenLevel,
} from '@/api/generated';
import { measurementPolicy } from '@/api/query-client';
import type { QueryDefinition } from '@/api/query-definition';

export const allergensQuery = queryOptions({
  queryKey: ['allergens'],
  queryFn: async () => requireCatalogItems((await listAllergens()).data, 'allergen'),
});

export const pollenRegionsQuery = queryOptions({
  queryKey: ['regions'],
  queryFn: async () => requireCatalogItems((await listPollenRegions()).data, 'region'),
});

/** All regions: the last 7 days and the forecast. */
export const nationalPollenQuery = queryOptions({
  queryKey: ['pollen', 'national'],
  queryFn: async () => (await listPollenLevels()).data,
  ...measurementPolicy,
});

/** One region: the last 35 days and the forecast. */
export function createRegionPollenQuery(regionId: string): QueryDefinition<PollenLevel[]> {
  return queryOptions<PollenLevel[]>({
    queryKey: ['pollen', 'region', regionId],
    queryFn: async () => (await listPollenLevels({ query: { regionId } })).data,
    ...measurementPolicy,
  });
}

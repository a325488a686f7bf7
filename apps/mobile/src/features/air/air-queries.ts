import { queryOptions } from '@tanstack/react-query';

import { requireCatalogItems } from '@/api/catalog';
import {
  getAirForecast,
  getAirHistory,
  listCurrentAir,
  listPollutantScales,
  type AirForecastDay,
  type AirReading,
  type AirTrendDay,
} from '@/api/generated';
import { zAirReading, zAirTrendDay } from '@/api/generated/zod.gen';
import { measurementPolicy, type Resource } from '@/api/query-client';
import type { QueryDefinition } from '@/api/query-definition';

/** The resources that a manual refresh of a screen with air readings requests. */
export const AIR_SCREEN_RESOURCES: readonly Resource[] = ['air', 'cities', 'status'];

export const currentAirQuery = queryOptions({
  queryKey: ['air', 'current'],
  queryFn: async () => (await listCurrentAir()).data,
  ...measurementPolicy,
});

export const pollutantScalesQuery = queryOptions({
  queryKey: ['air', 'scale'],
  queryFn: async () => requireCatalogItems((await listPollutantScales()).data, 'pollutant scale'),
});

export function createAirHoursQuery(cityId: string): QueryDefinition<AirReading[]> {
  return queryOptions<AirReading[]>({
    queryKey: ['air', 'hours', cityId],
    queryFn: async () => {
      const { data } = await getAirHistory({ query: { cityId, hours: 24 } });
      return zAirReading.array().parse(data);
    },
    ...measurementPolicy,
  });
}

export function createAirTrendQuery(cityId: string, days: 7 | 30): QueryDefinition<AirTrendDay[]> {
  return queryOptions<AirTrendDay[]>({
    queryKey: ['air', 'trend', cityId, days],
    queryFn: async () => {
      const { data } = await getAirHistory({ query: { cityId, days } });
      return zAirTrendDay.array().parse(data);
    },
    ...measurementPolicy,
  });
}

export function createAirForecastQuery(cityId: string): QueryDefinition<AirForecastDay[]> {
  return queryOptions<AirForecastDay[]>({
    queryKey: ['air', 'forecast', cityId],
    queryFn: async () => (await getAirForecast({ query: { cityId } })).data,
    ...measurementPolicy,
  });
}

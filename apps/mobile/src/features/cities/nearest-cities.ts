import type { PositionFailure, PositionResult } from '@/adapters/location/location-provider';
import type { City } from '@/api/generated';

import { sortByDistance } from './distance';

const MAX_DISTANCE_KM = 100;
const SUGGESTION_COUNT = 3;

export type LocationFailure = PositionFailure | 'abroad';

/** Holds no distances, because three of them would determine the position. */
export type NearestCitiesResult =
  { status: 'found'; cityIds: string[] } | { status: LocationFailure };

export function findNearestCities(
  cities: readonly City[],
  position: PositionResult,
): NearestCitiesResult {
  if (position.status !== 'found') return position;
  const nearestCities = sortByDistance(cities, position.coordinates).slice(0, SUGGESTION_COUNT);
  return nearestCities.some((city) => city.distanceKm <= MAX_DISTANCE_KM)
    ? { status: 'found', cityIds: nearestCities.map((city) => city.id) }
    : { status: 'abroad' };
}

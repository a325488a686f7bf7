import type { City } from '@/api/generated';

export type Coordinates = Pick<City, 'lat' | 'lon'>;

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lonDifference = (destination.lon - origin.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lonDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns copies of `items` with their `distanceKm` from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): (Item & { distanceKm: number })[] {
  return items
    .map((item) => ({ ...item, distanceKm: calculateDistanceKm(origin, item) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

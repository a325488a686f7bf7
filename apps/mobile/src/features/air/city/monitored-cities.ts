import type { AirReading, City } from '@/api/generated';

import { isReadingStale } from '../air-freshness';
import { findCurrentReading, type CurrentReading } from '../reading/current-reading';

export interface CityReading {
  city: City;
  current: CurrentReading | undefined;
}

export function listMonitoredCities(
  cities: readonly City[],
  readings: readonly AirReading[],
  now: number,
): CityReading[] {
  return cities
    .filter((city) => city.monitored)
    .map((city) => ({ city, current: findCurrentReading(readings, city.id, now) }));
}

/** One late station is routine, so a screen of all cities is stale only without a fresh reading. */
export function areAllReadingsStale(readings: readonly AirReading[], now: number): boolean {
  return readings.length > 0 && readings.every((reading) => isReadingStale(reading, now));
}

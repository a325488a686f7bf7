import type { AirReading, City } from '@/api/generated';
import { isReadingStale } from '@/features/air/air-freshness';

export type CityReading =
  | { city: City; status: 'fresh'; reading: AirReading }
  | { city: City; status: 'stale'; reading: AirReading }
  | { city: City; status: 'missing' };

export function getCityReading(
  city: City,
  readings: readonly AirReading[],
  now: number,
): CityReading {
  const reading = readings.find(({ cityId }) => cityId === city.id);
  if (!reading) return { city, status: 'missing' };
  return { city, status: isReadingStale(reading, now) ? 'stale' : 'fresh', reading };
}

export function listMonitoredCities(
  cities: readonly City[],
  readings: readonly AirReading[],
  now: number,
): CityReading[] {
  return cities.filter((city) => city.monitored).map((city) => getCityReading(city, readings, now));
}

/** One late station is routine, so a screen of all cities is stale only without a fresh reading. */
export function areAllReadingsStale(readings: readonly AirReading[], now: number): boolean {
  return readings.length > 0 && readings.every((reading) => isReadingStale(reading, now));
}

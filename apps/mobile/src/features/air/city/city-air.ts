import type { AirReading, City } from '@/api/generated';
import { sortByDistance } from '@/features/cities/distance';

import { findCurrentReading, type CurrentReading } from '../reading/current-reading';

const NEARBY_READING_COUNT = 2;

/** `noData` does not attribute the gap to the station: the whole feed is failing or empty. */
export type MissingReadingCause = 'noStation' | 'notReporting' | 'noData';

export interface NearbyReading extends CurrentReading {
  city: City;
  distanceKm: number;
}

/** What the air screens know about a city. */
export type CityAir =
  | { status: 'loading' | 'failed' | 'unknownCity'; city?: City }
  | ({ status: 'measured'; city: City } & CurrentReading)
  | { status: 'missing'; city: City; cause: MissingReadingCause; nearbyReadings: NearbyReading[] };

interface AirSnapshot {
  cities: readonly City[];
  readings: readonly AirReading[];
  isFeedFailing: boolean;
  now: number;
}

/** Stale readings are used only when no reading is fresh, as after hours offline. */
function listNearbyReadings(origin: City, snapshot: AirSnapshot): NearbyReading[] {
  const candidates = sortByDistance(snapshot.cities, origin).flatMap(({ distanceKm, ...city }) => {
    const current = findCurrentReading(snapshot.readings, city.id, snapshot.now);
    return current ? { ...current, city, distanceKm } : [];
  });
  const freshCandidates = candidates.filter(({ isStale }) => !isStale);
  return (freshCandidates.length > 0 ? freshCandidates : candidates).slice(0, NEARBY_READING_COUNT);
}

function findMissingReadingCause(city: City, snapshot: AirSnapshot): MissingReadingCause {
  if (!city.monitored) return 'noStation';
  return snapshot.isFeedFailing || snapshot.readings.length === 0 ? 'noData' : 'notReporting';
}

export function resolveCityAir(city: City, snapshot: AirSnapshot): CityAir {
  const current = findCurrentReading(snapshot.readings, city.id, snapshot.now);
  if (current) return { status: 'measured', city, ...current };
  return {
    status: 'missing',
    city,
    cause: findMissingReadingCause(city, snapshot),
    nearbyReadings: listNearbyReadings(city, snapshot),
  };
}

export function hasStaleReading(cityAir: CityAir): boolean {
  if (cityAir.status === 'missing') return cityAir.nearbyReadings.some(({ isStale }) => isStale);
  return cityAir.status === 'measured' && cityAir.isStale;
}

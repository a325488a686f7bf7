import type { AirReading } from '@/api/generated';

import { isReadingStale } from '../air-freshness';

export interface CurrentReading {
  reading: AirReading;
  isStale: boolean;
}

export function findCurrentReading(
  readings: readonly AirReading[],
  cityId: string,
  now: number,
): CurrentReading | undefined {
  const reading = readings.find((candidate) => candidate.cityId === cityId);
  return reading && { reading, isStale: isReadingStale(reading, now) };
}

import { joinPhrases, type AirText } from '../air-text';
import type { CurrentReading } from '../city-air';
import { findSpike } from './spike';

/** Returns the band and time of a reading, with everything that qualifies its index. */
export function summarizeReading(
  { reading, isStale }: CurrentReading,
  now: number,
  { t, formatTimestamp }: AirText,
): string {
  const bandAndTime = joinPhrases([
    t(`common:band.${reading.band}`),
    formatTimestamp(reading.time, now),
  ]);
  const qualifiers = joinPhrases([
    isStale && t('common:outOfDate'),
    reading.partial && t('common:particlesNotMeasured'),
    !isStale && findSpike(reading) && t('spike.fresh'),
  ]);
  return joinPhrases([bandAndTime, qualifiers], '\n');
}

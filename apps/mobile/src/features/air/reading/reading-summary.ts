import { joinPhrases } from '@/i18n/phrases';

import type { AirText } from '../air-text';
import type { CurrentReading } from './current-reading';
import { findSpike } from './spike';

/** Returns the reasons, other than age, why the air can be worse than the index says. */
export function listIndexWarnings({ reading, isStale }: CurrentReading, { t }: AirText): string[] {
  const warnings: string[] = [];
  if (reading.partial) warnings.push(t('common:particlesNotMeasured'));
  if (!isStale && findSpike(reading)) warnings.push(t('spike.fresh'));
  return warnings;
}

/** Returns the band and time of a reading, and on a second line whatever qualifies its index. */
export function summarizeReading(current: CurrentReading, now: number, text: AirText): string {
  const { t, formatTimestamp } = text;
  const { band, time } = current.reading;
  const lines = [
    joinPhrases([t(`common:band.${band}`), formatTimestamp(time, now)]),
    joinPhrases([current.isStale && t('common:outOfDate'), ...listIndexWarnings(current, text)]),
  ];
  return joinPhrases(lines, '\n');
}

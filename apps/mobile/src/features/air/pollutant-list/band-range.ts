import type { Band, PollutantScale } from '@/api/generated';

import type { AirText } from '../air-text';
import { BANDS } from '../bands';

/** Concentrations are rounded to one decimal before they are banded. */
const CONCENTRATION_STEP = 0.1;

/** Returns the inclusive range of `band`, such as "10.1–20 µg/m³". */
export function formatBandRange(
  { upperLimits, unit }: PollutantScale,
  band: Band,
  { t, formatNumber }: AirText,
): string {
  const index = BANDS.indexOf(band);
  const previousLimit = upperLimits[index - 1];
  const upperLimit = upperLimits[index];
  if (upperLimit === undefined)
    return `${t('pollutants.aboveLimit', { limit: previousLimit })} ${unit}`;
  const lowerLimit =
    previousLimit === undefined ? '0' : formatNumber(previousLimit + CONCENTRATION_STEP);
  return `${lowerLimit}–${upperLimit} ${unit}`;
}

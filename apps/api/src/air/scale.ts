import {
  BANDS,
  CONCENTRATION_UNIT,
  POLLUTANT_CODES,
  type Band,
  type PollutantCode,
  type PollutantScale,
} from './schemas.js';

/** Inclusive upper limits of bands 1 to 5 in µg/m³. Above the last is band 6. */
const UPPER_LIMITS = {
  'PM2.5': [10, 20, 25, 50, 75],
  PM10: [20, 40, 50, 100, 150],
  NO2: [40, 90, 120, 230, 340],
  O3: [50, 100, 130, 240, 380],
  SO2: [100, 200, 350, 500, 750],
} satisfies Record<PollutantCode, number[]>;

export const POLLUTANT_SCALES: readonly PollutantScale[] = POLLUTANT_CODES.map((code) => ({
  code,
  unit: CONCENTRATION_UNIT,
  upperLimits: UPPER_LIMITS[code],
}));

export interface BandedValue {
  pollutant: PollutantCode;
  /** The concentration, rounded to one decimal. */
  value: number;
  band: Band;
  /** From 0 at the lower limit of `band` to 1 at its upper limit. */
  bandPosition: number;
}

/** Returns the index of `band`, from 1 (good) to 6 (extremely poor). */
export function getEaqi(band: Band): number {
  return BANDS.indexOf(band) + 1;
}

export function isParticulate(pollutant: PollutantCode): boolean {
  return pollutant === 'PM2.5' || pollutant === 'PM10';
}

/** Rounds half up. A mean of exactly 10.05 can be computed as 10.0499…, hence `toPrecision`. */
function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}

/** Rounds `concentration` first, so that the number shown always agrees with its band. */
export function classifyConcentration(
  pollutant: PollutantCode,
  concentration: number,
): BandedValue {
  const value = roundToDecimals(concentration, 1);
  const limits = UPPER_LIMITS[pollutant];
  const bandIndex = limits.filter((limit) => value > limit).length;
  const lowerLimit = limits[bandIndex - 1] ?? 0;
  // Band 6 has no upper limit: its position reaches 1 at twice the lower limit and keeps growing.
  const upperLimit = limits[bandIndex] ?? 2 * lowerLimit;
  const bandPosition = roundToDecimals((value - lowerLimit) / (upperLimit - lowerLimit), 4);
  return { pollutant, value, band: BANDS[bandIndex] ?? 'extremely_poor', bandPosition };
}

/** Returns the value in the worst band. A tie goes to the higher position within the band. */
export function findWorstValue(values: readonly BandedValue[]): BandedValue | undefined {
  return values.toSorted(
    (left, right) =>
      getEaqi(right.band) - getEaqi(left.band) || right.bandPosition - left.bandPosition,
  )[0];
}

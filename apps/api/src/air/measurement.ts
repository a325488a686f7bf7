import { formatZagrebDate, HOUR_MS, MINUTE_MS } from '../time/zagreb-time.js';
import type { PollutantCode } from './schemas.js';
import type { Station } from './stations.js';

const MIN_VALID_VALUE = -5;
const MAX_VALID_VALUE_EXCLUSIVE = 5000;
const PUBLICATION_DELAY_MS = 90 * MINUTE_MS;

/** One pollutant at one station. */
export interface Series {
  station: Station;
  pollutant: PollutantCode;
}

/** Concentrations in µg/m³, keyed by the end of their hour in epoch milliseconds. */
export type HourlyValues = ReadonlyMap<number, number>;

export interface MeasuredSeries extends Series {
  values: HourlyValues;
}

/**
 * Returns the concentration that `rawValue` stands for, or null for an error code such as -999.
 * A slightly negative value is instrument noise around zero.
 */
export function normalizeConcentration(rawValue: number): number | null {
  const isValid = rawValue >= MIN_VALID_VALUE && rawValue < MAX_VALID_VALUE_EXCLUSIVE;
  return isValid ? Math.max(rawValue, 0) : null;
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the Zagreb date of the hour that ends at `time`: midnight ends the previous date. */
export function getMeasurementDate(time: number): string {
  return formatZagrebDate(time - 1);
}

/** Returns the end of the newest hour that the portal has normally published at `now`. */
export function getNewestPublishedTime(now: Date): number {
  return Math.floor((now.getTime() - PUBLICATION_DELAY_MS) / HOUR_MS) * HOUR_MS;
}

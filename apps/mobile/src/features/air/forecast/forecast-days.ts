import type { AirForecastDay } from '@/api/generated';
import { getZagrebDate } from '@/time/zagreb-time';

const MAX_FORECAST_DAY_COUNT = 4;

/** Drops the days that have passed since `forecast` was cached. */
export function listUpcomingDays(
  forecast: readonly AirForecastDay[],
  now: number,
): AirForecastDay[] {
  const today = getZagrebDate(now);
  return forecast.filter(({ date }) => date >= today).slice(0, MAX_FORECAST_DAY_COUNT);
}

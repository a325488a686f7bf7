import { classifyConcentration, findWorstValue, getEaqi } from '../air/scale.js';
import type { AirForecastDay } from '../air/schemas.js';
import { FORECAST_LAYERS } from '../feeds/air-forecast-feed.js';
import type { ForecastValue } from './repository.js';

/**
 * Returns one item per date of a city's `values`, with the band of its worst pollutant. The band
 * of a date that lacks a pollutant is only a lower bound, so it is omitted unless poor or worse.
 */
export function calculateForecastDays(
  cityId: string,
  values: readonly ForecastValue[],
): AirForecastDay[] {
  return [...new Set(values.map(({ date }) => date))].flatMap((date) => {
    const dayValues = values
      .filter((row) => row.date === date)
      .map(({ pollutant, value }) => classifyConcentration(pollutant, value));
    const worst = findWorstValue(dayValues);
    if (!worst) return [];
    const maxEaqi = getEaqi(worst.band);
    if (dayValues.length < FORECAST_LAYERS.length && maxEaqi < getEaqi('poor')) return [];
    return { cityId, date, eaqiBand: worst.band, maxEaqi, mainPollutant: worst.pollutant };
  });
}

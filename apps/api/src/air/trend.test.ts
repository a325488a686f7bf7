import { expect, it } from 'vitest';
import { buildSeries, repeatValue } from '../../test/air-fixtures.js';
import { calculateCityReadings } from './city-reading.js';
import type { MeasuredSeries } from './measurement.js';
import { calculateTrend } from './trend.js';

function calculateDays(series: MeasuredSeries, startDate = '2027-01-01') {
  return calculateTrend(calculateCityReadings('zagreb', [series], 0), startDate);
}

it("gives a day's highest index and its pollutants' mean and maximum", () => {
  expect(calculateDays(buildSeries('NO2', '2027-01-15T09:00:00Z', [10, 130, null, 10]))).toEqual([
    {
      date: '2027-01-15',
      eaqi: 4,
      band: 'poor',
      hourCount: 3,
      pollutants: { NO2: { mean: 50, max: 130, unit: 'µg/m³', band: 'fair', maxBand: 'poor' } },
    },
  ]);
});

it('summarizes particles from hourly values, not from running means', () => {
  const series = buildSeries('PM10', '2027-01-15T02:00:00+01:00', [
    ...repeatValue(10, 24),
    60,
    100,
  ]);
  expect(calculateDays(series).at(-1)?.pollutants.PM10).toMatchObject({ mean: 80, max: 100 });
});

it('counts the hour ending at midnight towards the previous date', () => {
  expect(calculateDays(buildSeries('NO2', '2027-01-15T01:00:00+01:00', [130, 10]))).toMatchObject([
    { date: '2027-01-14', eaqi: 4 },
    { date: '2027-01-15', eaqi: 1 },
  ]);
});

it('leaves out a date without readings', () => {
  const series = buildSeries('NO2', '2027-01-15T09:00:00Z', [10, ...repeatValue(null, 47), 10]);
  expect(calculateDays(series).map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-15']);
});

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('gives the clock-change date %s %d hours', (date, hourCount) => {
  const series = buildSeries('NO2', `${date}T23:00:00Z`, repeatValue(10, 48));
  expect(calculateDays(series, date)[0]).toMatchObject({ date, hourCount });
});

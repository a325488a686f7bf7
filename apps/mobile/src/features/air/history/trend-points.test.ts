import { createTrendDay } from '@test/air-fixtures';
import { NOW, TODAY } from '@test/fixtures';

import { createAirText } from '../air-text';
import { createTrendChartPoints } from './trend-points';

function buildPoints(days, { measure = 'index', dayCount = 7, language = 'en' } = {}) {
  return createTrendChartPoints(
    days,
    { measure, dayCount },
    Date.parse(NOW),
    createAirText(language),
  );
}

it.each([
  [7, '2026-08-22'],
  [30, '2026-07-30'],
])('covers %d dates that end today', (dayCount, expectedFirstDate) => {
  const dates = buildPoints([], { dayCount }).map(({ key }) => key);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([dayCount, expectedFirstDate, TODAY]);
});

it('leaves a date without readings as a gap, not as 0', () => {
  const points = buildPoints([createTrendDay('2026-08-26'), createTrendDay(TODAY)]);
  expect(points.slice(-3).map(({ measurement }) => measurement?.value)).toEqual([3, undefined, 3]);
});

it('leaves a gap for a pollutant that the day lacks', () => {
  expect(
    buildPoints([createTrendDay(TODAY)], { measure: 'SO2' }).at(-1).measurement,
  ).toBeUndefined();
});

it('gives a pollutant its mean and its maximum, each with its own band', () => {
  expect(buildPoints([createTrendDay(TODAY)], { measure: 'PM2.5' }).at(-1)).toMatchObject({
    measurement: { value: 20.3, band: 'moderate' },
    maximum: { value: 41.7, band: 'poor' },
  });
});

it('marks the index of a day without particles', () => {
  const day = createTrendDay(TODAY, { pollutants: {} });
  expect(buildPoints([day]).at(-1)).toMatchObject({
    isPartial: true,
    detail: 'Particles not measured',
  });
});

it.each([
  [21, '21 sat mjerenja'],
  [24, '24 sata mjerenja'],
  [8, '8 sati mjerenja'],
])('uses the Croatian plural for %d measured hours', (hourCount, expected) => {
  const day = createTrendDay(TODAY, { hourCount });
  expect(buildPoints([day], { language: 'hr' }).at(-1).detail).toBe(expected);
});

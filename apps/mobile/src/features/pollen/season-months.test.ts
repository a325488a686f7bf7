import { formatters } from '@/i18n/formatter';

import { findNextMonth, formatMonthRanges, getSeason, MONTHS } from './season-months';

it.each([
  [[3, 4, 5], 'Mar–May'],
  [[4], 'Apr'],
  [[5, 6, 10, 11, 12], 'May–Jun, Oct–Dec'],
  [[1, 2, 3, 4, 11, 12], 'Nov–Apr'],
  [MONTHS, 'Jan–Dec'],
  [[], ''],
])('formats months %j as "%s"', (months, expectedText) => {
  expect(formatMonthRanges(months, formatters.en.formatMonth)).toBe(expectedText);
});

it.each([
  [6, 8],
  [12, 3],
])('finds the next season month after month %i', (currentMonth, expectedMonth) => {
  expect(findNextMonth([8, 9, 3, 4], currentMonth)).toBe(expectedMonth);
});

it('merges the seasons of both climates while the climate is unknown', () => {
  const season = {
    continental: { seasonMonths: [3, 4, 5], peakMonths: [4] },
    coastal: { seasonMonths: [2, 3], peakMonths: [3] },
  };
  expect(getSeason({ season }, undefined)).toEqual({
    seasonMonths: [2, 3, 4, 5],
    peakMonths: [3, 4],
  });
});

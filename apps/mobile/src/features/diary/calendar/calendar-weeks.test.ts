import { listCalendarWeeks } from './calendar-weeks';

it.each([
  ['2026-08', 6, '2026-07-27', '2026-09-06'],
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2028-02', 5, '2028-01-31', '2028-03-05'],
  ['2026-03', 6, '2026-02-23', '2026-04-05'],
  ['2027-10', 5, '2027-09-27', '2027-10-31'],
])('covers %s with %d weeks from %s to %s', (month, weekCount, firstDate, lastDate) => {
  const dates = listCalendarWeeks(month).flat();
  expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([
    weekCount * 7,
    firstDate,
    lastDate,
  ]);
});

import { listUpcomingDays } from './forecast-days';

const forecast = [25, 26, 27, 28, 29, 30].map((day) => ({ date: `2026-08-${day}` }));

it('drops a day at midnight in Zagreb', () => {
  expect(listUpcomingDays(forecast, Date.parse('2026-08-28T22:00:00Z'))).toEqual([
    { date: '2026-08-29' },
    { date: '2026-08-30' },
  ]);
});

it('lists at most four days', () => {
  expect(listUpcomingDays(forecast, Date.parse('2026-08-25T10:00:00Z'))).toHaveLength(4);
});

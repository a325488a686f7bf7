import { formatters } from './formatter';

const now = Date.parse('2026-08-28T07:35:00Z');

it('writes a decimal comma in Croatian', () => {
  expect(formatters.hr.formatNumber(38.2)).toBe('38,2');
});

it('declines the Croatian month after a day number', () => {
  expect(formatters.hr.formatDate('2026-08-28', 'withWeekday')).toBe('Petak, 28.\u00a0kolovoza');
});

it.each([
  ['2026-08-27T22:30:00Z', 'today at 00:30'],
  ['2026-08-27T20:00:00Z', 'yesterday at 22:00'],
  ['2026-08-20T06:00:00Z', '20 Aug at 08:00'],
  ['2025-08-28T06:00:00Z', '28 Aug 2025 at 08:00'],
])('formats the timestamp %s as "%s"', (instant, expected) => {
  expect(formatters.en.formatTimestamp(instant, now)).toBe(expected);
});

it('names the time zone of a timestamp on a phone in London', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-60);
  expect(formatters.en.formatTimestamp('2026-08-28T07:00:00Z', now)).toBe(
    'today at 09:00 Croatian time',
  );
});

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { formatZagrebTime, getZagrebDate, getZagrebInstant } from './zagreb-time';

it('agrees with @date-fns/tz on the date and time of any instant', () => {
  const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2037-01-01') });
  fc.assert(
    fc.property(instants, (instant) => {
      const expected = format(new TZDate(instant, 'Europe/Zagreb'), 'yyyy-MM-dd HH:mm');
      expect(`${getZagrebDate(instant)} ${formatZagrebTime(instant)}`).toBe(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('formats both hours of the autumn clock change as 02:00', () => {
  expect(['2027-10-31T00:00:00Z', '2027-10-31T01:00:00Z'].map(formatZagrebTime)).toEqual([
    '02:00',
    '02:00',
  ]);
});

it.each([
  ['2027-03-28', 0, '2027-03-27T23:00:00Z'],
  ['2027-03-28', 12, '2027-03-28T10:00:00Z'],
  ['2027-10-31', 0, '2027-10-30T22:00:00Z'],
  ['2027-10-31', 12, '2027-10-31T11:00:00Z'],
])('resolves %s at hour %d to %s', (date, hour, expected) => {
  expect(getZagrebInstant(date, hour)).toBe(Date.parse(expected));
});

import { createPartialReading, createReading } from '@test/fixtures';

import { createAirText } from '../air-text';
import { createHourlyChartPoints } from './hourly-points';

function buildPoints(readings, measure = 'index') {
  return createHourlyChartPoints(
    readings,
    measure,
    Date.parse(readings.at(-1).time),
    createAirText('en'),
  );
}

const createReadingsAt = (...times) => times.map((time) => createReading({ time }));

it('covers the 24 hours that end at the newest reading', () => {
  const points = buildPoints([createReading()]);
  expect(points).toHaveLength(24);
  expect(points[0].periodLabel).toBe('Yesterday, 08:00–09:00');
  expect(points[23].periodLabel).toBe('Today, 07:00–08:00');
});

it('leaves a missing hour as a gap, not as 0', () => {
  const points = buildPoints(createReadingsAt('2026-08-28T04:00:00Z', '2026-08-28T06:00:00Z'));
  expect(points.slice(-3).map(({ measurement }) => measurement?.value)).toEqual([2, undefined, 2]);
});

it('keeps 2027-10-31T00:00Z and 01:00Z as two points although both read 02:00', () => {
  const [first, second] = buildPoints([
    createReading({ time: '2027-10-31T00:00:00Z', eaqi: 2 }),
    createReading({ time: '2027-10-31T01:00:00Z', eaqi: 3 }),
  ]).slice(-2);
  expect(first).toMatchObject({ axisLabel: '02:00', measurement: { value: 2 } });
  expect(second).toMatchObject({ axisLabel: '02:00', measurement: { value: 3 } });
  expect(first.key).not.toBe(second.key);
});

it.each([
  ['2027-10-31T01:00:00Z', 'Today, 02:00–02:00 (clock change)'],
  ['2027-03-28T01:00:00Z', 'Today, 01:00–03:00 (clock change)'],
  ['2027-06-01T22:00:00Z', 'Yesterday, 23:00–00:00'],
])('labels the hour that ends at %s', (time, expectedLabel) => {
  expect(buildPoints(createReadingsAt(time)).at(-1).periodLabel).toBe(expectedLabel);
});

it('gives particles the hourly value and the 24-hour mean', () => {
  const reading = createReading({ lastHour: { 'PM2.5': { value: 60, band: 'very_poor' } } });
  expect(buildPoints([reading], 'PM2.5').at(-1)).toMatchObject({
    measurement: { value: 60, band: 'very_poor' },
    runningMean: 14.2,
  });
});

it('does not chart a gas value that was carried over from an earlier hour', () => {
  const point = buildPoints([createReading({ lastHour: {} })], 'NO2').at(-1);
  expect([point.measurement, point.runningMean]).toEqual([undefined, undefined]);
});

it('marks the index of a partial hour', () => {
  expect(buildPoints([createPartialReading()]).at(-1)).toMatchObject({
    isPartial: true,
    detail: 'Particles not measured',
  });
});

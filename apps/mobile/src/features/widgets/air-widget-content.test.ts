import { createReading, NOW } from '@test/fixtures';
import { createWidgetData } from '@test/widgets/widget-data';

import { getAirWidgetContent } from './air-widget-content';

const getContent = (overrides, now = NOW) =>
  getAirWidgetContent(createWidgetData(overrides), Date.parse(now));

const spikeReading = createReading({ lastHour: { 'PM2.5': { value: 60, band: 'very_poor' } } });

it('shows the city, index, band and time measured', () => {
  expect(getContent()).toMatchObject({
    title: 'Zagreb',
    subtitle: undefined,
    reading: { eaqi: 2, band: 'fair', isColored: true },
    status: 'Fair',
    warnings: [],
    footer: 'Measured 28 Aug, 08:00',
  });
});

it('names the nearest monitored city for a city without a station', () => {
  expect(getContent({ cityId: 'dakovo' })).toMatchObject({
    title: 'Osijek',
    subtitle: 'Nearest station',
    status: 'Poor',
  });
});

it.each([
  ['imotski', 'Imotski', 'No air station within 40\u00a0km'],
  ['solin', 'Solin', 'No current reading'],
  [null, 'Air quality', 'Open Lahor to choose your city'],
])('explains the missing reading for cityId %s', (cityId, title, status) => {
  expect(getContent({ cityId })).toEqual({ title, status, warnings: [], footer: '28 Aug' });
});

it('marks a partial reading', () => {
  expect(getContent({ cityId: 'varazdin' }).warnings).toEqual(['Particles not measured']);
});

it('warns when the last hour is much worse than the index', () => {
  expect(getContent({ readings: [spikeReading] }).spike).toEqual({
    text: 'Last hour: very poor',
    band: 'very_poor',
  });
});

it('does not call a stale value the last hour', () => {
  expect(getContent({ readings: [spikeReading] }, '2026-08-28T10:00:00Z').spike).toBeUndefined();
});

it.each([
  ['09:00', [], true],
  ['09:01', ['Out of date'], true],
  ['12:00', ['Out of date'], true],
  ['12:01', ['Out of date'], false],
])('ages a 06:00 UTC reading at %s UTC', (time, warnings, isColored) => {
  expect(getContent({}, `2026-08-28T${time}:00Z`)).toMatchObject({
    warnings,
    reading: { isColored },
  });
});

it('writes Croatian text, dates and decimal commas', () => {
  const { status, footer, reading } = getContent({ language: 'hr' });
  expect([status, footer, reading.pollutants[0].valueText]).toEqual([
    'Prihvatljivo',
    'Mjereno 28. 8. u 08:00',
    '14,2',
  ]);
});

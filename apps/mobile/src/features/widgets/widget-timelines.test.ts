import { lightPalette } from '@/theme/palette';
import { createPollenLevel, NOW } from '@test/fixtures';
import { createWidgetData } from '@test/widgets/widget-data';

import { buildWidgetTimelines } from './widget-timelines';

const buildTimelines = (overrides, now = NOW) =>
  buildWidgetTimelines(createWidgetData(overrides), Date.parse(now));
const formatStart = ({ startsAt }) => new Date(startsAt).toISOString().slice(0, 16);

it('schedules the air widget to turn stale after 3 hours and grey after 6', () => {
  const entries = buildTimelines().AirWidget.map((entry) => [
    formatStart(entry),
    entry.layout.accessibilityLabel.includes('Out of date'),
    entry.layout.small.light.backgroundColor,
  ]);
  expect(entries).toEqual([
    ['2026-08-28T07:35', false, lightPalette.air.fair.tint],
    ['2026-08-28T09:01', true, lightPalette.air.fair.tint],
    ['2026-08-28T12:01', true, lightPalette.neutral.tint],
  ]);
});

it('schedules the pollen widget through forecast, no data and stale', () => {
  const pollenLevels = [
    createPollenLevel('ragweed', 3),
    createPollenLevel('ragweed', 2, { date: '2026-08-29', measured: false }),
  ];
  const { PollenWidget } = buildTimelines({ pollenLevels, followedAllergenIds: ['ragweed'] });
  const entries = PollenWidget.map(
    (entry) => `${formatStart(entry)} ${entry.layout.accessibilityLabel}`,
  );
  expect(entries.slice(0, 4)).toEqual([
    '2026-08-28T07:35 Pollen today. Ragweed: High. Zagreb · 28 Aug',
    '2026-08-28T22:00 Strongest today. Forecast. Nothing measured yet today. Ragweed: Moderate. Zagreb · 29 Aug',
    '2026-08-29T22:00 Pollen. No pollen data today. Zagreb · 30 Aug',
    '2026-08-29T22:01 Pollen. No pollen data today. Out of date. Zagreb · 30 Aug',
  ]);
});

it('follows Zagreb midnight across the clock change', () => {
  const { PollenWidget } = buildTimelines({}, '2026-10-24T10:00:00Z');
  expect(PollenWidget.slice(1, 3).map(formatStart)).toEqual([
    '2026-10-24T22:00',
    '2026-10-25T23:00',
  ]);
});

// The host replaces the native modules, so it loads before the adapter.
import { readWidget, runBackgroundTask } from '@test/widgets/widget-host';

import { Platform } from 'react-native';

import { buildWidgetTimelines } from '@/features/widgets/widget-timelines';
import { darkPalette, lightPalette } from '@/theme/palette';
import { createPollenLevel, createReading, NOW } from '@test/fixtures';
import { createWidgetData } from '@test/widgets/widget-data';

import { createNativeWidgetPublisher } from './native-widget-publisher';

const buildTimelines = (overrides) => buildWidgetTimelines(createWidgetData(overrides), Date.now());
const publishData = (overrides) =>
  createNativeWidgetPublisher(jest.fn()).publish(buildTimelines(overrides));

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

it('draws the city, index, band and time in the small air widget', async () => {
  await publishData({ cityId: 'osijek' });
  expect(readWidget('AirWidget').texts).toEqual(['Osijek', '4', 'Poor', 'Measured 28 Aug, 08:00']);
});

it("draws the last-hour warning in its own band's colours", async () => {
  const lastHour = { 'PM2.5': { value: 60, band: 'very_poor' } };
  await publishData({ readings: [createReading({ lastHour })] });
  expect(readWidget('AirWidget').textColors).toMatchObject({
    'Last hour: very poor': lightPalette.air.very_poor.onFill,
  });
});

it('adds the pollutants in the medium air widget', async () => {
  await publishData();
  expect(readWidget('AirWidget', { size: 'medium' }).texts.join(' ')).toContain(
    'µg/m³ PM2.5 14.2 PM10 12.0 NO₂ 21.5 O₃ 8.4 SO₂ —',
  );
});

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('tints the %s air widget by band', async (colorScheme, palette) => {
  await publishData({ cityId: 'osijek' });
  expect(readWidget('AirWidget', { colorScheme }).backgroundColor).toBe(palette.air.poor.tint);
});

it.each([
  ['AirWidget', 'lahor:///'],
  ['PollenWidget', 'lahor:///pollen'],
])('links %s to %s', async (name, expectedUrl) => {
  await publishData();
  expect(readWidget(name).url).toBe(expectedUrl);
});

it('describes the whole widget to a screen reader', async () => {
  await publishData();
  expect(readWidget('AirWidget').accessibilityLabel).toBe(
    'Zagreb. Index 2 of 6. Fair. Measured 28 Aug, 08:00',
  );
});

it('tells a screen reader which allergens are dimmed', async () => {
  await publishData({ followedAllergenIds: ['grasses'] });
  expect(readWidget('PollenWidget').accessibilityLabel).toContain(
    'Grasses: Low. Ragweed: High, not followed.',
  );
});

describe.each(['small', 'medium'])('%s pollen widget', (size) => {
  it('acceptance 6: shows the one measured followed allergen, then dimmed others', async () => {
    await publishData({ followedAllergenIds: ['grasses', 'birch'] });
    const { texts, textColors } = readWidget('PollenWidget', { size });
    expect(texts.join(', ')).toBe(
      'Pollen today, Grasses, Low, Ragweed, High, Nettles, Moderate, Zagreb · 28 Aug',
    );
    expect(textColors).toMatchObject({
      Grasses: lightPalette.text,
      Ragweed: lightPalette.textSecondary,
      Nettles: lightPalette.textSecondary,
    });
  });

  it('acceptance 7: is titled "Strongest today" with no followed allergen measured', async () => {
    await publishData({ followedAllergenIds: ['birch'] });
    expect(readWidget('PollenWidget', { size }).texts.slice(0, 3)).toEqual([
      'Strongest today',
      'None of your allergens measured today',
      'Ragweed',
    ]);
  });

  it('draws a cache that ends on 24 August as "No pollen data today" on 26 August', async () => {
    jest.setSystemTime(new Date('2026-08-26T08:00:00Z'));
    await publishData({ pollenLevels: [createPollenLevel('ragweed', 3, { date: '2026-08-24' })] });
    expect(readWidget('PollenWidget', { size }).texts).toEqual([
      'Pollen',
      'No pollen data today',
      'Out of date',
      'Zagreb · 26 Aug',
    ]);
  });
});

it.each([
  ['small', 'Grasses, Low, Zagreb · 28 Aug, +1'],
  ['medium', 'Grasses, Low, Mugwort, None, Zagreb · 28 Aug'],
])('accounts for a fourth followed allergen in the %s widget', async (size, expectedEnding) => {
  await publishData({ followedAllergenIds: ['ragweed', 'nettle', 'grasses', 'mugwort'] });
  expect(readWidget('PollenWidget', { size }).texts.slice(5).join(', ')).toBe(expectedEnding);
});

it('redraws from the background task', async () => {
  const refreshWidgets = (publish) => publish(buildTimelines({ cityId: 'split' }));
  await createNativeWidgetPublisher(refreshWidgets).publish(buildTimelines());
  await runBackgroundTask();
  expect(readWidget('AirWidget').texts[0]).toBe('Split');
});

if (Platform.OS === 'android') {
  it('asks the launcher to pin a widget', async () => {
    expect(await createNativeWidgetPublisher(jest.fn()).requestPin('AirWidget')).toBe(true);
  });
}

if (Platform.OS === 'ios') {
  it('draws a placeholder without props', () => {
    createNativeWidgetPublisher(jest.fn());
    expect(readWidget('AirWidget').texts).toEqual(['Lahor']);
  });

  it("drops today's pollen at midnight without running the app", async () => {
    await publishData();
    jest.setSystemTime(new Date('2026-08-28T22:00:00Z'));
    expect(readWidget('PollenWidget').texts).toEqual([
      'Pollen',
      'No pollen data today',
      'Zagreb · 29 Aug',
    ]);
  });

  it('has no opaque fill behind text on a tinted home screen', async () => {
    await publishData();
    const { fillColors } = readWidget('AirWidget', { widgetRenderingMode: 'accented' });
    expect(new Set(fillColors)).toEqual(new Set(['#FFFFFF26']));
  });

  it('draws its own background on iOS 16', async () => {
    await publishData();
    const { fillColors } = readWidget('AirWidget', { widgetContentMargins: undefined });
    expect(fillColors[0]).toBe(lightPalette.air.fair.tint);
  });
}

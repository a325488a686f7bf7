import { allergens, createPollenLevel, NOW, pollenLevels } from '@test/fixtures';

import { summarizePollen } from './pollen-summary';

const DECEMBER_NOW = '2026-12-10T12:00:00Z';

function summarizeLevels(levels, followedAllergenIds, now = NOW) {
  return summarizePollen({
    levels,
    allergens,
    followedAllergenIds,
    climate: 'continental',
    now: Date.parse(now),
  });
}

function createForecast(level, measuredDate) {
  return [
    createPollenLevel('ragweed', 1, { date: measuredDate }),
    createPollenLevel('ragweed', level, { measured: false }),
  ];
}

it('gives the highest level among the followed allergens', () => {
  expect(summarizeLevels(pollenLevels, ['grasses', 'nettle'])).toMatchObject({
    level: 2,
    measured: true,
    allergens: [{ id: 'nettle' }],
  });
});

it('gives the strongest allergen when none is followed', () => {
  expect(summarizeLevels(pollenLevels, [])).toMatchObject({
    level: 3,
    allergens: [{ id: 'ragweed' }],
  });
});

it('ignores a followed id that is not in the catalogue', () => {
  expect(summarizeLevels(pollenLevels, ['cactus'])).toEqual(summarizeLevels(pollenLevels, []));
});

it('gives a measured level 0 as a level', () => {
  expect(summarizeLevels(pollenLevels, ['mugwort'])).toMatchObject({ kind: 'level', level: 0 });
});

it("gives yesterday's forecast for today as a forecast", () => {
  expect(summarizeLevels(createForecast(1, '2026-08-27'), ['ragweed'])).toMatchObject({
    level: 1,
    measured: false,
  });
});

it('withholds a low level that is stale', () => {
  expect(summarizeLevels(createForecast(1, '2026-08-26'), ['ragweed'])).toEqual({ kind: 'stale' });
});

it('keeps a warning that is stale', () => {
  expect(summarizeLevels(createForecast(2, '2026-08-26'), ['ragweed'])).toMatchObject({ level: 2 });
});

it("never gives yesterday's measurement as today's", () => {
  const levels = [createPollenLevel('ragweed', 1, { date: '2026-08-27' })];
  expect(summarizeLevels(levels, ['ragweed'])).toEqual({ kind: 'noData' });
});

it('reports an unlisted allergen in season as not reported', () => {
  expect(summarizeLevels([createPollenLevel('grasses', 1)], ['ragweed'])).toEqual({
    kind: 'notReported',
  });
});

it('withholds a low level when another followed allergen in season is not reported', () => {
  expect(summarizeLevels([createPollenLevel('grasses', 1)], ['grasses', 'ragweed'])).toMatchObject({
    kind: 'partlyReported',
    unreportedAllergens: [{ id: 'ragweed' }],
  });
});

it('gives a low level when the unreported allergen is out of season', () => {
  expect(summarizeLevels(pollenLevels, ['grasses', 'birch'])).toMatchObject({ level: 1 });
});

it('gives the next season start when every followed allergen is out of season', () => {
  expect(summarizeLevels(pollenLevels, ['birch'])).toEqual({ kind: 'offSeason', startMonth: 3 });
});

it.each([
  ['measured a week ago', { date: '2026-08-21' }],
  ['forecast for tomorrow', { date: '2026-08-29', measured: false }],
])('is not out of season for pollen that is %s', (_description, overrides) => {
  const levels = [...pollenLevels, createPollenLevel('birch', 1, overrides)];
  expect(summarizeLevels(levels, ['birch'])).toEqual({ kind: 'notReported' });
});

it('is out of season in winter with nothing followed and nothing in the air', () => {
  const levels = [createPollenLevel('birch', 0, { date: '2026-12-10' })];
  expect(summarizeLevels(levels, [], DECEMBER_NOW)).toEqual({ kind: 'offSeason', startMonth: 4 });
});

it('is not out of season without a report for today', () => {
  expect(summarizeLevels([], ['ragweed'], DECEMBER_NOW)).toEqual({ kind: 'noData' });
});

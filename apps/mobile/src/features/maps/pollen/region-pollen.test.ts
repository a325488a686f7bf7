import { allergens, createPollenLevel, NOW, pollenLevels, pollenRegions } from '@test/fixtures';

import { listRegionAllergens, summarizeRegion } from './region-pollen';

const summarizeLevels = (levels) => summarizeRegion(pollenRegions[0], levels, Date.parse(NOW));

it('takes the highest level from the region’s rows of today', () => {
  const summary = summarizeLevels([
    createPollenLevel('grasses', 1),
    createPollenLevel('nettle', 2),
    createPollenLevel('ragweed', 3, { date: '2026-08-27' }),
    createPollenLevel('ragweed', 3, { regionId: 'slavonia' }),
  ]);
  expect(summary.highestLevel).toBe(2);
});

it('treats level 0 as a measurement', () => {
  expect(summarizeLevels([createPollenLevel('birch', 0)])).toMatchObject({
    highestLevel: 0,
    source: 'measured',
  });
});

it('has no level when only an earlier day is reported', () => {
  const summary = summarizeLevels([createPollenLevel('ragweed', 3, { date: '2026-08-27' })]);
  expect(summary).toMatchObject({
    highestLevel: undefined,
    source: 'none',
    lastMeasuredDate: '2026-08-27',
  });
});

it('lists followed allergens first, unreported ones included, and the others by level', () => {
  const { todayLevels } = summarizeLevels(pollenLevels);
  const rows = listRegionAllergens(todayLevels, allergens, ['birch', 'grasses']);
  expect(rows.map((row) => [row.allergen.id, row.todayLevel?.level])).toEqual([
    ['grasses', 1],
    ['birch', undefined],
    ['ragweed', 3],
    ['nettle', 2],
    ['mugwort', 0],
  ]);
});

it('omits a followed id that the catalogue lacks', () => {
  expect(listRegionAllergens([], allergens, ['unknown'])).toEqual([]);
});

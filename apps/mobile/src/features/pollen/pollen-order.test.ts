import { createPollenLevel, pollenLevels, TODAY } from '@test/fixtures';

import { listLevelsForDate } from './pollen-order';

const listAllergenIds = (levels) => levels.map((level) => level.allergenId);

it('sorts by descending level with nothing followed', () => {
  const levels = listLevelsForDate(pollenLevels, TODAY);
  expect(listAllergenIds(levels)).toEqual(['ragweed', 'nettle', 'grasses', 'mugwort']);
});

it('sorts followed allergens before higher levels', () => {
  const levels = listLevelsForDate(pollenLevels, TODAY, ['mugwort', 'grasses']);
  expect(listAllergenIds(levels)).toEqual(['grasses', 'mugwort', 'ragweed', 'nettle']);
});

it('leaves out the levels of other dates', () => {
  const levels = [createPollenLevel('ragweed', 3, { date: '2026-08-27' })];
  expect(listLevelsForDate(levels, TODAY)).toEqual([]);
});

import { createPollenCopies } from '@test/diary-fixtures';

import { listAllPollen, listMainPollen } from './listed-pollen';

const pollen = createPollenCopies({ mugwort: 0, grasses: 1, nettle: 2, ragweed: 3 });
const listIds = (items) => items.map((item) => item.allergenId);

it('lists followed allergens first, the unreported ones included', () => {
  expect(listIds(listAllPollen(pollen, ['birch', 'grasses']))).toEqual([
    'grasses',
    'birch',
    'ragweed',
    'nettle',
    'mugwort',
  ]);
});

it('gives an unreported allergen no level', () => {
  expect(listAllPollen(pollen, ['birch'])[0]).toEqual({ allergenId: 'birch' });
});

it.each([
  [[], ['ragweed', 'nettle']],
  [
    ['birch', 'grasses'],
    ['grasses', 'ragweed'],
  ],
  [
    ['grasses', 'mugwort'],
    ['grasses', 'mugwort', 'ragweed'],
  ],
])('selects the main pollen when %j are followed', (followedIds, expectedIds) => {
  expect(listIds(listMainPollen(pollen, followedIds))).toEqual(expectedIds);
});

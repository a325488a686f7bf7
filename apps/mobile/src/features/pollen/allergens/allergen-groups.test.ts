import { allergens } from '@test/fixtures';

import { groupAllergens } from './allergen-groups';

const listGroups = (searchText) =>
  groupAllergens(allergens, searchText).map((section) => [
    section.group,
    section.allergens.map((allergen) => allergen.id),
  ]);

it('groups the catalogue and sorts each group by name', () => {
  expect(listGroups('')).toEqual([
    ['grass', ['grasses']],
    ['weed', ['mugwort', 'nettle', 'ragweed']],
    ['tree', ['birch']],
  ]);
});

it.each(['RAG', 'ambrosia'])('finds ragweed by "%s"', (searchText) => {
  expect(listGroups(searchText)).toEqual([['weed', ['ragweed']]]);
});

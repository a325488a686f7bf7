import { allergens, createPollenLevel, pollenLevels, TODAY } from '@test/fixtures';

import { buildPollenTable } from './pollen-table';

const buildTable = (levels, followedAllergenIds = []) =>
  buildPollenTable(levels, allergens, followedAllergenIds, TODAY);
const listAllergenIds = (rows) => rows.map((row) => row.allergen.id);

const yesterdayReport = [
  createPollenLevel('ragweed', 1, { date: '2026-08-27' }),
  createPollenLevel('ragweed', 2, { measured: false }),
  createPollenLevel('ragweed', 3, { date: '2026-08-29', measured: false }),
];

it('lists the reported allergens by descending level', () => {
  expect(listAllergenIds(buildTable(pollenLevels).otherRows)).toEqual([
    'ragweed',
    'nettle',
    'grasses',
    'mugwort',
  ]);
});

it('keeps a followed allergen that is not reported, after one at level 0', () => {
  const { followedRows } = buildTable(pollenLevels, ['birch', 'mugwort']);
  expect(listAllergenIds(followedRows)).toEqual(['mugwort', 'birch']);
});

it('selects the levels of today and the next two days by date', () => {
  const [row] = buildTable(yesterdayReport).otherRows;
  expect(row.levels.map((level) => level?.level)).toEqual([2, 3, undefined]);
});

it('labels today as a forecast until it is measured', () => {
  const sources = buildTable(yesterdayReport).columns.map((column) => column.source);
  expect(sources).toEqual(['forecast', 'forecast', 'missing']);
});

it('shows the newest measurement under its own date when the levels end before today', () => {
  const { columns } = buildTable([
    createPollenLevel('ragweed', 3, { date: '2026-08-24' }),
    createPollenLevel('ragweed', 3, { date: '2026-08-25', measured: false }),
  ]);
  expect(columns).toEqual([{ date: '2026-08-24', source: 'measured' }]);
});

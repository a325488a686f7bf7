import { allergens, createPollenLevel, NOW, pollenRegions, TODAY } from '@test/fixtures';

import { getWeekStartDate, listOutdatedRegions, rankWeeklyPollen } from './weekly-ranking';

const rankLevels = (levels) => rankWeeklyPollen(levels, allergens, TODAY);
const listRankedIds = (levels) => rankLevels(levels).map((entry) => entry.allergen.id);

it.each([
  ['2026-08-24', '2026-08-24'],
  ['2026-08-30', '2026-08-24'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on %s', (today, expectedDate) => {
  expect(getWeekStartDate(today)).toBe(expectedDate);
});

it('ranks one high day above several moderate days', () => {
  const levels = [
    createPollenLevel('grasses', 2),
    createPollenLevel('grasses', 2, { date: '2026-08-27' }),
    createPollenLevel('ragweed', 3, { date: '2026-08-24' }),
  ];
  expect(listRankedIds(levels)).toEqual(['ragweed', 'grasses']);
});

it('breaks a tie by the region-days at the highest level', () => {
  const levels = [
    createPollenLevel('grasses', 3),
    createPollenLevel('grasses', 2, { date: '2026-08-26' }),
    createPollenLevel('grasses', 2, { date: '2026-08-27' }),
    createPollenLevel('ragweed', 3),
    createPollenLevel('ragweed', 3, { regionId: 'slavonia' }),
  ];
  expect(listRankedIds(levels)).toEqual(['ragweed', 'grasses']);
});

it.each(['2026-08-23', '2026-08-29'])('ignores %s, which is outside Monday to today', (date) => {
  expect(rankLevels([createPollenLevel('ragweed', 3, { date })])).toEqual([]);
});

it('marks a highest level that only a forecast reaches', () => {
  const [entry] = rankLevels([
    createPollenLevel('ragweed', 2, { date: '2026-08-27' }),
    createPollenLevel('ragweed', 3, { measured: false }),
  ]);
  expect(entry).toMatchObject({ level: 3, measured: false });
});

it('keeps an unreported day distinct from level 0', () => {
  const [{ days }] = rankLevels([createPollenLevel('ragweed', 0, { date: '2026-08-25' })]);
  expect(days.slice(0, 2).map((day) => day.highest?.level)).toEqual([undefined, 0]);
});

it('lists the regions with stale or no levels', () => {
  const levels = [
    createPollenLevel('ragweed', 3),
    createPollenLevel('ragweed', 3, { regionId: 'slavonia', date: '2026-08-25' }),
  ];
  const regions = listOutdatedRegions(pollenRegions, levels, Date.parse(NOW));
  expect(regions.map((region) => region.id)).toEqual(['slavonia', 'central-dalmatia']);
});

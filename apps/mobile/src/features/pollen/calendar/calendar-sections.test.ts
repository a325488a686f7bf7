import { allergens } from '@test/fixtures';

import { buildCalendarSections } from './calendar-sections';

const olive = {
  id: 'olive',
  name: 'Olive',
  season: {
    continental: { seasonMonths: [], peakMonths: [] },
    coastal: { seasonMonths: [5, 6], peakMonths: [5, 6] },
  },
};

function buildJuneSections({ followedAllergenIds = [], climate = 'continental' } = {}) {
  const sections = buildCalendarSections([...allergens, olive], followedAllergenIds, climate, 6);
  return Object.fromEntries(
    sections.map((section) => [section.key, section.allergens.map(({ id }) => id)]),
  );
}

it('lists followed allergens first, even out of season', () => {
  const [firstSection] = Object.entries(buildJuneSections({ followedAllergenIds: ['birch'] }));
  expect(firstSection).toEqual(['followed', ['birch']]);
});

it('sorts coming seasons by their start, into the next year', () => {
  expect(buildJuneSections().upcoming).toEqual(['mugwort', 'ragweed', 'birch']);
});

it.each([
  ['continental', 'rare'],
  ['coastal', 'current'],
])('lists olive in the %s climate as %s', (climate, expectedSectionKey) => {
  expect(buildJuneSections({ climate })[expectedSectionKey]).toContain('olive');
});

import { shiftDate } from '../../apps/mobile/src/time/calendar-date';
import {
  enableAirplaneMode,
  failRequests,
  suspendRequests,
  transformResponse,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';

const FOLLOWING = { followedAllergenIds: ['ragweed', 'grasses', 'birch'] };

const waitForHero = ({ page }) => page.getByTestId('pollen-hero').waitFor();
const waitForRanking = ({ page }) => page.getByTestId('weekly-ranking-row').first().waitFor();

/**
 * Sets the page's clock to `today`, since seasons depend on the month, and moves the server's levels
 * so that their newest measurement is `ageDays` old.
 */
function prepareLevels({ today = '2026-08-28', ageDays = 0, transform = (levels) => levels } = {}) {
  return async ({ page }) => {
    await page.clock.install({ time: `${today}T11:00:00Z` });
    await transformResponse(page, '/pollen/levels', (levels) => {
      const measuredDate = levels.findLast((level) => level.measured).date;
      const dayOffset = (Date.parse(today) - Date.parse(measuredDate)) / 86_400_000 - ageDays;
      return transform(
        levels.map((level) => ({ ...level, date: shiftDate(level.date, dayOffset) })),
      );
    });
  };
}

const setAllLevels = (level) => (levels) => levels.map((row) => ({ ...row, level }));
const removeRagweed = (levels) => levels.filter((level) => level.allergenId !== 'ragweed');
const createWinterLevels = (levels) =>
  levels
    .filter((level) => level.allergenId === 'ragweed')
    .map((level) => ({ ...level, allergenId: 'cypress', level: 1 }));

const POLLEN_STATES = {
  following: {},
  'nothing-followed': { preferences: { cityId: 'split' } },
  forecast: { ageDays: 1 },
  'stale-forecast': { ageDays: 2, transform: setAllLevels(1) },
  stale: { ageDays: 4 },
  'nothing-in-air': { preferences: {}, transform: setAllLevels(0) },
  'not-reported': { preferences: { followedAllergenIds: ['ragweed'] }, transform: removeRagweed },
  'partly-reported': { transform: (levels) => setAllLevels(1)(removeRagweed(levels)) },
  'off-season': { today: '2026-12-10', transform: createWinterLevels },
  'no-data': { transform: () => [] },
};

for (const [state, { preferences = FOLLOWING, ...levelOptions }] of Object.entries(POLLEN_STATES)) {
  captureScreen(`pollen-${state}`, {
    path: '/pollen',
    preferences,
    prepare: prepareLevels(levelOptions),
    show: waitForHero,
  });
}

captureScreen('pollen-offline', {
  path: '/pollen',
  preferences: FOLLOWING,
  show: async ({ page, text }) => {
    await waitForHero({ page });
    await enableAirplaneMode(page);
    await page.reload();
    await page.getByText(text.common.freshness.offline).waitFor();
  },
});

captureScreen('pollen-loading', {
  path: '/pollen',
  prepare: ({ page }) => suspendRequests(page),
  show: ({ page }) => page.getByRole('progressbar').waitFor(),
});

captureScreen('pollen-error', {
  path: '/pollen',
  prepare: ({ page }) => failRequests(page, '/pollen/levels'),
  show: ({ page, text }) => page.getByText(text.common.loadError.server.title).waitFor(),
});

captureScreen('allergens', {
  path: '/allergens',
  preferences: FOLLOWING,
  show: ({ page }) => page.getByRole('checkbox', { name: 'Poaceae' }).waitFor(),
});

captureScreen('allergens-no-match', {
  path: '/allergens',
  show: async ({ page, text }) => {
    await page.getByLabel(text.pollen.picker.search).fill('kaktus');
    await page.getByText(text.pollen.picker.noMatch.title).waitFor();
  },
});

captureScreen('pollen-calendar', {
  path: '/pollen-calendar',
  preferences: FOLLOWING,
  prepare: prepareLevels(),
  show: ({ page }) => page.getByTestId('season-row').first().waitFor(),
});

captureScreen('pollen-week', {
  path: '/pollen-week',
  preferences: FOLLOWING,
  prepare: prepareLevels({ ageDays: 1 }),
  show: waitForRanking,
});

captureScreen('pollen-week-missing-region', {
  path: '/pollen-week',
  prepare: prepareLevels({
    transform: (levels) => levels.filter((level) => level.regionId !== 'slavonia'),
  }),
  show: waitForRanking,
});

captureScreen('pollen-week-empty', {
  path: '/pollen-week',
  prepare: prepareLevels({ ageDays: 7 }),
  show: ({ page, text }) => page.getByText(text.pollen.week.empty.title).waitFor(),
});

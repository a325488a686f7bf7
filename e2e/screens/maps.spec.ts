import {
  enableAirplaneMode,
  failRequests,
  suspendRequests,
  transformResponse,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { zoomTowardsMarker } from '../support/outline-map';

const HOUR_MS = 3_600_000;
const POLLEN_PREFERENCES = { cityId: 'osijek', followedAllergenIds: ['ragweed', 'birch'] };

const waitForMap = ({ page }) =>
  page.getByTestId('outline-map').getByText('Split').first().waitFor();
const waitForRanking = ({ page }) => page.getByTestId('ranking-row').nth(28).waitFor();

const SCREENS = [
  { name: 'air-map', apiPath: '/air/current', staleAfterHours: 4, show: waitForMap },
  { name: 'pollen-map', apiPath: '/pollen/levels', staleAfterHours: 96, show: waitForMap },
  { name: 'ranking', apiPath: '/air/current', staleAfterHours: 4, show: waitForRanking },
];

for (const { name, apiPath, staleAfterHours, show } of SCREENS) {
  const path = `/${name}`;

  captureScreen(name, { path, show });

  captureScreen(`${name}-loading`, {
    path,
    prepare: ({ page }) => suspendRequests(page, apiPath),
    show: ({ page }) => page.getByRole('progressbar').waitFor(),
  });

  captureScreen(`${name}-error`, {
    path,
    prepare: ({ page }) => failRequests(page, apiPath),
    show: ({ page, text }) =>
      page.getByRole('heading', { name: text.common.loadError.server.title }).waitFor(),
  });

  captureScreen(`${name}-stale`, {
    path,
    prepare: ({ page }) => page.clock.setSystemTime(Date.now() + staleAfterHours * HOUR_MS),
    show,
  });

  captureScreen(`${name}-offline`, {
    path,
    show: async (context) => {
      await show(context);
      await enableAirplaneMode(context.page);
      await context.page.reload();
      await show(context);
    },
  });
}

captureScreen('air-map-zoomed', {
  path: '/air-map',
  preferences: { cityId: 'pula' },
  show: ({ page }) => zoomTowardsMarker(page, 'Rijeka', 2),
});

captureScreen('air-map-closest-zoom', {
  path: '/air-map',
  preferences: { cityId: 'hvar' },
  show: ({ page }) => zoomTowardsMarker(page, 'Split', 4),
});

captureScreen('pollen-map-following', {
  path: '/pollen-map',
  preferences: POLLEN_PREFERENCES,
  show: waitForMap,
});

captureScreen('pollen-map-mixed-sources', {
  path: '/pollen-map',
  preferences: POLLEN_PREFERENCES,
  prepare: ({ page }) =>
    transformResponse(page, '/pollen/levels', (levels) =>
      levels
        .filter(({ regionId }) => regionId !== 'north-dalmatia')
        .map((row) => (row.regionId === 'central' ? { ...row, level: 0 } : row))
        .map((row) => (row.regionId === 'slavonia' ? { ...row, measured: false } : row)),
    ),
  show: waitForMap,
});

captureScreen('pollen-map-off-season', {
  path: '/pollen-map',
  prepare: ({ page }) => transformResponse(page, '/pollen/levels', () => []),
  show: waitForMap,
});

captureScreen('ranking-empty', {
  path: '/ranking',
  prepare: ({ page }) => transformResponse(page, '/air/current', () => []),
  show: ({ page, text }) => page.getByText(text.ranking.empty).waitFor(),
});

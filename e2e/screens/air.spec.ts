import {
  enableAirplaneMode,
  failRequests,
  suspendRequests,
  transformResponse,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';

const OVERNIGHT_MS = 9 * 3_600_000;

const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const waitForForecast = ({ page, text }) => waitForText(page, text.air.forecast.note);
const waitForSkeleton = ({ page }) => page.getByRole('progressbar').first().waitFor();
const waitForLoadError = ({ page, text }) => waitForText(page, text.common.loadError.server.title);

/** Makes PM2.5 the main pollutant of each city's newest reading, with the given values. */
async function overrideReadings(page, { mean, lastHour, eaqi }) {
  const overrideReading = (reading) => ({
    ...reading,
    eaqi,
    band: mean.band,
    mainPollutant: 'PM2.5',
    pollutants: {
      ...reading.pollutants,
      'PM2.5': { ...mean, unit: 'µg/m³', stationName: 'ZAGREB-1' },
    },
    lastHour: { ...reading.lastHour, 'PM2.5': lastHour },
  });
  await transformResponse(page, '/air/current', (readings) => readings.map(overrideReading));
  await transformResponse(page, '/air/history', (history) =>
    history.map((item) => (item.time && item === history.at(-1) ? overrideReading(item) : item)),
  );
}

for (const [state, cityId] of Object.entries({
  fair: 'zagreb',
  moderate: 'sisak',
  poor: 'osijek',
  'very-poor': 'slavonski-brod',
  partial: 'pula',
  stale: 'zadar',
  'not-reporting': 'ploce',
  'no-station': 'hvar',
})) {
  captureScreen(`air-${state}`, { preferences: { cityId }, show: waitForForecast });
}

const extremeValue = { value: 900, band: 'extremely_poor' };

captureScreen('air-extremely-poor', {
  prepare: ({ page }) =>
    overrideReadings(page, { eaqi: 6, mean: extremeValue, lastHour: extremeValue }),
  show: waitForForecast,
});

captureScreen('air-last-hour', {
  prepare: ({ page }) =>
    overrideReadings(page, {
      eaqi: 3,
      mean: { value: 23.4, band: 'moderate' },
      lastHour: { value: 68.2, band: 'very_poor' },
    }),
  show: waitForForecast,
});

captureScreen('air-outage-without-forecast', {
  prepare: async ({ page }) => {
    await transformResponse(page, '/air/forecast', () => []);
    await transformResponse(page, '/status', (status) => ({
      ...status,
      feeds: { ...status.feeds, air: { ...status.feeds.air, failing: true } },
    }));
  },
  show: ({ page, text }) => waitForText(page, text.air.forecast.empty.title),
});

captureScreen('air-empty', {
  prepare: ({ page }) => transformResponse(page, '/air/current', () => []),
  show: waitForForecast,
});

captureScreen('air-offline', {
  show: async ({ page, text }) => {
    await waitForForecast({ page, text });
    await page.getByRole('slider').waitFor();
    await enableAirplaneMode(page);
    await page.reload();
    await page.getByRole('button', { name: text.common.action.refresh }).click();
    await waitForText(page, text.common.refreshFailed.offline);
  },
});

captureScreen('air-updating', {
  show: async ({ page, text }) => {
    await waitForForecast({ page, text });
    await suspendRequests(page);
    await page.clock.setSystemTime(Date.now() + OVERNIGHT_MS);
    await page.reload();
    await waitForText(page, text.common.freshness.updating);
  },
});

captureScreen('air-loading', {
  prepare: ({ page }) => suspendRequests(page),
  show: waitForSkeleton,
});

captureScreen('air-error', { prepare: ({ page }) => failRequests(page), show: waitForLoadError });

captureScreen('air-index-sheet', {
  show: ({ page, text }) => page.getByRole('button', { name: text.air.explanation.title }).click(),
});

for (const [state, cityId] of Object.entries({ measured: 'osijek', missing: 'pula' })) {
  captureScreen(`air-pollutant-${state}`, {
    preferences: { cityId },
    show: ({ page }) => page.getByRole('button', { name: /^PM2\.5/ }).click(),
  });
}

for (const [state, cityId] of Object.entries({
  index: 'osijek',
  partial: 'pula',
  stale: 'zadar',
  'not-reporting': 'ploce',
  'no-station': 'hvar',
})) {
  captureScreen(`city-detail-${state}`, { path: `/city/${cityId}`, show: waitForForecast });
}

captureScreen('city-detail-particles', {
  path: '/city/slavonski-brod',
  show: async ({ page }) => {
    await page.getByRole('radio', { name: 'PM2.5' }).click();
    await page.getByRole('radio', { name: /^30/ }).click();
    await page.getByRole('slider').first().tap();
  },
});

captureScreen('city-detail-extreme-value', {
  path: '/city/zagreb',
  prepare: ({ page }) =>
    overrideReadings(page, {
      eaqi: 5,
      mean: { value: 51.7, band: 'very_poor' },
      lastHour: extremeValue,
    }),
  show: ({ page }) => page.getByRole('radio', { name: 'PM2.5' }).click(),
});

captureScreen('city-detail-loading', {
  path: '/city/osijek',
  prepare: ({ page }) => suspendRequests(page),
  show: waitForSkeleton,
});

captureScreen('city-detail-error', {
  path: '/city/osijek',
  prepare: ({ page }) =>
    Promise.all([failRequests(page, '/air/history'), failRequests(page, '/air/forecast')]),
  show: waitForLoadError,
});

captureScreen('city-detail-unknown', {
  path: '/city/unknown',
  show: ({ page, text }) => waitForText(page, text.air.unknownCity.title),
});

import { suspendRequests, transformResponse } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const HOUR_MS = 3_600_000;

const STATES = {
  followed: { cityId: 'osijek', followedAllergenIds: ['ragweed', 'grasses', 'mugwort'] },
  'one-followed': {
    followedAllergenIds: ['ragweed'],
    reading: { lastHour: { PM10: { value: 180, band: 'extremely_poor' } } },
  },
  'many-followed': {
    cityId: 'slavonski-brod',
    followedAllergenIds: ['ragweed', 'grasses', 'mugwort', 'nettle', 'goosefoot'],
    reading: { eaqi: 6, band: 'extremely_poor' },
    level: { level: 2 },
  },
  'none-measured': { cityId: 'pula', followedAllergenIds: ['birch'] },
  'no-station': { cityId: 'gospic' },
  stale: {
    cityId: 'cakovec',
    followedAllergenIds: ['ragweed'],
    reading: { time: new Date(Math.floor(Date.now() / HOUR_MS - 8) * HOUR_MS), partial: true },
    level: { measured: false },
  },
  empty: { cityId: 'ploce', level: { date: '2020-08-24' } },
};

const overrideFields = (fields) => (items) => items.map((item) => ({ ...item, ...fields }));

for (const [stateName, { reading, level, ...preferences }] of Object.entries(STATES)) {
  for (const size of ['small', 'medium']) {
    captureScreen(`widgets-${stateName}-${size}`, {
      path: '/widgets',
      preferences,
      prepare: async ({ page }) => {
        await transformResponse(page, '/air/current', overrideFields(reading));
        await transformResponse(page, '/pollen/levels', overrideFields(level));
      },
      show: async ({ page, text }) => {
        await page.getByRole('radio', { name: text.widgets.help.size[size] }).click();
        await page.getByRole('img', { name: / · / }).waitFor();
      },
    });
  }
}

captureScreen('widgets-loading', {
  path: '/widgets',
  prepare: ({ page }) => suspendRequests(page),
  show: ({ page }) => page.getByRole('progressbar').waitFor(),
});

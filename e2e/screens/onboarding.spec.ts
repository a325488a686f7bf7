import { enableAirplaneMode, failRequests, FRESH_INSTALL, suspendRequests } from '../support/app';
import { captureScreen } from '../support/capture-screen';

async function grantLocation({ page }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 43.51, longitude: 16.45 });
}

const pressUseLocation = ({ page, text }) =>
  page.getByRole('button', { name: text.cities.useLocation }).click();

captureScreen('onboarding-welcome', {
  preferences: FRESH_INSTALL,
  show: ({ page, text }) => page.getByText(text.onboarding.welcome.privacy).waitFor(),
});

captureScreen('onboarding-offline', {
  preferences: FRESH_INSTALL,
  prepare: ({ page }) => enableAirplaneMode(page),
  show: ({ page, text }) => page.getByText(text.onboarding.welcome.offline).waitFor(),
});

captureScreen('onboarding-nearest', {
  preferences: FRESH_INSTALL,
  prepare: grantLocation,
  show: async ({ page, text }) => {
    await pressUseLocation({ page, text });
    await page.getByText(text.onboarding.nearest.label).waitFor();
  },
});

for (const failure of ['denied', 'timeout', 'abroad']) {
  captureScreen(`onboarding-${failure}`, {
    path: `/onboarding/city?failure=${failure}`,
    preferences: FRESH_INSTALL,
    show: ({ page, text }) => page.getByText(text.cities.section.largest).waitFor(),
  });
}

captureScreen('onboarding-allergens', {
  path: '/onboarding/allergens',
  preferences: { isOnboarded: false },
  show: ({ page }) => page.getByRole('checkbox', { name: 'Poaceae' }).waitFor(),
});

captureScreen('cities-nearby', {
  path: '/cities',
  prepare: grantLocation,
  show: async ({ page, text }) => {
    await pressUseLocation({ page, text });
    await page.getByText(text.cities.section.nearby).waitFor();
  },
});

captureScreen('cities-search', {
  path: '/cities',
  show: async ({ page, text }) => {
    await page.getByLabel(text.cities.search).fill('za');
    await page.getByText(text.cities.section.results).waitFor();
  },
});

captureScreen('cities-no-match', {
  path: '/cities',
  show: async ({ page, text }) => {
    await page.getByLabel(text.cities.search).fill('Ljubljana');
    await page.getByText(text.cities.noMatch.title).waitFor();
  },
});

captureScreen('cities-loading', {
  path: '/cities',
  prepare: ({ page }) => suspendRequests(page),
  show: ({ page }) => page.getByRole('progressbar').waitFor(),
});

captureScreen('cities-error', {
  path: '/cities',
  prepare: ({ page }) => failRequests(page),
  show: ({ page, text }) => page.getByRole('button', { name: text.common.action.retry }).waitFor(),
});

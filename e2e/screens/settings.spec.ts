import { enableAirplaneMode, transformResponse } from '../support/app';
import { captureScreen } from '../support/capture-screen';

captureScreen('more', {
  path: '/more',
  preferences: { followedAllergenIds: ['ragweed', 'grasses'] },
  show: ({ page }) => page.getByRole('button', { name: 'Zagreb' }).waitFor(),
});

for (const setting of ['language', 'appearance']) {
  captureScreen(`more-${setting}`, {
    path: '/more',
    show: ({ page, text }) =>
      page.getByRole('button', { name: text.settings[setting].title }).click(),
  });
}

captureScreen('data-sources', {
  path: '/data-sources',
  show: ({ page, text }) => page.getByText(text.settings.sources.index.tableCaption).waitFor(),
});

captureScreen('data-sources-outage', {
  path: '/data-sources',
  prepare: ({ page }) =>
    transformResponse(page, '/status', (status) => ({
      ...status,
      feeds: {
        ...status.feeds,
        air: { ...status.feeds.air, failing: true },
        airForecast: { lastSuccessAt: null, failing: false },
      },
    })),
  show: ({ page, text }) => page.getByText(text.settings.sources.feedStatus.failing).waitFor(),
});

captureScreen('data-sources-offline', {
  path: '/data-sources',
  prepare: ({ page }) => enableAirplaneMode(page),
  show: ({ page, text }) =>
    page.getByText(text.settings.sources.feedStatus.unknown).first().waitFor(),
});

captureScreen('privacy', {
  path: '/privacy',
  show: ({ page, text }) => page.getByText(text.settings.privacy.summary.title).waitFor(),
});

captureScreen('not-found', {
  path: '/unknown',
  show: ({ page, text }) => page.getByText(text.settings.notFound.title).waitFor(),
});

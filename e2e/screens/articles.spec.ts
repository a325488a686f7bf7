import {
  enableAirplaneMode,
  failRequests,
  suspendRequests,
  transformResponse,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';

const waitForList = ({ page }) => page.getByRole('radiogroup').waitFor();
const waitForReader = ({ page, text }) => page.getByText(text.articles.disclaimer.title).waitFor();

captureScreen('articles-list', { path: '/articles', show: waitForList });

captureScreen('articles-filtered', {
  path: '/articles',
  show: ({ page, text }) =>
    page.getByRole('radio', { name: text.articles.category.allergies }).click(),
});

captureScreen('articles-offline', {
  path: '/articles',
  show: async ({ page, text }) => {
    await waitForList({ page });
    await enableAirplaneMode(page);
    await page.reload();
    await page.getByText(text.articles.savedCopy).waitFor();
  },
});

captureScreen('articles-empty', {
  path: '/articles',
  prepare: ({ page }) => transformResponse(page, '/articles', () => []),
  show: ({ page, text }) => page.getByText(text.articles.empty.title).waitFor(),
});

captureScreen('articles-error', {
  path: '/articles',
  prepare: ({ page }) => failRequests(page, '/articles'),
  show: ({ page, text }) => page.getByText(text.common.loadError.server.title).waitFor(),
});

for (const [name, path] of [
  ['articles-loading', '/articles'],
  ['articles-reader-loading', '/articles/ragweed'],
]) {
  captureScreen(name, {
    path,
    prepare: ({ page }) => suspendRequests(page, '/articles'),
    show: ({ page }) => page.getByRole('progressbar').waitFor(),
  });
}

captureScreen('articles-reader', { path: '/articles/thunderstorm-asthma', show: waitForReader });

captureScreen('articles-reader-table', { path: '/articles/ragweed', show: waitForReader });

captureScreen('articles-reader-missing', {
  path: '/articles/withdrawn',
  show: ({ page, text }) => page.getByText(text.articles.missing.title).waitFor(),
});

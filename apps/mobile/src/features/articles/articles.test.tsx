import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Image } from 'react-native';

import { mockFailure, mockResponse } from '@test/api-server';
import { pressElement } from '@test/press';
import { pullToRefresh, renderApp, restartApp, setOnline } from '@test/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const ozoneArticle = {
  id: 'ozone',
  title: 'Summer ozone',
  summary: 'When ozone rises.',
  category: 'air',
  body: 'Ozone peaks in the **afternoon**.',
  publishedAt: '2026-06-30T22:30:00Z',
};
const ragweedArticle = {
  id: 'ragweed',
  title: 'Ragweed season',
  summary: 'When ragweed flowers.',
  category: 'pollen',
  body: 'Mow it before it flowers.',
  publishedAt: '2026-06-01T08:00:00Z',
};

function renderBody(body) {
  mockResponse('/articles', [{ ...ozoneArticle, body }]);
  return renderApp({ url: '/articles/ozone' });
}

beforeEach(() => mockResponse('/articles', [ozoneArticle, ragweedArticle]));

describe('article list', () => {
  it('shows the title, category and Zagreb date of each article', async () => {
    await renderApp({ url: '/articles' });
    expect(screen.getByRole('button', { name: /Summer ozone/ })).toHaveTextContent(
      /Air · 1 Jul 2026/,
    );
    expect(screen.getByRole('button', { name: /Ragweed season/ })).toHaveTextContent(
      /Pollen · 1 Jun 2026/,
    );
  });

  it('filters by category', async () => {
    await renderApp({ url: '/articles' });
    await pressElement('radio', 'Pollen');
    expect(screen.getByText('Ragweed season')).toBeVisible();
    expect(screen.queryByText('Summer ozone')).toBeNull();
  });

  it('explains a category without articles', async () => {
    await renderApp({ url: '/articles' });
    await pressElement('radio', 'Tips');
    expect(screen.getByText('No articles here yet')).toBeVisible();
  });

  it('loads on retry after a failure', async () => {
    const restoreResponse = mockFailure('/articles');
    await renderApp({ url: '/articles' });
    restoreResponse();
    await pressElement('button', 'Try again');
    expect(screen.getByText('Summer ozone')).toBeVisible();
  });

  it('keeps the articles and shows a toast when a refresh fails', async () => {
    await renderApp({ url: '/articles' });
    mockFailure('/articles');
    await pullToRefresh();
    expect(screen.getByText('Summer ozone')).toBeVisible();
    expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
  });

  it('opens an unread article after an offline restart', async () => {
    await renderApp({ url: '/articles' });
    setOnline(false);
    await restartApp({ url: '/articles' });
    expect(screen.getByText('You’re reading saved articles')).toBeVisible();
    await pressElement('button', /Ragweed season/);
    expect(screen.getByText('Mow it before it flowers.')).toBeVisible();
  });
});

describe('article reader', () => {
  it('shows the body and says that it is general information', async () => {
    await renderApp({ url: '/articles/ozone' });
    expect(screen.getByText('Ozone peaks in the afternoon.')).toBeVisible();
    expect(screen.getByText('General information')).toBeVisible();
  });

  it('leads from an unknown id to the list', async () => {
    await renderApp({ url: '/articles/unknown' });
    await pressElement('button', 'See all articles');
    expect(screen.getByText('Ragweed season')).toBeVisible();
  });

  it.each([
    ['a wrapped paragraph', 'PM10 < 20 &\nfalling', 'PM10 < 20 & falling'],
    ['the numbers of an ordered list', '3. Third\n4. Fourth', '4.'],
    ['a nested list', '- Trees\n  - Birch', 'Birch'],
    ['a table cell', '| Level |\n| - |\n| **High** days |', 'High days'],
    ['a block quote', '> Call **112**.', 'Call 112.'],
  ])('renders %s', async (_name, body, expectedText) => {
    await renderBody(body);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('omits raw HTML and images', async () => {
    await renderBody('<script>alert(1)</script>\n\nSome <b>text</b>![](https://example.com/a.png)');
    expect(screen.getByText('Some text')).toBeVisible();
    expect(screen.queryByText(/alert/)).toBeNull();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it('opens an HTTPS link', async () => {
    await renderBody('[Source](https://example.com/ozone)');
    await pressElement('link', 'Source');
    expect(openURL).toHaveBeenCalledWith('https://example.com/ozone');
  });

  it('renders links of other schemes as plain text', async () => {
    await renderBody('[a](http://example.com) [b](tel:112) [c](javascript:void) [d](lahor://more)');
    expect(screen.getByText('a b c d')).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

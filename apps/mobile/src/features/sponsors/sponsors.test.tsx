import { fireEvent, screen, within } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { openURL } from 'expo-linking';
import { Image, ScrollView } from 'react-native';

import { API_URL, mockResponse } from '@test/api-server';
import { advanceTime, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

/** Expires one minute after the start time of the app. */
const activeCard = {
  id: 'bicycles',
  screen: 'air',
  title: 'City bikes',
  imageUrl: '/sponsors/images/bicycles.png',
  targetUrl: 'https://example.com/bicycles',
  validFrom: '2026-08-01T00:00:00Z',
  validTo: '2026-08-28T07:36:00Z',
};

const queryCard = () => screen.queryByRole('link', { name: /Sponsored/ });
const queryImage = () => within(queryCard()).UNSAFE_queryByType(Image);

function renderWithCards(cards, url = '/') {
  mockResponse('/sponsors', cards);
  return renderApp({ url });
}

describe('acceptance 12: an expired sponsor card is not shown', () => {
  it('when the server still sends it', async () => {
    await renderWithCards([{ ...activeCard, validTo: '2026-08-27T00:00:00Z' }]);
    expect(screen.getByRole('heading', { name: 'Zagreb' })).toBeVisible();
    expect(queryCard()).toBeNull();
  });

  it('when it expires in the cache while Air is open offline', async () => {
    await renderWithCards([activeCard]);
    setOnline(false);
    await restartApp();
    expect(queryCard()).toBeVisible();
    await advanceTime(millisecondsInMinute);
    await waitForRequests();
    expect(queryCard()).toBeNull();
  });

  it('when it expired in the cache before an offline start', async () => {
    await renderWithCards([activeCard]);
    expect(queryCard()).toBeVisible();
    setOnline(false);
    await restartApp({ now: activeCard.validTo });
    expect(queryCard()).toBeNull();
  });
});

it.each([
  ['air', '/'],
  ['pollen', '/pollen'],
])('shows one labelled card of two on %s', async (screenName, url) => {
  const card = { ...activeCard, screen: screenName };
  await renderWithCards([card, { ...card, id: 'second', title: 'Second' }], url);
  expect(queryCard()).toHaveTextContent(/City bikes/);
  expect(screen.queryByText('Second')).toBeNull();
});

it('opens the target URL unchanged', async () => {
  await renderWithCards([activeCard]);
  fireEvent.press(queryCard());
  expect(openURL).toHaveBeenCalledWith('https://example.com/bicycles');
});

it('shows a toast when no app opens the link', async () => {
  await renderWithCards([activeCard]);
  openURL.mockRejectedValueOnce(new Error('No activity handles the intent.'));
  fireEvent.press(queryCard());
  expect(await screen.findByText('Couldn’t open the link.')).toBeOnTheScreen();
});

describe('image', () => {
  const BELOW_VIEWPORT_Y = 5000;

  async function renderCardAt(y, card = activeCard) {
    await renderWithCards([card]);
    fireEvent(queryCard(), 'layout', { nativeEvent: { layout: { y } } });
  }

  it('loads from the API server inside the viewport', async () => {
    await renderCardAt(0);
    expect(queryImage().props.source).toEqual({ uri: `${API_URL}/sponsors/images/bicycles.png` });
  });

  it('waits for a scroll below the viewport', async () => {
    await renderCardAt(BELOW_VIEWPORT_Y);
    expect(queryImage()).toBeNull();
    fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0]);
    expect(queryImage()).not.toBeNull();
  });

  it('never loads from another host', async () => {
    await renderCardAt(0, { ...activeCard, imageUrl: 'https://example.com/pixel.png' });
    expect(queryImage()).toBeNull();
  });

  it('leaves the card in place when it fails to load', async () => {
    await renderCardAt(0);
    fireEvent(queryImage(), 'error');
    expect(queryImage()).toBeNull();
    expect(queryCard()).toHaveTextContent(/City bikes/);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { usePreferences } from '@/store/preferences';
import { mockFailure, requestLog } from '@test/api-server';
import { createFakeLocationProvider } from '@test/fakes/location-provider';
import { advanceTime, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';

const NEAR_SPLIT = { status: 'found', coordinates: { lat: 43.4817, lon: 16.3729 } };
const IN_VIENNA = { status: 'found', coordinates: { lat: 48.21, lon: 16.37 } };

function renderFreshInstall(positionResult) {
  return renderApp({
    preferences: null,
    services: { location: createFakeLocationProvider(positionResult) },
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await waitForRequests();
  }
}

async function serializeRequest(request) {
  return JSON.stringify([request.url, [...request.headers], await request.text()]);
}

it('acceptance 1: with location denied, picking Zagreb shows its index without another prompt', async () => {
  const { location } = await renderFreshInstall({ status: 'denied' });
  await pressButtons('Use my location', 'Zagreb', 'Skip for now');
  expect(screen.getByRole('heading', { name: 'Zagreb' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/2 of 6/)).toBeOnTheScreen();

  await restartApp({ services: { location } });
  expect(screen.getByRole('heading', { name: 'Zagreb' })).toBeOnTheScreen();
  expect(location.requestPosition).toHaveBeenCalledTimes(1);
});

it('acceptance 2: near Split, Split is suggested and no coordinates are sent or stored', async () => {
  await renderFreshInstall(NEAR_SPLIT);
  await pressButtons('Use my location');
  expect(screen.getByRole('heading', { name: 'Split' })).toBeOnTheScreen();
  await pressButtons('Yes, that’s my city', 'Skip for now');

  const requestText = (await Promise.all(requestLog.map(serializeRequest))).join();
  const storageText = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
  expect(requestText).toContain('cityId=split');
  expect(storageText).toContain('"isOnboarded":true,"cityId":"split"');
  expect(requestText + storageText).not.toMatch(/43\.48|16\.37/);
});

it('does not read the position until the user asks', async () => {
  const { location } = await renderFreshInstall(NEAR_SPLIT);
  await pressButtons('Pick a city', 'Osijek', 'Skip for now');
  expect(location.requestPosition).not.toHaveBeenCalled();
});

it('accepts another nearby city instead of the nearest', async () => {
  await renderFreshInstall(NEAR_SPLIT);
  await pressButtons('Use my location', 'Imotski', 'Skip for now');
  expect(usePreferences.getState()).toMatchObject({ cityId: 'imotski', isOnboarded: true });
});

it.each([
  ['Location isn’t allowed', { status: 'denied' }],
  ['Finding you took too long', { status: 'timeout' }],
  ['Couldn’t find your location', { status: 'unavailable' }],
  ['You seem to be outside Croatia', IN_VIENNA],
])('opens the city list with "%s"', async (expectedTitle, positionResult) => {
  await renderFreshInstall(positionResult);
  await pressButtons('Use my location');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Zagreb' })).toBeOnTheScreen();
});

it('ignores a position that arrives after the user opened the list', async () => {
  const { location } = await renderFreshInstall();
  location.requestPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, NEAR_SPLIT)),
  );
  await pressButtons('Use my location', 'Pick a city');
  await advanceTime(5000);
  expect(screen).toHavePathname('/onboarding/city');
});

it('keeps the allergens chosen in the last step', async () => {
  await renderFreshInstall();
  await pressButtons('Pick a city', 'Zagreb');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Birch' }));
  await pressButtons('Continue');
  await restartApp();
  expect(usePreferences.getState()).toMatchObject({
    isOnboarded: true,
    followedAllergenIds: ['birch'],
  });
});

it('can skip the allergen step when its request fails', async () => {
  mockFailure('/allergens');
  await renderFreshInstall();
  await pressButtons('Pick a city', 'Zagreb', 'Skip for now');
  expect(screen).toHavePathname('/');
});

it('returns to the previous step on the hardware back button', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await renderFreshInstall(NEAR_SPLIT);
  await pressButtons('Use my location', 'Yes, that’s my city');
  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  act(() => void handleBackPress());
  expect(screen).toHavePathname('/onboarding/nearest');
});

it('explains a first launch offline and continues on reconnection', async () => {
  setOnline(false);
  await renderFreshInstall();
  expect(screen.getByText(/Lahor needs the internet to get started/)).toBeOnTheScreen();

  setOnline(true);
  await waitForRequests();
  expect(screen.getByRole('button', { name: 'Pick a city' })).toBeOnTheScreen();
});

it('retries by itself after a server failure', async () => {
  const restoreServer = mockFailure('/cities');
  await renderFreshInstall();
  expect(screen.getByText('Couldn’t load the data')).toBeOnTheScreen();

  restoreServer();
  await advanceTime(15_000);
  await waitForRequests();
  expect(screen.getByRole('button', { name: 'Pick a city' })).toBeOnTheScreen();
});

it.each([
  '/onboarding/allergens',
  '/onboarding/nearest?cityIds=unknown',
  '/onboarding/city?failure=constructor',
])('opens the city list for the link %s', async (url) => {
  await renderApp({ preferences: null, url });
  expect(screen.getByRole('button', { name: 'Zagreb' })).toBeOnTheScreen();
});

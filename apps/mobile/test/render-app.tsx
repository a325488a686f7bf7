import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { OutlineMapView } from '@/adapters/map/OutlineMapView';
import { queryClient } from '@/api/query-client';
import { AppProviders } from '@/startup/AppProviders';
import { PREFERENCES_STORAGE_KEY } from '@/store/preferences';

import { API_URL, mockFailure } from './api-server';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { createFakeFileGateway } from './fakes/file-gateway';
import { createFakeLocationProvider } from './fakes/location-provider';
import { createFakePushGateway } from './fakes/push-gateway';
import { createFakeWidgetPublisher } from './fakes/widget-publisher';
import { NOW } from './fixtures';
import { resetStores } from './resettable-zustand';

export const INSTALL_ID = '3f0c1c1e-8a5d-4b56-9c56-0d2f1f6f7a10';

configure({ asyncUtilTimeout: 5000 });

let restoreConnection;

function createFakeServices() {
  return {
    apiUrl: API_URL,
    files: createFakeFileGateway(),
    location: createFakeLocationProvider(),
    pushGateway: createFakePushGateway(),
    widgets: createFakeWidgetPublisher(),
    MapView: OutlineMapView,
    TimePicker: FakeTimePicker,
    setNativeAppearance: jest.fn(),
  };
}

/** Switches airplane mode: NetInfo reports it and every request fails. Call it after `mockResponse`. */
export function setOnline(isConnected) {
  restoreConnection?.();
  restoreConnection = isConnected ? undefined : mockFailure('/*', 'network');
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected });
    return jest.fn();
  });
  act(() => NetInfo.addEventListener.mock.lastCall?.[0]({ isConnected }));
}

/** Advances the fake clock and runs the timers that become due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Resolves once no query is fetching, including queries that earlier responses started. */
export async function waitForRequests() {
  for (let idleTurnCount = 0; idleTurnCount < 3;) {
    await advanceTime(1);
    idleTurnCount = queryClient.isFetching() === 0 ? idleTurnCount + 1 : 0;
  }
}

async function terminateApp() {
  await cleanupAsync();
  queryClient.clear();
  resetStores();
}

/**
 * Starts the app with whatever device storage holds, after discarding all in-memory state.
 * `settle: false` returns without waiting for responses.
 */
export async function restartApp({
  url = '/',
  now = Date.now(),
  services: overrides = {},
  settle = true,
} = {}) {
  await terminateApp();
  const services = { ...createFakeServices(), ...overrides };
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter fakes every timer, and Node's HTTP client needs these three.
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await advanceTime(0);
  if (settle) await waitForRequests();
  return services;
}

/** Starts the app at NOW, onboarded in Zagreb. `preferences: null` is a fresh install. */
export async function renderApp({ preferences = {}, now = NOW, ...options } = {}) {
  if (preferences) {
    const storedPreferences = {
      installId: INSTALL_ID,
      isOnboarded: true,
      cityId: 'zagreb',
      ...preferences,
    };
    await AsyncStorage.setItem(PREFERENCES_STORAGE_KEY, JSON.stringify(storedPreferences));
  }
  return restartApp({ now, ...options });
}

export async function pullToRefresh() {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await waitForRequests();
}

afterEach(async () => {
  await terminateApp();
  setOnline(true);
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

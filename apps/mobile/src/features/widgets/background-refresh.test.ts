import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/api/query-client';
import { PREFERENCES_STORAGE_KEY } from '@/store/preferences';
import { API_URL, mockFailure, mockResponse, requestLog } from '@test/api-server';
import { createReading, NOW } from '@test/fixtures';
import { resetStores } from '@test/resettable-zustand';

import { refreshWidgets } from './background-refresh';

const listRequestedPaths = () => requestLog.map(({ url }) => new URL(url).pathname).sort();

/** Runs the task in a new process, `minuteOffset` after NOW. Returns each drawn air widget's text. */
async function runTask(minuteOffset) {
  queryClient.clear();
  resetStores();
  requestLog.length = 0;
  jest.setSystemTime(Date.parse(NOW) + minuteOffset * 60_000);
  const labels = [];
  await refreshWidgets(API_URL, async ({ AirWidget }) => {
    labels.push(AirWidget[0].layout.accessibilityLabel);
  });
  await jest.advanceTimersByTimeAsync(0);
  return labels;
}

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await AsyncStorage.setItem(PREFERENCES_STORAGE_KEY, JSON.stringify({ cityId: 'zagreb' }));
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

it('draws the cached reading, then the fetched one', async () => {
  await runTask(0);
  mockResponse('/air/current', [createReading({ eaqi: 4 })]);
  expect(await runTask(30)).toEqual([
    expect.stringContaining('Fair'),
    expect.stringContaining('Poor'),
  ]);
});

it('fetches nothing 29 minutes after a fetch', async () => {
  await runTask(0);
  await runTask(29);
  expect(listRequestedPaths()).toEqual([]);
});

it('fetches only the measurements after 30 minutes', async () => {
  await runTask(0);
  await runTask(30);
  expect(listRequestedPaths()).toEqual(['/air/current', '/pollen/levels']);
});

it('counts a failed attempt towards the limit', async () => {
  mockFailure('/*');
  await runTask(0);
  await runTask(29);
  expect(listRequestedPaths()).toEqual([]);
});

it('fetches after the clock is set back', async () => {
  await runTask(0);
  await runTask(-60);
  expect(listRequestedPaths()).toContain('/air/current');
});

it('keeps the cached reading and marks it stale while the server fails', async () => {
  await runTask(0);
  mockFailure('/*');
  expect((await runTask(240)).at(-1)).toContain('Fair. Out of date. Measured 28 Aug, 08:00');
});

it('fetches once for concurrent tasks', async () => {
  await Promise.all([refreshWidgets(API_URL, jest.fn()), refreshWidgets(API_URL, jest.fn())]);
  expect(listRequestedPaths()).toEqual(['/air/current', '/allergens', '/cities', '/pollen/levels']);
});

it('sends no request before onboarding', async () => {
  await AsyncStorage.clear();
  await runTask(0);
  expect(listRequestedPaths()).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { HttpResponse } from 'msw';

import { mockFailure, mockResponse, requestLog } from '@test/api-server';
import { createReading, NOW } from '@test/fixtures';
import {
  advanceTime,
  pullToRefresh,
  renderApp,
  restartApp,
  setOnline,
  waitForRequests,
} from '@test/render-app';

const STALE_BANNER = 'Data may be out of date';
const REASSURING_ADVICE = 'Enjoy your usual time outside.';
const CACHED_PM25_VALUE = '14.2';

it('acceptance 11: airplane mode shows cached values, their timestamp and the banner', async () => {
  await renderApp();
  setOnline(false);
  await restartApp();
  expect(screen.getByText(CACHED_PM25_VALUE)).toBeOnTheScreen();
  expect(screen.getByText(/^Measured today at 08:00/)).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Last updated today at 09:35.')).toBeOnTheScreen();
});

it('keeps the values through a 200, a 503 and an offline restart 48 hours later', async () => {
  await renderApp();
  mockFailure('/*', 503);
  await pullToRefresh();
  setOnline(false);
  await restartApp({ now: Date.parse(NOW) + 48 * millisecondsInHour });
  expect(screen.getByText(CACHED_PM25_VALUE)).toBeOnTheScreen();
  expect(screen.getByText(/^Measured 28 Aug at 08:00/)).toBeOnTheScreen();
  expect(screen.getByText(STALE_BANNER)).toBeOnTheScreen();
  expect(screen.queryByText(REASSURING_ADVICE)).toBeNull();
});

it.each([
  ['an HTML page', () => HttpResponse.html('<html><body>Hotel Wi-Fi</body></html>')],
  ['JSON of another shape', () => [{ cityId: 'zagreb', eaqi: 9 }]],
])('never replaces the cache with %s', async (_description, createBody) => {
  await renderApp();
  mockResponse('/*', createBody);
  await pullToRefresh();
  await restartApp();
  expect(screen.getByText(CACHED_PM25_VALUE)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /2 of 6/ });
});

it('shows "No current reading" when an empty list follows cached readings', async () => {
  await renderApp();
  mockResponse('/air/current', []);
  await restartApp();
  expect(screen.getByText('No current reading')).toBeOnTheScreen();
});

it('turns an open screen stale at 12:01 without a request', async () => {
  mockResponse('/air/current', [createReading({ time: '2026-08-28T07:00:00Z' })]);
  await renderApp({ now: '2026-08-28T12:00:00+02:00' });
  expect(screen.queryByText(STALE_BANNER)).toBeNull();
  const requestCount = requestLog.length;

  await advanceTime(60_000);

  expect(screen.getByText(STALE_BANNER)).toBeOnTheScreen();
  expect(screen.queryByText(REASSURING_ADVICE)).toBeNull();
  expect(requestLog).toHaveLength(requestCount);
});

it('treats a 09:00 reading that is fetched at 12:01 as stale', async () => {
  mockResponse('/air/current', [createReading({ time: '2026-08-28T07:00:00Z' })]);
  await renderApp({ now: '2026-08-28T12:01:00+02:00' });
  expect(screen.getByText(STALE_BANNER)).toBeOnTheScreen();
});

it('draws a warm start from the cache before any response', async () => {
  await renderApp();
  let releaseResponses;
  const responseGate = new Promise((resolve) => (releaseResponses = resolve));
  mockResponse('/*', () => responseGate.then(() => new HttpResponse(null, { status: 503 })));

  await restartApp({ settle: false });

  expect(screen.getByText(CACHED_PM25_VALUE)).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
  releaseResponses();
  await waitForRequests();
});

it('shows new values after pull-to-refresh', async () => {
  await renderApp();
  mockResponse('/air/current', [createReading({ eaqi: 4 })]);
  await pullToRefresh();
  expect(screen.getByLabelText('Index 4 of 6')).toBeOnTheScreen();
});

it.each([
  ['Couldn’t refresh. Check your connection.', () => setOnline(false)],
  ['Couldn’t refresh. Try again in a moment.', () => mockFailure('/*', 503)],
])('a failed pull-to-refresh shows the toast "%s"', async (expectedToast, injectFailure) => {
  await renderApp();
  injectFailure();
  await pullToRefresh();
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();
});

it('opens a pollutant with its station and scale for the first time while offline', async () => {
  await renderApp();
  setOnline(false);
  await restartApp();
  fireEvent.press(screen.getByRole('button', { name: /^PM2\.5/ }));
  await waitForRequests();
  expect(screen.getByText(/deep into the lungs/)).toBeOnTheScreen();
  expect(screen.getByText('Station: ZAGREB-1')).toBeOnTheScreen();
  expect(screen.getByText('10.1–20 µg/m³')).toBeOnTheScreen();
});

import * as Location from 'expo-location';

import { createExpoLocationProvider } from './expo-location-provider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 43.5, longitude: 16.4, altitude: 12 } };
const EXPECTED_RESULT = { status: 'found', coordinates: { lat: 43.5, lon: 16.4 } };

const { requestPosition } = createExpoLocationProvider();

function resolveAfter(delayMs, value) {
  return () => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

async function requestPositionAndRunTimers() {
  const result = requestPosition();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

afterEach(() => jest.useRealTimers());

it('returns the latitude and longitude only', async () => {
  expect(await requestPosition()).toEqual(EXPECTED_RESULT);
});

it('requests coarse accuracy', async () => {
  await requestPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
  });
});

it('uses a recent known position without requesting a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await requestPosition()).toEqual(EXPECTED_RESULT);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('reads no position when permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await requestPosition()).toEqual({ status: 'denied' });
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

it('reports disabled location services as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});

it.each([
  [9_999, 'found'],
  [10_001, 'timeout'],
])('reports a position that takes %i ms as %s', async (delayMs, expectedStatus) => {
  Location.getCurrentPositionAsync.mockImplementation(resolveAfter(delayMs, POSITION));
  expect((await requestPositionAndRunTimers()).status).toBe(expectedStatus);
});

it('does not count the permission prompt towards the timeout', async () => {
  Location.requestForegroundPermissionsAsync.mockImplementation(
    resolveAfter(60_000, { granted: true }),
  );
  expect(await requestPositionAndRunTimers()).toEqual(EXPECTED_RESULT);
});

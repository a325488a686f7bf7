import { millisecondsInMinute } from 'date-fns/constants';
import * as Location from 'expo-location';

import type { LocationProvider, PositionResult } from './location-provider';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * millisecondsInMinute;

async function readPosition(): Promise<PositionResult> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { status: 'found', coordinates: { lat: coords.latitude, lon: coords.longitude } };
}

/** expo-location has no timeout option. */
function readPositionWithTimeout(): Promise<PositionResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
    readPosition()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function createExpoLocationProvider(): LocationProvider {
  return {
    async requestPosition() {
      try {
        // On Android `granted` reflects ACCESS_COARSE_LOCATION alone, the one that the app declares.
        const { granted } = await Location.requestForegroundPermissionsAsync();
        return granted ? await readPositionWithTimeout() : { status: 'denied' };
      } catch {
        return { status: 'unavailable' };
      }
    },
  };
}

import type { LocationProvider } from './location-provider';

export function createExpoLocationProvider(): LocationProvider {
  return {};
}

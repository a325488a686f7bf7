import { allergens, cities, currentReadings, pollenLevels } from '../fixtures';

export function createWidgetData({ cityId = 'zagreb', ...overrides } = {}) {
  return {
    language: 'en',
    city: cities.find(({ id }) => id === cityId),
    followedAllergenIds: [],
    cities,
    readings: currentReadings,
    allergens,
    pollenLevels,
    ...overrides,
  };
}

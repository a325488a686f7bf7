import type { PollenLevel } from '../src/pollen/schemas.js';

export function buildPollenLevel(overrides: Partial<PollenLevel> = {}): PollenLevel {
  return {
    regionId: 'central',
    allergenId: 'ragweed',
    date: '2027-01-15',
    level: 3,
    measured: true,
    ...overrides,
  };
}

import { REGIONS, type RegionEntry } from '../src/pollen/catalog.js';

export type PollenSeason = 'ragweed' | 'winter';

type PeakIndexes = Record<RegionEntry['climate'], Record<string, number>>;

/** The plants that a station lists, each with the highest pollen index that it reaches. */
const PEAK_INDEXES: Record<PollenSeason, PeakIndexes> = {
  ragweed: {
    continental: {
      ragweed: 13,
      nettle: 7,
      grasses: 4.5,
      mugwort: 3,
      goosefoot: 1.6,
      plantain: 0.8,
    },
    coastal: { pellitory: 6.4, ragweed: 4.5, grasses: 2.6, cypress: 1.4, goosefoot: 0.8 },
  },
  winter: {
    continental: { cypress: 0, hazel: 0 },
    coastal: { cypress: 1.2, pellitory: 0 },
  },
};

/** A weaker index is reported as "no pollen". */
const DETECTION_LIMIT = 0.3;
const RAIN_INTERVAL_DAYS = 11;
const RAIN_FACTOR = 0.12;

export interface PollenSample {
  allergenId: string;
  pollenIndex: number;
}

/**
 * Returns a region's pollen indexes `dayOffset` days from today. They depend on the offset and not
 * on the date, so that today is always near the ragweed peak of the central region.
 */
export function generatePollenSamples(
  region: RegionEntry,
  season: PollenSeason,
  dayOffset: number,
): PollenSample[] {
  const regionIndex = REGIONS.indexOf(region);
  const isRainy = (dayOffset + 4 + (regionIndex % 3)) % RAIN_INTERVAL_DAYS === 0;
  return Object.entries(PEAK_INDEXES[season][region.climate]).map(
    ([allergenId, peakIndex], plantIndex) => {
      const phase = dayOffset * (0.45 + 0.12 * plantIndex) + 1.05 * plantIndex - 0.95 * regionIndex;
      const pollenIndex = peakIndex * (0.56 + 0.44 * Math.cos(phase)) * (isRainy ? RAIN_FACTOR : 1);
      return {
        allergenId,
        pollenIndex: pollenIndex < DETECTION_LIMIT ? 0 : Number(pollenIndex.toFixed(1)),
      };
    },
  );
}

import { describe, expect, it } from 'vitest';
import { calculateCityReadings } from '../../src/air/city-reading.js';
import { isAirStale } from '../../src/air/staleness.js';
import { HOUR_MS } from '../../src/time/zagreb-time.js';
import { buildSeries } from '../../test/air-fixtures.js';
import { createSampleNetwork } from './sample-network.js';

const HOUR_COUNT = 36;

function setUpNetwork(now: Date) {
  const network = createSampleNetwork(() => now);
  function getNewestReading(cityId: string) {
    const citySeries = network.series
      .filter(({ station }) => station.cityId === cityId)
      .map((series) => {
        const values = Array.from(
          { length: HOUR_COUNT },
          (_, ageHours) => network.getValue(series, now.getTime() - ageHours * HOUR_MS) ?? null,
        );
        return buildSeries(series.pollutant, now.toISOString(), values.reverse(), series.station);
      });
    return calculateCityReadings(cityId, citySeries, 0).at(-1);
  }
  return { network, getNewestReading };
}

describe.each([0, 3, 6, 8, 12, 15, 18, 20, 22])('started at hour %d', (hour) => {
  const now = new Date(Date.UTC(2027, 0, 15, hour));
  const { getNewestReading } = setUpNetwork(now);

  it('shows five bands', () => {
    const cityIds = ['split', 'zagreb', 'sisak', 'osijek', 'slavonski-brod'];
    expect(cityIds.map((cityId) => getNewestReading(cityId)?.eaqi)).toEqual([1, 2, 3, 4, 5]);
  });

  it('has a city with all five pollutants', () => {
    expect(Object.keys(getNewestReading('zagreb')?.pollutants ?? {})).toHaveLength(5);
  });

  it('has a partial city', () => {
    expect(getNewestReading('pula')?.partial).toBe(true);
  });

  it('has a stale city', () => {
    expect(isAirStale(getNewestReading('zadar')?.time ?? '', now)).toBe(true);
  });

  it('has a non-reporting city', () => {
    expect(getNewestReading('ploce')).toBeUndefined();
  });
});

it.each(['zagreb', 'sisak', 'cabar'])('raises %s to Poor and lowers it again', (cityId) => {
  const { network, getNewestReading } = setUpNetwork(new Date('2027-01-15T10:00:00Z'));
  const usualReading = getNewestReading(cityId);
  network.setPoor(cityId, true);
  expect(getNewestReading(cityId)?.band).toBe('poor');
  network.setPoor(cityId, false);
  expect(getNewestReading(cityId)).toEqual(usualReading);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildReading,
  buildSeries,
  repeatValue,
  ZAGREB_1,
  ZAGREB_2,
} from '../../test/air-fixtures.js';
import {
  calculateCityReading,
  calculateCityReadings,
  READING_LOOKBACK_MS,
} from './city-reading.js';
import type { MeasuredSeries } from './measurement.js';
import { airReadingSchema, POLLUTANT_CODES } from './schemas.js';

const TIME = '2027-01-15T09:00:00Z';

function calculateReading(...citySeries: MeasuredSeries[]) {
  return calculateCityReading('zagreb', citySeries, Date.parse(TIME));
}

describe('a station value', () => {
  it('is the hourly value of a gas', () => {
    expect(calculateReading(buildSeries('NO2', TIME, [200, 50]))).toEqual({
      cityId: 'zagreb',
      time: TIME,
      eaqi: 2,
      band: 'fair',
      pollutants: { NO2: { value: 50, unit: 'µg/m³', band: 'fair', stationName: 'ZAGREB-1' } },
      lastHour: { NO2: { value: 50, band: 'fair' } },
      mainPollutant: 'NO2',
      bandPosition: 0.2,
      partial: true,
      stationCount: 1,
    });
  });

  it('is the mean of exactly the last 24 hours for particles', () => {
    const reading = calculateReading(buildSeries('PM10', TIME, [900, 34, ...repeatValue(10, 23)]));
    expect(reading?.pollutants.PM10?.value).toBe(11);
  });

  it('does not count a missing hour as 0', () => {
    const hourlyValues = [...repeatValue(30, 17), ...repeatValue(null, 6), 30];
    expect(calculateReading(buildSeries('PM10', TIME, hourlyValues))?.pollutants.PM10?.value).toBe(
      30,
    );
  });

  it('needs 18 hourly values for particles', () => {
    expect(calculateReading(buildSeries('PM10', TIME, repeatValue(30, 17)))).toBeNull();
  });
});

describe('a city reading', () => {
  it('takes the worst band among the pollutants', () => {
    const reading = buildReading('zagreb', TIME, { 'PM2.5': 8, NO2: 60, O3: 140 });
    expect(reading).toMatchObject({ eaqi: 4, band: 'poor', mainPollutant: 'O3' });
  });

  it('takes and names the highest station', () => {
    const reading = calculateReading(
      buildSeries('NO2', TIME, [20]),
      buildSeries('NO2', TIME, [95], ZAGREB_2),
    );
    expect(reading).toMatchObject({
      pollutants: { NO2: { value: 95, stationName: 'ZAGREB-2' } },
      stationCount: 2,
    });
  });

  it.each([
    [2, 'very_poor'],
    [3, 'good'],
  ])('with its worst series %d hours late is %s', (hourCount, band) => {
    const lateSeries = buildSeries('PM2.5', TIME, [
      ...repeatValue(60, 24),
      ...repeatValue(null, hourCount),
    ]);
    expect(calculateReading(lateSeries, buildSeries('NO2', TIME, [10]))?.band).toBe(band);
  });

  it("carries a late sensor's newest value, not its highest", () => {
    const reading = calculateReading(
      buildSeries('O3', TIME, [200, 60, null]),
      buildSeries('NO2', TIME, [10]),
    );
    expect(reading?.pollutants.O3?.value).toBe(60);
  });

  it('does not exist when every sensor is late', () => {
    expect(calculateReading(buildSeries('NO2', TIME, [10, null]))).toBeNull();
  });

  it('is not partial with one kind of particles', () => {
    expect(buildReading('zagreb', TIME, { PM10: 8 }).partial).toBe(false);
  });
});

describe('the last hour', () => {
  it('shows a spike that the mean hides', () => {
    const reading = calculateReading(buildSeries('PM2.5', TIME, [...repeatValue(5, 23), 80]));
    expect(reading).toMatchObject({
      band: 'good',
      lastHour: { 'PM2.5': { value: 80, band: 'extremely_poor' } },
    });
  });

  it('includes particles with too few hours for a mean', () => {
    const reading = calculateReading(
      buildSeries('NO2', TIME, [10]),
      buildSeries('PM10', TIME, [120]),
    );
    expect(reading).toMatchObject({ partial: true, lastHour: { PM10: { value: 120 } } });
  });

  it('excludes a late sensor', () => {
    const reading = calculateReading(
      buildSeries('NO2', TIME, [10]),
      buildSeries('O3', TIME, [60, null]),
    );
    expect(reading?.lastHour).toEqual({ NO2: { value: 10, band: 'good' } });
  });
});

it('keeps both hours that read 02:00 at the end of daylight saving time', () => {
  const readings = calculateCityReadings(
    'zagreb',
    [buildSeries('NO2', '2027-10-31T01:00:00Z', [10, 20])],
    0,
  );
  expect(readings.map(({ time }) => time)).toEqual([
    '2027-10-31T00:00:00Z',
    '2027-10-31T01:00:00Z',
  ]);
});

describe('for generated series', () => {
  const hourlyValue = fc.option(
    fc.nat(400_000).map((thousandths) => thousandths / 1000),
    { freq: 8 },
  );
  const series = fc
    .tuple(
      fc.constantFrom(...POLLUTANT_CODES),
      fc.array(hourlyValue, { minLength: 30, maxLength: 30 }),
      fc.constantFrom(ZAGREB_1, ZAGREB_2),
    )
    .map(([pollutant, values, station]) => buildSeries(pollutant, TIME, values, station));
  const citySeries = fc.array(series, { minLength: 1, maxLength: 6 });

  it('every reading satisfies the API schema', () => {
    const property = fc.property(citySeries, (generated) => {
      const readings = calculateCityReadings('zagreb', generated, 0);
      expect(airReadingSchema.array().parse(readings)).toEqual(readings);
    });
    fc.assert(property, { seed: 2 });
  });

  it('one more series never lowers the index', () => {
    const property = fc.property(citySeries, series, (generated, added) => {
      const eaqi = calculateReading(...generated)?.eaqi ?? 0;
      expect(calculateReading(...generated, added)?.eaqi ?? 0).toBeGreaterThanOrEqual(eaqi);
    });
    fc.assert(property, { seed: 3 });
  });

  it('values older than READING_LOOKBACK_MS change nothing', () => {
    const startTime = Date.parse(TIME) - READING_LOOKBACK_MS;
    const property = fc.property(citySeries, (generated) => {
      const trimmed = generated.map(({ values, ...rest }) => ({
        ...rest,
        values: new Map([...values].filter(([time]) => time >= startTime)),
      }));
      expect(calculateReading(...trimmed)).toEqual(calculateReading(...generated));
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

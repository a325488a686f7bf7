import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ZAGREB_1 } from '../../test/air-fixtures.js';
import { HOUR_MS } from '../time/zagreb-time.js';
import { parseSeriesCatalog, parseSeriesExport } from './air-parser.js';

const TIME = Date.parse('2027-01-15T09:00:00Z');
const VALID_ROW = { vrijednost: 41.5, mjernaJedinica: 'µg/m3', vrijeme: TIME };

describe('parseSeriesCatalog', () => {
  it.each([
    [1, 'NO2'],
    [2, 'SO2'],
    [5, 'PM10'],
    [28, 'PM2.5'],
    [31, 'O3'],
  ])('reads pollutant id %d as %s', (id, pollutant) => {
    expect(parseSeriesCatalog(`{"data":[[155,${id},0]]}`)).toEqual([
      { station: ZAGREB_1, pollutant },
    ]);
  });

  it('ignores other data types, stations and pollutants, duplicates and malformed rows', () => {
    const body = '{"data":[[155,5,1],[9999,5,0],[155,32,0],null,[155,1,0],[155,1,0]]}';
    expect(parseSeriesCatalog(body)).toEqual([{ station: ZAGREB_1, pollutant: 'NO2' }]);
  });

  it('quotes a body that is not a catalogue', () => {
    expect(() => parseSeriesCatalog('<h1>Error</h1>')).toThrow('received "<h1>Error</h1>"');
  });
});

describe('parseSeriesExport', () => {
  it.each(['µg/m3', 'µg/m³', '\u03bcg/m3'])('accepts the unit %s', (mjernaJedinica) => {
    const { values } = parseSeriesExport(JSON.stringify([{ ...VALID_ROW, mjernaJedinica }]));
    expect([...values]).toEqual([[TIME, 41.5]]);
  });

  it.each([
    { vrijednost: -999 },
    { vrijednost: null },
    { vrijednost: '' },
    { mjernaJedinica: 'mg/m3' },
    { vrijeme: TIME + 60_000 },
    { vrijeme: '2027-01-15T10:00:00Z' },
  ])('skips a row with %j and keeps the next', (override) => {
    const rows = [{ ...VALID_ROW, vrijeme: TIME - HOUR_MS, ...override }, VALID_ROW];
    expect(parseSeriesExport(JSON.stringify(rows))).toEqual({
      values: new Map([[TIME, 41.5]]),
      skippedRowCount: 1,
    });
  });

  it.each(['', '<html>', '{}', '[{"vrijednost":4'])('rejects the body %j', (body) => {
    expect(() => parseSeriesExport(body)).toThrow('Expected a JSON array of hourly values');
  });

  it('returns only valid concentrations for generated rows', () => {
    const row = fc.record({
      vrijednost: fc.oneof(fc.double(), fc.integer({ min: -1000, max: 6000 }), fc.jsonValue()),
      mjernaJedinica: fc.constant('µg/m3'),
      vrijeme: fc.nat(1000).map((hour) => hour * HOUR_MS),
    });
    const property = fc.property(fc.array(fc.oneof(row, fc.jsonValue())), (rows) => {
      const { values } = parseSeriesExport(JSON.stringify([...rows, VALID_ROW]));
      expect(values.get(TIME)).toBe(41.5);
      expect([...values.values()].filter((value) => !(value >= 0 && value < 5000))).toEqual([]);
    });
    fc.assert(property, { seed: 5 });
  });
});

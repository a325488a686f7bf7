import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifyConcentration, findWorstValue, getEaqi } from './scale.js';
import { POLLUTANT_CODES } from './schemas.js';

describe('classifyConcentration', () => {
  it.each([
    [0, 'good'],
    [10, 'good'],
    [10.1, 'fair'],
    [75, 'very_poor'],
    [75.1, 'extremely_poor'],
    [900, 'extremely_poor'],
  ])('classifies PM2.5 %d as %s', (concentration, band) => {
    expect(classifyConcentration('PM2.5', concentration).band).toBe(band);
  });

  it.each([
    ['PM2.5', [10, 20, 25, 50, 75]],
    ['PM10', [20, 40, 50, 100, 150]],
    ['NO2', [40, 90, 120, 230, 340]],
    ['O3', [50, 100, 130, 240, 380]],
    ['SO2', [100, 200, 350, 500, 750]],
  ] as const)('starts the next %s band just above each of %j', (pollutant, limits) => {
    const getIndex = (value: number) => getEaqi(classifyConcentration(pollutant, value).band);
    expect(limits.map(getIndex)).toEqual([1, 2, 3, 4, 5]);
    expect(limits.map((limit) => getIndex(limit + 0.1))).toEqual([2, 3, 4, 5, 6]);
  });

  it('bands the rounded value', () => {
    expect(classifyConcentration('PM2.5', 10.04)).toMatchObject({ value: 10, band: 'good' });
  });

  it('rounds a half up despite floating-point error', () => {
    expect(classifyConcentration('PM2.5', 10.049999999999997).value).toBe(10.1);
  });

  it('gives the position within the band', () => {
    expect(classifyConcentration('PM10', 25).bandPosition).toBe(0.25);
  });
});

describe('findWorstValue', () => {
  it('prefers the worse band to the higher position', () => {
    const values = [classifyConcentration('NO2', 89), classifyConcentration('PM2.5', 21)];
    expect(findWorstValue(values)?.pollutant).toBe('PM2.5');
  });

  it('breaks a tie by the position within the band', () => {
    const values = [classifyConcentration('O3', 55), classifyConcentration('PM2.5', 19)];
    expect(findWorstValue(values)?.pollutant).toBe('PM2.5');
  });

  it('returns the highest of any concentrations of one pollutant', () => {
    const concentrations = fc.array(
      fc.nat(49_999).map((tenths) => tenths / 10),
      { minLength: 1 },
    );
    const property = fc.property(
      fc.constantFrom(...POLLUTANT_CODES),
      concentrations,
      (code, values) => {
        const worst = findWorstValue(values.map((value) => classifyConcentration(code, value)));
        expect(worst?.value).toBe(Math.max(...values));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

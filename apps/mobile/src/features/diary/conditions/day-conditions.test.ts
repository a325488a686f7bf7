import { createAirCopy, createEntry, createPollenCopies } from '@test/diary-fixtures';
import { createSources } from '@test/diary-storage';
import { createPollenLevel, TODAY } from '@test/fixtures';

import { completeConditions, createConditions } from './day-conditions';

const poorDay = { date: TODAY, eaqi: 4, band: 'poor', hourCount: 24, pollutants: { PM10: {} } };
const laterData = { pollenLevels: [createPollenLevel('ragweed', 3)], airTrend: [poorDay] };

function completeCopies(copies, sources = laterData) {
  return completeConditions(createEntry(TODAY, copies).conditions, TODAY, createSources(sources));
}

describe('createConditions', () => {
  it('copies the city, the region, and the pollen and air of the date', () => {
    expect(createConditions(TODAY, createSources(laterData))).toEqual({
      cityId: 'zagreb',
      cityName: 'Zagreb',
      regionId: 'central',
      pollen: [{ allergenId: 'ragweed', level: 3, measured: true }],
      air: createAirCopy(4),
    });
  });

  it('copies nothing for a date outside the windows', () => {
    expect(createConditions('2026-01-05', createSources(laterData))).toMatchObject({
      pollen: [],
      air: null,
    });
  });

  it('names the nearby city whose air a city without a station uses', () => {
    const { air } = createConditions(TODAY, createSources({ ...laterData, cityId: 'cakovec' }));
    expect(air).toMatchObject({ cityId: 'varazdin', cityName: 'Varaždin' });
  });

  it('copies no air for a city without a nearby station', () => {
    const { air } = createConditions(TODAY, createSources({ ...laterData, cityId: 'imotski' }));
    expect(air).toBeNull();
  });

  it('marks a day without particle values as partial', () => {
    const airTrend = [{ ...poorDay, pollutants: { O3: {} } }];
    expect(createConditions(TODAY, createSources({ airTrend })).air.partial).toBe(true);
  });
});

describe('completeConditions', () => {
  it('fills missing copies', () => {
    expect(completeCopies({})).toMatchObject({ pollen: [{ level: 3 }], air: { eaqi: 4 } });
  });

  it('replaces a forecast with the measurement', () => {
    const pollen = createPollenCopies({ ragweed: 1, birch: 1 }, false);
    expect(completeCopies({ pollen }).pollen).toEqual(createPollenCopies({ ragweed: 3 }));
  });

  it('never replaces a measurement with a forecast', () => {
    const pollen = [
      ...createPollenCopies({ ragweed: 1 }),
      ...createPollenCopies({ birch: 1 }, false),
    ];
    const pollenLevels = [createPollenLevel('ragweed', 3, { measured: false })];
    expect(completeCopies({ pollen }, { pollenLevels }).pollen).toEqual([pollen[0]]);
  });

  it('adds an allergen that was measured after the others', () => {
    const pollen = createPollenCopies({ grasses: 1 });
    expect(completeCopies({ pollen }).pollen).toEqual(
      createPollenCopies({ grasses: 1, ragweed: 3 }),
    );
  });

  it('takes a higher index that a late sensor gives the same hours', () => {
    expect(completeCopies({ air: createAirCopy(2) }).air.eaqi).toBe(4);
  });

  it('clears partial when particle values arrive for the same hours', () => {
    expect(completeCopies({ air: createAirCopy(4, { partial: true }) }).air.partial).toBe(false);
  });

  it('replaces part-day air with more hours', () => {
    expect(completeCopies({ air: createAirCopy(1, { hourCount: 9 }) }).air.eaqi).toBe(4);
  });

  it('keeps air that covers more hours than the source', () => {
    const airTrend = [{ ...poorDay, hourCount: 9 }];
    expect(completeCopies({ air: createAirCopy(1) }, { airTrend }).air.eaqi).toBe(1);
  });

  it('keeps incomplete copies when the server has no data', () => {
    const copies = {
      pollen: createPollenCopies({ ragweed: 1 }, false),
      air: createAirCopy(1, { hourCount: 9 }),
    };
    expect(completeCopies(copies, {})).toMatchObject(copies);
  });

  it('takes nothing from the city that the user moved to', () => {
    const pollenLevels = [createPollenLevel('ragweed', 3, { regionId: 'slavonia' })];
    const sources = { cityId: 'osijek', pollenLevels, airTrend: [poorDay] };
    expect(completeCopies({}, sources)).toEqual(createEntry(TODAY).conditions);
  });

  it('completes an entry that was saved before the city list loaded', () => {
    const conditions = createConditions(TODAY, createSources({ cities: [], airCity: undefined }));
    const sources = createSources(laterData);
    expect(completeConditions(conditions, TODAY, sources)).toEqual(
      createConditions(TODAY, sources),
    );
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  renderPollenPage,
  renderStation,
  type PageDay,
  type PagePlant,
} from '../../dev/pollen-page.js';
import { ALLERGENS } from '../pollen/catalog.js';
import { pollenLevelSchema } from '../pollen/schemas.js';
import { parsePollenPage, parseStationIds } from './pollen-parser.js';

const TODAY = '2027-08-20';
const RAGWEED = 'Ambrozija (Ambrosia sp.)';
const measuredDay: PageDay = { date: TODAY, word: 'visoka', indexText: '8.0' };
const forecastDay: PageDay = { date: '2027-08-21', word: 'umjerena' };
const grasses: PagePlant = { title: 'Trave (Poaceae)', days: [measuredDay] };
const grassesRow = { allergenId: 'grasses', date: TODAY, level: 3, measured: true };

function parsePlants(...plants: PagePlant[]) {
  return parsePollenPage(renderStation({ name: 'Zagreb', plants }), 'Zagreb', TODAY);
}

describe('parseStationIds', () => {
  it('reads the ids of the named stations', () => {
    const stations = ['Split', 'Beli Manastir', 'Zagreb'].map((name) => ({ name, plants: [] }));
    const stationIds = parseStationIds(renderPollenPage(stations, 'All'), ['Zagreb', 'Split']);
    expect(Object.fromEntries(stationIds)).toEqual({ Split: '1', Zagreb: '3' });
  });

  it('rejects a page without the selector', () => {
    expect(() => parseStationIds('<h1>Nova stranica</h1>', ['Zagreb'])).toThrow('no known station');
  });
});

describe('parsePollenPage', () => {
  it('treats a day with an index as measured and a day without as a forecast', () => {
    expect(parsePlants({ title: RAGWEED, days: [measuredDay, forecastDay] }).rows).toEqual([
      { allergenId: 'ragweed', date: TODAY, level: 3, measured: true },
      { allergenId: 'ragweed', date: '2027-08-21', level: 2, measured: false },
    ]);
  });

  it.each([
    ['0', 0],
    ['0.0', 0],
    ['0.1', 1],
    ['1,9', 1],
    ['2', 2],
    ['5.9', 2],
    ['6.0', 3],
    ['120', 3],
  ])('maps index %s to level %i regardless of the word', (indexText, level) => {
    const { rows } = parsePlants({
      title: RAGWEED,
      days: [{ date: TODAY, word: 'niska', indexText }],
    });
    expect(rows).toMatchObject([{ level, measured: true }]);
  });

  it.each([
    ['nema peludi', 0],
    ['niska', 1],
    ['Umjerena', 2],
    ['visoka', 3],
    ['vrlo&nbsp;visoka', 3],
    ['jako visoka', 3],
  ])('maps the word "%s" to level %i', (word, level) => {
    expect(parsePlants({ title: RAGWEED, days: [{ date: TODAY, word }] }).rows).toMatchObject([
      { level },
    ]);
  });

  it.each([
    ['Hrast (Quercus sp.)', 'oak'],
    ['Hrast crnika (Quercus ilex)', 'holm-oak'],
    ['Hrast (Quercus ilex)', 'holm-oak'],
    ['Borovi (Pinaceae)', 'pine'],
    ['ČEMPRESI', 'cypress'],
  ])('maps the heading "%s" to %s', (title, allergenId) => {
    expect(parsePlants({ title, days: [measuredDay] }).rows).toMatchObject([{ allergenId }]);
  });

  it("does not assign an unknown plant's days to the preceding plant", () => {
    expect(parsePlants(grasses, { title: 'Bukva (Fagus sp.)', days: [forecastDay] })).toEqual({
      rows: [grassesRow],
      warnings: ['unknown plant "bukva (fagus sp.)"'],
    });
  });

  it.each([
    [{ date: TODAY, word: 'nepoznato' }, 'unknown level "nepoznato"'],
    [{ date: '2027-02-30', word: 'niska' }, 'invalid date "30.02.2027."'],
    [{ ...measuredDay, indexText: '-1' }, 'invalid index "-1"'],
    [{ ...measuredDay, date: '2028-08-20' }, 'measurement has the future date 2028-08-20'],
  ])('skips the day %j and keeps the rest of the page', (day, warning) => {
    expect(parsePlants({ title: RAGWEED, days: [day] }, grasses)).toEqual({
      rows: [grassesRow],
      warnings: [`ragweed: ${warning}`],
    });
  });

  it('keeps the measurement when a date is repeated', () => {
    const days = [measuredDay, { date: TODAY, word: 'niska' }];
    expect(parsePlants({ ...grasses, days }).rows).toEqual([grassesRow]);
  });

  it('returns no rows for a station that lists no plants', () => {
    expect(parsePlants().rows).toEqual([]);
  });

  it("accepts a page on which a news title precedes the station's", () => {
    const html = `<div class="views-field-title">Novosti</div>${renderStation({ name: 'Zagreb', plants: [grasses] })}`;
    expect(parsePollenPage(html, 'Zagreb', TODAY).rows).toEqual([grassesRow]);
  });

  it("rejects another station's page", () => {
    const html = renderStation({ name: 'Split', plants: [grasses] });
    expect(() => parsePollenPage(html, 'Zagreb', TODAY)).toThrow('expected station Zagreb');
  });

  it("rejects another station's page on which a news title mentions the expected station", () => {
    const html = `<div class="views-field-title">Zagreb bez ambrozije</div>${renderStation({ name: 'Šibenik', plants: [grasses] })}`;
    expect(() => parsePollenPage(html, 'Zagreb', TODAY)).toThrow('expected station Zagreb');
  });

  it('rejects a page that lists several stations', () => {
    const html = ['Split', 'Zagreb'].map((name) => renderStation({ name, plants: [grasses] }));
    expect(() => parsePollenPage(html.join(''), 'Zagreb', TODAY)).toThrow(
      'expected station Zagreb',
    );
  });

  it("does not give an unclosed forecast day the next plant's index", () => {
    const ragweed = { title: RAGWEED, days: [{ date: TODAY, word: 'niska' }] };
    const html = renderStation({ name: 'Zagreb', plants: [ragweed, grasses] }).replace(
      '<div class="right">',
      '<div>'.repeat(10),
    );
    expect(parsePollenPage(html, 'Zagreb', TODAY).rows).toEqual([
      { allergenId: 'ragweed', date: TODAY, level: 1, measured: false },
      grassesRow,
    ]);
  });

  it.each([
    ['an empty page', ''],
    [
      'renamed day markup',
      renderStation({ name: 'Zagreb', plants: [grasses] }).replace('mjerenje-container', 'day'),
    ],
  ])('rejects %s', (_description, html) => {
    expect(() => parsePollenPage(html, 'Zagreb', TODAY)).toThrow('no readable row');
  });
});

describe('parsePollenPage properties', () => {
  const parameters = { seed: 20_270_820, numRuns: 100 };

  it('returns every listed allergen in page order', () => {
    const property = fc.property(fc.shuffledSubarray([...ALLERGENS]), (allergens) => {
      const { rows } = parsePlants(
        ...allergens.map(({ sourceTitle }) => ({ title: sourceTitle, days: [measuredDay] })),
      );
      expect(rows.map(({ allergenId }) => allergenId)).toEqual(allergens.map(({ id }) => id));
    });
    fc.assert(property, parameters);
  });

  it('keeps a valid plant and returns only valid rows whatever text follows it', () => {
    const day = fc.record({
      date: fc.oneof(fc.constant(TODAY), fc.string()),
      word: fc.oneof(fc.constant('niska'), fc.string()),
      indexText: fc.oneof(fc.constant(undefined), fc.double().map(String), fc.string()),
    });
    const plant = fc.record({
      title: fc.oneof(fc.constant(RAGWEED), fc.string()),
      days: fc.array(day, { maxLength: 4 }),
    });
    const property = fc.property(fc.array(plant, { maxLength: 4 }), (plants) => {
      const { rows } = parsePlants(grasses, ...plants);
      expect(pollenLevelSchema.omit({ regionId: true }).array().parse(rows)).toContainEqual(
        grassesRow,
      );
    });
    fc.assert(property, parameters);
  });
});

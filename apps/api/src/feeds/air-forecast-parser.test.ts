import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { buildKmz, renderPlacemark, renderRectangle } from '../../dev/air/kmz.js';
import { parseForecastKmz } from './air-forecast-parser.js';

const RECTANGLE = renderRectangle([15, 45, 16, 46]);
const VALID_PLACEMARK = renderPlacemark('Dobro<br/>2 µg/m³', RECTANGLE);

function parsePlacemarks(...placemarks: string[]) {
  return parseForecastKmz(buildKmz(placemarks));
}

it.each([
  ['<![CDATA[Dobro<br/>2 µg/m³]]>', 2],
  ['Loše&lt;br/&gt;61.5 µg/m3', 61.5],
  ['<![CDATA[<p><b>Dobro</b><br>2&nbsp;&micro;g/m&sup3;</p>]]>', 2],
  ['<![CDATA[<h3 style="color:#50f0e6">Dobro</h3>7 µg/m<sup>3</sup>]]>', 7],
  ['Vrlo loše<br/>101,5µg/m³\n', 101.5],
])('reads the description %j', (description, value) => {
  const placemark = `<Placemark><description>${description}</description>${RECTANGLE}</Placemark>`;
  expect(parsePlacemarks(placemark).cells).toMatchObject([{ value, bounds: [15, 45, 16, 46] }]);
});

it('reads each polygon of a MultiGeometry in a Folder element', () => {
  const placemark = renderPlacemark(
    'Dobro<br/>2 µg/m³',
    `<MultiGeometry>${RECTANGLE}${RECTANGLE}</MultiGeometry>`,
  );
  expect(parsePlacemarks(`<Folder>${placemark}</Folder>`).cells).toHaveLength(2);
});

it.each(['Dobro', '-999 µg/m³', '2 mg/m³', '20-40 µg/m³', 'PM10<br/>2 µg/m³'])(
  'skips a placemark described as %j',
  (description) => {
    expect(parsePlacemarks(renderPlacemark(description, RECTANGLE), VALID_PLACEMARK)).toMatchObject(
      {
        cells: [{ value: 2 }],
        skippedPlacemarkCount: 1,
      },
    );
  },
);

it.each([
  ['an HTML page', strToU8('<h1>The page was not found</h1>'), 'invalid zip data'],
  ['a truncated archive', buildKmz([VALID_PLACEMARK]).subarray(0, 100), 'invalid zip data'],
  ['an archive without KML', zipSync({ 'legend.png': new Uint8Array(1) }), 'Expected a .kml file'],
  ['malformed XML', buildKmz([VALID_PLACEMARK, '<Placemark>']), 'mismatch'],
  ['a document without placemarks', buildKmz([]), 'None of 0 placemarks'],
  ['a document above 2 MB', zipSync({ 'doc.kml': new Uint8Array(2_000_001) }), 'doc.kml exceeds'],
])('rejects %s', (_name, kmz, message) => {
  expect(() => parseForecastKmz(kmz)).toThrow(message);
});

it('keeps a valid placemark beside generated descriptions and coordinates', () => {
  const text = fc.stringMatching(/^[\w ,.-]{0,30}$/);
  const property = fc.property(text, text, (description, coordinates) => {
    const geometry = RECTANGLE.replace(/<coordinates>[^<]*/, `<coordinates>${coordinates}`);
    const { cells } = parsePlacemarks(
      VALID_PLACEMARK,
      renderPlacemark(`${description} µg/m³`, geometry),
    );
    expect(cells[0]?.value).toBe(2);
    expect(cells.filter(({ value }) => !(value >= 0 && value < 5000))).toEqual([]);
  });
  fc.assert(property, { seed: 6 });
});

import { kml } from '@tmcw/togeojson';
import { bbox } from '@turf/bbox';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load } from 'cheerio/slim';
import { unzipSync } from 'fflate';
import type { Geometry, Polygon } from 'geojson';
import { z } from 'zod';
import type { ForecastCell } from '../air-forecast/grid.js';
import { normalizeConcentration } from '../air/measurement.js';
import { isConcentrationUnit } from './air-portal.js';

/** Ample for 400 polygons. A parsed document takes many times its size in memory. */
const MAX_KML_BYTES = 2_000_000;
/** A band label, one number and its unit, such as `Dobro 2 µg/m³`. */
const DESCRIPTION_PATTERN = /^\D*?(-?\d+(?:[.,]\d+)?)(.+)$/s;

/** togeojson wraps a CDATA description in an object. */
const descriptionSchema = z.union([
  z.string(),
  z.object({ value: z.string() }).transform(({ value }) => value),
]);

interface ParsedForecast {
  cells: ForecastCell[];
  /** Placemarks without a polygon or a valid concentration. */
  skippedPlacemarkCount: number;
}

/** By the KML standard, the first .kml file of an archive is its main document. */
function extractKml(kmz: Uint8Array): string {
  let kmlFileCount = 0;
  const files = unzipSync(kmz, {
    filter({ name, originalSize }) {
      if (!/\.kml$/i.test(name) || ++kmlFileCount > 1) return false;
      if (originalSize > MAX_KML_BYTES) throw new Error(`${name} exceeds ${MAX_KML_BYTES} bytes`);
      return true;
    },
  });
  const [content] = Object.values(files);
  if (!content) throw new Error('Expected a .kml file in the KMZ archive');
  return new TextDecoder().decode(content);
}

function parseConcentration(description: unknown): number | null {
  const html = descriptionSchema.safeParse(description).data ?? '';
  // The spaces keep the digits of adjacent elements from merging into one number.
  const text = load(html.replaceAll('<', ' <')).text();
  const [, numberText, unit] = DESCRIPTION_PATTERN.exec(text) ?? [];
  if (!numberText || !unit || !isConcentrationUnit(unit.replace(/\s/g, ''))) return null;
  return normalizeConcentration(Number(numberText.replace(',', '.')));
}

function listPolygons(geometry: Geometry | null): Polygon[] {
  if (geometry?.type === 'GeometryCollection') return geometry.geometries.flatMap(listPolygons);
  return geometry?.type === 'Polygon' ? [geometry] : [];
}

/** Throws unless `kmz` is a KMZ archive with at least one polygon that has a concentration. */
export function parseForecastKmz(kmz: Uint8Array): ParsedForecast {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const { features } = kml(parser.parseFromString(extractKml(kmz), 'text/xml'));

  const parsed: ParsedForecast = { cells: [], skippedPlacemarkCount: 0 };
  for (const { geometry, properties } of features) {
    const value = parseConcentration(properties?.description);
    const polygons = listPolygons(geometry);
    if (value === null || polygons.length === 0) {
      parsed.skippedPlacemarkCount++;
      continue;
    }
    parsed.cells.push(...polygons.map((polygon) => ({ polygon, bounds: bbox(polygon), value })));
  }
  if (parsed.cells.length === 0) {
    throw new Error(`None of ${features.length} placemarks has a polygon and a concentration`);
  }
  return parsed;
}

import { z } from 'zod';
import { CITIES } from '../cities/catalog.js';
import { readCsvDataFile, readJsonDataFile } from '../data-files.js';
import type { Language } from '../http/language.js';
import { UnknownIdError } from '../http/problem.js';
import {
  allergenSchema,
  climateSchema,
  multiPolygonSchema,
  type Allergen,
  type PollenRegion,
} from './schemas.js';

const namesSchema = z.object({ nameEn: z.string(), nameHr: z.string() });

const allergenEntrySchema = allergenSchema.omit({ name: true }).extend({
  ...namesSchema.shape,
  sourceTitle: z.string(),
  aliases: z.array(z.string()),
});

const regionRowSchema = namesSchema.extend({
  id: z.string(),
  stationCity: z.string(),
  climate: climateSchema,
});

const polygonAsMultiPolygonSchema = z
  .object({ type: z.literal('Polygon'), coordinates: multiPolygonSchema.shape.coordinates.element })
  .transform(({ coordinates }) => ({ type: 'MultiPolygon' as const, coordinates: [coordinates] }));

const outlinesSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ regionId: z.string() }),
      geometry: z.union([multiPolygonSchema, polygonAsMultiPolygonSchema]),
    }),
  ),
});

type Names = z.infer<typeof namesSchema>;
type AllergenEntry = z.infer<typeof allergenEntrySchema>;
export type RegionEntry = Omit<PollenRegion, 'name'> & Names;

const outlines = readJsonDataFile('pollen-regions.geojson', outlinesSchema).features;

function createRegionEntry({ stationCity, ...row }: z.infer<typeof regionRowSchema>): RegionEntry {
  const city = CITIES.find(({ name }) => name === stationCity);
  if (!city) throw new Error(`regions.csv: ${row.id} has the unknown stationCity ${stationCity}`);
  const outline = outlines.find(({ properties }) => properties.regionId === row.id);
  if (!outline) throw new Error(`pollen-regions.geojson: no feature has the regionId ${row.id}`);
  return { ...row, stationCityId: city.id, stationName: city.name, polygon: outline.geometry };
}

export const ALLERGENS: readonly AllergenEntry[] = readJsonDataFile(
  'allergens.json',
  allergenEntrySchema.array(),
);
export const REGIONS: readonly RegionEntry[] = readCsvDataFile('regions.csv', regionRowSchema).map(
  createRegionEntry,
);

export function getLocalizedName(names: Names, language: Language): string {
  return language === 'hr' ? names.nameHr : names.nameEn;
}

/** Returns the region, or throws a 404 that names the parameter `regionId`. */
export function getRegion(regionId: string): RegionEntry {
  const region = REGIONS.find(({ id }) => id === regionId);
  if (!region) throw new UnknownIdError('regionId', regionId);
  return region;
}

/** Returns the allergen, or throws a 404 that names `parameter`. */
export function getAllergen(allergenId: string, parameter = 'allergenId'): AllergenEntry {
  const allergen = ALLERGENS.find(({ id }) => id === allergenId);
  if (!allergen) throw new UnknownIdError(parameter, allergenId);
  return allergen;
}

export function listAllergens(language: Language): Allergen[] {
  return ALLERGENS.map((allergen) => {
    const { id, group, latinName, season } = allergen;
    return { id, name: getLocalizedName(allergen, language), group, latinName, season };
  });
}

export function listRegions(language: Language): PollenRegion[] {
  return REGIONS.map(({ id, nameEn, nameHr, ...region }) => {
    return { id, name: getLocalizedName({ nameEn, nameHr }, language), ...region };
  });
}

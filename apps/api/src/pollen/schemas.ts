import { z } from 'zod';

const allergenGroupSchema = z.enum(['tree', 'grass', 'weed']).meta({ id: 'AllergenGroup' });
export const climateSchema = z.enum(['continental', 'coastal']).meta({ id: 'Climate' });
const monthsSchema = z.array(z.int().min(1).max(12));

const allergenSeasonSchema = z
  .object({ seasonMonths: monthsSchema, peakMonths: monthsSchema })
  .meta({ id: 'AllergenSeason' });

export const allergenSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    group: allergenGroupSchema,
    latinName: z.string(),
    season: z.object({ continental: allergenSeasonSchema, coastal: allergenSeasonSchema }),
  })
  .meta({ id: 'Allergen' });

export const multiPolygonSchema = z
  .object({
    type: z.literal('MultiPolygon'),
    coordinates: z.number().array().array().array().array(),
  })
  .meta({ id: 'MultiPolygon', description: 'GeoJSON: polygons of rings of [lon, lat].' });

export const pollenRegionSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    stationCityId: z.string(),
    stationName: z.string(),
    climate: climateSchema,
    polygon: multiPolygonSchema,
  })
  .meta({ id: 'PollenRegion' });

export const pollenLevelSchema = z
  .object({
    regionId: z.string(),
    allergenId: z.string(),
    date: z.iso.date(),
    level: z.int().min(0).max(3),
    measured: z.boolean().describe('False for a forecast.'),
  })
  .meta({ id: 'PollenLevel' });

export const pollenLevelsQuerySchema = z.object({ regionId: z.string().min(1).max(64).optional() });

export type Allergen = z.infer<typeof allergenSchema>;
export type PollenRegion = z.infer<typeof pollenRegionSchema>;
export type PollenLevel = z.infer<typeof pollenLevelSchema>;

import { distance } from '@turf/distance';
import { z } from 'zod';
import { MONITORED_CITY_IDS } from '../air/stations.js';
import { readCsvDataFile } from '../data-files.js';
import { UnknownIdError } from '../http/problem.js';
import type { City } from './schemas.js';

const MAX_AIR_CITY_DISTANCE_KM = 40;

/** Three decimals are about 100 m. More only enlarge a response that every launch needs. */
const coordinateSchema = z.coerce.number().transform((degrees) => Number(degrees.toFixed(3)));

const cityRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: coordinateSchema,
  lon: coordinateSchema,
  regionId: z.string(),
  population: z.coerce.number().int(),
});

type CityRow = z.infer<typeof cityRowSchema>;

const cityRows = readCsvDataFile('cities.csv', cityRowSchema);
const monitoredRows = cityRows.filter(({ id }) => MONITORED_CITY_IDS.includes(id));
const regionRows = readCsvDataFile(
  'regions.csv',
  z.object({ id: z.string(), stationCity: z.string() }),
);

function findAirCityId(city: CityRow): string | null {
  const [nearest] = monitoredRows
    .map(({ id, lon, lat }) => ({ id, distanceKm: distance([city.lon, city.lat], [lon, lat]) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_AIR_CITY_DISTANCE_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  return nearest?.id ?? null;
}

function buildCity(row: CityRow): City {
  const region = regionRows.find(({ id }) => id === row.regionId);
  if (!region) throw new Error(`cities.csv: ${row.id} has the unknown regionId ${row.regionId}`);
  return {
    ...row,
    monitored: monitoredRows.includes(row),
    airCityId: findAirCityId(row),
    pollenStationName: region.stationCity,
  };
}

const collator = new Intl.Collator('hr');

export const CITIES: readonly City[] = cityRows
  .map(buildCity)
  .sort((left, right) => collator.compare(left.name, right.name));

const citiesById = new Map(CITIES.map((city) => [city.id, city]));

export function findCity(cityId: string): City | undefined {
  return citiesById.get(cityId);
}

/** Returns the city, or throws a 404 that names the parameter `cityId`. */
export function getCity(cityId: string): City {
  const city = findCity(cityId);
  if (!city) throw new UnknownIdError('cityId', cityId);
  return city;
}

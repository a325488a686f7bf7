import { z } from 'zod';
import { readCsvDataFile } from '../data-files.js';

const stationSchema = z.object({
  id: z.coerce.number().int(),
  name: z.string(),
  cityId: z.string(),
});

export type Station = z.infer<typeof stationSchema>;

export const STATIONS: readonly Station[] = readCsvDataFile('stations.csv', stationSchema);

export const MONITORED_CITY_IDS: readonly string[] = [
  ...new Set(STATIONS.map(({ cityId }) => cityId)),
];

export function listCityStations(cityId: string): Station[] {
  return STATIONS.filter((station) => station.cityId === cityId);
}

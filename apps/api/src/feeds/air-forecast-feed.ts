import { findCellValue } from '../air-forecast/grid.js';
import type { ForecastValue } from '../air-forecast/repository.js';
import { CITIES } from '../cities/catalog.js';
import { shiftDate } from '../time/zagreb-time.js';
import { parseForecastKmz } from './air-forecast-parser.js';
import { buildPortalUrl, formatPortalDate, type AirPortal } from './air-portal.js';

/** The model's pollutants, each with its value of the query parameter `t`. */
export const FORECAST_LAYERS = [
  { pollutant: 'PM2.5', id: 'pm25' },
  { pollutant: 'PM10', id: 'pm10' },
  { pollutant: 'NO2', id: 'no2' },
  { pollutant: 'O3', id: 'o3' },
] as const;

export const FORECAST_DAY_OFFSETS = [0, 1, 2] as const;

/** A model run has one KMZ file per day and pollutant. */
export const FORECAST_FILES = FORECAST_DAY_OFFSETS.flatMap((dayOffset) =>
  FORECAST_LAYERS.map((layer) => ({ ...layer, dayOffset })),
);

type ForecastFile = (typeof FORECAST_FILES)[number];

/** Returns the file's value for each city that its grid covers. Throws if it covers none. */
export async function fetchForecastValues(
  portal: AirPortal,
  { id, pollutant, dayOffset }: ForecastFile,
  issueDate: string,
): Promise<{ values: ForecastValue[]; skippedPlacemarkCount: number }> {
  const query = { t: id, d: String(dayOffset), v: formatPortalDate(issueDate) };
  const url = buildPortalUrl(portal, '/prog_data.kmz', query);
  const { cells, skippedPlacemarkCount } = parseForecastKmz(await portal.client.fetchBytes(url));

  const date = shiftDate(issueDate, dayOffset);
  const values = CITIES.flatMap((city) => {
    const value = findCellValue(cells, city);
    return value === undefined ? [] : { cityId: city.id, date, pollutant, value };
  });
  if (values.length === 0) throw new Error(`None of ${cells.length} polygons covers a city`);
  return { values, skippedPlacemarkCount };
}

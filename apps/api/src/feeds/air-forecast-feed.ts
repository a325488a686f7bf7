import { parseForecastKmz, type ParsedForecast } from './air-forecast-parser.js';
import { buildPortalUrl, formatPortalDate, type AirPortal } from './air-portal.js';

/** The model's pollutants, each with its value of the query parameter `t`. */
export const FORECAST_LAYERS = [
  { pollutant: 'PM2.5', id: 'pm25' },
  { pollutant: 'PM10', id: 'pm10' },
  { pollutant: 'NO2', id: 'no2' },
  { pollutant: 'O3', id: 'o3' },
] as const;

export const FORECAST_DAY_OFFSETS = [0, 1, 2] as const;

export async function fetchForecastLayer(
  portal: AirPortal,
  layerId: string,
  issueDate: string,
  dayOffset: number,
): Promise<ParsedForecast> {
  const query = { t: layerId, d: String(dayOffset), v: formatPortalDate(issueDate) };
  const url = buildPortalUrl(portal, '/prog_data.kmz', query);
  return parseForecastKmz(await portal.client.fetchBytes(url));
}

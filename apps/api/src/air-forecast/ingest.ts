import { CITIES } from '../cities/catalog.js';
import type { ServerContext } from '../context.js';
import {
  fetchForecastLayer,
  FORECAST_DAY_OFFSETS,
  FORECAST_LAYERS,
} from '../feeds/air-forecast-feed.js';
import type { AirPortal } from '../feeds/air-portal.js';
import { isAbortError } from '../feeds/feed-client.js';
import { formatZagrebDate, shiftDate } from '../time/zagreb-time.js';
import { findCellValue } from './grid.js';
import { deleteForecastsBefore, saveForecastValues, type ForecastValue } from './repository.js';

/**
 * Stores a day only for the cities that have every pollutant: the index is the worst of them, so
 * a day without one could look cleaner than it is.
 */
async function ingestDay(
  { database, logger }: ServerContext,
  portal: AirPortal,
  issueDate: string,
  dayOffset: number,
): Promise<void> {
  const date = shiftDate(issueDate, dayOffset);
  const values: ForecastValue[] = [];
  const incompleteCityIds = new Set<string>();
  for (const { id, pollutant } of FORECAST_LAYERS) {
    const { cells, skippedPlacemarkCount } = await fetchForecastLayer(
      portal,
      id,
      issueDate,
      dayOffset,
    );
    if (skippedPlacemarkCount > 0) {
      logger.warn({ date, pollutant, skippedPlacemarkCount }, 'Forecast placemarks skipped');
    }
    for (const city of CITIES) {
      const value = findCellValue(cells, city);
      if (value === undefined) incompleteCityIds.add(city.id);
      else values.push({ cityId: city.id, date, pollutant, value });
    }
  }

  const completeValues = values.filter(({ cityId }) => !incompleteCityIds.has(cityId));
  if (completeValues.length === 0) throw new Error(`The forecast for ${date} covers no city`);
  await saveForecastValues(database, completeValues);
}

/** Stores each day of today's model run, and then throws if any day failed. */
export async function ingestAirForecast(context: ServerContext, portal: AirPortal): Promise<void> {
  const issueDate = formatZagrebDate(context.getNow());
  await deleteForecastsBefore(context.database, issueDate);

  const failedOffsets: number[] = [];
  for (const dayOffset of FORECAST_DAY_OFFSETS) {
    try {
      await ingestDay(context, portal, issueDate, dayOffset);
    } catch (error) {
      if (isAbortError(error)) throw error;
      context.logger.warn({ err: error, dayOffset }, 'Forecast day failed');
      failedOffsets.push(dayOffset);
    }
  }
  if (failedOffsets.length > 0) {
    throw new Error(`The air forecast failed for day offsets ${failedOffsets.join(', ')}`);
  }
}

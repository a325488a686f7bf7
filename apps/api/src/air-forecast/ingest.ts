import type { ServerContext } from '../context.js';
import { fetchForecastValues, FORECAST_FILES } from '../feeds/air-forecast-feed.js';
import type { AirPortal } from '../feeds/air-portal.js';
import { isAbortError } from '../feeds/feed-client.js';
import { formatZagrebDate } from '../time/zagreb-time.js';
import { deleteForecastsBefore, saveForecastValues } from './repository.js';

/** Stores each readable file of today's model run, and then throws if any file failed. */
export async function ingestAirForecast(
  { database, logger, getNow }: ServerContext,
  portal: AirPortal,
): Promise<void> {
  const issueDate = formatZagrebDate(getNow());
  await deleteForecastsBefore(database, issueDate);

  let failureCount = 0;
  for (const file of FORECAST_FILES) {
    const logFields = { pollutant: file.pollutant, dayOffset: file.dayOffset };
    try {
      const { values, skippedPlacemarkCount } = await fetchForecastValues(portal, file, issueDate);
      if (skippedPlacemarkCount > 0) {
        logger.warn({ ...logFields, skippedPlacemarkCount }, 'Forecast placemarks skipped');
      }
      await saveForecastValues(database, values);
    } catch (error) {
      if (isAbortError(error)) throw error;
      logger.warn({ ...logFields, err: error }, 'Forecast file failed');
      failureCount++;
    }
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${FORECAST_FILES.length} forecast files failed`);
  }
}

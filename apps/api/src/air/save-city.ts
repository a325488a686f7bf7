import { runTransaction, type Database } from '../db/database.js';
import { calculateCityReadings, READING_LOOKBACK_MS } from './city-reading.js';
import { listStationSeries, saveMeasurements } from './measurement-repository.js';
import type { MeasuredSeries } from './measurement.js';
import { saveReadings } from './reading-repository.js';
import { listCityStations } from './stations.js';

/**
 * Stores a city's fetched values and recalculates its readings from the oldest change on. One
 * transaction covers both, so an interrupted ingest leaves no measurement without its readings.
 */
export function saveCityMeasurements(
  database: Database,
  cityId: string,
  fetchedSeries: readonly MeasuredSeries[],
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    let oldestChangeTime = Infinity;
    for (const series of fetchedSeries) {
      const changedTimes = await saveMeasurements(transaction, series);
      oldestChangeTime = Math.min(oldestChangeTime, ...changedTimes);
    }
    if (oldestChangeTime === Infinity) return;

    const citySeries: MeasuredSeries[] = [];
    const startTime = oldestChangeTime - READING_LOOKBACK_MS;
    for (const station of listCityStations(cityId)) {
      citySeries.push(...(await listStationSeries(transaction, station, startTime)));
    }
    await saveReadings(transaction, calculateCityReadings(cityId, citySeries, oldestChangeTime));
  });
}

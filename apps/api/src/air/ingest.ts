import type { ServerContext } from '../context.js';
import { fetchSeriesCatalog, fetchSeriesValues } from '../feeds/air-feed.js';
import type { AirPortal } from '../feeds/air-portal.js';
import { isAbortError } from '../feeds/feed-client.js';
import { DAY_MS, MINUTE_MS } from '../time/zagreb-time.js';
import { findNewestMeasurementTime } from './measurement-repository.js';
import { getNewestPublishedTime, type MeasuredSeries, type Series } from './measurement.js';
import { listCurrentReadings } from './reading-repository.js';
import { saveCityMeasurements } from './save-city.js';
import { isAirStale } from './staleness.js';

const BACKFILL_MS = 35 * DAY_MS;
/** Stored hours this recent are requested again, for late rows and corrected values. */
const OVERLAP_MS = 2 * DAY_MS;
/** Ends a run against a hanging portal before the next one is due. */
const MAX_DURATION_MS = 25 * MINUTE_MS;

/** `late` selects the series that lack the newest published hour. */
export type SeriesSelection = 'all' | 'late';

interface SeriesRequest {
  series: Series;
  startTime: number;
  isLate: boolean;
}

async function planRequests(
  { database, getNow }: ServerContext,
  catalog: readonly Series[],
): Promise<SeriesRequest[]> {
  // Counting back from the newest reading, not from now, fills a downtime of any length.
  const readingTimes = (await listCurrentReadings(database)).map(({ time }) => Date.parse(time));
  const resumeTime = readingTimes.length > 0 ? Math.max(...readingTimes) : getNow().getTime();

  const requests: SeriesRequest[] = [];
  for (const series of catalog) {
    const newestTime = (await findNewestMeasurementTime(database, series)) ?? -Infinity;
    requests.push({
      series,
      startTime: Math.max(newestTime - OVERLAP_MS, resumeTime - BACKFILL_MS),
      isLate: newestTime < getNewestPublishedTime(getNow()),
    });
  }
  return requests;
}

/** Returns null after logging a failure, so that one series does not stop the others. */
async function fetchSeries(
  { logger, getNow }: ServerContext,
  portal: AirPortal,
  { series, startTime }: SeriesRequest,
): Promise<MeasuredSeries | null> {
  const logFields = { stationId: series.station.id, pollutant: series.pollutant };
  try {
    const endTime = getNow().getTime();
    const { values, skippedRowCount } = await fetchSeriesValues(portal, series, startTime, endTime);
    if (skippedRowCount > 0) logger.info({ ...logFields, skippedRowCount }, 'Air rows skipped');
    return { ...series, values };
  } catch (error) {
    if (isAbortError(error)) throw error;
    logger.warn({ ...logFields, err: error }, 'Air series failed');
    return null;
  }
}

function hasFreshValue({ values }: MeasuredSeries, now: Date): boolean {
  return [...values.keys()].some((time) => !isAirStale(time, now));
}

/**
 * Stores the portal's new values city by city. Throws when the feed counts as failing: the
 * catalogue or most series fail, the run takes too long, or no series has a fresh value.
 */
export async function ingestAir(
  context: ServerContext,
  portal: AirPortal,
  selection: SeriesSelection = 'all',
): Promise<void> {
  const { database, responseCache, getNow } = context;
  const deadline = getNow().getTime() + MAX_DURATION_MS;
  const catalog = await fetchSeriesCatalog(portal);
  const requests = (await planRequests(context, catalog)).filter(
    ({ isLate }) => selection === 'all' || isLate,
  );

  let failureCount = 0;
  // A series that is not requested is up to date.
  let freshSeriesCount = catalog.length - requests.length;
  for (const cityId of new Set(requests.map(({ series }) => series.station.cityId))) {
    const citySeries: MeasuredSeries[] = [];
    for (const request of requests.filter(({ series }) => series.station.cityId === cityId)) {
      if (getNow().getTime() > deadline) {
        throw new Error(`Air ingest exceeded ${MAX_DURATION_MS} ms`);
      }
      const series = await fetchSeries(context, portal, request);
      if (series) citySeries.push(series);
      else failureCount++;
    }
    await saveCityMeasurements(database, cityId, citySeries);
    responseCache.clear();
    freshSeriesCount += citySeries.filter((series) => hasFreshValue(series, getNow())).length;
  }

  if (failureCount > catalog.length / 2) {
    throw new Error(`${failureCount} of ${catalog.length} air series failed`);
  }
  if (freshSeriesCount === 0)
    throw new Error(`None of ${catalog.length} air series has a fresh value`);
}

import { CITIES } from '../cities/catalog.js';
import { DAY_MS, formatZagrebDate } from '../time/zagreb-time.js';
import { fetchSeriesCatalog, fetchSeriesValues } from './air-feed.js';
import { fetchForecastValues, FORECAST_FILES } from './air-forecast-feed.js';
import type { AirPortal } from './air-portal.js';
import type { FeedSources } from './feed-sources.js';
import type { PollenFeed } from './pollen-feed.js';

interface CheckResult {
  subject: string;
  parsed: boolean;
  detail: string;
}

function buildFailure(subject: string, error: unknown): CheckResult {
  return { subject, parsed: false, detail: String(error) };
}

async function runCheck(
  subject: string,
  describeResponse: () => Promise<string>,
): Promise<CheckResult> {
  try {
    return { subject, parsed: true, detail: await describeResponse() };
  } catch (error) {
    return buildFailure(subject, error);
  }
}

async function* checkAir(portal: AirPortal, now: number): AsyncGenerator<CheckResult> {
  const catalog = await fetchSeriesCatalog(portal);
  yield { subject: 'air catalogue', parsed: true, detail: `${catalog.length} series` };

  let valueCount = 0;
  for (const series of catalog) {
    yield await runCheck(`air ${series.station.name} ${series.pollutant}`, async () => {
      const { values, skippedRowCount } = await fetchSeriesValues(
        portal,
        series,
        now - DAY_MS,
        now,
      );
      valueCount += values.size;
      const newest = values.size > 0 ? new Date(Math.max(...values.keys())).toISOString() : 'none';
      return `${values.size} values in 24 hours, newest ${newest}, ${skippedRowCount} rows skipped`;
    });
  }
  if (valueCount === 0) throw new Error('No series has a valid value in the last 24 hours');
}

async function* checkForecast(portal: AirPortal, today: string): AsyncGenerator<CheckResult> {
  for (const file of FORECAST_FILES) {
    yield await runCheck(`forecast day ${file.dayOffset} ${file.pollutant}`, async () => {
      const { values, skippedPlacemarkCount } = await fetchForecastValues(portal, file, today);
      return `${values.length} of ${CITIES.length} cities covered, ${skippedPlacemarkCount} placemarks skipped`;
    });
  }
}

async function* checkPollen(feed: PollenFeed, today: string): AsyncGenerator<CheckResult> {
  for (const result of await feed.fetchStations(today)) {
    const subject = `pollen ${result.regionId}`;
    yield 'error' in result
      ? buildFailure(subject, result.error)
      : {
          subject,
          parsed: true,
          detail: [`${result.rows.length} rows`, ...result.warnings].join('; '),
        };
  }
}

/** Fetches each feed once, stores nothing, and yields a result for each response. */
export async function* checkFeeds(
  { airPortal, pollenFeed }: FeedSources,
  now: Date,
): AsyncGenerator<CheckResult> {
  const checks = {
    air: checkAir(airPortal, now.getTime()),
    forecast: checkForecast(airPortal, formatZagrebDate(now)),
    pollen: checkPollen(pollenFeed, formatZagrebDate(now)),
  };
  for (const [subject, results] of Object.entries(checks)) {
    try {
      yield* results;
    } catch (error) {
      yield buildFailure(subject, error);
    }
  }
}

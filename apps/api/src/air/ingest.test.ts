import type { Request, RequestHandler } from 'express';
import { describe, expect, it } from 'vitest';
import {
  createMeasurementStandIn,
  type MeasurementSource,
} from '../../dev/air/measurement-stand-in.js';
import { RIJEKA_2, ZAGREB_1 } from '../../test/air-fixtures.js';
import { failRequests, startAirPortal } from '../../test/air-portal.js';
import { setUpTestContext } from '../../test/test-context.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/zagreb-time.js';
import { ingestAir, type SeriesSelection } from './ingest.js';
import { getNewestPublishedTime, type Series } from './measurement.js';
import { listCurrentReadings, listReadingsSince } from './reading-repository.js';
import { airMeasurements } from './tables.js';

const context = await setUpTestContext();
const { database } = context;

/** The newest published hour at the context's default time. */
const NEWEST_TIME = Date.parse('2027-01-15T09:00:00Z');
const BACKFILL_HOUR_COUNT = 35 * 24 - 1;
const ZAGREB_PM10: Series = { station: ZAGREB_1, pollutant: 'PM10' };
const RIJEKA_NO2: Series = { station: RIJEKA_2, pollutant: 'NO2' };

interface IngestOptions extends Partial<MeasurementSource> {
  intercept?: RequestHandler;
  selection?: SeriesSelection;
}

function getPublishedValue(_series: Series, time: number) {
  return time <= getNewestPublishedTime(context.getNow()) ? 30 : undefined;
}

/** Runs an ingest against a stand-in and returns the queries of its export requests. */
async function runIngest(options: IngestOptions = {}) {
  const { series = [ZAGREB_PM10], getValue = getPublishedValue, intercept, selection } = options;
  const queries: Request['query'][] = [];
  const portal = await startAirPortal((request, response, next) => {
    if (request.query.postaja) queries.push(request.query);
    return intercept ? intercept(request, response, next) : next();
  }, createMeasurementStandIn({ series, getValue }));
  await ingestAir(context, portal, selection);
  return queries;
}

function overrideValue(overriddenTime: number, value: number | undefined) {
  return (series: Series, time: number) =>
    time === overriddenTime ? value : getPublishedValue(series, time);
}

function advanceClock(durationMs: number) {
  context.setNow(context.getNow().getTime() + durationMs);
}

async function readCurrentPm10() {
  const [reading] = await listCurrentReadings(database);
  return reading?.pollutants.PM10?.value;
}

describe('requests', () => {
  it('backfill 35 days into an empty database', async () => {
    expect(await runIngest()).toEqual([
      {
        postaja: '155',
        polutant: '5',
        tipPodatka: '0',
        vrijemeOd: '11.12.2026',
        vrijemeDo: '15.01.2027',
      },
    ]);
    expect(await database.$count(airMeasurements)).toBe(BACKFILL_HOUR_COUNT);
  });

  it('start two days before the newest stored value', async () => {
    await runIngest();
    expect(await runIngest()).toMatchObject([{ vrijemeOd: '13.01.2027' }]);
  });

  it("fill a downtime longer than the portal's 1,000-row limit", async () => {
    await runIngest();
    advanceClock(50 * DAY_MS);
    await runIngest();
    expect(await database.$count(airMeasurements)).toBe(BACKFILL_HOUR_COUNT + 50 * 24);
  });

  it('cover only the series that lack the newest hour in a late run', async () => {
    const series = [ZAGREB_PM10, RIJEKA_NO2];
    await runIngest({ series: [ZAGREB_PM10] });
    await runIngest({ series: [RIJEKA_NO2], getValue: overrideValue(NEWEST_TIME, undefined) });
    expect(await runIngest({ series, selection: 'late' })).toMatchObject([{ postaja: '159' }]);
  });

  it('are not made in a late run when every series is up to date', async () => {
    await runIngest();
    expect(await runIngest({ selection: 'late' })).toEqual([]);
  });
});

describe('values', () => {
  it('keep -999 out of the mean', async () => {
    await runIngest({ getValue: overrideValue(NEWEST_TIME - HOUR_MS, -999) });
    expect(await readCurrentPm10()).toBe(30);
  });

  it('recalculate later means after a correction', async () => {
    await runIngest();
    await runIngest({ getValue: overrideValue(NEWEST_TIME - 20 * HOUR_MS, 270) });
    expect(await readCurrentPm10()).toBe(40);
  });

  it('are ignored when dated in the future', async () => {
    await runIngest({
      series: [RIJEKA_NO2],
      getValue: overrideValue(NEWEST_TIME + 5 * HOUR_MS, 99),
    });
    expect(await listCurrentReadings(database)).toMatchObject([{ time: '2027-01-15T09:00:00Z' }]);
  });

  it('extend the running mean with the hours of earlier runs', async () => {
    await runIngest();
    advanceClock(HOUR_MS);
    await runIngest({ getValue: overrideValue(NEWEST_TIME + HOUR_MS, 54) });
    expect(await readCurrentPm10()).toBe(31);
  });
});

describe('failures', () => {
  it('of one series do not stop the others', async () => {
    await runIngest({ series: [ZAGREB_PM10, RIJEKA_NO2], intercept: failRequests('postaja=155') });
    expect(await listCurrentReadings(database)).toMatchObject([{ cityId: 'rijeka' }]);
  });

  it.each<[string, IngestOptions, string]>([
    ['an unavailable portal', { intercept: failRequests('/') }, 'status 503'],
    [
      'HTML with status 200',
      { intercept: failRequests('export', 200) },
      '1 of 1 air series failed',
    ],
    ['an empty catalogue', { series: [] }, 'to list a station of stations.csv'],
    ['empty series', { getValue: () => undefined }, 'has a fresh value'],
    ['only error codes', { getValue: () => -999 }, 'has a fresh value'],
  ])('by %s are reported and replace nothing', async (_name, options, message) => {
    await runIngest();
    const expected = await listReadingsSince(database, new Date(0));
    await expect(runIngest(options)).rejects.toThrow(message);
    expect(await listReadingsSince(database, new Date(0))).toEqual(expected);
  });

  it('include a portal that responds but has stopped updating', async () => {
    const getValue = (_series: Series, time: number) =>
      time <= NEWEST_TIME - 2 * HOUR_MS ? 30 : undefined;
    await expect(runIngest({ getValue })).rejects.toThrow('has a fresh value');
  });

  it('include a run that lasts until the next is due', async () => {
    const intercept: RequestHandler = (_request, _response, next) => {
      advanceClock(15 * MINUTE_MS);
      next();
    };
    await expect(runIngest({ series: [ZAGREB_PM10, RIJEKA_NO2], intercept })).rejects.toThrow(
      'Air ingest exceeded',
    );
  });
});

import type { RequestHandler } from 'express';
import type { ServerContext } from '../src/context.js';
import { runTransaction } from '../src/db/database.js';
import { classifyPollenIndex } from '../src/feeds/pollen-parser.js';
import { getAllergen, REGIONS, type RegionEntry } from '../src/pollen/catalog.js';
import { savePollenLevels } from '../src/pollen/repository.js';
import type { PollenLevel } from '../src/pollen/schemas.js';
import { pollenLevels } from '../src/pollen/tables.js';
import { formatZagrebDate, shiftDate } from '../src/time/zagreb-time.js';
import { renderPollenPage, type PageDay, type PageStation } from './pollen-page.js';
import { generatePollenSamples, type PollenSample, type PollenSeason } from './pollen-samples.js';

export const POLLEN_SCENARIOS = [
  'season',
  'off-season',
  'forecast-only',
  'stale',
  'unavailable',
] as const;
export type PollenScenario = (typeof POLLEN_SCENARIOS)[number];

const FORECAST_DAY_COUNT = 2;
const HISTORY_DAY_COUNT = 35;
const LEVEL_WORDS = ['nema peludi', 'niska', 'umjerena', 'visoka'];

/** `measuredDayOffset` is the day of the newest measurement, relative to today. */
const SCENARIO_SETTINGS: Record<
  PollenScenario,
  { season: PollenSeason; measuredDayOffset: number }
> = {
  season: { season: 'ragweed', measuredDayOffset: 0 },
  'off-season': { season: 'winter', measuredDayOffset: 0 },
  'forecast-only': { season: 'ragweed', measuredDayOffset: -1 },
  stale: { season: 'ragweed', measuredDayOffset: -3 },
  unavailable: { season: 'ragweed', measuredDayOffset: 0 },
};

type SampleLevel = PollenLevel & PollenSample;

/** Returns a region's last `measuredDayCount` measured days and the forecast that follows them. */
function generateLevels(
  region: RegionEntry,
  scenario: PollenScenario,
  now: Date,
  measuredDayCount: number,
): SampleLevel[] {
  const { season, measuredDayOffset } = SCENARIO_SETTINGS[scenario];
  const firstDayOffset = measuredDayOffset - measuredDayCount + 1;
  const dayOffsets = Array.from(
    { length: measuredDayCount + FORECAST_DAY_COUNT },
    (_, index) => firstDayOffset + index,
  );
  return dayOffsets.flatMap((dayOffset) =>
    generatePollenSamples(region, season, dayOffset).map((sample) => ({
      ...sample,
      regionId: region.id,
      date: shiftDate(formatZagrebDate(now), dayOffset),
      level: classifyPollenIndex(sample.pollenIndex),
      measured: dayOffset <= measuredDayOffset,
    })),
  );
}

function buildPageDay({ date, level, measured, pollenIndex }: SampleLevel): PageDay {
  return {
    date,
    word: LEVEL_WORDS[level] ?? '',
    indexText: measured ? pollenIndex.toFixed(1) : undefined,
  };
}

function buildPageStation(region: RegionEntry, scenario: PollenScenario, now: Date): PageStation {
  const levels = generateLevels(region, scenario, now, 1);
  const allergenIds = new Set(levels.map(({ allergenId }) => allergenId));
  const plants = [...allergenIds].map((allergenId) => ({
    title: getAllergen(allergenId).sourceTitle,
    days: levels.filter((level) => level.allergenId === allergenId).map(buildPageDay),
  }));
  return { name: region.stationName, plants };
}

/** Serves the institute's page with generated values. */
export function createPollenPageHandler(
  getScenario: () => PollenScenario,
  getNow: () => Date,
): RequestHandler {
  return (request, response) => {
    const scenario = getScenario();
    if (scenario === 'unavailable') {
      response.status(503).send('<h1>Service Unavailable</h1>');
      return;
    }
    const stations = REGIONS.map((region) => buildPageStation(region, scenario, getNow()));
    response.send(renderPollenPage(stations, request.query.title));
  };
}

/**
 * Replaces the stored levels with what 35 days of ingests would have left under `scenario`. The
 * page has no history, and an ingest alone could not remove another scenario's measurements.
 */
export async function seedPollenHistory(
  { database, getNow }: ServerContext,
  scenario: PollenScenario,
): Promise<void> {
  const levels = REGIONS.flatMap((region) =>
    generateLevels(region, scenario, getNow(), HISTORY_DAY_COUNT),
  );
  await runTransaction(database, async (transaction) => {
    await transaction.delete(pollenLevels);
    await savePollenLevels(transaction, levels);
  });
}

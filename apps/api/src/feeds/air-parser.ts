import { z } from 'zod';
import { normalizeConcentration, type Series } from '../air/measurement.js';
import { POLLUTANT_CODES, type PollutantCode } from '../air/schemas.js';
import { STATIONS } from '../air/stations.js';
import { HOUR_MS } from '../time/zagreb-time.js';
import { isConcentrationUnit } from './air-portal.js';

export const POLLUTANT_IDS: Record<PollutantCode, number> = {
  'PM2.5': 28,
  PM10: 5,
  NO2: 1,
  O3: 31,
  SO2: 2,
};
export const RAW_HOURLY_TYPE_ID = 0;

const catalogSchema = z.object({ data: z.array(z.unknown()) });
const exportSchema = z.array(z.unknown());
const exportRowSchema = z.object({
  vrijednost: z.number(),
  mjernaJedinica: z.string().refine(isConcentrationUnit),
  vrijeme: z.int().refine((time) => time % HOUR_MS === 0),
});

export interface ParsedExport {
  values: Map<number, number>;
  /** Rows with another shape or unit, a time off the full hour, or an invalid value. */
  skippedRowCount: number;
}

function parseJsonBody<T>(body: string, schema: z.ZodType<T>, description: string): T {
  try {
    return schema.parse(JSON.parse(body));
  } catch (error) {
    throw new Error(`Expected ${description}, received ${JSON.stringify(body.slice(0, 80))}`, {
      cause: error,
    });
  }
}

/** Returns the raw hourly series that the catalogue lists for our stations and pollutants. */
export function parseSeriesCatalog(body: string): Series[] {
  const { data } = parseJsonBody(body, catalogSchema, 'a JSON series catalogue');
  const listedKeys = new Set(data.map((row) => JSON.stringify(row)));
  const series = STATIONS.flatMap((station) =>
    POLLUTANT_CODES.map((pollutant) => ({ station, pollutant })),
  ).filter(({ station, pollutant }) =>
    listedKeys.has(JSON.stringify([station.id, POLLUTANT_IDS[pollutant], RAW_HOURLY_TYPE_ID])),
  );
  if (series.length === 0)
    throw new Error('Expected the series catalogue to list a station of stations.csv');
  return series;
}

export function parseSeriesExport(body: string): ParsedExport {
  const parsed: ParsedExport = { values: new Map(), skippedRowCount: 0 };
  for (const item of parseJsonBody(body, exportSchema, 'a JSON array of hourly values')) {
    const row = exportRowSchema.safeParse(item).data;
    const value = row ? normalizeConcentration(row.vrijednost) : null;
    if (row && value !== null) parsed.values.set(row.vrijeme, value);
    else parsed.skippedRowCount++;
  }
  return parsed;
}

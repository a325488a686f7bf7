import { and, eq, gte, inArray, max, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import type { MeasuredSeries, Series } from './measurement.js';
import { POLLUTANT_CODES } from './schemas.js';
import type { Station } from './stations.js';
import { airMeasurements } from './tables.js';

const epochMs = sql<number>`date_part('epoch', ${airMeasurements.time}) * 1000`;

export async function findNewestMeasurementTime(
  executor: QueryExecutor,
  { station, pollutant }: Series,
): Promise<number | undefined> {
  const [row] = await executor
    .select({ time: max(airMeasurements.time) })
    .from(airMeasurements)
    .where(
      and(eq(airMeasurements.stationId, station.id), eq(airMeasurements.pollutant, pollutant)),
    );
  return row?.time?.getTime();
}

/** Inserts new values and updates corrected ones. Returns the times of those that changed. */
export async function saveMeasurements(
  executor: QueryExecutor,
  { station, pollutant, values }: MeasuredSeries,
): Promise<number[]> {
  const times = sql.param([...values.keys()]);
  const concentrations = sql.param([...values.values()]);
  const changedRows = await executor
    .insert(airMeasurements)
    .select(
      sql`select ${station.id}, ${pollutant}, to_timestamp(epoch_ms / 1000), value
          from unnest(${times}::bigint[], ${concentrations}::float8[]) as hourly(epoch_ms, value)`,
    )
    .onConflictDoUpdate({
      target: [airMeasurements.stationId, airMeasurements.pollutant, airMeasurements.time],
      set: { value: sql`excluded.value` },
      setWhere: sql`${airMeasurements.value} <> excluded.value`,
    })
    .returning({ time: epochMs });
  return changedRows.map(({ time }) => time);
}

/** Returns one series per pollutant with the station's values from `startTime` on. */
export async function listStationSeries(
  executor: QueryExecutor,
  station: Station,
  startTime: number,
): Promise<MeasuredSeries[]> {
  const rows = await executor
    .select({ pollutant: airMeasurements.pollutant, time: epochMs, value: airMeasurements.value })
    .from(airMeasurements)
    .where(
      and(
        eq(airMeasurements.stationId, station.id),
        // Naming the pollutants lets the primary key serve the condition on time.
        inArray(airMeasurements.pollutant, POLLUTANT_CODES),
        gte(airMeasurements.time, new Date(startTime)),
      ),
    );
  return POLLUTANT_CODES.map((pollutant) => {
    const seriesRows = rows.filter((row) => row.pollutant === pollutant);
    return {
      station,
      pollutant,
      values: new Map(seriesRows.map(({ time, value }) => [time, value])),
    };
  });
}

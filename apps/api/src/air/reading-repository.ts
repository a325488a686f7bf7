import { and, asc, gte, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import { DAY_MS } from '../time/zagreb-time.js';
import type { AirReading } from './schemas.js';
import { MONITORED_CITY_IDS } from './stations.js';
import { airReadings } from './tables.js';

/** Inserts `readings`, replacing those of the same city and time. */
export async function saveReadings(
  executor: QueryExecutor,
  readings: readonly AirReading[],
): Promise<void> {
  await executor
    .insert(airReadings)
    .select(
      sql`select reading->>'cityId', (reading->>'time')::timestamptz, reading
          from json_array_elements(${JSON.stringify(readings)}) as reading`,
    )
    .onConflictDoUpdate({
      target: [airReadings.cityId, airReadings.time],
      set: { reading: sql`excluded.reading` },
    });
}

/** Returns the readings of `cityIds` from `startTime` on, oldest first. */
export async function listReadingsSince(
  executor: QueryExecutor,
  startTime: Date,
  cityIds: readonly string[] = MONITORED_CITY_IDS,
): Promise<AirReading[]> {
  const rows = await executor
    .select({ reading: airReadings.reading })
    .from(airReadings)
    .where(and(inArray(airReadings.cityId, cityIds), gte(airReadings.time, startTime)))
    .orderBy(asc(airReadings.time));
  return rows.map(({ reading }) => reading);
}

/** Returns the readings of the 24 hours that end at the city's newest one, oldest first. */
export async function listLast24Hours(
  executor: QueryExecutor,
  cityId: string,
): Promise<AirReading[]> {
  const { rows } = await executor.execute<{ reading: AirReading }>(sql`
    select reading from ${airReadings}
    where city_id = ${cityId}
      and time > (select max(time) from ${airReadings} where city_id = ${cityId}) - interval '24 hours'
    order by time`);
  return rows.map(({ reading }) => reading);
}

/**
 * Returns each monitored city's newest reading, unless it is more than 24 hours older than the
 * newest of any city. A dead station thus drops out, while a feed outage keeps every reading.
 */
export async function listCurrentReadings(executor: QueryExecutor): Promise<AirReading[]> {
  const { rows } = await executor.execute<{ reading: AirReading }>(sql`
    select newest.reading
    from unnest(${sql.param(MONITORED_CITY_IDS)}::text[]) as city(id),
      lateral (select reading from ${airReadings} where city_id = city.id order by time desc limit 1) as newest
    order by city.id`);
  const readings = rows.map(({ reading }) => reading);
  const newestTime = Math.max(...readings.map(({ time }) => Date.parse(time)));
  return readings.filter(({ time }) => newestTime - Date.parse(time) <= DAY_MS);
}

import { and, asc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { airForecasts } from './tables.js';

export type ForecastValue = typeof airForecasts.$inferSelect;

export async function saveForecastValues(
  database: Database,
  values: ForecastValue[],
): Promise<void> {
  await database
    .insert(airForecasts)
    .values(values)
    .onConflictDoUpdate({
      target: [airForecasts.cityId, airForecasts.date, airForecasts.pollutant],
      set: { value: sql`excluded.value` },
    });
}

export function listForecastValues(
  database: Database,
  cityId: string,
  startDate: string,
): Promise<ForecastValue[]> {
  return database
    .select()
    .from(airForecasts)
    .where(and(eq(airForecasts.cityId, cityId), gte(airForecasts.date, startDate)))
    .orderBy(asc(airForecasts.date), asc(airForecasts.pollutant));
}

export async function deleteForecastsBefore(database: Database, date: string): Promise<void> {
  await database.delete(airForecasts).where(lt(airForecasts.date, date));
}

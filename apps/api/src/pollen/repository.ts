import { and, between, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import type { PollenLevel } from './schemas.js';
import { pollenLevels } from './tables.js';

const KEY_COLUMNS = [pollenLevels.date, pollenLevels.regionId, pollenLevels.allergenId];

export interface PollenLevelFilter {
  startDate: string;
  endDate: string;
  /** Without it, every region matches. */
  regionId?: string;
}

/** Inserts or replaces `levels`, except that a forecast never replaces a measurement. */
export async function savePollenLevels(
  executor: QueryExecutor,
  levels: PollenLevel[],
): Promise<void> {
  if (levels.length === 0) return;
  await executor
    .insert(pollenLevels)
    .values(levels)
    .onConflictDoUpdate({
      target: KEY_COLUMNS,
      set: { level: sql`excluded.level`, measured: sql`excluded.measured` },
      setWhere: sql`excluded.measured or not ${pollenLevels.measured}`,
    });
}

/** Returns the levels from `startDate` to `endDate` inclusive, oldest first. */
export function listPollenLevels(
  executor: QueryExecutor,
  { startDate, endDate, regionId }: PollenLevelFilter,
): Promise<PollenLevel[]> {
  const regionCondition = regionId ? eq(pollenLevels.regionId, regionId) : undefined;
  return executor
    .select()
    .from(pollenLevels)
    .where(and(between(pollenLevels.date, startDate, endDate), regionCondition))
    .orderBy(...KEY_COLUMNS);
}

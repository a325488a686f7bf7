import { boolean, date, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';

/** A plant that the feed does not list for a day has no row, which differs from level 0. */
export const pollenLevels = pgTable(
  'pollen_levels',
  {
    regionId: text('region_id').notNull(),
    allergenId: text('allergen_id').notNull(),
    date: date('date').notNull(),
    level: smallint('level').notNull(),
    measured: boolean('measured').notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.regionId, table.allergenId] })],
);

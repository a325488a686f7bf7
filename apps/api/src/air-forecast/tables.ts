import { date, doublePrecision, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { PollutantCode } from '../air/schemas.js';

/** The model's newest concentration for each city, date and pollutant. */
export const airForecasts = pgTable(
  'air_forecasts',
  {
    cityId: text('city_id').notNull(),
    date: date('date').notNull(),
    pollutant: text('pollutant').$type<PollutantCode>().notNull(),
    value: doublePrecision('value').notNull(),
  },
  (table) => [primaryKey({ columns: [table.cityId, table.date, table.pollutant] })],
);

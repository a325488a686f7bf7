import {
  doublePrecision,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type { AirReading, PollutantCode } from './schemas.js';

/** The feed's valid hourly values. `time` is the end of the hour. */
export const airMeasurements = pgTable(
  'air_measurements',
  {
    stationId: integer('station_id').notNull(),
    pollutant: text('pollutant').$type<PollutantCode>().notNull(),
    time: timestamp('time', { withTimezone: true }).notNull(),
    value: doublePrecision('value').notNull(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.pollutant, table.time] })],
);

/** Derived from `airMeasurements`, in the transaction that changes them. */
export const airReadings = pgTable(
  'air_readings',
  {
    cityId: text('city_id').notNull(),
    time: timestamp('time', { withTimezone: true }).notNull(),
    reading: json('reading').$type<AirReading>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cityId, table.time] })],
);

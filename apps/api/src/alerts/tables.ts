import { bigint, jsonb, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Band } from '../air/schemas.js';
import type { Language } from '../http/language.js';
import type { AirEpisode } from './air-rules.js';
import type { AlertKind } from './push-sender.js';

export const subscriptions = pgTable('subscriptions', {
  installId: uuid('install_id').primaryKey(),
  pushToken: text('push_token').notNull().unique(),
  cityId: text('city_id').notNull(),
  regionId: text('region_id').notNull(),
  followedAllergenIds: text('followed_allergen_ids').array().notNull(),
  airBand: text('air_band').$type<Band>(),
  pollenLevel: smallint('pollen_level'),
  quietFrom: text('quiet_from').notNull(),
  quietTo: text('quiet_to').notNull(),
  language: text('language').$type<Language>().notNull(),
  /** Set from an air alert until the city is measured below the threshold again. */
  airEpisode: jsonb('air_episode').$type<AirEpisode>(),
  lastSeenAt: timestamp('last_seen_at', { withTimezone: true }).notNull(),
});

/** Has no foreign key to `subscriptions`, so that resubscribing does not reset the daily limit. */
export const alertLogs = pgTable('alert_logs', {
  id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  kind: text('kind').$type<AlertKind>().notNull(),
  sentAt: timestamp('sent_at', { withTimezone: true }).notNull(),
  /** `<Zagreb date>/<kind>/<install id>`. Its uniqueness is the daily limit. */
  key: text('key').notNull().unique(),
});

export type StoredSubscription = typeof subscriptions.$inferSelect;

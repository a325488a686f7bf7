import { boolean, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { FeedName } from './schemas.js';

export const feedStatuses = pgTable('feed_statuses', {
  feed: text('feed').$type<FeedName>().primaryKey(),
  lastSuccessAt: timestamp('last_success_at', { withTimezone: true }),
  failing: boolean('failing').notNull(),
});

import { sql } from 'drizzle-orm';
import { subscriptions } from '../src/alerts/tables.js';
import type { Database } from '../src/db/database.js';

/** Inserts `count` subscriptions to Poor air in Zagreb, half of them iOS, without quiet hours. */
export async function insertSampleSubscriptions(database: Database, count: number): Promise<void> {
  await database.execute(sql`
    insert into ${subscriptions} (install_id, push_token, city_id, region_id, followed_allergen_ids,
      air_band, quiet_from, quiet_to, language, last_seen_at)
    select gen_random_uuid(), (array['ios:', 'android:'])[1 + n % 2] || repeat(md5(n::text), 4),
      'zagreb', 'central', '{}', 'poor', '00:00', '00:00', 'hr', now()
    from generate_series(1, ${count}) as n`);
  await database.execute(sql`analyze ${subscriptions}`);
}

import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { ServerContext } from '../context.js';
import { readFeedStatuses } from './repository.js';
import type { ServerStatus } from './schemas.js';

export function createStatusRouter(
  { database, responseCache }: ServerContext,
  alertsAvailable: boolean,
): Router {
  const router = Router();

  router.get('/status', (_request, response) =>
    responseCache.send(response, 'status', async (): Promise<ServerStatus> => {
      return { feeds: await readFeedStatuses(database), alertsAvailable };
    }),
  );

  router.get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  return router;
}

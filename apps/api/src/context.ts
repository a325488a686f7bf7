import type { Database } from './db/database.js';
import type { ResponseCache } from './http/response-cache.js';
import type { Logger } from './logger.js';

/** The dependencies that routers and jobs share. */
export interface ServerContext {
  database: Database;
  logger: Logger;
  responseCache: ResponseCache;
  getNow: () => Date;
}

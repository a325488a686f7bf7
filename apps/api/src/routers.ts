import type { Router } from 'express';
import { createAirForecastRouter } from './air-forecast/router.js';
import { createAirRouter } from './air/router.js';
import type { PushSender } from './alerts/push-sender.js';
import { createAlertsRouter } from './alerts/router.js';
import { loadArticles } from './articles/load-articles.js';
import { createArticlesRouter } from './articles/router.js';
import { createCitiesRouter } from './cities/router.js';
import type { ServerContext } from './context.js';
import { createPollenRouter } from './pollen/router.js';
import type { SponsorCatalog } from './sponsors/load-sponsors.js';
import { createSponsorsRouter } from './sponsors/router.js';
import { createStatusRouter } from './status/router.js';

/** The dependencies that differ between the production entry and the dev entry. */
export interface Adapters {
  sponsors: SponsorCatalog;
  /** Null makes alerts unavailable. */
  pushSender: PushSender | null;
}

/** Returns the routers of every operation in openapi.json. */
export function createApiRouters(
  context: ServerContext,
  { sponsors, pushSender }: Adapters,
): Router[] {
  return [
    createAirRouter(context),
    createAirForecastRouter(context),
    createPollenRouter(context),
    createStatusRouter(context, pushSender !== null),
    createCitiesRouter(context),
    createSponsorsRouter(context, sponsors),
    createArticlesRouter(context, loadArticles()),
    createAlertsRouter(context),
  ];
}

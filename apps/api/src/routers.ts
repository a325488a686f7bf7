import type { Router } from 'express';
import { createAirForecastRouter } from './air-forecast/router.js';
import { createAirRouter } from './air/router.js';
import { loadArticles } from './articles/load-articles.js';
import { createArticlesRouter } from './articles/router.js';
import { createCitiesRouter } from './cities/router.js';
import type { ServerContext } from './context.js';
import type { SponsorCatalog } from './sponsors/load-sponsors.js';
import { createSponsorsRouter } from './sponsors/router.js';
import { createStatusRouter } from './status/router.js';

/** What differs between the production entry and the dev entry. */
export interface Adapters {
  sponsors: SponsorCatalog;
}

/** Returns the routers of every operation in openapi.json. */
export function createApiRouters(context: ServerContext, { sponsors }: Adapters): Router[] {
  return [
    createAirRouter(context),
    createAirForecastRouter(context),
    createStatusRouter(context, false),
    createCitiesRouter(context),
    createSponsorsRouter(context, sponsors),
    createArticlesRouter(context, loadArticles()),
  ];
}

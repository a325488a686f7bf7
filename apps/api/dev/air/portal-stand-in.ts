import { Router, type RequestHandler } from 'express';
import type { ServiceMode } from '../scenario.js';
import { createForecastStandIn } from './forecast-stand-in.js';
import { buildKmz } from './kmz.js';
import { createMeasurementStandIn, type MeasurementSource } from './measurement-stand-in.js';

/** Serves the air portal's routes in the mode that `getMode` returns at each request. */
export function createAirPortalStandIn(
  source: MeasurementSource,
  getMode: () => ServiceMode,
  getNow: () => Date,
): RequestHandler {
  const handlers: Record<ServiceMode, RequestHandler> = {
    normal: Router().use(createMeasurementStandIn(source), createForecastStandIn(getNow)),
    empty: Router()
      .use(createMeasurementStandIn({ series: source.series, getValue: () => undefined }))
      .get('/prog_data.kmz', (_request, response) => response.send(buildKmz([]))),
    unavailable: (_request, response) => response.status(503).send('<h1>Service Unavailable</h1>'),
    // The request stays open until the client's timeout.
    slow: () => undefined,
  };
  return (request, response, next) => handlers[getMode()](request, response, next);
}

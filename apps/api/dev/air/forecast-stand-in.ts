import { Router } from 'express';
import type { BBox } from 'geojson';
import { z } from 'zod';
import { classifyConcentration } from '../../src/air/scale.js';
import { getBandLabel } from '../../src/alerts/messages.js';
import { CITIES } from '../../src/cities/catalog.js';
import type { City } from '../../src/cities/schemas.js';
import { FORECAST_DAY_OFFSETS, FORECAST_LAYERS } from '../../src/feeds/air-forecast-feed.js';
import { DAY_MS } from '../../src/time/zagreb-time.js';
import { buildKmz, renderPlacemark, renderRectangle } from './kmz.js';
import { portalDateSchema } from './portal-date.js';
import { generateDailyLevel } from './sample-concentration.js';

/** About 6 km in both directions. */
const CELL_WIDTH_DEGREES = 0.075;
const CELL_HEIGHT_DEGREES = 0.055;

const querySchema = z.object({
  t: z.string(),
  d: z.coerce.number().pipe(z.literal(FORECAST_DAY_OFFSETS)),
  v: portalDateSchema,
});

function getCellBounds({ lon, lat }: City): BBox {
  const west = lon - (lon % CELL_WIDTH_DEGREES);
  const south = lat - (lat % CELL_HEIGHT_DEGREES);
  return [west, south, west + CELL_WIDTH_DEGREES, south + CELL_HEIGHT_DEGREES];
}

/** Serves the air portal's forecast as KMZ files with one grid cell per city. */
export function createForecastStandIn(getNow: () => Date): Router {
  const startTime = getNow().getTime();
  return Router().get('/prog_data.kmz', (request, response) => {
    const query = querySchema.safeParse(request.query).data;
    const pollutant = FORECAST_LAYERS.find(({ id }) => id === query?.t)?.pollutant;
    if (!query || !pollutant) {
      response.sendStatus(404);
      return;
    }
    const time = getNow().getTime() + query.d * DAY_MS;
    const placemarks = CITIES.map((city) => {
      const level = generateDailyLevel({ city, pollutant, time }, startTime);
      const { value, band } = classifyConcentration(pollutant, Math.round(level));
      return renderPlacemark(
        `${getBandLabel(band, 'hr')}<br/>${value} µg/m³`,
        renderRectangle(getCellBounds(city)),
      );
    });
    response.type('application/vnd.google-earth.kmz').send(buildKmz(placemarks));
  });
}

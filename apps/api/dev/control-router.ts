import { Router } from 'express';
import { z } from 'zod';
import { getCity } from '../src/cities/catalog.js';
import { parseInput } from '../src/http/parse-input.js';
import { ProblemError } from '../src/http/problem.js';
import { parseJsonBody } from '../src/middleware/json-body.js';
import type { Runtime } from '../src/runtime.js';
import type { SampleNetwork } from './air/sample-network.js';
import { seedPollenHistory } from './pollen-stand-in.js';
import { scenarioSchema, type Scenario } from './scenario.js';

const airLevelSchema = z.strictObject({ cityId: z.string(), poor: z.boolean() });

/** The routes that change the stand-ins. Each responds once the change has been ingested. */
export function createControlRouter(
  { context, jobs }: Runtime,
  scenario: Scenario,
  network: SampleNetwork,
): Router {
  const router = Router().use('/dev', parseJsonBody);

  router.get('/dev/scenario', (_request, response) => {
    response.json(scenario);
  });

  router.patch('/dev/scenario', async (request, response) => {
    const previous = { ...scenario };
    Object.assign(scenario, parseInput(scenarioSchema.partial(), request.body));
    if (scenario.airFeed !== previous.airFeed) {
      await jobs.ingestAir('all');
      // Each forecast day would wait for timeouts of its own.
      if (scenario.airFeed !== 'slow') await jobs.ingestAirForecast();
    }
    if (scenario.pollenFeed !== previous.pollenFeed) {
      await seedPollenHistory(context, scenario.pollenFeed);
      await jobs.ingestPollen();
    }
    response.json(scenario);
  });

  router.post('/dev/air-level', async (request, response) => {
    const { cityId, poor } = parseInput(airLevelSchema, request.body);
    const { airCityId } = getCity(cityId);
    if (!airCityId) {
      throw new ProblemError(400, `cityId: ${cityId} has no station nearby`, 'cityId');
    }
    network.setPoor(airCityId, poor);
    await jobs.ingestAir('all');
    await jobs.checkAlerts();
    response.sendStatus(204);
  });

  return router;
}

import { Router } from 'express';
import { getCity } from '../cities/catalog.js';
import type { ServerContext } from '../context.js';
import { negotiateLanguage } from '../http/language.js';
import { parseInput } from '../http/parse-input.js';
import { parseJsonBody } from '../middleware/json-body.js';
import { getAllergen, getRegion } from '../pollen/catalog.js';
import { installIdHeaderSchema, subscriptionSchema, type Subscription } from './schemas.js';
import { deleteSubscription, saveSubscription } from './subscription-repository.js';

/** Throws a 404 that names the first field with an unknown id. */
function assertKnownIds({ cityId, regionId, followedAllergenIds }: Subscription): void {
  getCity(cityId);
  getRegion(regionId);
  for (const allergenId of followedAllergenIds) getAllergen(allergenId, 'followedAllergenIds');
}

export function createAlertsRouter({ database, getNow }: ServerContext): Router {
  const router = Router();

  router.post('/subscriptions', parseJsonBody, async (request, response) => {
    const subscription = parseInput(subscriptionSchema, request.body);
    assertKnownIds(subscription);
    const { airBand, pollenLevel } = subscription.thresholds;
    if (airBand === null && pollenLevel === null) {
      await deleteSubscription(database, subscription.installId);
    } else {
      await saveSubscription(
        database,
        subscription,
        negotiateLanguage(request, response),
        getNow(),
      );
    }
    response.status(204).end();
  });

  router.delete('/subscriptions', async (request, response) => {
    const headers = parseInput(installIdHeaderSchema, {
      'X-Install-Id': request.get('X-Install-Id'),
    });
    await deleteSubscription(database, headers['X-Install-Id']);
    response.status(204).end();
  });

  return router;
}

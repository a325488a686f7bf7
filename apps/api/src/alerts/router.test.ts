import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { buildSubscription, INSTALL_ID } from '../../test/alert-fixtures.js';
import { buildTestServer, setUpTestContext } from '../../test/test-context.js';
import { createAlertsRouter } from './router.js';
import { subscriptions } from './tables.js';

const context = await setUpTestContext();
const server = buildTestServer([createAlertsRouter(context)], context.logger);
const subscription = buildSubscription();
const { thresholds } = subscription;

function postSubscription(overrides: object = {}) {
  return request(server)
    .post('/subscriptions')
    .send({ ...subscription, ...overrides });
}

function listSubscriptions() {
  return context.database.select().from(subscriptions);
}

describe('POST /subscriptions', () => {
  it('stores the subscription with the language of the request', async () => {
    await postSubscription().set('Accept-Language', 'hr').expect(204);
    expect(await listSubscriptions()).toMatchObject([
      {
        installId: INSTALL_ID,
        cityId: 'zagreb',
        followedAllergenIds: ['ragweed'],
        language: 'hr',
        ...thresholds,
      },
    ]);
  });

  it("replaces the installation's earlier subscription", async () => {
    await postSubscription().expect(204);
    await postSubscription({ cityId: 'sisak' }).expect(204);
    expect(await listSubscriptions()).toMatchObject([{ cityId: 'sisak' }]);
  });

  it('moves a token to the installation that sent it last', async () => {
    const installId = randomUUID();
    await postSubscription().expect(204);
    await postSubscription({ installId }).expect(204);
    expect(await listSubscriptions()).toMatchObject([{ installId }]);
  });

  it('keeps one subscription when several installations send one token concurrently', async () => {
    await Promise.all(
      Array.from({ length: 8 }, () => postSubscription({ installId: randomUUID() }).expect(204)),
    );
    expect(await listSubscriptions()).toHaveLength(1);
  });

  it('stores no allergens while pollen alerts are off', async () => {
    await postSubscription({ thresholds: { ...thresholds, pollenLevel: null } }).expect(204);
    expect(await listSubscriptions()).toMatchObject([{ followedAllergenIds: [] }]);
  });

  it('stores nothing when both kinds are off', async () => {
    await postSubscription().expect(204);
    await postSubscription({
      thresholds: { ...thresholds, airBand: null, pollenLevel: null },
    }).expect(204);
    expect(await listSubscriptions()).toEqual([]);
  });

  it.each([
    [400, 'lat', { lat: 45.8 }],
    [400, 'thresholds.note', { thresholds: { ...thresholds, note: 'text' } }],
    [400, 'installId', { installId: '1' }],
    [400, 'pushToken', { pushToken: 'web:token' }],
    [400, 'pushToken', { pushToken: 'ios:two words' }],
    [400, 'thresholds.pollenLevel', { thresholds: { ...thresholds, pollenLevel: 0 } }],
    [400, 'thresholds.quietTo', { thresholds: { ...thresholds, quietTo: '24:00' } }],
    [404, 'cityId', { cityId: 'atlantis' }],
    [404, 'regionId', { regionId: 'atlantis' }],
    [404, 'followedAllergenIds', { followedAllergenIds: ['ragweed', 'cactus'] }],
  ])('answers %i and names %s for %j', async (status, parameter, overrides) => {
    const response = await postSubscription(overrides);
    expect(response.body).toMatchObject({ status, parameter });
  });

  it('answers 400 and names the body for malformed JSON', async () => {
    const response = await request(server).post('/subscriptions').type('json').send('{"a":');
    expect(response.body).toMatchObject({ status: 400, parameter: 'body' });
  });

  it('answers 413 and states the limit for a body above 16 kB', async () => {
    await postSubscription({ cityId: 'x'.repeat(16_384) }).expect(413, /at most 16384 bytes/);
  });

  it('logs neither the install id nor the token', async () => {
    await postSubscription().set('X-Install-Id', INSTALL_ID).expect(204);
    await postSubscription({ cityId: 'atlantis' }).set('X-Install-Id', INSTALL_ID).expect(404);
    expect(context.logLines).not.toEqual([]);
    expect(context.logLines.join()).not.toMatch(new RegExp(`${INSTALL_ID}|device-token`));
  });
});

describe('DELETE /subscriptions', () => {
  it('removes only the subscription of X-Install-Id', async () => {
    await postSubscription().expect(204);
    await postSubscription({ installId: randomUUID(), pushToken: 'ios:other' }).expect(204);
    await request(server).delete('/subscriptions').set('X-Install-Id', INSTALL_ID).expect(204);
    expect(await listSubscriptions()).toMatchObject([{ pushToken: 'ios:other' }]);
  });

  it('answers 204 when there is no subscription', async () => {
    const response = await request(server).delete('/subscriptions').set('X-Install-Id', INSTALL_ID);
    expect(response.status).toBe(204);
  });

  it('answers 400 without X-Install-Id', async () => {
    const response = await request(server).delete('/subscriptions');
    expect(response.body).toMatchObject({ status: 400, parameter: 'X-Install-Id' });
  });
});

it('has no route that reads a subscription', async () => {
  await postSubscription().expect(204);
  const response = await request(server).get('/subscriptions').set('X-Install-Id', INSTALL_ID);
  expect(response.status).toBe(404);
});

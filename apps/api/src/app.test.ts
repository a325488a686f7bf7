import { Router } from 'express';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createTestConfig } from '../test/test-context.js';
import { buildServer } from './app.js';
import { negotiateLanguage } from './http/language.js';
import { createLogger } from './logger.js';

function createClient(environment: NodeJS.ProcessEnv = {}, logLines: string[] = []) {
  const router = Router()
    .all('/language', (incoming, response) => response.send(negotiateLanguage(incoming, response)))
    .get('/bug', () => Promise.reject(new Error('internal detail')));
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return request(buildServer(createTestConfig(environment), logger, [router]));
}

describe('errors', () => {
  it('are problem documents', async () => {
    await createClient()
      .get('/missing')
      .expect('Content-Type', /^application\/problem\+json/)
      .expect(404, {
        type: 'about:blank',
        title: 'Not Found',
        status: 404,
        detail: 'No route matches GET /missing.',
      });
  });

  it('go to the log, not to the client, when unexpected', async () => {
    const logLines: string[] = [];
    const response = await createClient({}, logLines).get('/bug').expect(500);
    expect(response.text).not.toContain('internal detail');
    expect(logLines.join()).toContain('internal detail');
  });
});

describe('the rate limit', () => {
  it('refuses a request above RATE_LIMIT_PER_MINUTE', async () => {
    const client = createClient({ RATE_LIMIT_PER_MINUTE: '1' });
    await client.get('/language').expect(200);
    await client
      .get('/language')
      .expect('Retry-After', /^\d+$/)
      .expect(429, /1 requests per minute/);
  });

  it('counts each client behind a trusted proxy', async () => {
    const client = createClient({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    await client.get('/language').set('X-Forwarded-For', '192.0.2.1').expect(200);
    await client.get('/language').set('X-Forwarded-For', '192.0.2.2').expect(200);
  });

  it.each([
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['2001:db8::1', '2001:db8::2'],
  ])('counts %s and %s as one client', async (firstAddress, secondAddress) => {
    const client = createClient({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    await client.get('/language').set('X-Forwarded-For', firstAddress).expect(200);
    await client.get('/language').set('X-Forwarded-For', secondAddress).expect(429);
  });
});

describe('the request log', () => {
  it('leaves out a successful read at info level', async () => {
    const logLines: string[] = [];
    await createClient({}, logLines).get('/language');
    expect(logLines).toEqual([]);
  });

  it('records a write without its query, headers or body', async () => {
    const logLines: string[] = [];
    await createClient({}, logLines)
      .post('/language?id=secret')
      .set('X-Install-Id', 'secret')
      .send({ pushToken: 'secret' });
    expect(logLines.join()).toContain('"method":"POST","route":"/language","status":200');
    expect(logLines.join()).not.toContain('secret');
  });

  it('records an unknown route without its path', async () => {
    const logLines: string[] = [];
    await createClient({}, logLines).get('/subscriptions/secret');
    expect(logLines.join()).toContain('"status":404');
    expect(logLines.join()).not.toContain('secret');
  });
});

it('sets security headers', async () => {
  await createClient()
    .get('/language')
    .expect('X-Content-Type-Options', 'nosniff')
    .expect('Content-Security-Policy', "default-src 'none'");
});

it.each([
  ['hr', 'hr'],
  ['hr-HR,en;q=0.8', 'hr'],
  ['en-GB,hr;q=0.8', 'en'],
  ['de', 'en'],
  ['*', 'en'],
])('negotiates Accept-Language %j to %s', async (header, language) => {
  await createClient()
    .get('/language')
    .set('Accept-Language', header)
    .expect('Vary', 'Accept-Language')
    .expect(language);
});

import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { buildTestServer } from '../../test/test-context.js';
import { createResponseCache } from '../http/response-cache.js';
import { loadArticles } from './load-articles.js';
import { createArticlesRouter } from './router.js';
import { articleSchema } from './schemas.js';

const articles = loadArticles();
const server = buildTestServer([
  createArticlesRouter({ responseCache: createResponseCache() }, articles),
]);

describe('GET /articles', () => {
  it('responds in English without Accept-Language', async () => {
    const response = await request(server).get('/articles').expect(200);
    expect(articleSchema.array().parse(response.body)).toEqual(articles.en);
  });

  it.each([
    ['hr', 'hr'],
    ['hr-HR,en;q=0.5', 'hr'],
    ['de', 'en'],
  ] as const)('responds to Accept-Language %s in %s', async (header, language) => {
    const response = await request(server).get('/articles').set('Accept-Language', header);
    expect(response.body).toEqual(articles[language]);
    expect(response.headers.vary).toContain('Accept-Language');
  });
});

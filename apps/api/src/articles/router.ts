import { Router } from 'express';
import type { ServerContext } from '../context.js';
import { negotiateLanguage } from '../http/language.js';
import type { ArticlesByLanguage } from './load-articles.js';

export function createArticlesRouter(
  { responseCache }: Pick<ServerContext, 'responseCache'>,
  articles: ArticlesByLanguage,
): Router {
  return Router().get('/articles', (request, response) => {
    const language = negotiateLanguage(request, response);
    return responseCache.send(response, `articles/${language}`, () => articles[language]);
  });
}

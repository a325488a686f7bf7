import type { Article } from '@/api/generated';

const WORDS_PER_MINUTE = 200;
const MAX_NEXT_ARTICLE_COUNT = 2;

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

/** Returns the articles that follow `article` in `articles`, wrapping around at the end. */
export function findNextArticles(articles: readonly Article[], article: Article): Article[] {
  const index = articles.indexOf(article);
  const otherArticles = [...articles.slice(index + 1), ...articles.slice(0, index)];
  return otherArticles.slice(0, MAX_NEXT_ARTICLE_COUNT);
}

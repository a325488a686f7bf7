import type { Article } from '@/api/generated';

const WORDS_PER_MINUTE = 200;
const MAX_RELATED_COUNT = 2;

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

/** Returns the articles that follow `article` in its category, wrapping around at the end. */
export function findRelatedArticles(articles: readonly Article[], article: Article): Article[] {
  const sameCategory = articles.filter(({ category }) => category === article.category);
  const index = sameCategory.findIndex(({ id }) => id === article.id);
  return [...sameCategory.slice(index + 1), ...sameCategory.slice(0, index)].slice(
    0,
    MAX_RELATED_COUNT,
  );
}

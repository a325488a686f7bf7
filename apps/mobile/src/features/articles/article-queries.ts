import { queryOptions } from '@tanstack/react-query';

import { listArticles } from '@/api/generated';

/** The list includes every body, so one cached response makes all articles readable offline. */
export const articlesQuery = queryOptions({
  queryKey: ['articles'],
  queryFn: async () => (await listArticles()).data,
});

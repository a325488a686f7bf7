import { queryOptions } from '@tanstack/react-query';

import { getStatus } from '@/api/generated';
import { measurementPolicy } from '@/api/query-client';

export const statusQuery = queryOptions({
  queryKey: ['status'],
  queryFn: async () => (await getStatus()).data,
  ...measurementPolicy,
});

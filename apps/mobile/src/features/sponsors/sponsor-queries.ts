import { queryOptions } from '@tanstack/react-query';

import { listSponsors, type SponsorCard, type SponsorScreen } from '@/api/generated';
import type { QueryDefinition } from '@/api/query-definition';

export function createSponsorsQuery(screen: SponsorScreen): QueryDefinition<SponsorCard[]> {
  return queryOptions<SponsorCard[]>({
    queryKey: ['sponsors', screen],
    queryFn: async () => (await listSponsors({ query: { screen } })).data,
  });
}

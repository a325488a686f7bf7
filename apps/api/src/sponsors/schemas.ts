import { z } from 'zod';

export const sponsorScreenSchema = z.enum(['air', 'pollen']).meta({ id: 'SponsorScreen' });

export const sponsorCardSchema = z
  .object({
    id: z.string(),
    screen: sponsorScreenSchema,
    title: z.string(),
    imageUrl: z.string().describe('A path on this server.'),
    targetUrl: z.url({ protocol: /^https$/ }),
    validFrom: z.iso.datetime(),
    validTo: z.iso.datetime(),
  })
  .meta({ id: 'SponsorCard' });

export const sponsorsQuerySchema = z.object({ screen: sponsorScreenSchema });

export type SponsorCard = z.infer<typeof sponsorCardSchema>;

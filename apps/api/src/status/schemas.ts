import { z } from 'zod';

const feedStatusSchema = z
  .object({
    lastSuccessAt: z.iso.datetime().nullable(),
    failing: z.boolean().describe('Whether the latest ingest failed.'),
  })
  .meta({ id: 'FeedStatus' });

export const serverStatusSchema = z
  .object({
    feeds: z.object({
      air: feedStatusSchema,
      airForecast: feedStatusSchema,
      pollen: feedStatusSchema,
    }),
    alertsAvailable: z.boolean(),
  })
  .meta({ id: 'ServerStatus' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export type FeedStatus = z.infer<typeof feedStatusSchema>;
export type ServerStatus = z.infer<typeof serverStatusSchema>;
export type FeedName = keyof ServerStatus['feeds'];

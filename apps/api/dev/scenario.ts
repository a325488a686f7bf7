import { z } from 'zod';
import { POLLEN_SCENARIOS } from './pollen-stand-in.js';

const serviceModeSchema = z.enum(['normal', 'slow', 'unavailable', 'empty']);

export const scenarioSchema = z.strictObject({
  api: serviceModeSchema,
  airFeed: serviceModeSchema,
  pollenFeed: z.enum(POLLEN_SCENARIOS),
});

export type ServiceMode = z.infer<typeof serviceModeSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;

export const DEFAULT_SCENARIO: Readonly<Scenario> = {
  api: 'normal',
  airFeed: 'normal',
  pollenFeed: 'season',
};

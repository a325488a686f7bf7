import { z } from 'zod';
import { bandSchema } from '../air/schemas.js';

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const alertThresholdsSchema = z
  .strictObject({
    airBand: z.union([bandSchema, z.null()]),
    pollenLevel: z.int().min(1).max(3).nullable(),
    quietFrom: clockTimeSchema,
    quietTo: clockTimeSchema,
  })
  .meta({ id: 'AlertThresholds', description: 'A null threshold turns that kind of alert off.' });

export const subscriptionSchema = z
  .strictObject({
    installId: z.uuid(),
    pushToken: z
      .string()
      .max(1024)
      .regex(/^(ios|android):[!-~]+$/),
    cityId: z.string().min(1).max(64),
    regionId: z.string().min(1).max(64),
    followedAllergenIds: z.array(z.string().min(1).max(64)).max(64),
    thresholds: alertThresholdsSchema,
  })
  .meta({ id: 'Subscription' });

export const installIdHeaderSchema = z.object({ 'X-Install-Id': z.uuid() });

export type Subscription = z.infer<typeof subscriptionSchema>;

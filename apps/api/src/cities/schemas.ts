import { z } from 'zod';

export const citySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    regionId: z.string(),
    population: z.int(),
    monitored: z.boolean().describe('Whether the city has an air station.'),
    airCityId: z
      .string()
      .nullable()
      .describe(
        'The city whose readings widgets and alerts use: this one if it is monitored, else the nearest monitored city within 40 km, else null.',
      ),
    pollenStationName: z.string().describe("The pollen station of the city's region."),
  })
  .meta({ id: 'City' });

export type City = z.infer<typeof citySchema>;

export const cityQuerySchema = z.object({ cityId: z.string().min(1).max(64) });

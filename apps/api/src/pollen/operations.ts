import { describeReadOperation } from '../http/operation.js';
import {
  allergenSchema,
  pollenLevelSchema,
  pollenLevelsQuerySchema,
  pollenRegionSchema,
} from './schemas.js';

export const pollenOperations = [
  describeReadOperation({
    operationId: 'listAllergens',
    path: '/allergens',
    summary: 'The allergen catalogue, named in the language of Accept-Language',
    response: allergenSchema.array(),
  }),
  describeReadOperation({
    operationId: 'listPollenRegions',
    path: '/pollen/regions',
    summary: 'The pollen regions with their outlines, named in the language of Accept-Language',
    response: pollenRegionSchema.array(),
  }),
  describeReadOperation({
    operationId: 'listPollenLevels',
    path: '/pollen/levels',
    summary: "One region's last 35 days, or every region's last 7 days, and the forecast",
    query: pollenLevelsQuerySchema,
    response: pollenLevelSchema.array(),
  }),
];

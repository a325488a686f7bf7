import { describeReadOperation } from '../http/operation.js';
import { citySchema } from './schemas.js';

export const cityOperations = [
  describeReadOperation({
    operationId: 'listCities',
    path: '/cities',
    summary: 'Every city that can be chosen, in Croatian alphabetical order',
    response: citySchema.array(),
  }),
];

import { describeReadOperation } from '../http/operation.js';
import { sponsorCardSchema, sponsorsQuerySchema } from './schemas.js';

export const sponsorOperations = [
  describeReadOperation({
    operationId: 'listSponsors',
    path: '/sponsors',
    summary: 'The sponsor cards of a screen',
    query: sponsorsQuerySchema,
    response: sponsorCardSchema.array(),
  }),
];

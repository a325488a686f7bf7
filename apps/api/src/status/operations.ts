import { describeReadOperation } from '../http/operation.js';
import { healthSchema, serverStatusSchema } from './schemas.js';

export const statusOperations = [
  describeReadOperation({
    operationId: 'getStatus',
    path: '/status',
    summary: 'The state of each feed and whether alerts are available',
    response: serverStatusSchema,
  }),
  describeReadOperation({
    operationId: 'getHealth',
    path: '/health',
    summary: 'Whether the process and its database respond',
    response: healthSchema,
  }),
];

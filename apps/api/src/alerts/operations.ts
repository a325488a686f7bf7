import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { problemResponse } from '../http/operation.js';
import { installIdHeaderSchema, subscriptionSchema } from './schemas.js';

export const alertOperations: RouteConfig[] = [
  {
    operationId: 'saveSubscription',
    method: 'post',
    path: '/subscriptions',
    summary: "Creates or replaces an installation's alert subscription",
    request: {
      body: { required: true, content: { 'application/json': { schema: subscriptionSchema } } },
    },
    responses: { 204: { description: 'Saved.' }, default: problemResponse },
  },
  {
    operationId: 'deleteSubscription',
    method: 'delete',
    path: '/subscriptions',
    summary: "Removes an installation's alert subscription",
    request: { headers: installIdHeaderSchema },
    responses: { 204: { description: 'Removed, or there was none.' }, default: problemResponse },
  },
];

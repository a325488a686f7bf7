import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { problemSchema } from './problem.js';

export const problemResponse: ResponseConfig = {
  description: 'The request failed.',
  content: { 'application/problem+json': { schema: problemSchema } },
};

interface ReadOperation {
  operationId: string;
  path: string;
  summary: string;
  query?: z.ZodObject;
  response: z.ZodType;
}

/** Returns the OpenAPI description of a GET route that responds with JSON. */
export function describeReadOperation({ query, response, ...route }: ReadOperation): RouteConfig {
  return {
    ...route,
    method: 'get',
    request: { query },
    responses: {
      200: { description: 'OK', content: { 'application/json': { schema: response } } },
      default: problemResponse,
    },
  };
}

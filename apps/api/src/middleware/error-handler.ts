import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseOutage } from '../db/outage.js';
import { ProblemError, type Problem } from '../http/problem.js';
import type { Logger } from '../logger.js';
import { getRoutePath } from './request-logger.js';

/** Express and its middleware report a faulty request with an error of this shape. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  expose: z.boolean().optional(),
  limit: z.number().optional(),
  type: z.string().optional(),
});

function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    const { status, message, expose, limit, type } = clientError;
    if (limit) return new ProblemError(status, `body: expected at most ${limit} bytes`, 'body');
    if (type === 'entity.parse.failed') {
      return new ProblemError(status, 'body: expected a JSON object', 'body');
    }
    return new ProblemError(status, expose ? message : 'The request cannot be served.');
  }
  if (isDatabaseOutage(error)) return new ProblemError(503, 'The database is unavailable.');
  return new ProblemError(500, 'The server failed to handle the request.');
}

/** Sends every error as an RFC 9457 problem document and logs those of the server. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, message, parameter } = convertToProblemError(error);
    if (status >= 500 && !(error instanceof ProblemError)) {
      logger.error({ err: error, route: getRoutePath(request) }, 'Request handler failed');
    }
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { type: 'about:blank', title, status, detail: message, parameter };
    response.status(status).type('application/problem+json').json(problem);
  };
}

import type { IRoute, Request, RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/** Returns the path of the matched route. Unlike `request.path`, it cannot hold an install id. */
export function getRoutePath(request: Request): string | undefined {
  return (request.route as IRoute | undefined)?.path;
}

/**
 * Logs method, route, status and duration, and never an address, query, header or body.
 * Successful reads are logged at debug level, because a line for each costs throughput.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const { method } = request;
      const status = response.statusCode;
      const isWrite = method === 'POST' || method === 'DELETE';
      const level = isWrite || status >= 400 ? 'info' : 'debug';
      const route = getRoutePath(request);
      const durationMs = Math.round(performance.now() - startTime);
      logger[level]({ method, route, status, durationMs }, 'Request completed');
    });
    next();
  };
}

import type { RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/**
 * Logs method, path, status and duration, and never an address, query, header or body.
 * Successful reads are logged at debug level, because a line for each costs throughput.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const isWrite = method === 'POST' || method === 'DELETE';
      const level = isWrite || status >= 400 ? 'info' : 'debug';
      const durationMs = Math.round(performance.now() - startTime);
      logger[level]({ method, path, status, durationMs }, 'Request completed');
    });
    next();
  };
}

import cors from 'cors';
import express, { type Express, type Router } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import helmet, { type HelmetOptions } from 'helmet';
import type { Config } from './config.js';
import { ProblemError } from './http/problem.js';
import type { Logger } from './logger.js';
import { createErrorHandler } from './middleware/error-handler.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { MINUTE_MS } from './time/zagreb-time.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

const SECURITY_HEADER_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  // Everything served is public, and no request carries credentials.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // These headers affect only HTML documents, which the server never sends.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xXssProtection: false,
};

/** Returns an Express application that serves `routers` behind the shared middleware. */
export function buildServer(config: Config, logger: Logger, routers: Router[]): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  // The response cache computes each ETag once.
  app.set('etag', false);

  app.use(
    createRequestLogger(logger),
    helmet(SECURITY_HEADER_OPTIONS),
    cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
    rateLimit({
      windowMs: MINUTE_MS,
      limit: config.RATE_LIMIT_PER_MINUTE,
      // Node reports an IPv4 client as ::ffff:a.b.c.d, which is slow to parse as IPv6.
      keyGenerator: ({ ip = '' }) => ipKeyGenerator(ip.replace(/^::ffff:/, '')),
      standardHeaders: 'draft-7',
      legacyHeaders: false,
      handler: (_request, _response, next) => {
        next(
          new ProblemError(
            429,
            `The limit is ${config.RATE_LIMIT_PER_MINUTE} requests per minute.`,
          ),
        );
      },
    }),
  );
  app.use(routers);
  app.use((request) => {
    throw new ProblemError(404, `No route matches ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(logger));
  return app;
}

import { z } from 'zod';
import { DEFAULT_FEED_TIMEOUT_MS } from './feeds/feed-client.js';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const integerSchema = z.coerce.number().int();

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PORT: integerSchema.min(0).max(65_535).default(4000),
  TRUST_PROXY: integerSchema.min(0).default(0),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  AIR_FEED_URL: httpUrlSchema.default('https://iszz.azo.hr/iskzl'),
  POLLEN_FEED_URL: httpUrlSchema.default('https://stampar.hr/hr/peludna-prognoza'),
  FEED_REQUEST_INTERVAL_MS: integerSchema.min(0).default(2000),
  FEED_TIMEOUT_MS: integerSchema.min(1).default(DEFAULT_FEED_TIMEOUT_MS),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
});

const feedEnvironmentSchema = environmentSchema.pick({
  AIR_FEED_URL: true,
  POLLEN_FEED_URL: true,
  FEED_REQUEST_INTERVAL_MS: true,
  FEED_TIMEOUT_MS: true,
});

export type Config = z.infer<typeof environmentSchema>;
export type FeedConfig = z.infer<typeof feedEnvironmentSchema>;

/** A variable that is set to the empty string counts as unset. */
function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** Reads the feed settings alone, for a command that uses no database. */
export function readFeedConfig(): FeedConfig {
  return parseEnvironment(feedEnvironmentSchema, process.env);
}

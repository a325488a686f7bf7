import { DrizzleQueryError } from 'drizzle-orm';

/**
 * Returns the cause of a failed query, whose own message lists its parameters, or of a failed
 * connection to a host with several addresses, whose own message is empty.
 */
export function unwrapError(error: unknown): Error {
  if (error instanceof DrizzleQueryError) return unwrapError(error.cause);
  if (error instanceof AggregateError) return unwrapError(error.errors[0]);
  return error instanceof Error ? error : new Error(String(error));
}

import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the message of the error that a query or a multi-address connection attempt wraps. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `PostgreSQL: ${describeError(error.cause)}`;
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints one message, without a stack, and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${describeError(error)}\n`);
    process.exit(1);
  }
}

import { unwrapError } from '../unwrap-error.js';

/** Runs an entry point. A failure prints one message, without a stack, and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${unwrapError(error).message}\n`);
    process.exit(1);
  }
}

import { pino, type DestinationStream, type LevelWithSilent, type LogFn, type Logger } from 'pino';
import { unwrapError } from './unwrap-error.js';

export type { Logger };

/**
 * Keeps the name, message and stack of `error` and drops its other properties: query parameters,
 * PostgreSQL's `detail` and an HTTP client's request body can hold install ids and push tokens.
 */
function serializeError(error: unknown): object {
  const { name, message, stack } = unwrapError(error);
  return { type: name, message, stack };
}

/** Given only an error, as by a library, pino would log its message without the serializer. */
function logMethod(this: Logger, logArguments: Parameters<LogFn>, writeLog: LogFn): void {
  const [err] = logArguments;
  writeLog.apply(this, err instanceof Error ? [{ err }, 'Unexpected error'] : logArguments);
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError }, hooks: { logMethod } }, destination);
}

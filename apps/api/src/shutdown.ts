import closeWithGrace from 'close-with-grace';
import type { Runtime } from './runtime.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops `runtime` and exits on a termination signal or an uncaught error. */
export function installShutdownHandler({ context: { logger }, stop }: Runtime): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await stop();
  });
}

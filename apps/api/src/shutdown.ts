import closeWithGrace from 'close-with-grace';
import { RELAY_TIMEOUT_MS } from './alerts/relay-sender.js';
import type { Runtime } from './runtime.js';

/** Exceeds the relay's timeout, so that the claims of unanswered sends are released before exit. */
const SHUTDOWN_TIMEOUT_MS = RELAY_TIMEOUT_MS + 5000;

/** Stops `runtime` and exits on a termination signal or an uncaught error. */
export function installShutdownHandler({ context: { logger }, stop }: Runtime): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await stop();
  });
}

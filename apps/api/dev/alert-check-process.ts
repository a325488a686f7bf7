import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface CheckMeasurement {
  durationMs: number;
  peakMemoryMb: number;
}

interface AlertCheckProcess {
  /** Settles when the process has ended. Rejects if the check did not finish. */
  completion: Promise<CheckMeasurement>;
  kill: () => void;
}

/** Starts a process that runs one alert check at `time`, as a newly started server instance does. */
export function startAlertCheckProcess(
  databaseUrl: string,
  relayUrl: string,
  time: string,
): AlertCheckProcess {
  const workerUrl = new URL('alert-check-worker.ts', import.meta.url);
  const child = fork(workerUrl, [databaseUrl, relayUrl, time], { execArgv: ['--import', 'tsx'] });
  let measurement: CheckMeasurement | undefined;
  child.on('message', (message: Partial<CheckMeasurement>) => {
    // tsx reports the modules that it loads on the same channel.
    if ('durationMs' in message) measurement = message as CheckMeasurement;
  });
  const completion = once(child, 'close').then(() => {
    if (!measurement) {
      throw new Error(`Alert check ended with ${child.signalCode ?? child.exitCode}`);
    }
    return measurement;
  });
  return { completion, kill: () => child.kill('SIGKILL') };
}

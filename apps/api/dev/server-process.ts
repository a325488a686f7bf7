import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { FeedStandIn } from './feed-stand-in.js';

/** The feed URLs are required, so that a test or benchmark never contacts the real feeds. */
export type ServerEnvironment = FeedStandIn['urls'] & NodeJS.ProcessEnv & { DATABASE_URL: string };

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the first log line that contains `text`, or rejects if the process exits. */
  waitForLog: (text: string) => Promise<string>;
  /** Sends `signal` and resolves with the exit code, which is null after a kill. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a server entry in a child process on a free port, for a test or a benchmark. */
export async function startServerProcess(
  entry: URL,
  environment: ServerEnvironment,
): Promise<ServerProcess> {
  const loaderArguments = entry.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, fileURLToPath(entry)], {
    env: { PORT: '0', FEED_REQUEST_INTERVAL_MS: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const logReader = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  async function waitForLog(text: string): Promise<string> {
    const line = logLines.find((candidate) => candidate.includes(text));
    if (line) return line;
    const nextLine = await Promise.race([once(logReader, 'line'), exit.then(() => null)]);
    if (!nextLine) {
      throw new Error(`Server exited without logging ${text}:\n${logLines.join('\n')}`);
    }
    return waitForLog(text);
  }

  const listeningEntry: unknown = JSON.parse(await waitForLog('Server listening'));
  const { port } = z.object({ port: z.int() }).parse(listeningEntry);
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    waitForLog,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

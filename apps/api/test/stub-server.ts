import type { RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import { startListening } from '../src/http/listen.js';

/** Serves `handler` on a free loopback port until the current test ends, and returns its URL. */
export async function startStubServer(handler: RequestListener) {
  const { server, port, close } = await startListening(handler, 0, '127.0.0.1');
  onTestFinished(async () => {
    server.closeAllConnections();
    await close();
  });
  return `http://127.0.0.1:${port}`;
}

import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpListener {
  server: Server;
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have ended. */
  close: () => Promise<void>;
}

/** Listens on `port` (0 picks a free one) of `host`, or of every interface without one. */
export async function startListening(
  handler: RequestListener,
  port: number,
  host?: string,
): Promise<HttpListener> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      // Without this header a busy keep-alive connection would keep the server open.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await once(server.close(), 'close');
    },
  };
}

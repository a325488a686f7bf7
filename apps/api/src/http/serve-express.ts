import { IncomingMessage, ServerResponse } from 'node:http';
import type { Express } from 'express';
import { startListening, type HttpListener } from './listen.js';

/**
 * Serves `app` on `port` of every interface.
 *
 * Express sets the prototype of each request and response to `app.request` and `app.response`,
 * and V8 handles an object whose prototype has changed slowly and with much garbage. Here Node
 * creates both with those prototypes, so that Express has nothing to change.
 */
export function serveExpress(app: Express, port: number): Promise<HttpListener> {
  class AppRequest extends IncomingMessage {}
  class AppResponse<T extends IncomingMessage> extends ServerResponse<T> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  Object.assign(app, { request: AppRequest.prototype, response: AppResponse.prototype });

  const options = { IncomingMessage: AppRequest, ServerResponse: AppResponse };
  return startListening(app, port, undefined, options);
}

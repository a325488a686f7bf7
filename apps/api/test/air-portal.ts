import express, { type RequestHandler } from 'express';
import { createFeedClient } from '../src/feeds/feed-client.js';
import { startStubServer } from './stub-server.js';

/** Serves `handlers` until the current test ends, and returns an AirPortal that reads them. */
export async function startAirPortal(...handlers: RequestHandler[]) {
  const baseUrl = await startStubServer(express().use(handlers));
  return { baseUrl, client: createFeedClient({ requestIntervalMs: 0 }) };
}

/** Answers the requests whose URL contains `urlPart` with an HTML error page. */
export function failRequests(urlPart: string, status = 503): RequestHandler {
  return (request, response, next) => {
    if (request.url.includes(urlPart)) response.status(status).send('<h1>Error</h1>');
    else next();
  };
}

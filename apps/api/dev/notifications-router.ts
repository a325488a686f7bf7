import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/parse-input.js';
import type { FakePushSender } from './fake-push-sender.js';

const querySchema = z.object({ token: z.string().min(1) });

/** Lists the messages sent to one token. The app's push stand-in polls this route. */
export function createNotificationsRouter(sender: FakePushSender): Router {
  return Router().get('/dev/notifications', (request, response) => {
    const { token } = parseInput(querySchema, request.query);
    response
      .set('Cache-Control', 'no-store')
      .json(sender.sends.filter((send) => send.token === token));
  });
}

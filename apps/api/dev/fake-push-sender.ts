import { randomUUID } from 'node:crypto';
import type { PushSender, SendOptions, SendResult } from '../src/alerts/push-sender.js';

interface RecordedSend extends SendOptions {
  id: string;
  token: string;
  title: string;
  body: string;
}

export interface FakePushSender extends PushSender {
  /** The delivered messages, oldest first. */
  sends: RecordedSend[];
}

/** Returns a sender that gives every message the result `result` and records delivered ones. */
export function createFakePushSender(result: SendResult = 'delivered'): FakePushSender {
  const sends: RecordedSend[] = [];
  return {
    sends,
    send(token, title, body, options) {
      if (result === 'delivered') sends.push({ id: randomUUID(), token, title, body, ...options });
      return Promise.resolve(result);
    },
  };
}

import { z } from 'zod';
import type { SendOptions, SendResult } from './push-sender.js';

const IOS_BUNDLE_ID = 'hr.lahor.app';
const PLATFORM_IDS = { ios: 1, android: 2 };

/**
 * The APNs reasons and FCM messages for a token that will never work again. BadDeviceToken is not
 * among them: a relay set to the wrong APNs environment reports it for every valid token.
 */
const UNREGISTERED_ERROR_PATTERN =
  /unregistered|not.?registered|ExpiredToken|Requested entity was not found/i;

const relayResponseSchema = z.object({
  counts: z.int(),
  logs: z
    .array(
      z.object({
        type: z.string(),
        notif_id: z.string().optional(),
        error: z.string().default(''),
      }),
    )
    .nullish(),
});

type Platform = keyof typeof PLATFORM_IDS;

export interface PushMessage extends SendOptions {
  platform: Platform;
  /** The native token, without the platform prefix. */
  deviceToken: string;
  title: string;
  body: string;
}

interface RelayOutcome {
  /** One result for each message of the request, in its order. */
  results: SendResult[];
  /** The distinct error texts of the refused messages. */
  errors: string[];
}

/** The collapse id makes the retry of a timed-out request replace the message on the phone. */
function buildPlatformOptions({ platform, kind, expiresAt }: PushMessage, now: Date): object {
  if (platform === 'ios') {
    // On Android, `topic` would broadcast the message to an FCM topic.
    return {
      topic: IOS_BUNDLE_ID,
      push_type: 'alert',
      collapse_id: kind,
      expiration: Math.floor(expiresAt.getTime() / 1000),
    };
  }
  const ttlSeconds = Math.max(0, Math.floor((expiresAt.getTime() - now.getTime()) / 1000));
  return {
    android: {
      ttl: `${ttlSeconds}s`,
      collapse_key: kind,
      notification: { channel_id: kind, tag: kind },
    },
  };
}

/** Returns the body of Gorush's POST /api/push. A message's `notif_id` is its array index. */
export function buildRelayRequest(messages: readonly PushMessage[], now: Date): object {
  const notifications = messages.map((message, index) => ({
    notif_id: String(index),
    tokens: [message.deviceToken],
    platform: PLATFORM_IDS[message.platform],
    title: message.title,
    message: message.body,
    priority: 'high',
    sound: 'default',
    // expo-notifications passes the app only the payload's `body` key as the notification's data.
    data: { body: { kind: message.kind } },
    ...buildPlatformOptions(message, now),
  }));
  return { notifications };
}

/** Reads Gorush's response, which has status 200 even if every message was refused. */
export function parseRelayResponse(
  responseBody: unknown,
  messages: readonly PushMessage[],
): RelayOutcome {
  const { counts, logs } = relayResponseSchema.parse(responseBody);
  // Gorush drops the messages of a disabled platform without a log entry.
  if (counts === 0) throw new Error(`Push relay accepted 0 of ${messages.length} notifications`);

  const failures = (logs ?? []).filter(({ type }) => type === 'failed-push');
  const errorsById = new Map(failures.map((failure) => [failure.notif_id, failure.error]));
  const results = messages.map((_message, index): SendResult => {
    const error = errorsById.get(String(index));
    if (error === undefined) return 'delivered';
    return UNREGISTERED_ERROR_PATTERN.test(error) ? 'unregistered' : 'failed';
  });
  // An APNs transport error quotes the request URL, which ends with the token.
  const errors = messages.flatMap(
    ({ deviceToken }, index) =>
      errorsById.get(String(index))?.replaceAll(deviceToken, '<token>') ?? [],
  );
  return { results, errors: [...new Set(errors)] };
}

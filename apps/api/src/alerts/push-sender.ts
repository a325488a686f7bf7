export type AlertKind = 'air' | 'pollen';

/** `failed` is retried at the next check; `unregistered` removes the token's subscription. */
export type SendResult = 'delivered' | 'failed' | 'unregistered';

export interface SendOptions {
  /** Selects the screen that a tap opens and, on Android, the notification channel. */
  kind: AlertKind;
  /** The platform discards the message if the phone is unreachable until this time. */
  expiresAt: Date;
}

export interface PushSender {
  /** Never rejects. `token` has an `ios:` or `android:` prefix. */
  send: (token: string, title: string, body: string, options: SendOptions) => Promise<SendResult>;
}

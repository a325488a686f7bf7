export const ALERT_KINDS = ['air', 'pollen'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertNotification {
  kind: AlertKind;
  title: string;
  body: string;
}

export type NotificationHandler = (notification: AlertNotification) => void;
type Unsubscribe = () => void;

export interface PushGateway {
  /**
   * Requests permission if necessary and returns the device token with its `ios:` or `android:`
   * prefix, or null if permission is denied. Rejects if the platform issues no token, as offline.
   */
  register: (installId: string) => Promise<string | null>;
  /** Never shows a prompt. With `kind`, a blocked Android channel of that kind also gives `denied`. */
  permissionStatus: (kind?: AlertKind) => Promise<PushPermission>;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive: (handler: NotificationHandler) => Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onOpen: (handler: NotificationHandler) => Unsubscribe;
  onTokenChange: (handler: (token: string) => void) => Unsubscribe;
  openSettings: () => Promise<void>;
}

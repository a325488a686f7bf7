import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';

import {
  ALERT_KINDS,
  type AlertKind,
  type NotificationHandler,
  type PushGateway,
  type PushPermission,
} from './push-gateway';

/** Without a connection, iOS neither issues a token nor reports an error. */
const TOKEN_TIMEOUT_MS = 5000;

function formatToken({ type, data }: Notifications.DevicePushToken): string {
  return `${type}:${String(data)}`;
}

function fetchDeviceToken(): Promise<Notifications.DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No push token within ${TOKEN_TIMEOUT_MS} ms.`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** The server sends each alert to the channel whose id is the alert's kind. */
async function createAndroidChannels(): Promise<void> {
  for (const kind of ALERT_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: i18n.t(`${kind}.toggle`, { ns: 'alerts' }),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function register(): Promise<string | null> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  const { status } = await Notifications.requestPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) return null;
  return formatToken(await fetchDeviceToken());
}

async function readPermission(kind?: AlertKind): Promise<PushPermission> {
  if (kind && Platform.OS === 'android') {
    const channel = await Notifications.getNotificationChannelAsync(kind);
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  }
  return (await Notifications.getPermissionsAsync()).status;
}

/** Ignores a notification whose kind this release does not know. */
function forwardNotification(
  { request }: Notifications.Notification,
  handler: NotificationHandler,
): void {
  const { title, body, data } = request.content;
  const kind = ALERT_KINDS.find((candidate) => candidate === data?.kind);
  if (kind) handler({ kind, title: title ?? '', body: body ?? '' });
}

function subscribeToTaps(handler: NotificationHandler): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    forwardNotification(notification, handler);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoPushGateway(): PushGateway {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    register,
    permissionStatus: readPermission,
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardNotification(notification, handler),
      );
      return () => subscription.remove();
    },
    onOpen: subscribeToTaps,
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(formatToken(token)),
      );
      return () => subscription.remove();
    },
    openSettings,
  };
}

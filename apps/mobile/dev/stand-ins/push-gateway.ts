import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';

import type {
  AlertKind,
  AlertNotification,
  NotificationHandler,
  PushGateway,
  PushPermission,
} from '@/adapters/push/push-gateway';

import { fetchNotifications } from '../panel/dev-api';
import { setPanelOpen } from '../panel/panel-store';

const PERMISSION_STORAGE_KEY = 'dev/notification-permission';
const LAST_NOTIFICATION_STORAGE_KEY = 'dev/last-notification-id';
const POLL_INTERVAL_MS = 2000;

/** `air-blocked` stands for an Android phone that blocks the air channel alone. */
export type DevPermission = 'granted' | 'denied' | 'air-blocked';

/** The received notifications that have been neither opened nor dismissed. */
export const useNotificationTray = create<{ notifications: AlertNotification[] }>(() => ({
  notifications: [],
}));

const receiveHandlers = new Set<NotificationHandler>();
const openHandlers = new Set<NotificationHandler>();

export async function readDevPermission(): Promise<DevPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_STORAGE_KEY);
  return permission === 'denied' || permission === 'air-blocked' ? permission : 'granted';
}

async function readPushPermission(kind?: AlertKind): Promise<PushPermission> {
  const permission = await readDevPermission();
  if (permission !== 'air-blocked') return permission;
  return kind === 'air' ? 'denied' : 'granted';
}

/** Acts like changing the permission in the system settings and returning to the app. */
export async function saveDevPermission(permission: DevPermission): Promise<void> {
  await AsyncStorage.setItem(PERMISSION_STORAGE_KEY, permission);
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export function dismissNotification({ kind }: AlertNotification): void {
  useNotificationTray.setState(({ notifications }) => ({
    notifications: notifications.filter((notification) => notification.kind !== kind),
  }));
}

export function openNotification(notification: AlertNotification): void {
  dismissNotification(notification);
  for (const handler of openHandlers) handler(notification);
}

/** Replaces an earlier notification of the same kind, as the collapse id does on a phone. */
function showNotification(notification: AlertNotification): void {
  dismissNotification(notification);
  useNotificationTray.setState(({ notifications }) => ({
    notifications: [...notifications, notification],
  }));
  for (const handler of receiveHandlers) handler(notification);
}

async function showNewNotifications(token: string): Promise<void> {
  const notifications = await fetchNotifications(token);
  const lastId = await AsyncStorage.getItem(LAST_NOTIFICATION_STORAGE_KEY);
  const firstNewIndex = notifications.findIndex(({ id }) => id === lastId) + 1;
  for (const notification of notifications.slice(firstNewIndex)) {
    await AsyncStorage.setItem(LAST_NOTIFICATION_STORAGE_KEY, notification.id);
    if ((await readPushPermission(notification.kind)) === 'granted') showNotification(notification);
  }
}

function addHandler(handlers: Set<NotificationHandler>, handler: NotificationHandler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Returns a gateway that, once registered, polls the dev server's fake sender. */
export function createDevPushGateway(): PushGateway {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  return {
    async register(installId) {
      if ((await readDevPermission()) === 'denied') return null;
      const token = `android:dev-${installId}`;
      clearInterval(pollTimer);
      // A failed poll is ignored, because the next one lists the same notifications.
      pollTimer = setInterval(
        () => void showNewNotifications(token).catch(() => undefined),
        POLL_INTERVAL_MS,
      );
      return token;
    },
    permissionStatus: readPushPermission,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => addHandler(openHandlers, handler),
    // The token is derived from the install id, so the platform never replaces it.
    onTokenChange: () => () => undefined,
    openSettings: () => Promise.resolve(setPanelOpen(true)),
  };
}

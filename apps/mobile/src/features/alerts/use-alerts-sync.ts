import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { AlertNotification } from '@/adapters/push/push-gateway';
import { useServices } from '@/adapters/services';
import { queryClient } from '@/api/query-client';

import { refreshPermissions } from './delivery-store';
import { useSubscriptionSync } from './use-subscription-sync';

const SCREEN_PATHS = { air: '/', pollen: '/pollen' } as const;

/** The cached data can predate the alert, and the screen would then contradict it. */
function refreshAlertData({ kind }: AlertNotification): void {
  void queryClient.invalidateQueries({ queryKey: [kind] });
}

function openAlertScreen(notification: AlertNotification): void {
  refreshAlertData(notification);
  const path = SCREEN_PATHS[notification.kind];
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Reads the permission at launch and on each return to the app, since Settings can change it. */
function usePermissionTracking(): void {
  const { pushGateway } = useServices();
  useEffect(() => {
    void refreshPermissions(pushGateway);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshPermissions(pushGateway);
    });
  }, [pushGateway]);
}

export function useAlertsSync(): void {
  const { pushGateway } = useServices();
  usePermissionTracking();
  useSubscriptionSync();
  useEffect(() => pushGateway.onReceive(refreshAlertData), [pushGateway]);
  useEffect(() => pushGateway.onOpen(openAlertScreen), [pushGateway]);
}

import { create } from 'zustand';

import type { AlertKind, PushGateway, PushPermission } from '@/adapters/push/push-gateway';

import type { TaskStatus } from './use-retried-task';

type AlertPermissions = Record<AlertKind, PushPermission>;

export interface DeliveryState {
  /** Null until the system has reported them. Android can block one kind alone. */
  permissions: AlertPermissions | null;
  /** `completed` once the server has confirmed the current settings. */
  syncStatus: TaskStatus;
}

export const useDeliveryStore = create<DeliveryState>(() => ({
  permissions: null,
  syncStatus: 'pending',
}));

export function isAnyKindPermitted({ permissions }: DeliveryState): boolean {
  return permissions !== null && Object.values(permissions).includes('granted');
}

/** Reads the system's permissions into the store, and returns them. */
export async function refreshPermissions(pushGateway: PushGateway): Promise<AlertPermissions> {
  const [air, pollen] = await Promise.all([
    pushGateway.permissionStatus('air'),
    pushGateway.permissionStatus('pollen'),
  ]);
  const permissions = { air, pollen };
  useDeliveryStore.setState({ permissions });
  return permissions;
}

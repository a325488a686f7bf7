import { create } from 'zustand';

import type { PushPermission } from '@/adapters/push/push-gateway';

interface DeliveryState {
  /** Null until the system has reported it. */
  permission: PushPermission | null;
  /** True while the server lacks the current settings because the last attempt failed. */
  isSyncFailing: boolean;
}

export const useDeliveryStore = create<DeliveryState>(() => ({
  permission: null,
  isSyncFailing: false,
}));

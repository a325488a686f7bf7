import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/store/toast';

import { queryClient, type Resource } from './query-client';

export interface Refresh {
  isRefreshing: boolean;
  start: () => void;
}

/** A manual refresh of the mounted queries of `resources`. A failure shows a toast. */
export function useRefresh(resources: readonly Resource[]): Refresh {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchResources(): Promise<void> {
    setIsRefreshing(true);
    try {
      await Promise.all(
        resources.map((resource) =>
          queryClient.refetchQueries(
            { queryKey: [resource], type: 'active' },
            { throwOnError: true },
          ),
        ),
      );
    } catch {
      showToast(t(onlineManager.isOnline() ? 'refreshFailed.server' : 'refreshFailed.offline'));
    } finally {
      setIsRefreshing(false);
    }
  }

  return { isRefreshing, start: () => void refetchResources() };
}

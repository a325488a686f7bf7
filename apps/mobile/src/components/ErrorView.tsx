import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Refresh } from '@/api/use-refresh';

import { EmptyView } from './EmptyView';

/** Replaces content whose request failed with nothing in the cache. */
export function ErrorView({ refresh }: { refresh: Refresh }): ReactElement {
  const { t } = useTranslation();
  const cause = useIsOnline() ? 'server' : 'offline';
  return (
    <EmptyView
      icon={cause === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`loadError.${cause}.title`)}
      message={t(`loadError.${cause}.message`)}
      action={{ label: t('action.retry'), onPress: refresh.start, busy: refresh.isRefreshing }}
    />
  );
}

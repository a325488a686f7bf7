import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useFormatter } from '@/i18n/formatter';
import { useNow } from '@/time/use-now';

interface SavedCopyBannerProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>;
}

/** Says that the list comes from the cache. It is no warning, because articles do not go stale. */
export function SavedCopyBanner({ query }: SavedCopyBannerProps): ReactElement | null {
  const { t } = useTranslation(['articles', 'common']);
  const { formatTimestamp } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) return null;
  return (
    <NoticeBanner
      severity="info"
      icon="cloud-offline-outline"
      title={t('savedCopy')}
      message={t('common:lastUpdated', { timestamp: formatTimestamp(query.dataUpdatedAt, now) })}
    />
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useRefresh } from '@/api/use-refresh';
import { NoticeBanner } from '@/components/NoticeBanner';
import { RoundIconButton } from '@/components/RoundIconButton';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { useNow } from '@/time/use-now';

import { statusQuery } from './status-queries';

const CAUSE_ICONS = {
  offline: 'cloud-offline-outline',
  server: 'alert-circle-outline',
  outage: 'warning-outline',
  delayed: 'time-outline',
} as const;

interface FreshnessBannerProps {
  feed: 'air' | 'pollen';
  /** The query whose data the screen shows. */
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isError'>;
  /** True when the shown measurement is older than its feed's limit. */
  isStale: boolean;
}

/** Explains why the shown data may be out of date. Renders nothing when all is well. */
export function FreshnessBanner({
  feed,
  query,
  isStale,
}: FreshnessBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { warning } = usePalette();
  const now = useNow();
  const isOnline = useIsOnline();
  const refresh = useRefresh([feed, 'status']);
  const isFeedFailing = useQuery(statusQuery).data?.feeds[feed].failing;

  function findCause(): keyof typeof CAUSE_ICONS | undefined {
    if (!isOnline) return 'offline';
    if (query.isError) return 'server';
    if (isFeedFailing) return 'outage';
    return isStale ? 'delayed' : undefined;
  }

  const cause = findCause();
  if (!cause || query.data === undefined) return null;

  const sentences = [t(`freshness.${cause}`)];
  if (cause === 'offline' || cause === 'server') {
    sentences.push(
      t('freshness.lastUpdated', { timestamp: formatTimestamp(query.dataUpdatedAt, now) }),
    );
  }
  return (
    <NoticeBanner
      icon={CAUSE_ICONS[cause]}
      title={t('freshness.staleTitle')}
      message={sentences.join(' ')}
      trailing={
        <RoundIconButton
          icon="refresh"
          label={t('action.refresh')}
          color={warning.onTint}
          backgroundColor="transparent"
          disabled={refresh.isRefreshing}
          onPress={refresh.start}
        />
      }
    />
  );
}

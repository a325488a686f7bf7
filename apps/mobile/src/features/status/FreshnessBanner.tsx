import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useRefresh } from '@/api/use-refresh';
import type { IconName } from '@/components/Icon';
import { NoticeBanner } from '@/components/NoticeBanner';
import { RoundIconButton } from '@/components/RoundIconButton';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { useNow } from '@/time/use-now';

import { findFreshnessCause, type FreshnessCause } from './freshness-cause';
import { statusQuery } from './status-queries';

const CAUSE_ICONS: Record<FreshnessCause, IconName> = {
  offline: 'cloud-offline-outline',
  server: 'alert-circle-outline',
  updating: 'time-outline',
  outage: 'warning-outline',
  delayed: 'time-outline',
};

interface FreshnessBannerProps {
  feed: 'air' | 'pollen';
  /** The query whose data the screen shows. */
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isError'>;
  /** True when the shown measurement is older than its feed's limit. */
  isStale: boolean;
}

/** Explains why the shown data may be out of date. Renders nothing for current data. */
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
  const isFeedFailing = useQuery(statusQuery).data?.feeds[feed].failing ?? false;

  const cause = findFreshnessCause({
    isOnline,
    hasRequestFailed: query.isError,
    isFeedFailing,
    isStale,
    responseAgeMs: now - query.dataUpdatedAt,
  });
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

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServerStatus } from '@/api/generated';
import { hasLoadFailed } from '@/api/query-state';
import { NoticeBanner } from '@/components/NoticeBanner';
import { statusQuery } from '@/features/status/status-queries';
import { useFormatter } from '@/i18n/formatter';
import { useNow } from '@/time/use-now';

/** When the server last retrieved `feed`, and whether its latest attempt failed. */
export function FeedStatusLine({ feed }: { feed: keyof ServerStatus['feeds'] }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'sources.feedStatus' });
  const { formatTimestamp } = useFormatter();
  const now = useNow();
  const query = useQuery(statusQuery);

  if (hasLoadFailed(query))
    return <NoticeBanner icon="cloud-offline-outline" message={t('unknown')} />;
  if (!query.data)
    return <NoticeBanner severity="info" icon="time-outline" message={t('loading')} />;

  const { lastSuccessAt, failing } = query.data.feeds[feed];
  const message = lastSuccessAt
    ? t('fetched', { timestamp: formatTimestamp(lastSuccessAt, now) })
    : t('never');
  if (query.isError)
    return <NoticeBanner icon="cloud-offline-outline" title={t('cached')} message={message} />;
  if (failing)
    return <NoticeBanner icon="warning-outline" title={t('failing')} message={message} />;
  return <NoticeBanner severity="info" icon="time-outline" message={message} />;
}

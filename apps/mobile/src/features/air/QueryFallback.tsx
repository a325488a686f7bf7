import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { ListRow } from '@/components/ListRow';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { RoundIconButton } from '@/components/RoundIconButton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'data' | 'errorUpdateCount'>;
  skeletonHeight: number;
}

/** Fills one card while its `query` has no data: a skeleton, or the failure with a retry. */
export function QueryFallback({ query, skeletonHeight }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh(['air']);
  const cause = useIsOnline() ? 'server' : 'offline';

  if (!hasLoadFailed(query)) {
    return (
      <LoadingView>
        <SkeletonBox height={skeletonHeight} />
      </LoadingView>
    );
  }
  return (
    <ListRow
      title={t(`loadError.${cause}.title`)}
      subtitle={t(`loadError.${cause}.message`)}
      trailing={
        <RoundIconButton
          icon="refresh"
          label={t('action.retry')}
          disabled={refresh.isRefreshing}
          onPress={refresh.start}
        />
      }
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScreenLayout } from '@/components/ScreenLayout';

import { OverviewList } from './overview/OverviewList';
import { useDiaryOverview } from './overview/use-diary-overview';
import { loadMonths, useDiaryStore } from './storage/diary-store';

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const overview = useDiaryOverview();
  const hasListingFailed = useDiaryStore((state) => state.hasListingFailed);
  const isReady = overview.currentRow !== undefined && !hasListingFailed;
  const reloadMonths = (): void => void loadMonths(overview.rows.map((row) => row.month));

  return (
    <ScreenLayout
      navigation="tab"
      title={t('common:tab.diary')}
      subtitle={t('subtitle')}
      scrollable={!isReady}
      trailing={
        <RoundIconButton
          icon="share-outline"
          label={t('export.title')}
          onPress={() => router.navigate('/diary-export')}
        />
      }
    >
      {isReady && <OverviewList overview={overview} />}
      {hasListingFailed && (
        <EmptyView
          icon="alert-circle-outline"
          title={t('storage.unavailableTitle')}
          message={t('storage.failedMessage')}
          action={{ label: t('common:action.retry'), onPress: reloadMonths }}
        />
      )}
      {!isReady && !hasListingFailed && (
        <LoadingView>
          <SkeletonBox height={160} />
          <SkeletonBox height={320} />
          <SkeletonBox height={64} />
        </LoadingView>
      )}
    </ScreenLayout>
  );
}

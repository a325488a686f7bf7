import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { ErrorView } from '@/components/ErrorView';
import { LoadingView, SkeletonBox, SkeletonRows } from '@/components/LoadingView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { cornerRadius, MIN_TOUCH_SIZE } from '@/theme/tokens';

import { articlesQuery } from './article-queries';
import { ArticleList } from './ArticleList';
import { SavedCopyBanner } from './SavedCopyBanner';

export function ArticleListScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const query = useQuery(articlesQuery);
  const refresh = useRefresh(['articles']);

  function renderContent(): ReactElement {
    if (query.data) {
      return (
        <ArticleList
          articles={query.data}
          banner={<SavedCopyBanner query={query} />}
          refresh={refresh}
        />
      );
    }
    if (hasLoadFailed(query)) return <ErrorView refresh={refresh} />;
    return (
      <LoadingView>
        <SkeletonBox height={MIN_TOUCH_SIZE} borderRadius={cornerRadius.button} />
        <SkeletonBox height={290} borderRadius={cornerRadius.hero} />
        <SkeletonRows rowCount={5} />
      </LoadingView>
    );
  }

  return (
    <ScreenLayout title={t('title')} subtitle={t('subtitle')} scrollable={!query.data}>
      {renderContent()}
    </ScreenLayout>
  );
}

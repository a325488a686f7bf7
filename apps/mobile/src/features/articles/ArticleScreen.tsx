import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLoadFailed } from '@/api/query-state';
import { useRefresh } from '@/api/use-refresh';
import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { cornerRadius } from '@/theme/tokens';

import { articlesQuery } from './article-queries';
import { findNextArticles } from './article-rules';
import { ArticleReader } from './ArticleReader';

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '88%', '96%', '60%'] as const;

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const query = useQuery(articlesQuery);
  const refresh = useRefresh(['articles']);
  const articles = query.data ?? [];
  const article = articles.find(({ id }) => id === articleId);

  function renderFallback(): ReactElement {
    if (hasLoadFailed(query)) return <ErrorView refresh={refresh} />;
    if (query.isFetching) {
      return (
        <LoadingView>
          <SkeletonBox height={156} borderRadius={cornerRadius.hero} />
          <SkeletonBox height={34} width="80%" />
          {SKELETON_LINE_WIDTHS.map((width) => (
            <SkeletonBox key={width} height={14} width={width} />
          ))}
        </LoadingView>
      );
    }
    return (
      <EmptyView
        icon="newspaper-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo('/articles') }}
      />
    );
  }

  if (!article) return <ScreenLayout title={t('title')}>{renderFallback()}</ScreenLayout>;
  return <ArticleReader article={article} nextArticles={findNextArticles(articles, article)} />;
}

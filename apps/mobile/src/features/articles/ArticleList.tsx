import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Article, ArticleCategory } from '@/api/generated';
import { zArticleCategory } from '@/api/generated/zod.gen';
import type { Refresh } from '@/api/use-refresh';
import { EmptyView } from '@/components/EmptyView';
import { ListCardCell } from '@/components/ListCard';
import { useScrollProps } from '@/components/ScreenLayout';
import { ScrollableSegmentedPicker } from '@/components/SegmentedPicker';
import { spacing } from '@/theme/tokens';

import { ArticleRow, FeaturedArticleCard } from './ArticleLinks';

type CategoryFilter = ArticleCategory | 'all';

interface ArticleListProps {
  articles: readonly Article[];
  banner: ReactNode;
  refresh: Refresh;
}

export function ArticleList({ articles, banner, refresh }: ArticleListProps): ReactElement {
  const { t } = useTranslation('articles');
  const scrollProps = useScrollProps({ refresh });
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const [featuredArticle, ...otherArticles] = articles.filter(
    ({ category }) => filter === 'all' || category === filter,
  );

  return (
    <FlatList
      {...scrollProps}
      data={otherArticles}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          <ScrollableSegmentedPicker<CategoryFilter>
            label={t('filter.label')}
            options={[
              { value: 'all', label: t('filter.all') },
              ...zArticleCategory.options.map((value) => ({
                value,
                label: t(`category.${value}`),
              })),
            ]}
            value={filter}
            onChange={setFilter}
          />
          {featuredArticle && <FeaturedArticleCard article={featuredArticle} />}
        </View>
      }
      ListEmptyComponent={
        featuredArticle ? null : (
          <EmptyView
            icon="newspaper-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )
      }
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={otherArticles.length}>
          <ArticleRow article={item} />
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});

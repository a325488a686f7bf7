import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Article } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PressableView } from '@/components/PressableView';
import { useFormatter } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { getZagrebDate } from '@/time/zagreb-time';

import { CategoryArtwork } from './artwork/CategoryArtwork';

interface ArticleProps {
  article: Article;
}

function openArticle({ id }: Article): void {
  router.push({ pathname: '/articles/[articleId]', params: { articleId: id } });
}

function CategoryAndDate({ article }: ArticleProps): ReactElement {
  const { t } = useTranslation('articles');
  const { formatDate } = useFormatter();
  const palette = usePalette();
  return (
    <AppText variant="small" secondary>
      <AppText variant="small" weight="semibold" color={palette.primary}>
        {t(`category.${article.category}`)}
      </AppText>
      {` · ${formatDate(getZagrebDate(article.publishedAt), 'withYear')}`}
    </AppText>
  );
}

export function ArticleRow({ article }: ArticleProps): ReactElement {
  return (
    <PressableView onPress={() => openArticle(article)} style={styles.row}>
      <CategoryArtwork category={article.category} style={styles.thumbnail} />
      <View style={styles.rowText}>
        <AppText variant="label">{article.title}</AppText>
        <CategoryAndDate article={article} />
      </View>
    </PressableView>
  );
}

export function FeaturedArticleCard({ article }: ArticleProps): ReactElement {
  return (
    <PressableView onPress={() => openArticle(article)}>
      <Card style={styles.card}>
        <CategoryArtwork category={article.category} />
        <View style={styles.cardText}>
          <AppText variant="header">{article.title}</AppText>
          <AppText secondary>{article.summary}</AppText>
          <CategoryAndDate article={article} />
        </View>
      </Card>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  thumbnail: { width: 64, aspectRatio: 1, borderRadius: cornerRadius.button },
  rowText: { flex: 1, gap: spacing.xs },
  card: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    gap: 0,
    borderRadius: cornerRadius.hero,
    overflow: 'hidden',
  },
  cardText: { padding: spacing.lg, gap: spacing.sm },
});

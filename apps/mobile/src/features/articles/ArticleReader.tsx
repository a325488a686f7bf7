import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Article } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { NoticeBanner } from '@/components/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Section } from '@/components/Section';
import { useFormatter } from '@/i18n/formatter';
import { cornerRadius, spacing } from '@/theme/tokens';
import { getZagrebDate } from '@/time/zagreb-time';

import { estimateReadingMinutes } from './article-rules';
import { ArticleRow } from './ArticleLinks';
import { CategoryArtwork } from './artwork/CategoryArtwork';
import { MarkdownBody } from './markdown/MarkdownBody';

interface ArticleReaderProps {
  article: Article;
  nextArticles: readonly Article[];
}

export function ArticleReader({ article, nextArticles }: ArticleReaderProps): ReactElement {
  const { t } = useTranslation('articles');
  const { formatDate } = useFormatter();
  const date = formatDate(getZagrebDate(article.publishedAt), 'withYear');
  const readingTime = t('readingTime', { minutes: estimateReadingMinutes(article.body) });

  return (
    <ScreenLayout title={t(`category.${article.category}`)} subtitle={`${date} · ${readingTime}`}>
      <View style={styles.article}>
        <CategoryArtwork category={article.category} style={styles.artwork} />
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            {article.title}
          </AppText>
          <AppText variant="subheader" weight="regular" secondary>
            {article.summary}
          </AppText>
        </View>
        <Divider bold />
        <MarkdownBody markdown={article.body} />
        <NoticeBanner
          severity="info"
          icon="information-circle-outline"
          title={t('disclaimer.title')}
          message={t('disclaimer.message')}
        />
      </View>
      {nextArticles.length > 0 && (
        <Section title={t('readNext')}>
          <ListCard>
            {nextArticles.map((nextArticle) => (
              <ArticleRow key={nextArticle.id} article={nextArticle} />
            ))}
          </ListCard>
        </Section>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.gutter },
  artwork: { borderRadius: cornerRadius.hero },
  heading: { gap: spacing.sm },
});

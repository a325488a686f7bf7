import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkedLexer as tokenizeMarkdown, type Token, type Tokens } from 'react-native-marked';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { narrowToken } from './markdown-tokens';
import { MarkdownTable } from './MarkdownTable';
import { MarkdownText } from './MarkdownText';

function MarkdownList({ list }: { list: Tokens.List }): ReactElement {
  const palette = usePalette();
  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <AppText
            variant="prose"
            weight="bold"
            color={palette.primary}
            tabular
            aria-hidden={!list.ordered}
          >
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </AppText>
          <View style={styles.rowContent}>{item.tokens.map(renderBlock)}</View>
        </View>
      ))}
    </View>
  );
}

function MarkdownWarning({ quote }: { quote: Tokens.Blockquote }): ReactElement {
  const { warning } = usePalette();
  return (
    <View style={[styles.row, styles.warning, { backgroundColor: warning.tint }]}>
      <Icon name="alert-circle-outline" size={22} color={warning.onTint} />
      <View style={styles.rowContent}>{quote.tokens.map(renderBlock)}</View>
    </View>
  );
}

function renderBlock(rawToken: Token, index: number): ReactElement | null {
  const token = narrowToken(rawToken);
  switch (token.type) {
    case 'heading':
      return (
        <MarkdownText
          key={index}
          tokens={token.tokens}
          role="heading"
          variant={token.depth <= 2 ? 'header' : 'subheader'}
          style={styles.heading}
        />
      );
    case 'paragraph':
    case 'text':
      return <MarkdownText key={index} tokens={token.tokens ?? [token]} />;
    case 'list':
      return <MarkdownList key={index} list={token} />;
    case 'blockquote':
      return <MarkdownWarning key={index} quote={token} />;
    case 'table':
      return <MarkdownTable key={index} table={token} />;
    default:
      return null;
  }
}

/** The library's own renderer is not used, because it loads remote images and opens any link. */
export const MarkdownBody = memo(function MarkdownBody({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  return <View style={styles.body}>{tokenizeMarkdown(markdown).map(renderBlock)}</View>;
});

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  rowContent: { flex: 1, gap: spacing.sm },
  warning: { padding: spacing.lg, borderRadius: cornerRadius.card },
});

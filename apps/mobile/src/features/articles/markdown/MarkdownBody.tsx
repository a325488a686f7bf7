import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkedLexer as tokenizeMarkdown, type Token, type Tokens } from 'react-native-marked';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { narrowToken } from './markdown-tokens';
import { MarkdownTable } from './MarkdownTable';
import { MarkdownText } from './MarkdownText';

const TEXT_PROPS = {
  main: { heading: { variant: 'header' }, paragraph: { variant: 'prose' } },
  footer: {
    heading: { variant: 'overline', secondary: true },
    paragraph: { variant: 'small', secondary: true },
  },
} as const;

interface BlockProps<BlockToken> {
  token: BlockToken;
  section: keyof typeof TEXT_PROPS;
}

function NestedBlocks({ token, section }: BlockProps<{ tokens: Token[] }>): ReactElement {
  return (
    <View style={styles.nestedBlocks}>
      {token.tokens.map((childToken, index) => (
        <Block key={index} token={childToken} section={section} />
      ))}
    </View>
  );
}

function ListBlock({ token, section }: BlockProps<Tokens.List>): ReactElement {
  const palette = usePalette();
  return (
    <View role="list" style={styles.list}>
      {token.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <AppText
            {...TEXT_PROPS[section].paragraph}
            weight="bold"
            color={palette.primary}
            tabular
            aria-hidden={!token.ordered}
          >
            {token.ordered ? `${Number(token.start) + index}.` : '•'}
          </AppText>
          <NestedBlocks token={item} section={section} />
        </View>
      ))}
    </View>
  );
}

function WarningBlock(props: BlockProps<Tokens.Blockquote>): ReactElement {
  const { warning } = usePalette();
  return (
    <View style={[styles.row, styles.warning, { backgroundColor: warning.tint }]}>
      <Icon name="alert-circle-outline" size={22} color={warning.onTint} />
      <NestedBlocks {...props} />
    </View>
  );
}

function Block({ token: rawToken, section }: BlockProps<Token>): ReactElement | null {
  const token = narrowToken(rawToken);
  const { heading, paragraph } = TEXT_PROPS[section];
  switch (token.type) {
    case 'heading':
      return (
        <MarkdownText
          {...heading}
          tokens={token.tokens}
          role="heading"
          style={section === 'main' && styles.heading}
        />
      );
    case 'paragraph':
    case 'text':
      return <MarkdownText {...paragraph} tokens={token.tokens ?? [token]} />;
    case 'list':
      return <ListBlock token={token} section={section} />;
    case 'blockquote':
      return <WarningBlock token={token} section={section} />;
    case 'table':
      return <MarkdownTable table={token} />;
    case 'hr':
      return <Divider bold />;
    default:
      return null;
  }
}

/**
 * Renders `markdown`, with everything after its first horizontal rule as a footer. The library's
 * own renderer is not used, because it loads remote images and opens links of any scheme.
 */
export const MarkdownBody = memo(function MarkdownBody({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const tokens = tokenizeMarkdown(markdown);
  const ruleIndex = tokens.findIndex(({ type }) => type === 'hr');
  const footerIndex = ruleIndex === -1 ? tokens.length : ruleIndex;
  return (
    <View style={styles.body}>
      {tokens.map((token, index) => (
        <Block key={index} token={token} section={index < footerIndex ? 'main' : 'footer'} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  nestedBlocks: { flex: 1, gap: spacing.sm },
  warning: { padding: spacing.lg, borderRadius: cornerRadius.card },
});

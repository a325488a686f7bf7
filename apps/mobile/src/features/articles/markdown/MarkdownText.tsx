import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Token } from 'react-native-marked';

import { AppText } from '@/components/AppText';
import { isHttpsUrl, openHttpsLink } from '@/navigation/external-url';
import { usePalette } from '@/theme/theme';

import { narrowToken } from './markdown-tokens';

interface MarkdownTextProps extends ComponentProps<typeof AppText> {
  tokens: readonly Token[];
}

/** Renders inline `tokens` as one text element. */
export function MarkdownText({
  tokens,
  variant = 'prose',
  weight,
  color,
  secondary,
  ...textProps
}: MarkdownTextProps): ReactElement {
  const palette = usePalette();
  const inheritedProps = { variant, weight, color, secondary };

  function renderToken(rawToken: Token, index: number): ReactNode {
    const token = narrowToken(rawToken);
    switch (token.type) {
      case 'text':
      case 'escape':
        return token.text.replaceAll('\n', ' ');
      case 'br':
        return '\n';
      case 'strong':
        return (
          <MarkdownText key={index} {...inheritedProps} tokens={token.tokens} weight="semibold" />
        );
      case 'em':
        // Inter's italic is not bundled.
        return (
          <MarkdownText key={index} {...inheritedProps} tokens={token.tokens} weight="medium" />
        );
      case 'link':
        if (!isHttpsUrl(token.href)) return token.text;
        return (
          <MarkdownText
            key={index}
            {...inheritedProps}
            tokens={token.tokens}
            role="link"
            color={palette.primary}
            style={styles.link}
            onPress={() => openHttpsLink(token.href)}
          />
        );
      default:
        return null;
    }
  }

  return (
    <AppText {...inheritedProps} {...textProps}>
      {tokens.map(renderToken)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/theme/theme';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Overrides `secondary`. */
  color?: string;
  secondary?: boolean;
  centered?: boolean;
  /** Fixed-width figures. Inter also widens hyphens in this mode, so it is for numbers only. */
  tabular?: boolean;
}

const MAX_HEADING_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  weight,
  color,
  secondary = false,
  centered = false,
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const isHeading = textVariants[variant].fontSize >= textVariants.header.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: color ?? (secondary ? palette.textSecondary : palette.text) },
        weight && { fontFamily: fontFamilies[weight] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

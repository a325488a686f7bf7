import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    gap: spacing.md,
  },
});

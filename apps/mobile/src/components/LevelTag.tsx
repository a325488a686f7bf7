import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface LevelTagProps {
  label: string;
  /** Defaults to the primary colour on the tonal surface. */
  tone?: Pick<Tone, 'tint' | 'onTint'>;
}

export function LevelTag({ label, tone }: LevelTagProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: tone?.tint ?? palette.tonal }]}>
      <AppText variant="caption" weight="semibold" color={tone?.onTint ?? palette.primary}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: cornerRadius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

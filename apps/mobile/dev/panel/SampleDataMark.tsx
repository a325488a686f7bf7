import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { setPanelOpen } from './panel-store';

const LENGTH = 88;
const THICKNESS = 16;

/** A tab on the right edge. It is narrower than the screens' gutter, so it covers no content. */
export function SampleDataMark(): ReactElement {
  const { neutral } = usePalette();
  return (
    <Pressable
      role="button"
      hitSlop={spacing.sm}
      onPress={() => setPanelOpen(true)}
      style={[styles.mark, { backgroundColor: neutral.tint }]}
    >
      <AppText variant="caption" color={neutral.onTint} centered allowFontScaling={false}>
        Sample data
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: '45%',
    right: THICKNESS,
    width: LENGTH,
    height: THICKNESS,
    borderTopLeftRadius: cornerRadius.pill,
    borderTopRightRadius: cornerRadius.pill,
    transformOrigin: 'right top',
    transform: [{ rotate: '-90deg' }],
  },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const RING_WIDTH = 2;
const RING_GAP = 2;

/** Returns the size at which `columnCount` ringed badges fill the width of a card. */
export function useBadgeSize(columnCount: number): number {
  const rowWidth = useWindowDimensions().width - 2 * (spacing.gutter + spacing.sm);
  return Math.min(MIN_TOUCH_SIZE, Math.floor(rowWidth / columnCount) - 2 * (RING_WIDTH + RING_GAP));
}

/** A ring around a round badge. Without `color` it only reserves the space. */
export function SelectionRing({
  color = 'transparent',
  children,
}: PropsWithChildren<{ color?: string }>): ReactElement {
  return <View style={[styles.ring, { borderColor: color }]}>{children}</View>;
}

const styles = StyleSheet.create({
  ring: { borderWidth: RING_WIDTH, padding: RING_GAP, borderRadius: MIN_TOUCH_SIZE },
});

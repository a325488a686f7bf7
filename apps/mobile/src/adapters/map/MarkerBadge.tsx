import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DigitBadge } from '@/components/DigitBadge';
import { usePalette } from '@/theme/theme';

import { MARKER_SIZE, type MapMarker } from './map-view';

const RING_WIDTH = 2;

interface MarkerBadgeProps {
  marker: MapMarker;
  isHighlighted: boolean;
}

export function MarkerBadge({ marker, isHighlighted }: MarkerBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.ring, { backgroundColor: isHighlighted ? palette.text : palette.card }]}>
      <DigitBadge text={marker.text} colors={marker.colors} size={MARKER_SIZE - 2 * RING_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_WIDTH,
    borderRadius: MARKER_SIZE / 2,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});

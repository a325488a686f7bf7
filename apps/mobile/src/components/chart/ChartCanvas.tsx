import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ChartGeometry } from './chart-geometry';

interface ChartCanvasProps extends PropsWithChildren {
  geometry: ChartGeometry;
}

/** One SVG layer. It stretches to its parent, so it also fits before the width is measured. */
export function ChartCanvas({ geometry, children }: ChartCanvasProps): ReactElement {
  const viewBox = `0 0 ${geometry.width} ${geometry.height}`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Text as SvgText } from 'react-native-svg';

import { usePalette } from '@/theme/theme';
import { fontFamilies, textVariants } from '@/theme/tokens';

import { MARKER_SIZE, type MapMarker } from '../map-view';
import { MarkerBadge } from '../MarkerBadge';
import { convertToViewportPoint, type Camera } from './camera';
import { projectCoordinate, type Rectangle } from './projection';

const MARKER_RADIUS = MARKER_SIZE / 2;

/** Uses SVG because React Native text has no stroke. */
function MarkerLabel({ name, frame }: { name: string; frame: Rectangle }): ReactElement {
  const palette = usePalette();
  const { fontSize } = textVariants.caption;
  const position = { left: MARKER_RADIUS + frame.x, top: MARKER_RADIUS + frame.y };
  const textProps = {
    x: frame.width / 2,
    y: fontSize,
    fontSize,
    fontFamily: fontFamilies.semibold,
    textAnchor: 'middle',
  } as const;
  return (
    <View aria-hidden style={[styles.label, position]}>
      <Svg width={frame.width} height={frame.height}>
        <SvgText {...textProps} stroke={palette.card} strokeWidth={3} strokeLinejoin="round">
          {name}
        </SvgText>
        <SvgText {...textProps} fill={palette.text}>
          {name}
        </SvgText>
      </Svg>
    </View>
  );
}

interface OutlineMarkerProps {
  marker: MapMarker;
  camera: SharedValue<Camera>;
  hasDragged: SharedValue<boolean>;
  labelFrame: Rectangle | undefined;
  zIndex: number;
  isHighlighted: boolean;
  onSelect: () => void;
}

export function OutlineMarker({
  marker,
  camera,
  hasDragged,
  labelFrame,
  zIndex,
  isHighlighted,
  onSelect,
}: OutlineMarkerProps): ReactElement {
  const mapPoint = projectCoordinate(marker);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewportPoint(mapPoint, camera.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.marker, { zIndex }, positionStyle]}>
      <Pressable
        role="button"
        aria-label={marker.accessibilityLabel}
        // A marker follows a drag that starts on it, so the pointer is released inside it.
        onPress={() => !hasDragged.get() && onSelect()}
        // VoiceOver would otherwise tap the centre, where another marker can be on top.
        onAccessibilityTap={onSelect}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSelect}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <MarkerBadge marker={marker} isHighlighted={isHighlighted} />
      </Pressable>
      {labelFrame && <MarkerLabel name={marker.name} frame={labelFrame} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_RADIUS,
    top: -MARKER_RADIUS,
    pointerEvents: 'box-none',
  },
  button: { borderRadius: MARKER_RADIUS },
  pressed: { transform: [{ scale: 1.2 }] },
  label: { position: 'absolute', pointerEvents: 'none' },
});

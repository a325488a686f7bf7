import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/theme';

import { useMapColors } from '../map-colors';
import type { MapRegion, MapViewProps } from '../map-view';
import { getLayerTransform, type Camera } from './camera';
import { getPathData, OUTLINES } from './path-data';
import type { Size } from './projection';

interface RegionShapeProps {
  region: MapRegion;
  strokeScale: number;
  isHighlighted?: boolean;
}

function RegionShape({ region, strokeScale, isHighlighted }: RegionShapeProps): ReactElement {
  const palette = usePalette();
  const shape = { d: getPathData(region.polygon), fill: region.fill ?? 'none' };

  if (isHighlighted)
    return <Path {...shape} stroke={palette.text} strokeWidth={1.75 / strokeScale} />;
  if (region.fill) return <Path {...shape} stroke={palette.card} />;
  return (
    <Path
      {...shape}
      stroke={palette.controlBorder}
      strokeDasharray={[3 / strokeScale, 3 / strokeScale]}
    />
  );
}

interface LandLayerProps extends Pick<MapViewProps, 'regions' | 'highlightedId'> {
  viewport: Size;
  camera: Camera;
  /** The camera of the parent view's coordinate space. */
  parentCamera: Camera;
  /** The camera scale at which strokes have their nominal width. */
  strokeScale: number;
}

/** Draws what `camera` sees. Android rasterises an SVG at its layout size, so that is `viewport`. */
export function LandLayer({
  viewport,
  camera,
  parentCamera,
  strokeScale,
  regions = [],
  highlightedId,
}: LandLayerProps): ReactElement {
  const colors = useMapColors();
  const { offsetX, offsetY, scale } = camera;
  const transform = getLayerTransform(camera, parentCamera, viewport);
  const highlightedRegion = regions.find((region) => region.id === highlightedId);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sea, transform }]}>
      <Svg {...viewport}>
        <G
          transform={`translate(${offsetX} ${offsetY}) scale(${scale})`}
          strokeWidth={0.8 / strokeScale}
          strokeLinejoin="round"
        >
          <Path
            d={getPathData(OUTLINES.neighbors)}
            fill={colors.neighbor}
            stroke={colors.neighborBorder}
          />
          <Path
            d={getPathData(OUTLINES.croatia)}
            fill={colors.croatia}
            stroke={colors.croatiaBorder}
          />
          {regions.map((region) => (
            <RegionShape key={region.id} region={region} strokeScale={strokeScale} />
          ))}
          {highlightedRegion && (
            <RegionShape region={highlightedRegion} strokeScale={strokeScale} isHighlighted />
          )}
        </G>
      </Svg>
    </View>
  );
}

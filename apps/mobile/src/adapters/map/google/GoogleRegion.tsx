import type { ReactElement } from 'react';
import { Polygon, type LatLng } from 'react-native-maps';

import { usePalette } from '@/theme/theme';

import type { MapRegion } from '../map-view';

/** Alpha suffixes of #RRGGBBAA colours. Fills are translucent so that the tiles show through. */
const ALPHA = { shaded: 'BF', unshaded: '1A', border: '59' };

function convertRing(ring: number[][]): LatLng[] {
  return ring.map(([longitude = 0, latitude = 0]) => ({ latitude, longitude }));
}

interface GoogleRegionProps {
  region: MapRegion;
  isHighlighted: boolean;
  onPress: () => void;
}

/** Draws the mainland part and each island of `region` as a polygon. */
export function GoogleRegion({ region, isHighlighted, onPress }: GoogleRegionProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      {region.polygon.coordinates.map(([outerRing = [], ...holes], index) => (
        <Polygon
          key={index}
          coordinates={convertRing(outerRing)}
          holes={holes.map(convertRing)}
          fillColor={region.fill ? region.fill + ALPHA.shaded : palette.card + ALPHA.unshaded}
          // Android ignores a polygon's zIndex, so borders share one hue and can overlap in any order.
          strokeColor={isHighlighted ? palette.text : palette.text + ALPHA.border}
          strokeWidth={isHighlighted ? 2 : 1}
          tappable
          onPress={onPress}
        />
      ))}
    </>
  );
}

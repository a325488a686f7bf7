import type { MultiPolygon } from '@/api/generated';
import type { Tone } from '@/theme/palette';

export interface MapMarker {
  id: string;
  lat: number;
  lon: number;
  name: string;
  /** The text inside the badge. */
  text: string;
  colors: Pick<Tone, 'fill' | 'onFill' | 'outline'>;
  accessibilityLabel: string;
}

/** Screen readers reach a region through the marker with the same `id`. */
export interface MapRegion {
  id: string;
  polygon: MultiPolygon;
  /** Undefined leaves the region unshaded, for missing data. */
  fill: string | undefined;
}

export interface MapViewProps {
  /** In descending priority: where markers overlap, the earlier one is on top. */
  markers: readonly MapMarker[];
  regions?: readonly MapRegion[];
  /** The marker and region to draw with a strong outline. */
  highlightedId?: string;
  /** The height at the bottom of the map that another view covers. */
  bottomInset: number;
  /** Receives the `id` of the tapped marker or region. */
  onSelect: (id: string) => void;
}

export const CROATIA_BOUNDS = { west: 13.5, east: 19.41, south: 42.41, north: 46.55 };

export const MARKER_SIZE = 30;

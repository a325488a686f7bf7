import type { MapMarker } from '@/adapters/map/map-view';

export type LegendItem = Pick<MapMarker, 'text' | 'colors'> & { label: string };

/** Follows the digit of a marker to which the legend's footnote applies. */
export const FOOTNOTE_MARK = '*';

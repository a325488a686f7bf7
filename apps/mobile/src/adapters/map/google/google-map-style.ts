import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '@/theme/palette';

import type { MapColors } from '../map-colors';

/** Gives Google's tiles the colours of the outline map, so that only data has a strong colour. */
export function createGoogleMapStyle(colors: MapColors, palette: Palette): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.neighbor }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.card }] },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.controlBorder }],
    },
    { featureType: 'administrative.province', stylers: hidden },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.neighborBorder }] },
    { featureType: 'road', elementType: 'labels', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.sea }] },
  ];
}

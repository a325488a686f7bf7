import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { useAppTheme } from '@/theme/theme';

import { useMapColors } from '../map-colors';
import { CROATIA_BOUNDS, type MapViewProps } from '../map-view';
import { createGoogleMapStyle } from './google-map-style';
import { GoogleMarker } from './GoogleMarker';
import { GoogleRegion } from './GoogleRegion';
import { useTileTimeout } from './use-tile-timeout';

const MARGIN_DEGREES = 0.3;
const { west, east, south, north } = CROATIA_BOUNDS;
const INITIAL_REGION = {
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south + 2 * MARGIN_DEGREES,
  longitudeDelta: east - west + 2 * MARGIN_DEGREES,
};

interface GoogleMapViewProps extends MapViewProps {
  onTileTimeout: () => void;
}

export function GoogleMapView({
  markers,
  regions = [],
  highlightedId,
  bottomInset,
  onSelect,
  onTileTimeout,
}: GoogleMapViewProps): ReactElement {
  const { palette, dark } = useAppTheme();
  const colors = useMapColors();
  const tileEventHandlers = useTileTimeout(onTileTimeout);
  const colorScheme = dark ? 'dark' : 'light';
  // Android reads userInterfaceStyle once, and a child inserted before another overwrites that
  // child's native entry. A change of scheme or of the children's ids therefore remounts the map.
  const mapKey = [colorScheme, ...[...regions, ...markers].map(({ id }) => id)].join();

  return (
    <MapView
      key={mapKey}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={INITIAL_REGION}
      customMapStyle={createGoogleMapStyle(colors, palette)}
      userInterfaceStyle={colorScheme}
      // Google's terms require its logo to stay visible.
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      showsUserLocation={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      {...tileEventHandlers}
    >
      {regions.map((region) => (
        <GoogleRegion
          key={region.id}
          region={region}
          isHighlighted={region.id === highlightedId}
          onPress={() => onSelect(region.id)}
        />
      ))}
      {markers.map((marker, index) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          zIndex={markers.length - index}
          isHighlighted={marker.id === highlightedId}
          onPress={() => onSelect(marker.id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '@/adapters/map/map-view';
import { OutlineMapView } from '@/adapters/map/OutlineMapView';
import { useServices } from '@/adapters/services';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

const PANEL_OVERLAP = cornerRadius.hero;
/** Croatia is about as tall as it is wide, so the panel makes better use of any further height. */
const MAX_MAP_HEIGHT_PER_WIDTH = 1.3;

interface MapLayoutProps extends PropsWithChildren {
  /** Undefined shows the outline without data. */
  map?: Omit<MapViewProps, 'bottomInset'>;
}

/** A map above a panel. Their heights ignore the panel's content, so a selection never moves the map. */
export function MapLayout({ map, children }: MapLayoutProps): ReactElement {
  const { MapView } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().width * MAX_MAP_HEIGHT_PER_WIDTH;
  return (
    <>
      <View style={[styles.map, { maxHeight }]}>
        {map ? (
          <MapView {...map} bottomInset={PANEL_OVERLAP} />
        ) : (
          <OutlineMapView markers={[]} bottomInset={PANEL_OVERLAP} onSelect={() => undefined} />
        )}
      </View>
      <View style={[styles.panel, { backgroundColor: palette.card, borderColor: palette.divider }]}>
        <ScrollView
          // The content of another selection starts at the top.
          key={map?.highlightedId}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </>
  );
}

export function MapSkeleton(): ReactElement {
  return (
    <MapLayout>
      <LoadingView>
        <SkeletonBox height={20} width="40%" />
        <SkeletonBox height={14} width="70%" />
        <SkeletonBox height={110} />
      </LoadingView>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  map: { flex: 64 },
  panel: {
    flex: 36,
    overflow: 'hidden',
    marginTop: -PANEL_OVERLAP,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.06)',
    borderTopLeftRadius: cornerRadius.hero,
    borderTopRightRadius: cornerRadius.hero,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});

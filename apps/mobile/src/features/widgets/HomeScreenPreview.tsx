import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  REFERENCE_FRAMES,
  type WidgetFrame,
  type WidgetSize,
} from '@/adapters/widgets/widget-layout';
import { LoadingView, SkeletonBox } from '@/components/LoadingView';
import { useAppTheme } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { useNow } from '@/time/use-now';

import { buildAirWidgetLayout } from './air-widget-layout';
import { buildPollenWidgetLayout } from './pollen-widget-layout';
import { useWidgetData } from './use-widget-data';
import { WidgetPreview } from './WidgetPreview';

const MAX_GRID_WIDTH = 364;
const GRID_SPACING = spacing.md;
/** Narrower previews are illegible, so they are stacked at STACKED_SMALL_WIDTH instead. */
const MIN_SMALL_WIDTH = 140;
const STACKED_SMALL_WIDTH = 160;

const WALLPAPER_COLORS = {
  light: { sky: '#B7D0C3', farHill: '#86AC9B', nearHill: '#5C8B79' },
  dark: { sky: '#456C5D', farHill: '#38594D', nearHill: '#2C473D' },
};

function getPreviewFrame(size: WidgetSize, windowWidth: number): WidgetFrame {
  const gridWidth = Math.min(MAX_GRID_WIDTH, windowWidth - 2 * (spacing.gutter + GRID_SPACING));
  const halfWidth = Math.floor((gridWidth - GRID_SPACING) / 2);
  const smallWidth = halfWidth >= MIN_SMALL_WIDTH ? halfWidth : STACKED_SMALL_WIDTH;
  const width = size === 'small' ? smallWidth : gridWidth;
  const reference = REFERENCE_FRAMES[size];
  return { width, height: (width * reference.height) / reference.width };
}

/** Both widgets with the user's data, on a wallpaper. */
export function HomeScreenPreview({ size }: { size: WidgetSize }): ReactElement {
  const colors = WALLPAPER_COLORS[useAppTheme().dark ? 'dark' : 'light'];
  const frame = getPreviewFrame(size, useWindowDimensions().width);
  const data = useWidgetData();
  const now = useNow();

  return (
    <View style={[styles.wallpaper, { backgroundColor: colors.sky }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d="M0 46C22 24 40 58 62 44S88 22 100 30V100H0Z" fill={colors.farHill} />
          <Path d="M0 72C18 66 30 96 56 95S86 72 100 66V100H0Z" fill={colors.nearHill} />
        </Svg>
      </View>
      {data ? (
        <View style={styles.grid}>
          <WidgetPreview layout={buildAirWidgetLayout(data, now)} frame={frame} />
          <WidgetPreview layout={buildPollenWidgetLayout(data, now)} frame={frame} />
        </View>
      ) : (
        <LoadingView>
          <View style={styles.grid}>
            <SkeletonBox {...frame} borderRadius={cornerRadius.hero} />
            <SkeletonBox {...frame} borderRadius={cornerRadius.hero} />
          </View>
        </LoadingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    paddingVertical: spacing.xl,
    borderRadius: cornerRadius.hero,
    overflow: 'hidden',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: GRID_SPACING },
});

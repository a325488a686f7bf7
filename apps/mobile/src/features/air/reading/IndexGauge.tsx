import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme/theme';

import { BANDS, getBandTone, getMeterTone } from '../bands';
import type { CurrentReading } from './current-reading';

const SIZE = 112;
/** The arc is open at the bottom, so the gauge is lower than it is wide. */
const HEIGHT = 102;
const RADIUS = 48;
const SWEEP_DEGREES = 282;
const GAP_DEGREES = 17;
const STROKE_WIDTH = 7;
const ACTIVE_STROKE_WIDTH = 14;
const OUTLINE_WIDTH = 1;

/** Returns the SVG coordinates at `degrees` clockwise from the top of the arc. */
function formatArcPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${SIZE / 2 + RADIUS * Math.sin(radians)} ${SIZE / 2 - RADIUS * Math.cos(radians)}`;
}

function createSegmentPath(index: number): string {
  const segmentDegrees = SWEEP_DEGREES / BANDS.length;
  const startDegrees = index * segmentDegrees + (GAP_DEGREES - SWEEP_DEGREES) / 2;
  const endDegrees = startDegrees + segmentDegrees - GAP_DEGREES;
  return `M${formatArcPoint(startDegrees)}A${RADIUS} ${RADIUS} 0 0 1 ${formatArcPoint(endDegrees)}`;
}

export function IndexGauge({ reading, isStale }: CurrentReading): ReactElement {
  const { t } = useTranslation('air');
  const palette = usePalette();
  const activeTone = getMeterTone(palette, reading.band, isStale);
  return (
    <View
      accessible
      role="img"
      aria-label={t('indexValue', { eaqi: reading.eaqi })}
      style={styles.gauge}
    >
      <Svg width={SIZE} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {BANDS.map((band, index) => {
          const isActive = band === reading.band;
          const { fill, outline } = isActive ? activeTone : getBandTone(palette, band, isStale);
          const strokeWidth = isActive ? ACTIVE_STROKE_WIDTH : STROKE_WIDTH;
          const path = createSegmentPath(index);
          return (
            <G key={band} fill="none" strokeLinecap="round" opacity={isActive ? 1 : 0.7}>
              <Path d={path} stroke={outline} strokeWidth={strokeWidth} />
              <Path d={path} stroke={fill} strokeWidth={strokeWidth - 2 * OUTLINE_WIDTH} />
            </G>
          );
        })}
      </Svg>
      <AppText
        variant="hero"
        color={activeTone.onTint}
        allowFontScaling={false}
        style={styles.digit}
      >
        {reading.eaqi}
      </AppText>
      <AppText variant="caption" weight="medium" color={activeTone.onTint} allowFontScaling={false}>
        {t('indexMaximum')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: HEIGHT, alignItems: 'center', paddingTop: SIZE * 0.27 },
  digit: { fontSize: SIZE * 0.4, lineHeight: SIZE * 0.45 },
});

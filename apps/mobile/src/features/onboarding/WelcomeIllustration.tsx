import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/theme';
import { cornerRadius } from '@/theme/tokens';

const ILLUSTRATION_COLORS = {
  light: { sun: '#F8DFA5', farHill: '#B7CFC2', middleHill: '#5B8C79', nearHill: '#3D6B5C' },
  dark: { sun: '#E9CF94', farHill: '#2F4A3F', middleHill: '#3D6B5C', nearHill: '#5B8C79' },
};

const POLLEN_GRAINS = [
  { cx: 196, cy: 26, r: 3 },
  { cx: 312, cy: 22, r: 3 },
  { cx: 292, cy: 120, r: 5 },
  { cx: 226, cy: 132, r: 4 },
  { cx: 262, cy: 142, r: 3 },
];

/** Fills the free height: the hills stretch, and the sun and wind keep their proportions. */
export function WelcomeIllustration(): ReactElement {
  const { palette, dark } = useAppTheme();
  const colors = ILLUSTRATION_COLORS[dark ? 'dark' : 'light'];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.tonal }]}>
      <View style={styles.sky}>
        <Svg width="100%" height="100%" viewBox="0 0 350 150">
          <Circle cx={250} cy={64} r={44} fill={colors.sun} />
          <G fill="none" stroke={palette.primary} strokeWidth={7} strokeLinecap="round">
            <Path d="M52 64H144A20 20 0 1 0 125 38" />
            <Path d="M34 90H194A18 18 0 1 1 177 114" />
            <Path d="M70 116H122" />
          </G>
          {POLLEN_GRAINS.map((grain) => (
            <Circle key={grain.cx} {...grain} fill={palette.pollen.moderate.fill} />
          ))}
        </Svg>
      </View>
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 350 190" preserveAspectRatio="none">
          <Path d="M0 56C56-12 112-12 168 30S280 50 350 10V190H0Z" fill={colors.farHill} />
          <Path d="M0 110C70 66 130 74 190 98S290 112 350 80V190H0Z" fill={colors.middleHill} />
          <Path d="M0 150C80 134 140 150 210 154S310 150 350 142V190H0Z" fill={colors.nearHill} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 150, borderRadius: cornerRadius.hero, overflow: 'hidden' },
  sky: { position: 'absolute', top: '9%', left: 0, right: 0, height: '44%' },
  hills: { position: 'absolute', bottom: -1, left: 0, right: 0, height: '48%' },
});

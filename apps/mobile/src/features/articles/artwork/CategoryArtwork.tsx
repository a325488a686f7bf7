import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ArticleCategory } from '@/api/generated';
import { useAppTheme } from '@/theme/theme';

import { ARTWORK_COLORS } from './artwork-colors';
import { AirMotif, AllergiesMotif, PollenMotif, TipsMotif } from './motifs';

const MOTIFS = { air: AirMotif, pollen: PollenMotif, allergies: AllergiesMotif, tips: TipsMotif };

interface CategoryArtworkProps {
  category: ArticleCategory;
  /** Another `aspectRatio` crops the drawing around its motif. */
  style?: StyleProp<ViewStyle>;
}

export function CategoryArtwork({ category, style }: CategoryArtworkProps): ReactElement {
  const colors = ARTWORK_COLORS[useAppTheme().dark ? 'dark' : 'light'][category];
  const Motif = MOTIFS[category];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.sky }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
        <G fill={colors.hill}>
          <Path d="M0 112C40 84 80 86 130 108S250 132 360 88V160H0Z" opacity={0.45} />
          <Path d="M0 140C70 120 130 130 190 140S300 142 360 124V160H0Z" />
        </G>
        <G fill="none" strokeWidth={5} strokeLinecap="round">
          <Motif {...colors} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 360 / 160, overflow: 'hidden' },
});

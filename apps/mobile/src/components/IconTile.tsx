import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  color?: string;
  backgroundColor?: string;
}

export function IconTile({ name, size = 36, color, backgroundColor }: IconTileProps): ReactElement {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: backgroundColor ?? palette.tonal }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

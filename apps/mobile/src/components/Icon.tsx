import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette.primary} aria-hidden />;
}

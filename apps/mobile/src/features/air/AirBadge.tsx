import type { ReactElement } from 'react';

import type { AirReading } from '@/api/generated';
import { DigitBadge } from '@/components/DigitBadge';
import { usePalette } from '@/theme/theme';

interface AirBadgeProps {
  /** Undefined draws a grey dash, for a missing or stale reading. */
  index: Pick<AirReading, 'eaqi' | 'band'> | undefined;
  size?: number;
}

export function AirBadge({ index, size }: AirBadgeProps): ReactElement {
  const palette = usePalette();
  if (!index) return <DigitBadge text="–" colors={palette.neutral} size={size} />;
  return <DigitBadge text={String(index.eaqi)} colors={palette.air[index.band]} size={size} />;
}

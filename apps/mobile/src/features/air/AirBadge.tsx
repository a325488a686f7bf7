import type { ReactElement } from 'react';

import type { AirReading } from '@/api/generated';
import { DigitBadge } from '@/components/DigitBadge';
import { usePalette } from '@/theme/theme';

interface AirBadgeProps {
  index: Pick<AirReading, 'eaqi' | 'band'>;
  size?: number;
}

export function AirBadge({ index, size }: AirBadgeProps): ReactElement {
  const palette = usePalette();
  return <DigitBadge text={String(index.eaqi)} colors={palette.air[index.band]} size={size} />;
}

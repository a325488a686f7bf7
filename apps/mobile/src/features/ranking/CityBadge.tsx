import type { ReactElement } from 'react';

import { AirBadge } from '@/features/air/AirBadge';
import { ReadingBadge } from '@/features/air/reading/ReadingBadge';

import type { CityReading } from './monitored-cities';

interface CityBadgeProps {
  cityReading: CityReading;
  size: number;
}

export function CityBadge({ cityReading, size }: CityBadgeProps): ReactElement {
  if (cityReading.status === 'missing') return <AirBadge index={undefined} size={size} />;
  const { reading, status } = cityReading;
  return <ReadingBadge reading={reading} isStale={status === 'stale'} size={size} />;
}

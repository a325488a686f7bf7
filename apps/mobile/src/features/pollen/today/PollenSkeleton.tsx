import type { ReactElement } from 'react';

import { LoadingView, SkeletonBox, SkeletonRows } from '@/components/LoadingView';
import { cornerRadius, MIN_TOUCH_SIZE } from '@/theme/tokens';

export function PollenSkeleton(): ReactElement {
  return (
    <LoadingView>
      <SkeletonBox height={156} borderRadius={cornerRadius.hero} />
      <SkeletonBox height={MIN_TOUCH_SIZE} borderRadius={cornerRadius.button} />
      <SkeletonBox height={14} width="30%" />
      <SkeletonRows rowCount={2} />
      <SkeletonBox height={14} width="30%" />
      <SkeletonRows rowCount={4} />
    </LoadingView>
  );
}

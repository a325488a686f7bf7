import type { ReactElement } from 'react';

import { LoadingView, SkeletonBox, SkeletonRows } from '@/components/LoadingView';
import { cornerRadius, MIN_TOUCH_SIZE } from '@/theme/tokens';

export function FilteredListSkeleton(): ReactElement {
  return (
    <LoadingView>
      <SkeletonBox height={MIN_TOUCH_SIZE} borderRadius={cornerRadius.button} />
      <SkeletonRows rowCount={7} />
    </LoadingView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DigitBadge } from '@/components/DigitBadge';
import { usePalette } from '@/theme/theme';

import { getBandTone } from '../bands';
import type { CurrentReading } from '../city-air';

interface ReadingBadgeProps extends CurrentReading {
  size: number;
}

/** For a reading whose time is shown beside it: a stale one turns grey but keeps its digit. */
export function ReadingBadge({ reading, isStale, size }: ReadingBadgeProps): ReactElement {
  const { t } = useTranslation('air');
  const tone = getBandTone(usePalette(), reading.band, isStale);
  return (
    <View accessible role="img" aria-label={t('indexValue', { eaqi: reading.eaqi })}>
      <DigitBadge text={String(reading.eaqi)} colors={tone} size={size} />
    </View>
  );
}

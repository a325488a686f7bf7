import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DigitBadge } from '@/components/DigitBadge';
import { usePalette } from '@/theme/theme';

import { getBandTone } from '../bands';
import type { CurrentReading } from './current-reading';

interface ReadingBadgeProps {
  /** Undefined draws a grey dash. */
  current: CurrentReading | undefined;
  size: number;
}

/** For a reading whose time is shown beside it: a stale one turns grey but keeps its digit. */
export function ReadingBadge({ current, size }: ReadingBadgeProps): ReactElement {
  const { t } = useTranslation('air');
  const tone = getBandTone(usePalette(), current?.reading.band, current?.isStale);
  if (!current) return <DigitBadge text="–" colors={tone} size={size} />;

  const { eaqi } = current.reading;
  return (
    <View accessible role="img" aria-label={t('indexValue', { eaqi })}>
      <DigitBadge text={String(eaqi)} colors={tone} size={size} />
    </View>
  );
}

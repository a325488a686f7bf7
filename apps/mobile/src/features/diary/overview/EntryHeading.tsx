import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DigitBadge } from '@/components/DigitBadge';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { Score } from '../diary-entry';

interface EntryHeadingProps {
  score: Score;
  dateLabel: string;
  large?: boolean;
  trailing: ReactNode;
}

export function EntryHeading({
  score,
  dateLabel,
  large,
  trailing,
}: EntryHeadingProps): ReactElement {
  const { t } = useTranslation('diary');
  const palette = usePalette();
  return (
    <View style={styles.heading}>
      <DigitBadge text={String(score)} colors={palette.diary[score]} size={large ? 48 : 40} />
      <View style={styles.text}>
        <AppText variant="small" secondary>
          {dateLabel}
        </AppText>
        <AppText variant={large ? 'subheader' : 'label'}>{t(`score.${score}`)}</AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

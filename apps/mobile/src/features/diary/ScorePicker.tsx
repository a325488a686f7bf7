import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DigitBadge } from '@/components/DigitBadge';
import { PressableView } from '@/components/PressableView';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { SCORES, type Score } from './diary-entry';
import { SelectionRing, useBadgeSize } from './SelectionRing';

interface ScorePickerProps {
  value: Score | undefined;
  onChange: (score: Score) => void;
}

export function ScorePicker({ value, onChange }: ScorePickerProps): ReactElement {
  const { t } = useTranslation('diary');
  const palette = usePalette();
  const badgeSize = useBadgeSize(SCORES.length);
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('scale.label')} style={styles.options}>
        {SCORES.map((score) => (
          <PressableView
            key={score}
            role="radio"
            aria-label={`${score}, ${t(`score.${score}`)}`}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={styles.option}
          >
            <SelectionRing color={score === value ? palette.text : undefined}>
              <DigitBadge text={String(score)} colors={palette.diary[score]} size={badgeSize} />
            </SelectionRing>
          </PressableView>
        ))}
      </View>
      <View aria-hidden style={styles.scaleEnds}>
        <AppText variant="caption" secondary>
          {t('scale.min')}
        </AppText>
        <AppText variant="caption" secondary>
          {t('scale.max')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  options: { flexDirection: 'row', marginHorizontal: -spacing.sm - 1 },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scaleEnds: { flexDirection: 'row', justifyContent: 'space-between' },
});

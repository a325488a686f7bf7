import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PollutantCode, PollutantReading } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { LevelMeter } from '@/components/LevelMeter';
import { PressableView } from '@/components/PressableView';
import { joinPhrases } from '@/i18n/phrases';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { useAirText } from '../air-text';
import { BANDS, getMeterTone, getEaqi } from '../bands';
import {
  CONCENTRATION_UNIT,
  isParticulate,
  POLLUTANT_MESSAGE_KEYS,
  POLLUTANT_SYMBOLS,
} from '../pollutants';
import { ValueWithUnit } from '../ValueWithUnit';

interface PollutantRowProps {
  code: PollutantCode;
  pollutant: PollutantReading | undefined;
  isStale: boolean;
  onPress: () => void;
}

export function PollutantRow({
  code,
  pollutant,
  isStale,
  onPress,
}: PollutantRowProps): ReactElement {
  const { t, formatNumber, formatConcentration } = useAirText();
  const isCompact = useIsCompact();
  const tone = getMeterTone(usePalette(), pollutant?.band, isStale);
  const name = t(`${POLLUTANT_MESSAGE_KEYS[code]}.name`);
  const bandLabel = pollutant ? t(`common:band.${pollutant.band}`) : t('pollutants.noReading');
  const concentration = pollutant && formatConcentration(pollutant.value);
  return (
    <PressableView
      aria-label={joinPhrases([POLLUTANT_SYMBOLS[code], name, concentration, bandLabel], ', ')}
      onPress={onPress}
      style={[styles.row, !isCompact && styles.columns]}
    >
      <View style={!isCompact && styles.flexible}>
        <View style={styles.columns}>
          <AppText variant="label" style={styles.flexible}>
            {POLLUTANT_SYMBOLS[code]}
          </AppText>
          <ValueWithUnit
            variant="subheader"
            valueText={pollutant && formatNumber(pollutant.value)}
            unit={CONCENTRATION_UNIT}
          />
        </View>
        <AppText variant="caption" secondary>
          {isParticulate(code) ? t('pollutants.meanName', { name }) : name}
        </AppText>
      </View>
      <View style={isCompact ? styles.columns : styles.bandColumn}>
        <View style={isCompact && styles.meter}>
          <LevelMeter
            level={pollutant ? getEaqi(pollutant.band) : 0}
            maxLevel={BANDS.length}
            tone={tone}
          />
        </View>
        <AppText variant="caption" secondary style={styles.bandLabel}>
          {bandLabel}
        </AppText>
      </View>
    </PressableView>
  );
}

const METER_WIDTH = 88;

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  bandColumn: {
    width: '30%',
    minWidth: METER_WIDTH,
    alignSelf: 'flex-end',
    gap: spacing.sm,
    marginLeft: spacing.md,
  },
  meter: { width: METER_WIDTH },
  bandLabel: { flexShrink: 1 },
});

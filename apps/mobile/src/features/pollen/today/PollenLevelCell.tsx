import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PollenLevel } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { LevelMeter } from '@/components/LevelMeter';
import { usePalette } from '@/theme/theme';

import { getPollenLevelName, MAX_POLLEN_LEVEL } from '../pollen-level';
import type { PollenColumn } from './pollen-table';

/** Three columns of the longest level name fit a 320-point screen up to this scale. */
export const MAX_COLUMN_FONT_SCALE = 1.35;

interface PollenLevelCellProps {
  level: PollenLevel | undefined;
  column: PollenColumn;
  isStale: boolean;
}

export function PollenLevelCell({ level, column, isStale }: PollenLevelCellProps): ReactElement {
  const { t } = useTranslation(['pollen', 'common']);
  const palette = usePalette();
  if (!level) return <AppText secondary>—</AppText>;

  const levelName = getPollenLevelName(level.level);
  const staleTone = {
    ...palette.neutral,
    fill: palette.controlBorder,
    outline: palette.controlBorder,
  };
  const differsFromColumn = !level.measured && column.source === 'measured';
  return (
    <>
      <View style={styles.meter}>
        <LevelMeter
          level={level.level}
          maxLevel={MAX_POLLEN_LEVEL}
          tone={isStale ? staleTone : palette.pollen[levelName]}
          outlined={!level.measured}
        />
      </View>
      <AppText
        variant="caption"
        weight={level.measured ? 'medium' : 'regular'}
        secondary={!level.measured || isStale}
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      >
        {t(`common:pollenLevel.${levelName}`)}
        {differsFromColumn && `\n${t('source.forecast')}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { width: '86%', maxWidth: 72 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Band } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { usePalette } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { AirBadge } from './AirBadge';
import { BANDS, getEaqi } from './bands';

interface BandScaleProps {
  describeBand: (band: Band) => string;
  highlightedBand?: Band;
}

/** The six bands as rows, best first. */
export function BandScale({ describeBand, highlightedBand }: BandScaleProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useIsCompact();
  return (
    <View style={styles.scale}>
      {BANDS.map((band) => {
        const tone = band === highlightedBand ? palette.air[band] : undefined;
        return (
          <View key={band} accessible style={[styles.row, { backgroundColor: tone?.tint }]}>
            <AirBadge index={{ eaqi: getEaqi(band), band }} size={26} />
            <View style={[styles.text, !isCompact && styles.textColumns]}>
              <AppText weight={tone ? 'bold' : 'medium'} color={tone?.onTint}>
                {t(`band.${band}`)}
              </AppText>
              <AppText variant="small" weight={tone && 'semibold'} secondary color={tone?.onTint}>
                {describeBand(band)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { marginHorizontal: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: cornerRadius.button,
  },
  text: { flex: 1 },
  textColumns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

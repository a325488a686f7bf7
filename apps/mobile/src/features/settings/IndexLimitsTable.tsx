import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Band, PollutantScale } from '@/api/generated';
import { zBand } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { pollutantScalesQuery } from '@/features/air/air-queries';
import { AirBadge } from '@/features/air/AirBadge';
import { POLLUTANT_SYMBOLS } from '@/features/air/pollutants';
import { usePalette } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const BADGE_SIZE = 26;
/** Five columns fit a 320-point screen up to this font scale. */
const MAX_CELL_FONT_SCALE = 1.15;

function LimitCell({ text, isHeader = false }: { text: string; isHeader?: boolean }): ReactElement {
  return (
    <AppText
      variant={isHeader ? 'caption' : 'small'}
      weight={isHeader ? 'semibold' : 'regular'}
      tabular={!isHeader}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </AppText>
  );
}

interface BandRowProps {
  band: Band;
  bandIndex: number;
  scales: readonly PollutantScale[];
}

function BandRow({ band, bandIndex, scales }: BandRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const palette = usePalette();
  const cells = scales.map(({ code, upperLimits }) => {
    const isUnbounded = bandIndex === upperLimits.length;
    const limit = upperLimits.at(isUnbounded ? -1 : bandIndex);
    const pollutant = POLLUTANT_SYMBOLS[code];
    return isUnbounded
      ? { code, text: `>${limit}`, label: t('sources.index.above', { pollutant, limit }) }
      : { code, text: `${limit}`, label: t('sources.index.upTo', { pollutant, limit }) };
  });
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`common:band.${band}`)}: ${cells.map(({ label }) => label).join(', ')}`}
      style={[styles.row, { borderColor: palette.divider }]}
    >
      <AirBadge index={{ band, eaqi: bandIndex + 1 }} size={BADGE_SIZE} />
      {cells.map(({ code, text }) => (
        <LimitCell key={code} text={text} />
      ))}
    </View>
  );
}

/** The server's band limits. Renders nothing until they have loaded once. */
export function IndexLimitsTable(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { data: scales = [] } = useQuery(pollutantScalesQuery);
  if (scales.length === 0) return null;
  return (
    <View>
      <AppText variant="small" secondary>
        {t('sources.index.tableCaption')}
      </AppText>
      <View aria-hidden style={styles.header}>
        {scales.map(({ code }) => (
          <LimitCell key={code} text={POLLUTANT_SYMBOLS[code]} isHeader />
        ))}
      </View>
      {zBand.options.map((band, bandIndex) => (
        <BandRow key={band} band={band} bandIndex={bandIndex} scales={scales} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: BADGE_SIZE, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, borderTopWidth: 1 },
  cell: { flex: 1, textAlign: 'right' },
});

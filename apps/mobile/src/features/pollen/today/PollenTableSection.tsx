import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Climate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { SectionTitle } from '@/components/Section';
import { useFormatter } from '@/i18n/formatter';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { getPollenLevelName } from '../pollen-level';
import { formatMonthRanges, getSeason } from '../season-months';
import type { PollenColumn, PollenRow } from './pollen-table';
import { MAX_COLUMN_FONT_SCALE, PollenLevelCell } from './PollenLevelCell';

interface TableProps {
  columns: readonly PollenColumn[];
  climate: Climate | undefined;
  today: string;
  isStale: boolean;
}

interface PollenTableSectionProps extends TableProps {
  title: string;
  rows: readonly PollenRow[];
}

export function PollenTableSection({
  title,
  rows,
  ...tableProps
}: PollenTableSectionProps): ReactElement | null {
  const isCompact = useIsCompact();
  const layout = isCompact ? compactLayout : regularLayout;
  if (rows.length === 0) return null;

  const hasLevels = rows.some((row) => row.levels.some(Boolean));
  return (
    <View style={styles.section}>
      <View style={[layout.row, styles.header]}>
        <View style={layout.name}>
          <SectionTitle title={title} style={styles.title} />
        </View>
        {hasLevels && (
          <View aria-hidden style={[styles.columns, layout.columns]}>
            {tableProps.columns.map((column) => (
              <ColumnHeader key={column.date} column={column} today={tableProps.today} />
            ))}
          </View>
        )}
      </View>
      <ListCard>
        {rows.map((row) => (
          <TableRow key={row.allergen.id} row={row} {...tableProps} />
        ))}
      </ListCard>
    </View>
  );
}

function ColumnHeader({ column, today }: { column: PollenColumn; today: string }): ReactElement {
  const { t } = useTranslation(['pollen', 'common']);
  const { formatDate } = useFormatter();
  const dateText = formatDate(column.date, column.date < today ? 'short' : 'weekdayShort');
  return (
    <View style={styles.column}>
      <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {column.date === today ? t('common:day.today') : dateText}
      </AppText>
      <AppText variant="caption" secondary maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {t(`source.${column.source}`)}
      </AppText>
    </View>
  );
}

function TableRow({
  row: { allergen, levels },
  columns,
  climate,
  today,
  isStale,
}: TableProps & { row: PollenRow }): ReactElement {
  const { t } = useTranslation(['pollen', 'common']);
  const { formatDate, formatMonth } = useFormatter();
  const layout = useIsCompact() ? compactLayout : regularLayout;

  const isReported = levels.some(Boolean);
  const months = formatMonthRanges(getSeason(allergen, climate).seasonMonths, formatMonth);
  const seasonText = months ? t('usualSeason', { months }) : t('rareInRegion');

  function describeColumn({ date }: PollenColumn, index: number): string {
    const level = levels[index];
    const day = date === today ? t('common:day.today') : formatDate(date, 'withWeekday');
    if (!level) return `${day}: ${t('notReported')}`;
    const levelText = t(`common:pollenLevel.${getPollenLevelName(level.level)}`);
    return `${day}: ${levelText}, ${t(level.measured ? 'source.measured' : 'source.forecast')}`;
  }

  const details = isReported ? columns.map(describeColumn) : [t('notReported'), seasonText];
  return (
    <View
      accessible
      role="group"
      aria-label={[allergen.name, ...details].join('. ')}
      testID="pollen-row"
      style={[layout.row, styles.row]}
    >
      <View style={layout.name}>
        <AppText variant="label" style={styles.allergenName}>
          {allergen.name}
        </AppText>
        <AppText variant="caption" secondary>
          {allergen.latinName}
        </AppText>
      </View>
      {isReported ? (
        <View style={[styles.columns, layout.columns]}>
          {columns.map((column, index) => (
            <View key={column.date} style={[styles.column, styles.cell]}>
              <PollenLevelCell level={levels[index]} column={column} isStale={isStale} />
            </View>
          ))}
        </View>
      ) : (
        <View style={layout.columns}>
          <AppText variant="small" weight="medium">
            {t('notReported')}
          </AppText>
          <AppText variant="caption" secondary>
            {seasonText}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The padding and border of a card, which align the column headers with its cells. */
const CARD_INSET = spacing.lg + 1;

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { paddingHorizontal: CARD_INSET },
  title: { marginLeft: -CARD_INSET },
  row: { paddingVertical: spacing.md },
  columns: { flexDirection: 'row', gap: 6 },
  allergenName: { marginRight: spacing.xs },
  column: { flex: 1 },
  cell: { gap: 6 },
});

const regularLayout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  columns: { width: '64%' },
});

const compactLayout = StyleSheet.create({
  row: { gap: spacing.sm },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  columns: { width: '100%' },
});

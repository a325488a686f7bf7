import type {
  StackNode,
  WidgetLayout,
  WidgetNode,
  WidgetSize,
} from '@/adapters/widgets/widget-layout';
import { getPollenLevelName, MAX_POLLEN_LEVEL } from '@/features/pollen/pollen-level';
import { i18n } from '@/i18n/i18n';
import type { Palette } from '@/theme/palette';

import {
  getPollenWidgetContent,
  POLLEN_SLOT_COUNT,
  type PollenWidgetContent,
  type PollenWidgetRow,
} from './pollen-widget-content';
import type { WidgetData } from './widget-data';
import {
  createColumn,
  createEmptyMessage,
  createLayout,
  createMeter,
  createRoot,
  createRow,
  createText,
  SPACER,
} from './widget-nodes';

const DIMMED_ALPHA_HEX = '99';
const SINGLE_LINE_ROW_HEIGHT = 20;
const TWO_LINE_ROW_HEIGHT = 28;
/** A longer name does not fit on one line beside its level, except in a full-width row. */
const MAX_SHORT_NAME_LENGTH = 10;

interface RowStyle {
  hasMeter: boolean;
  /** Applies to every row, so that all names have one size. */
  hasSmallName: boolean;
  height: number;
}

function hasLongName({ name }: PollenWidgetRow): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}

function buildLevelTag(row: PollenWidgetRow, palette: Palette): WidgetNode {
  if (row.isDimmed) return createText(row.levelLabel, 'caption', palette.textSecondary);
  const { tint, onTint } = palette.pollen[getPollenLevelName(row.level)];
  return createRow({ height: 19, paddingHorizontal: 6, cornerRadius: 7, backgroundColor: tint }, [
    createText(row.levelLabel, 'label', onTint),
  ]);
}

function buildName(row: PollenWidgetRow, style: RowStyle, palette: Palette): WidgetNode {
  const { hasSmallName, height } = style;
  const maxLines = hasSmallName && hasLongName(row) && height === TWO_LINE_ROW_HEIGHT ? 2 : 1;
  return row.isDimmed
    ? createText(row.name, hasSmallName ? 'caption' : 'body', palette.textSecondary, maxLines)
    : createText(row.name, hasSmallName ? 'label' : 'emphasis', palette.text, maxLines);
}

function buildRow(row: PollenWidgetRow, style: RowStyle, palette: Palette): StackNode {
  const { fill } = palette.pollen[getPollenLevelName(row.level)];
  const meterColor = row.isDimmed ? fill + DIMMED_ALPHA_HEX : fill;
  const tag = buildLevelTag(row, palette);
  return createRow({ width: 'fill', height: style.height, gap: 3 }, [
    createColumn({ width: 'fill' }, [buildName(row, style, palette)]),
    style.hasMeter &&
      createRow({ width: 84 }, [createMeter(row.level, MAX_POLLEN_LEVEL, meterColor)]),
    style.hasMeter ? createRow({ width: 70 }, [SPACER, tag]) : tag,
  ]);
}

/** Rows beyond POLLEN_SLOT_COUNT form a second column, which takes the space of the meters. */
function buildTable(
  { rows, note }: PollenWidgetContent,
  size: WidgetSize,
  palette: Palette,
): StackNode {
  const columns = [rows.slice(0, POLLEN_SLOT_COUNT), rows.slice(POLLEN_SLOT_COUNT)].filter(
    (columnRows) => columnRows.length > 0,
  );
  const hasMeter = size === 'medium' && columns.length === 1;
  const style: RowStyle = {
    hasMeter,
    hasSmallName: !hasMeter && rows.some(hasLongName),
    height: note === undefined ? TWO_LINE_ROW_HEIGHT : SINGLE_LINE_ROW_HEIGHT,
  };
  const height = style.height * Math.min(rows.length, POLLEN_SLOT_COUNT);
  const buildColumn = (columnRows: PollenWidgetRow[]): StackNode =>
    createColumn({ width: 'fill', height }, [
      ...columnRows.map((row) => buildRow(row, style, palette)),
      SPACER,
    ]);
  return createRow({ width: 'fill', gap: 16 }, columns.map(buildColumn));
}

function buildRoot(content: PollenWidgetContent, size: WidgetSize, palette: Palette): StackNode {
  const { title, note, warnings, footer } = content;
  const maxRowCount =
    size === 'medium' ? 2 * POLLEN_SLOT_COUNT : POLLEN_SLOT_COUNT - warnings.length;
  const rows = content.rows.slice(0, maxRowCount);
  const hiddenRowCount = content.rows.length - rows.length;
  const hasRows = rows.length > 0;

  return createRoot(palette.card, [
    createText(title, 'title', palette.text),
    hasRows && note !== undefined && createText(note, 'caption', palette.textSecondary, 2),
    SPACER,
    hasRows
      ? buildTable({ ...content, rows }, size, palette)
      : createEmptyMessage('flower-outline', note ?? '', size, palette),
    SPACER,
    ...warnings.map((warning) => createText(warning, 'label', palette.warning.onTint)),
    createRow({ width: 'fill' }, [
      createText(footer, 'caption', palette.textSecondary),
      SPACER,
      hiddenRowCount > 0 && createText(`+${hiddenRowCount}`, 'label', palette.primary),
    ]),
  ]);
}

export function buildPollenWidgetLayout(data: WidgetData, now: number): WidgetLayout {
  const content = getPollenWidgetContent(data, now);
  const { title, note, rows, warnings, footer } = content;
  const t = i18n.getFixedT(data.language, 'widgets');
  const hasFollowedRow = rows.some(({ isDimmed }) => !isDimmed);
  const rowPhrases = rows.map(({ name, levelLabel, isDimmed }) => {
    const phrase = `${name}: ${levelLabel}`;
    return isDimmed && hasFollowedRow ? `${phrase}, ${t('pollen.notFollowed')}` : phrase;
  });
  return createLayout(
    '/pollen',
    [title, note, ...rowPhrases, ...warnings, footer],
    (size, palette) => buildRoot(content, size, palette),
  );
}

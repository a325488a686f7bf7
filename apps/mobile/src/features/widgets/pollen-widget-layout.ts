import type {
  StackNode,
  WidgetLayout,
  WidgetNode,
  WidgetSize,
} from '@/adapters/widgets/widget-layout';
import { getPollenLevelName, MAX_POLLEN_LEVEL } from '@/features/pollen/pollen-level';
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

function buildLevelTag(row: PollenWidgetRow, palette: Palette): WidgetNode {
  if (row.isDimmed) return createText(row.levelLabel, 'caption', palette.textSecondary);
  const { tint, onTint } = palette.pollen[getPollenLevelName(row.level)];
  return createRow({ height: 20, paddingHorizontal: 6, cornerRadius: 7, backgroundColor: tint }, [
    createText(row.levelLabel, 'label', onTint),
  ]);
}

function buildCells(row: PollenWidgetRow, hasMeter: boolean, palette: Palette): WidgetNode[] {
  const name = createColumn({ width: 'fill' }, [
    row.isDimmed
      ? createText(row.name, 'body', palette.textSecondary)
      : createText(row.name, 'emphasis', palette.text),
  ]);
  if (!hasMeter) return [name, buildLevelTag(row, palette)];

  const { fill } = palette.pollen[getPollenLevelName(row.level)];
  const meterColor = row.isDimmed ? fill + DIMMED_ALPHA_HEX : fill;
  return [
    name,
    createRow({ width: 84 }, [createMeter(row.level, MAX_POLLEN_LEVEL, meterColor)]),
    createRow({ width: 70 }, [SPACER, buildLevelTag(row, palette)]),
  ];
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
  const rowHeight = note === undefined ? 25 : 21;
  const buildRow = (row: PollenWidgetRow): StackNode =>
    createRow({ width: 'fill', height: rowHeight, gap: 3 }, buildCells(row, hasMeter, palette));
  const height = rowHeight * Math.min(rows.length, POLLEN_SLOT_COUNT);
  return createRow(
    { width: 'fill', gap: 16 },
    columns.map((columnRows) =>
      createColumn({ width: 'fill', height }, [...columnRows.map(buildRow), SPACER]),
    ),
  );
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
      : createEmptyMessage('flower-outline', note ?? '', palette),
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
  const rowPhrases = rows.map(({ name, levelLabel }) => `${name}: ${levelLabel}`);
  return createLayout(
    '/pollen',
    [title, note, ...rowPhrases, ...warnings, footer],
    (size, palette) => buildRoot(content, size, palette),
  );
}

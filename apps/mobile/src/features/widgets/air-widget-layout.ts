import type { StackNode, WidgetLayout, WidgetSize } from '@/adapters/widgets/widget-layout';
import { BANDS, getBandTone, getEaqi } from '@/features/air/bands';
import { CONCENTRATION_UNIT } from '@/features/air/pollutants';
import { i18n } from '@/i18n/i18n';
import type { Palette, Tone } from '@/theme/palette';

import {
  getAirWidgetContent,
  type AirWidgetContent,
  type AirWidgetReading,
  type AirWidgetSpike,
} from './air-widget-content';
import type { WidgetData } from './widget-data';
import {
  createCircle,
  createColumn,
  createEmptyMessage,
  createLayout,
  createMeter,
  createRoot,
  createRow,
  createText,
  SPACER,
} from './widget-nodes';

function buildBadge(eaqi: number, tone: Tone, diameter: number): StackNode {
  const digit = createText(String(eaqi), 'digit', tone.onFill);
  return createCircle(diameter, tone.outline, createCircle(diameter - 2, tone.fill, digit));
}

/** The band's name moves beside the badge when warnings need the height. */
function buildIndex(content: AirWidgetContent, eaqi: number, tone: Tone): StackNode {
  if (!content.spike && content.warnings.length === 0) {
    return createColumn({ width: 'fill', gap: 3 }, [
      buildBadge(eaqi, tone, 44),
      createText(content.status, 'band', tone.onTint),
    ]);
  }
  return createRow({ width: 'fill', gap: 8 }, [
    buildBadge(eaqi, tone, 40),
    createColumn({ width: 'fill' }, [createText(content.status, 'title', tone.onTint, 2)]),
  ]);
}

function buildSpikeTag({ text, band }: AirWidgetSpike, palette: Palette): StackNode {
  const { fill, onFill } = palette.air[band];
  const shape = { paddingHorizontal: 6, paddingVertical: 2, cornerRadius: 7 };
  return createColumn({ ...shape, width: 'fill', backgroundColor: fill }, [
    createText(text, 'label', onFill, 2),
  ]);
}

function buildSummary(
  content: AirWidgetContent,
  tone: Tone,
  size: WidgetSize,
  palette: Palette,
): StackNode {
  const { title, subtitle, reading, status, spike, warnings, footer } = content;
  return createColumn({ width: 'fill', height: 'fill' }, [
    createText(title, 'title', palette.text),
    subtitle !== undefined && createText(subtitle, 'caption', tone.onTint),
    SPACER,
    reading
      ? buildIndex(content, reading.eaqi, tone)
      : createEmptyMessage('cloud-outline', status, size, palette),
    SPACER,
    spike && buildSpikeTag(spike, palette),
    spike && SPACER,
    ...warnings.map((warning) => createText(warning, 'label', palette.text, 2)),
    createText(footer, 'caption', reading ? palette.text : palette.textSecondary),
  ]);
}

function buildPollutantTable(reading: AirWidgetReading, palette: Palette): StackNode {
  const rows = reading.pollutants.flatMap(({ symbol, valueText, band }) => {
    const color = band && reading.isColored ? palette.air[band].outline : palette.controlBorder;
    return [
      SPACER,
      createRow({ width: 'fill' }, [
        createRow({ width: 38 }, [createText(symbol, 'label', palette.text)]),
        createMeter(band ? getEaqi(band) : 0, BANDS.length, color),
        createRow({ width: 36 }, [SPACER, createText(valueText, 'caption', palette.text)]),
      ]),
    ];
  });
  const card = { paddingHorizontal: 10, paddingVertical: 8, cornerRadius: 12 };
  return createColumn({ ...card, width: 'fill', height: 'fill', backgroundColor: palette.card }, [
    createRow({ width: 'fill' }, [
      SPACER,
      createText(CONCENTRATION_UNIT, 'caption', palette.textSecondary),
    ]),
    ...rows,
  ]);
}

function buildRoot(content: AirWidgetContent, size: WidgetSize, palette: Palette): StackNode {
  const { reading } = content;
  const tone = getBandTone(palette, reading?.band, !reading?.isColored);
  return createRoot(reading ? tone.tint : palette.card, [
    createRow({ width: 'fill', height: 'fill', gap: 8 }, [
      buildSummary(content, tone, size, palette),
      size === 'medium' && reading && buildPollutantTable(reading, palette),
    ]),
  ]);
}

export function buildAirWidgetLayout(data: WidgetData, now: number): WidgetLayout {
  const content = getAirWidgetContent(data, now);
  const { title, subtitle, reading, status, spike, warnings, footer } = content;
  const t = i18n.getFixedT(data.language, 'widgets');
  const indexPhrase = reading && t('air.index', { eaqi: reading.eaqi });
  return createLayout(
    '/',
    [title, subtitle, indexPhrase, status, spike?.text, ...warnings, footer],
    (size, palette) => buildRoot(content, size, palette),
  );
}

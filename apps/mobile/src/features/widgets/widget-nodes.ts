import type {
  IconNode,
  StackNode,
  TextNode,
  ThemedNodes,
  WidgetLayout,
  WidgetNode,
  WidgetSize,
} from '@/adapters/widgets/widget-layout';
import { joinPhrases } from '@/i18n/phrases';
import { darkPalette, lightPalette, type Palette } from '@/theme/palette';

const TEXT_STYLES = {
  digit: { size: 21, weight: 'bold' },
  band: { size: 16, weight: 'bold' },
  title: { size: 13, weight: 'semibold' },
  emphasis: { size: 11.5, weight: 'semibold' },
  body: { size: 11.5, weight: 'regular' },
  label: { size: 10.5, weight: 'semibold' },
  caption: { size: 10.5, weight: 'regular' },
} as const;

/** Translucent, so that it also differs from an active segment on a monochrome home screen. */
const INACTIVE_SEGMENT_COLOR = '#85938D33';

type StackOptions = Partial<Omit<StackNode, 'type' | 'children'>>;
type OptionalNode = WidgetNode | false | undefined;

export const SPACER: WidgetNode = { type: 'spacer' };

export function createText(
  text: string,
  variant: keyof typeof TEXT_STYLES,
  color: string,
  maxLines = 1,
): TextNode {
  return { type: 'text', text, color, maxLines, ...TEXT_STYLES[variant] };
}

export function createRow(options: StackOptions, children: OptionalNode[]): StackNode {
  return {
    type: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    cornerRadius: 0,
    ...options,
    children: children.filter((child) => typeof child === 'object'),
  };
}

export function createColumn(options: StackOptions, children: OptionalNode[]): StackNode {
  return { ...createRow(options, children), type: 'column' };
}

export function createRoot(backgroundColor: string, children: OptionalNode[]): StackNode {
  const frame = { width: 'fill', height: 'fill', cornerRadius: 22 } as const;
  return createColumn(
    { ...frame, paddingHorizontal: 13, paddingVertical: 12, backgroundColor },
    children,
  );
}

/** Returns `maxLevel` segments across the available width, of which `level` have `color`. */
export function createMeter(level: number, maxLevel: number, color: string): StackNode {
  const segments = Array.from({ length: maxLevel }, (_, index) => {
    const backgroundColor = index < level ? color : INACTIVE_SEGMENT_COLOR;
    return createRow({ width: 'fill', height: 6, cornerRadius: 3, backgroundColor }, [SPACER]);
  });
  return createRow({ width: 'fill', gap: 2 }, segments);
}

export function createCircle(
  diameter: number,
  backgroundColor: string,
  child: WidgetNode,
): StackNode {
  const shape = { width: diameter, height: diameter, cornerRadius: diameter / 2 };
  return createRow({ ...shape, centered: true, backgroundColor }, [child]);
}

export function createEmptyMessage(
  iconName: IconNode['name'],
  message: string,
  size: WidgetSize,
  palette: Palette,
): StackNode {
  const icon: IconNode = { type: 'icon', name: iconName, size: 20, color: palette.primary };
  if (size === 'small') {
    return createColumn({ width: 'fill', gap: 4 }, [
      createCircle(34, palette.tonal, icon),
      createText(message, 'body', palette.text, 2),
    ]);
  }
  return createRow({ width: 'fill', gap: 10 }, [
    createCircle(44, palette.tonal, icon),
    createColumn({ width: 'fill' }, [createText(message, 'title', palette.text, 2)]),
  ]);
}

/** Builds each size in both themes. A tap opens `routePath`; a screen reader reads `phrases`. */
export function createLayout(
  routePath: string,
  phrases: (string | undefined)[],
  buildRoot: (size: WidgetSize, palette: Palette) => StackNode,
): WidgetLayout {
  const buildThemes = (size: WidgetSize): ThemedNodes => ({
    light: buildRoot(size, lightPalette),
    dark: buildRoot(size, darkPalette),
  });
  return {
    url: `lahor://${routePath}`,
    accessibilityLabel: joinPhrases(phrases, '. '),
    small: buildThemes('small'),
    medium: buildThemes('medium'),
  };
}

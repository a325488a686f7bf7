/** A length in points, or `fill` for the available space. Omitted, a stack fits its content. */
export type WidgetLength = number | 'fill';

export interface StackNode {
  type: 'row' | 'column';
  children: WidgetNode[];
  width?: WidgetLength;
  height?: WidgetLength;
  gap: number;
  paddingHorizontal: number;
  paddingVertical: number;
  cornerRadius: number;
  backgroundColor?: string;
  /** Centres the children on both axes. Otherwise they start at the left; a row centres vertically. */
  centered?: boolean;
}

export interface TextNode {
  type: 'text';
  text: string;
  size: number;
  color: string;
  weight: 'regular' | 'semibold' | 'bold';
  maxLines: number;
}

export interface IconNode {
  type: 'icon';
  name: 'cloud-outline' | 'flower-outline';
  size: number;
  color: string;
}

/**
 * A platform-neutral view tree, drawn by Android, by iOS and by the in-app preview. It is plain
 * JSON, because iOS stores it for the widget extension. Colours are #RRGGBB or #RRGGBBAA.
 */
export type WidgetNode = StackNode | TextNode | IconNode | { type: 'spacer' };

export type WidgetSize = 'small' | 'medium';

export type ThemedNodes = Record<'light' | 'dark', StackNode>;

export interface WidgetLayout extends Record<WidgetSize, ThemedNodes> {
  /** The deep link that a tap opens. */
  url: string;
  accessibilityLabel: string;
}

export interface WidgetFrame {
  width: number;
  height: number;
}

/** The frames in which the layouts are drawn unscaled. */
export const REFERENCE_FRAMES: Record<WidgetSize, WidgetFrame> = {
  small: { width: 152, height: 148 },
  medium: { width: 312, height: 148 },
};

const MIN_MEDIUM_WIDTH = 240;
const MIN_SCALE = 0.7;
const MAX_SCALE = 1.4;

function scaleLength(length: WidgetLength | undefined, scale: number): WidgetLength | undefined {
  return typeof length === 'number' ? length * scale : length;
}

function scaleStack(stack: StackNode, scale: number): StackNode {
  return {
    ...stack,
    width: scaleLength(stack.width, scale),
    height: scaleLength(stack.height, scale),
    gap: stack.gap * scale,
    paddingHorizontal: stack.paddingHorizontal * scale,
    paddingVertical: stack.paddingVertical * scale,
    cornerRadius: stack.cornerRadius * scale,
    children: stack.children.map((node) => {
      if ('children' in node) return scaleStack(node, scale);
      return 'size' in node ? { ...node, size: node.size * scale } : node;
    }),
  };
}

/** Selects the size for `frame` and scales it to fit, since Android launchers have no fixed sizes. */
export function fitLayout(layout: WidgetLayout, frame: WidgetFrame): ThemedNodes {
  const size = frame.width >= MIN_MEDIUM_WIDTH ? 'medium' : 'small';
  const { width, height } = REFERENCE_FRAMES[size];
  const scale = Math.max(
    MIN_SCALE,
    Math.min(MAX_SCALE, frame.width / width, frame.height / height),
  );
  const { light, dark } = layout[size];
  return { light: scaleStack(light, scale), dark: scaleStack(dark, scale) };
}

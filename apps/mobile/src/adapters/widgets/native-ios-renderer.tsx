import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { StackNode, WidgetLayout, WidgetNode } from './widget-layout';

interface IosWidgetProps {
  /** A serialised `WidgetLayout`. Absent while WidgetKit draws its placeholder. */
  layoutJson?: string;
}

/**
 * The `widget` directive turns this function into source text that runs in the widget extension.
 * It can reference only its parameters and the exports of @expo/ui, so its helpers are nested.
 */
export function renderIosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  // A tinted or clear home screen keeps only each colour's opacity.
  const isMonochrome = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';

  function getStackModifiers(stack: StackNode, isInRow: boolean): ViewModifier[] {
    const alignment = stack.centered ? 'center' : 'leading';
    const modifiers = [
      padding({ horizontal: stack.paddingHorizontal, vertical: stack.paddingVertical }),
    ];
    // One `frame` modifier takes either fixed or flexible lengths.
    if (typeof stack.width === 'number') modifiers.push(frame({ width: stack.width, alignment }));
    if (typeof stack.height === 'number') modifiers.push(frame({ height: stack.height }));
    if (stack.width === 'fill') modifiers.push(frame({ maxWidth: Infinity, alignment }));
    if (stack.height === 'fill') modifiers.push(frame({ maxHeight: Infinity }));
    if (stack.backgroundColor) {
      // An opaque monochrome fill would hide the content on top of it.
      const isTranslucent = isMonochrome && stack.children.some((child) => child.type !== 'spacer');
      const color = isTranslucent ? '#FFFFFF26' : stack.backgroundColor;
      modifiers.push(
        background(color, shapes.roundedRectangle({ cornerRadius: stack.cornerRadius })),
      );
    }
    // Its siblings get their full width first.
    if (isInRow && stack.width === 'fill') modifiers.push(layoutPriority(-1));
    return modifiers;
  }

  function renderNode(node: WidgetNode, key: number, isInRow: boolean): ReactElement {
    if (node.type === 'spacer') return <Spacer key={key} minLength={0} />;
    if (node.type === 'icon') {
      const symbolName = node.name === 'cloud-outline' ? 'cloud' : 'camera.macro';
      return <Image key={key} systemName={symbolName} size={node.size} color={node.color} />;
    }
    if (node.type === 'text') {
      const modifiers = [
        font({ size: node.size, weight: node.weight }),
        foregroundStyle(node.color),
        lineLimit(node.maxLines),
        minimumScaleFactor(0.8),
      ];
      return (
        <Text key={key} modifiers={modifiers}>
          {node.text}
        </Text>
      );
    }
    const children = node.children.map((child, index) =>
      renderNode(child, index, node.type === 'row'),
    );
    return node.type === 'row' ? (
      <HStack key={key} spacing={node.gap} modifiers={getStackModifiers(node, isInRow)}>
        {children}
      </HStack>
    ) : (
      <VStack
        key={key}
        alignment={node.centered ? 'center' : 'leading'}
        spacing={node.gap}
        modifiers={getStackModifiers(node, isInRow)}
      >
        {children}
      </VStack>
    );
  }

  if (!props.layoutJson) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Lahor</Text>
      </VStack>
    );
  }

  const layout = JSON.parse(props.layoutJson) as WidgetLayout;
  const themes = environment.widgetFamily === 'systemSmall' ? layout.small : layout.medium;
  const root = isMonochrome || environment.colorScheme === 'dark' ? themes.dark : themes.light;
  // The system draws, clips and removes the widget's own background.
  const backgroundColor = root.backgroundColor ?? 'clear';
  delete root.backgroundColor;

  const modifiers = [
    // iOS 16 has neither content margins nor container backgrounds.
    environment.widgetContentMargins
      ? containerBackground(backgroundColor, 'widget')
      : background(backgroundColor),
    widgetURL(layout.url),
    accessibilityElement('ignore'),
    accessibilityLabel(layout.accessibilityLabel),
  ];
  return <VStack modifiers={modifiers}>{renderNode(root, 0, false)}</VStack>;
}

import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  IconWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import {
  fitLayout,
  type StackNode,
  type WidgetFrame,
  type WidgetLayout,
  type WidgetLength,
  type WidgetNode,
} from './widget-layout';

const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

/** A LinearLayout child fills the main axis through its weight, with a length of 0. */
function convertLength(
  length: WidgetLength | undefined,
  isMainAxis: boolean,
): FlexWidgetStyle['width'] {
  if (length === 'fill') return isMainAxis ? 0 : 'match_parent';
  return length ?? 'wrap_content';
}

function getStackStyle(stack: StackNode, parent?: StackNode): FlexWidgetStyle {
  const mainAxisLength = parent?.type === 'row' ? stack.width : stack.height;
  return {
    flexDirection: stack.type,
    flex: parent && mainAxisLength === 'fill' ? 1 : 0,
    width: convertLength(stack.width, parent?.type === 'row'),
    height: convertLength(stack.height, parent?.type === 'column'),
    alignItems: stack.centered || stack.type === 'row' ? 'center' : 'flex-start',
    justifyContent: stack.centered ? 'center' : 'flex-start',
    flexGap: stack.gap,
    paddingHorizontal: stack.paddingHorizontal,
    paddingVertical: stack.paddingVertical,
    borderRadius: stack.cornerRadius,
    backgroundColor: stack.backgroundColor as HexColor | undefined,
  };
}

function renderNode(node: WidgetNode, key: number, parent: StackNode): ReactElement {
  switch (node.type) {
    case 'spacer':
      return <FlexWidget key={key} style={{ flex: 1 }} />;
    case 'icon':
      return (
        <IconWidget
          key={key}
          font="Ionicons"
          icon={String.fromCodePoint(glyphMap[node.name])}
          size={Math.round(node.size)}
          style={{ color: node.color as HexColor }}
        />
      );
    case 'text':
      return (
        <TextWidget
          key={key}
          text={node.text}
          maxLines={node.maxLines}
          truncate="END"
          // The widget is a bitmap of fixed size; its text grows when the user enlarges it.
          allowFontScaling={false}
          style={{
            fontSize: node.size,
            fontWeight: FONT_WEIGHTS[node.weight],
            color: node.color as HexColor,
          }}
        />
      );
    default:
      return (
        <FlexWidget key={key} style={getStackStyle(node, parent)}>
          {renderChildren(node)}
        </FlexWidget>
      );
  }
}

function renderChildren(stack: StackNode): ReactElement[] {
  return stack.children.map((child, index) => renderNode(child, index, stack));
}

/** Returns both themes, between which Android switches without running the app. */
export function renderAndroidWidget(
  layout: WidgetLayout,
  frame: WidgetFrame,
): WidgetRepresentation {
  const renderRoot = (root: StackNode): ReactElement => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: layout.url }}
      accessibilityLabel={layout.accessibilityLabel}
      style={getStackStyle(root)}
    >
      {renderChildren(root)}
    </FlexWidget>
  );
  const { light, dark } = fitLayout(layout, frame);
  return { light: renderRoot(light), dark: renderRoot(dark) };
}

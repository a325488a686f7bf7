import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  fitLayout,
  type StackNode,
  type WidgetFrame,
  type WidgetLayout,
  type WidgetNode,
} from '@/adapters/widgets/widget-layout';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAppTheme } from '@/theme/theme';

/** Android's line height, which is the taller of the two platforms. */
const LINE_HEIGHT_RATIO = 1.33;

function getStackStyle(stack: StackNode, parent?: StackNode): ViewStyle {
  const [mainLength, crossLength] =
    parent?.type === 'row' ? [stack.width, stack.height] : [stack.height, stack.width];
  return {
    flexDirection: stack.type,
    flex: mainLength === 'fill' ? 1 : undefined,
    alignSelf: crossLength === 'fill' ? 'stretch' : undefined,
    width: stack.width === 'fill' ? undefined : stack.width,
    height: stack.height === 'fill' ? undefined : stack.height,
    alignItems: stack.centered || stack.type === 'row' ? 'center' : 'flex-start',
    justifyContent: stack.centered ? 'center' : 'flex-start',
    gap: stack.gap,
    paddingHorizontal: stack.paddingHorizontal,
    paddingVertical: stack.paddingVertical,
    borderRadius: stack.cornerRadius,
    backgroundColor: stack.backgroundColor,
  };
}

function PreviewNode({ node, parent }: { node: WidgetNode; parent?: StackNode }): ReactElement {
  switch (node.type) {
    case 'spacer':
      return <View style={styles.spacer} />;
    case 'icon':
      return <Icon name={node.name} size={node.size} color={node.color} />;
    case 'text':
      return (
        <AppText
          weight={node.weight}
          color={node.color}
          numberOfLines={node.maxLines}
          allowFontScaling={false}
          style={[styles.text, { fontSize: node.size, lineHeight: node.size * LINE_HEIGHT_RATIO }]}
        >
          {node.text}
        </AppText>
      );
    default:
      return (
        <View style={getStackStyle(node, parent)}>
          {node.children.map((child, index) => (
            <PreviewNode key={index} node={child} parent={node} />
          ))}
        </View>
      );
  }
}

interface WidgetPreviewProps {
  layout: WidgetLayout;
  frame: WidgetFrame;
}

/** Draws the layout that the home screen receives. */
export function WidgetPreview({ layout, frame }: WidgetPreviewProps): ReactElement {
  const theme = useAppTheme();
  const { light, dark } = fitLayout(layout, frame);
  return (
    <View accessible role="img" aria-label={layout.accessibilityLabel} style={frame}>
      <PreviewNode node={theme.dark ? dark : light} />
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
  text: { maxWidth: '100%' },
});

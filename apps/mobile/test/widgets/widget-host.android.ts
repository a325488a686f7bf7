/** Replaces the native module, which receives the output of the library's `buildWidgetTree`. */
import { AppRegistry, NativeModules } from 'react-native';

const FRAMES = {
  small: { widgetId: 1, width: 160, height: 190 },
  medium: { widgetId: 2, width: 340, height: 190 },
};

const drawnTrees = new Map();
let headlessTask;

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) =>
    Object.values(FRAMES).map((frame) => ({ ...frame, widgetName })),
  drawWidgetById: (trees, widgetName, widgetId) => drawnTrees.set(widgetName + widgetId, trees),
  requestPinWidget: async (widgetName) => widgetName === 'AirWidget',
};

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, getTask) => {
  headlessTask = getTask();
});

beforeEach(() => drawnTrees.clear());

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];

/** Returns what the home screen shows. */
export function readWidget(name, { size = 'small', colorScheme = 'light' } = {}) {
  const root = drawnTrees.get(name + FRAMES[size].widgetId)[colorScheme];
  const textNodes = listNodes(root).filter(({ type }) => type === 'TextWidget');
  return {
    texts: textNodes.map(({ props }) => props.text),
    textColors: Object.fromEntries(textNodes.map(({ props }) => [props.text, props.color])),
    backgroundColor: root.props.backgroundColor,
    url: root.props.clickAction === 'OPEN_URI' && root.props.clickActionData.uri,
    accessibilityLabel: root.props.accessibilityLabel,
  };
}

export function runBackgroundTask() {
  return headlessTask({ widgetAction: 'WIDGET_UPDATE', widgetName: 'AirWidget', ...FRAMES.small });
}

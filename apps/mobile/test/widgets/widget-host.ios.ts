/** Runs the serialised layout function in the JavaScript runtime of the widget extension. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const mockWidgets = new Map();
const mockTasks = { definitions: new Map(), registeredName: undefined };

jest.mock('expo-widgets', () => ({
  createWidget: (name, layoutSource) => {
    mockWidgets.set(name, { layoutSource, entries: [] });
    return { updateTimeline: (entries) => mockWidgets.set(name, { layoutSource, entries }) };
  },
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockTasks.definitions.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name) => {
    mockTasks.registeredName = name;
  },
}));

const runtime = vm.createContext();

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lahor-widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const scriptPath = path.join(
    require.resolve('expo-widgets/package.json'),
    '../scripts/build-bundle.mjs',
  );
  execFileSync(process.execPath, [scriptPath, process.cwd(), '--bundle-output', bundlePath], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
  vm.runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  rmSync(outputDirectory, { recursive: true });
}, 300_000);

const listNodes = (node) => [node, ...[node.props.children ?? []].flat().flatMap(listNodes)];
const findModifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);

/** Returns what the home screen shows at the current time. */
export function readWidget(name, { size = 'small', ...environment } = {}) {
  const { layoutSource, entries } = mockWidgets.get(name);
  const entry = entries.findLast(({ date }) => date.getTime() <= Date.now());
  runtime.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, runtime);
  const root = runtime.__expoWidgetRender(entry?.props ?? {}, {
    widgetFamily: size === 'small' ? 'systemSmall' : 'systemMedium',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    colorScheme: 'light',
    ...environment,
  });
  const nodes = listNodes(root);
  const textNodes = nodes.filter(({ type }) => type === 'TextView');
  return {
    texts: textNodes.map(({ props }) => props.text),
    textColors: Object.fromEntries(
      textNodes.map((node) => [
        node.props.text,
        findModifier(node, 'foregroundStyle')?.style.color,
      ]),
    ),
    backgroundColor: findModifier(root, 'containerBackground')?.style.color,
    fillColors: nodes.flatMap((node) => findModifier(node, 'background')?.style.color ?? []),
    url: findModifier(root, 'widgetURL')?.url,
    accessibilityLabel: findModifier(root, 'accessibilityLabel')?.label,
  };
}

export function runBackgroundTask() {
  return mockTasks.definitions.get(mockTasks.registeredName)();
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/theme/theme';

import { BarChart } from './BarChart';
import * as axesModule from './ChartAxes';
import * as plotModule from './ChartPlot';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const points = [10, undefined, 30, 40, undefined].map((value, index) => ({
  key: String(index),
  bar: value && { value, tone: lightTheme.palette.neutral },
  axisLabel: `Day ${index}`,
  description: `Day ${index}: ${value ?? 'gap'}`,
}));

/** Renders columns that are 100 points wide. */
async function renderChart() {
  render(
    <PaperProvider theme={lightTheme}>
      <BarChart
        label="Chart"
        points={points}
        renderReadout={(point) => <Text>{point.description}</Text>}
      />
    </PaperProvider>,
  );
  fireEvent(screen.getAllByTestId('chart-bar')[0], 'layout', {
    nativeEvent: { layout: { width: 500 } },
  });
  // GestureDetector applies the callbacks for the new width asynchronously.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

function dragThrough(...positions) {
  const events = positions.map((x) => ({ x }));
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), events));
}

function performAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('draws no bar for a gap', async () => {
  await renderChart();
  expect(screen.getAllByTestId('chart-bar')).toHaveLength(3);
});

it('starts at the last point with data', async () => {
  await renderChart();
  expect(screen.getByText('Day 3: 40')).toBeOnTheScreen();
});

it('selects the tapped column', async () => {
  await renderChart();
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 250 }]));
  expect(screen.getByText('Day 2: 30')).toBeOnTheScreen();
});

it('re-renders neither the plot nor the axes during a drag', async () => {
  const renderSpies = [jest.spyOn(plotModule, 'ChartPlot'), jest.spyOn(axesModule, 'ChartAxes')];
  const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length);
  await renderChart();
  const initialRenderCounts = getRenderCounts();

  dragThrough(450, 350, 250);

  expect(screen.getByText('Day 2: 30')).toBeOnTheScreen();
  expect(initialRenderCounts).not.toContain(0);
  expect(getRenderCounts()).toEqual(initialRenderCounts);
});

it('gives haptic feedback once per selected column', async () => {
  await renderChart();
  dragThrough(10, 20);
  dragThrough(30, 40);
  dragThrough(210, 220);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it('lets a screen reader step onto a gap', async () => {
  await renderChart();
  performAction('decrement');
  performAction('decrement');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Day 1: gap' });
});

it('stops a screen reader at the last point', async () => {
  await renderChart();
  performAction('increment');
  performAction('increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Day 4: gap' });
});

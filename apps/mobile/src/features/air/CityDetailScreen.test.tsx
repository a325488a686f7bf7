import { fireEvent, screen } from '@testing-library/react-native';

import { createTrendDay } from '@test/air-fixtures';
import { mockFailure, mockResponse, requestLog } from '@test/api-server';
import { createReading, TODAY } from '@test/fixtures';
import { renderApp, restartApp, waitForRequests } from '@test/render-app';

const getChart = (name) => screen.getByRole('adjustable', { name });
const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

function mockHistory({ readings = [], trendDays = [] }) {
  mockResponse('/air/history', ({ hours }) => (hours ? readings : trendDays));
}

it('shows the current index of the opened city', async () => {
  await renderApp({ url: '/city/osijek' });
  expect(screen.getByRole('heading', { name: 'Osijek' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Index 4 of 6')).toBeOnTheScreen();
  expect(screen.getByText('Poor · today at 08:00')).toBeOnTheScreen();
});

it('switches both charts to a pollutant', async () => {
  mockHistory({ readings: [createReading()], trendDays: [createTrendDay(TODAY)] });
  await renderApp({ url: '/city/osijek' });
  selectOption('PM2.5');
  expect(getChart('Last 24 hours')).toHaveAccessibilityValue({
    text: 'Today, 07:00–08:00, 14.2 µg/m³, Fair, 24-hour mean 14.2',
  });
  expect(getChart('Trend')).toHaveAccessibilityValue({
    text: 'Today, mean, 20.3 µg/m³, Moderate, Highest hour 41.7',
  });
});

it('extends the trend from 7 to 30 days', async () => {
  mockHistory({
    trendDays: ['2026-08-01', '2026-08-21', '2026-08-22'].map((date) => createTrendDay(date)),
  });
  await renderApp({ url: '/city/osijek' });
  expect(screen.getAllByTestId('chart-bar')).toHaveLength(1);
  selectOption('30 days');
  expect(screen.getAllByTestId('chart-bar')).toHaveLength(3);
});

it('fits a PM2.5 value of 900 into the chart', async () => {
  const lastHour = { 'PM2.5': { value: 900, band: 'extremely_poor' } };
  mockHistory({ readings: [createReading({ lastHour })] });
  await renderApp({ url: '/city/osijek' });
  selectOption('PM2.5');
  expect(getChart('Last 24 hours')).toHaveAccessibilityValue({
    text: /900\.0 µg\/m³, Extremely poor/,
  });
  expect(screen.getByTestId('chart-bar').props.y).toBeGreaterThan(0);
});

it('announces a missing hour as no reading', async () => {
  await renderApp({ url: '/city/osijek' });
  fireEvent(getChart('Last 24 hours'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(getChart('Last 24 hours')).toHaveAccessibilityValue({
    text: 'Today, 06:00–07:00, No reading',
  });
});

it('draws an hour without particles unlike a complete hour of the same index', async () => {
  const partialReading = createReading({ time: '2026-08-28T05:00:00Z', partial: true });
  mockHistory({ readings: [partialReading, createReading()] });
  await renderApp({ url: '/city/osijek' });
  const [partialBar, completeBar] = screen.getAllByTestId('chart-bar');
  expect(partialBar.props.fill).not.toEqual(completeBar.props.fill);
  expect(screen.getByText('Particles not measured')).toBeOnTheScreen();
});

it('draws no chart for a pollutant without measurements', async () => {
  await renderApp({ url: '/city/osijek' });
  selectOption('SO₂');
  expect(screen.getAllByText('No measurements')).toHaveLength(2);
  expect(screen.queryByRole('adjustable')).toBeNull();
});

it('dates the last hours of a station that stopped reporting', async () => {
  mockHistory({ readings: [createReading({ time: '2026-08-24T06:00:00Z' })] });
  await renderApp({ url: '/city/solin' });
  expect(getChart('Last measured 24 hours')).toHaveAccessibilityValue({
    text: /^24 Aug, 07:00–08:00/,
  });
});

it('loads a failed chart on retry', async () => {
  const restoreServer = mockFailure('/air/history');
  await renderApp({ url: '/city/osijek' });
  restoreServer();
  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
  await waitForRequests();
  expect(getChart('Last 24 hours')).toBeOnTheScreen();
});

it('keeps "Set as my city" after a restart', async () => {
  await renderApp({ url: '/city/osijek' });
  fireEvent.press(screen.getByRole('button', { name: 'Set as my city' }));
  await waitForRequests();
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Osijek' })).toBeOnTheScreen();
});

it('returns to a city without a station from a nearby reading', async () => {
  await renderApp({ url: '/city/cakovec' });
  fireEvent.press(screen.getByText('Varaždin · 11 km'));
  await waitForRequests();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen).toHavePathname('/city/cakovec');
});

it('requests nothing for an unknown city id in a deep link', async () => {
  await renderApp({ url: '/city/atlantis' });
  expect(screen.getByText('City not found')).toBeOnTheScreen();
  expect(requestLog.filter(({ url }) => url.includes('atlantis'))).toEqual([]);
});

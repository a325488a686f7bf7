import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';

import { updatePreferences } from '@/store/preferences';
import { createForecast } from '@test/air-fixtures';
import { mockFailure, mockResponse } from '@test/api-server';
import { createReading, createStatus } from '@test/fixtures';
import { renderApp, waitForRequests } from '@test/render-app';

it('shows the index with its band, time, main pollutant and advice', async () => {
  await renderApp();
  expect(screen.getByLabelText('Index 2 of 6')).toBeOnTheScreen();
  expect(screen.getByText('Measured today at 08:00 · 4 stations')).toBeOnTheScreen();
  expect(screen.getByText('Mainly fine particles')).toBeOnTheScreen();
  expect(screen.getByText('Enjoy your usual time outside.')).toBeOnTheScreen();
  expect(screen.queryByText('Data may be out of date')).toBeNull();
});

it('shows a missing pollutant as a dash, never as 0', async () => {
  await renderApp();
  const row = screen.getByRole('button', { name: 'SO₂, Sulphur dioxide, No reading' });
  expect(within(row).getByText('—')).toBeOnTheScreen();
  expect(row).not.toHaveTextContent(/\d/);
});

it('uses a decimal comma and plural forms in Croatian', async () => {
  await renderApp({ preferences: { language: 'hr' } });
  expect(screen.getByText('14,2')).toBeOnTheScreen();
  expect(screen.getByText('Izmjereno danas u 08:00 · 4 postaje')).toBeOnTheScreen();
});

it('warns about the last hour and keeps the official index', async () => {
  const lastHour = { 'PM2.5': { value: 88, band: 'extremely_poor' } };
  mockResponse('/air/current', [createReading({ lastHour })]);
  await renderApp();
  expect(screen.getByText(/PM2\.5 reached 88\.0 µg\/m³/)).toBeOnTheScreen();
  expect(screen.getByText('Avoid activity outdoors.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Index 2 of 6')).toBeOnTheScreen();
});

it('does not reassure on a reading without particles', async () => {
  await renderApp({ preferences: { cityId: 'varazdin' } });
  // Once in the advice and once in the chart's legend.
  expect(screen.getAllByText('Particles not measured')).toHaveLength(2);
  expect(screen.queryByText('A good time to be outside.')).toBeNull();
});

it('explains the index', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'About the index' }));
  expect(screen.getByText(/the worst one sets the index/)).toBeOnTheScreen();
});

it('shows the two nearest readings and its own forecast for a city without a station', async () => {
  mockResponse('/air/forecast', (query) =>
    query.cityId === 'cakovec' ? createForecast(query) : [],
  );
  await renderApp({ preferences: { cityId: 'cakovec' } });
  expect(screen.getByText('No current reading')).toBeOnTheScreen();
  expect(screen.getByText(/Air isn’t measured here/)).toBeOnTheScreen();
  expect(screen.getByText('Varaždin · 11 km')).toBeOnTheScreen();
  expect(screen.getByText('Zagreb · 72 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Model forecast, Today: Poor')).toBeOnTheScreen();
});

it('explains a station that is not reporting', async () => {
  await renderApp({ preferences: { cityId: 'solin' } });
  expect(screen.getByText('No current reading')).toBeOnTheScreen();
  expect(screen.getByText('The station isn’t reporting')).toBeOnTheScreen();
});

it('indicates an upstream outage by a banner only', async () => {
  mockResponse('/status', createStatus({ failingFeed: 'air' }));
  await renderApp();
  expect(screen.getByText('The official source is unavailable.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Index 2 of 6')).toBeOnTheScreen();
});

it('lists the forecast from today on', async () => {
  mockResponse('/air/forecast', createForecast);
  await renderApp();
  const cards = screen.getAllByLabelText(/^Model forecast, /);
  expect(cards).toHaveLength(3);
  expect(cards[0]).toHaveAccessibleName(/Today: Poor/);
  expect(cards[1]).toHaveAccessibleName(/Tomorrow: Moderate/);
  expect(cards[2]).toHaveAccessibleName(/Sunday: Good/);
});

it('says when there is no forecast', async () => {
  await renderApp();
  expect(screen.getByText('No forecast right now')).toBeOnTheScreen();
});

it('recovers from a failed first load on retry', async () => {
  const restoreServer = mockFailure('/*');
  await renderApp();
  restoreServer();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitForRequests();
  expect(screen.getByLabelText('Index 2 of 6')).toBeOnTheScreen();
});

it('does not pull the screen down on retry', async () => {
  mockFailure('/*');
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  await waitForRequests();
});

it('discards the scroll position on a change of city', async () => {
  await renderApp();
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  act(() => updatePreferences({ cityId: 'osijek' }));
  await waitForRequests();
  expect(screen.UNSAFE_getByType(ScrollView) === scrollView).toBe(false);
});

it.each([
  [/^Zagreb/, '/cities'],
  ['Details', '/city/zagreb'],
  ['Map', '/air-map'],
  ['Ranking', '/ranking'],
])('the button %s opens %s', async (name, expectedPathname) => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForRequests();
  expect(screen).toHavePathname(expectedPathname);
});

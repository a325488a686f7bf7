import { mockFailure, mockResponse } from '@test/api-server';
import { createPartialReading, createReading } from '@test/fixtures';
import { advanceTime, pullToRefresh, renderApp, waitForRequests } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const url = '/ranking';

const getRow = (cityName) => screen.getByRole('button', { name: new RegExp(`^${cityName},`) });
const listCityNames = () =>
  screen.getAllByTestId('ranking-row').map((row) => row.props.accessibilityLabel.split(',')[0]);

it('acceptance 4: the toggle reverses the order and stale cities stay at the end', async () => {
  mockResponse('/air/current', [
    createReading({ cityId: 'zagreb', eaqi: 2 }),
    createReading({ cityId: 'osijek', eaqi: 4 }),
    createReading({ cityId: 'split', eaqi: 3, time: '2026-08-27T20:00:00Z' }),
    createPartialReading(),
  ]);
  await renderApp({ url });
  expect(listCityNames()).toEqual(['Varaždin', 'Zagreb', 'Osijek', 'Split', 'Solin']);

  fireEvent.press(screen.getByRole('radio', { name: 'Worst first' }));
  expect(listCityNames()).toEqual(['Osijek', 'Zagreb', 'Varaždin', 'Split', 'Solin']);
});

it('marks my city and gives its rank, index and main pollutant', async () => {
  await renderApp({ url });
  expect(screen.getAllByText('My city')).toHaveLength(1);
  expect(getRow('Zagreb')).toHaveAccessibleName(
    'Zagreb, My city, rank 3, index 2, Fair, PM2.5 · 14.2 µg/m³',
  );
});

it('says that a partial index has no particles', async () => {
  await renderApp({ url });
  expect(getRow('Varaždin')).toHaveTextContent(/Particles not measured/);
});

it('warns when the last hour is much worse than the index', async () => {
  const lastHour = { 'PM2.5': { value: 88, band: 'extremely_poor' } };
  mockResponse('/air/current', [createReading({ lastHour })]);
  await renderApp({ url });
  expect(getRow('Zagreb')).toHaveTextContent(/Much worse in the last hour/);
});

it('removes the rank of a city that turns stale while the screen is open', async () => {
  await renderApp({ url, now: '2026-08-28T09:00:00Z' });
  expect(getRow('Osijek')).toHaveTextContent(/Poor/);

  await advanceTime(60_000);
  expect(getRow('Osijek')).toHaveAccessibleName('Osijek, index 4, Last measured today at 08:00');
  expect(screen.getByText('Data may be out of date')).toBeOnTheScreen();
});

it('opens City detail from a row', async () => {
  await renderApp({ url });
  fireEvent.press(getRow('Osijek'));
  await waitForRequests();
  expect(screen.getByRole('heading', { name: 'Osijek' })).toBeOnTheScreen();
});

it('opens City detail once after a double tap', async () => {
  await renderApp({ url });
  const row = getRow('Osijek');
  fireEvent.press(row);
  fireEvent.press(row);
  await waitForRequests();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen).toHavePathname('/ranking');
});

it('explains an empty list of readings', async () => {
  mockResponse('/air/current', []);
  await renderApp({ url });
  expect(screen.getByText(/No station is reporting right now/)).toBeOnTheScreen();
});

it('loads after a retry', async () => {
  const restoreServer = mockFailure('/air/current');
  await renderApp({ url });
  restoreServer();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitForRequests();
  expect(listCityNames()).toHaveLength(5);
});

it('keeps the list and shows a toast when a refresh fails', async () => {
  await renderApp({ url });
  mockFailure('/air/current');
  await pullToRefresh();
  expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(listCityNames()).toHaveLength(5);
});

import { mockFailure, mockResponse } from '@test/api-server';
import { createPollenLevel, createReading } from '@test/fixtures';
import { advanceTime, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { DigitBadge } from '@/components/DigitBadge';
import { lightPalette } from '@/theme/palette';

const CENTRAL_REGION = 'Central and Northern Croatia';

const getMap = () => screen.getByTestId('outline-map');
const getMarker = (name) => within(getMap()).getByRole('button', { name: new RegExp(`^${name},`) });
const getMarkerFill = (name) => getMarker(name).findByType(DigitBadge).props.colors.fill;

function layOutMap() {
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
}

async function renderMap(url, preferences) {
  await renderApp({ url, preferences });
  layOutMap();
}

describe('air map', () => {
  it('acceptance 3: a marker opens City detail with the index of its colour', async () => {
    await renderMap('/air-map');
    expect(getMarker('Osijek')).toHaveTextContent('4');
    expect(getMarkerFill('Osijek')).toBe(lightPalette.air.poor.fill);

    fireEvent.press(getMarker('Osijek'));
    await waitForRequests();
    expect(screen.getByRole('heading', { name: 'Osijek' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Index 4 of 6')).toBeOnTheScreen();
  });

  it('has one labelled marker per monitored city, the largest first', async () => {
    await renderMap('/air-map');
    const markers = within(getMap()).getAllByRole('button', { name: /,/ });
    expect(markers.map((marker) => marker.props.accessibilityLabel)).toEqual([
      'Zagreb, Fair · today at 08:00',
      'Split, Good · today at 08:00',
      'Osijek, Poor · today at 08:00',
      'Varaždin, Good · today at 08:00\nParticles not measured',
      'Solin, No current reading',
    ]);
  });

  it('refers a partial index to the legend’s footnote', async () => {
    await renderMap('/air-map');
    expect(getMarker('Varaždin')).toHaveTextContent('1*');
    expect(screen.getByText('* Particles not measured')).toBeOnTheScreen();
  });

  it('draws a stale reading grey and calls it out of date', async () => {
    mockResponse('/air/current', [createReading({ time: '2026-08-28T04:00:00Z' })]);
    await renderMap('/air-map');
    expect(getMarker('Zagreb')).toHaveTextContent('2');
    expect(getMarker('Zagreb')).toHaveAccessibleName(/today at 06:00\sOut of date$/);
    expect(getMarkerFill('Zagreb')).toBe(lightPalette.neutral.fill);
  });

  it('says that my city has no station', async () => {
    await renderMap('/air-map', { cityId: 'imotski' });
    expect(screen.getByText('My city · No monitoring station in this town')).toBeOnTheScreen();
  });

  it('warns when the last hour in my city is much worse than its index', async () => {
    const lastHour = { 'PM2.5': { value: 88, band: 'extremely_poor' } };
    mockResponse('/air/current', [createReading({ lastHour })]);
    await renderMap('/air-map');
    expect(screen.getByText(/Much worse in the last hour/)).toBeOnTheScreen();
  });

  it('opens a covered marker from a screen reader', async () => {
    await renderMap('/air-map');
    fireEvent(getMarker('Solin'), 'accessibilityTap');
    await waitForRequests();
    expect(screen.getByRole('heading', { name: 'Solin' })).toBeOnTheScreen();
  });

  it('returns to all of Croatia after zooming in', async () => {
    await renderMap('/air-map');
    fireEvent.press(screen.getByLabelText('Zoom in'));
    await advanceTime(1000);
    expect(screen.getByLabelText('Zoom out')).toBeEnabled();

    fireEvent.press(screen.getByLabelText('Show all of Croatia'));
    await advanceTime(1000);
    expect(screen.getByLabelText('Zoom out')).toBeDisabled();
  });
});

describe('pollen map', () => {
  it('starts with my region and its followed allergens', async () => {
    await renderMap('/pollen-map', { followedAllergenIds: ['birch'] });
    expect(screen.getByText('Measured in Zagreb, 28 August')).toBeOnTheScreen();
    const [firstRow, secondRow] = screen.getAllByTestId('region-allergen');
    expect(firstRow).toHaveTextContent(/Birch.*Following.*Not reported/);
    expect(secondRow).toHaveTextContent(/Ragweed.*High/);
  });

  it('shows the allergens of a tapped region', async () => {
    mockResponse('/pollen/levels', [createPollenLevel('mugwort', 2, { regionId: 'slavonia' })]);
    await renderMap('/pollen-map');
    fireEvent.press(getMarker('Slavonia and Baranja'));
    expect(screen.getByRole('heading', { name: 'Slavonia and Baranja' })).toBeOnTheScreen();
    expect(screen.getByTestId('region-allergen')).toHaveTextContent(/Mugwort.*Moderate/);
  });

  it('distinguishes missing data from level 0', async () => {
    mockResponse('/pollen/levels', [createPollenLevel('birch', 0, { regionId: 'slavonia' })]);
    await renderMap('/pollen-map');
    expect(getMarker('Slavonia and Baranja')).toHaveTextContent('0');
    expect(getMarker(CENTRAL_REGION)).toHaveTextContent('–');
    expect(getMarkerFill(CENTRAL_REGION)).not.toBe(getMarkerFill('Slavonia and Baranja'));
    expect(screen.getByText('No pollen data today')).toBeOnTheScreen();
  });

  it('labels a level that is only a forecast', async () => {
    mockResponse('/pollen/levels', [
      createPollenLevel('ragweed', 2, { date: '2026-08-27' }),
      createPollenLevel('ragweed', 3, { measured: false }),
    ]);
    await renderMap('/pollen-map');
    expect(getMarker(CENTRAL_REGION)).toHaveTextContent('3*');
    expect(screen.getByText('Forecast for Zagreb, 28 August')).toBeOnTheScreen();
  });

  it.each([
    ['every region', []],
    ['only the selected region', [createPollenLevel('ragweed', 1, { regionId: 'slavonia' })]],
  ])('warns once when %s is stale', async (_description, otherLevels) => {
    mockResponse('/pollen/levels', [
      createPollenLevel('ragweed', 2, { date: '2026-08-26' }),
      createPollenLevel('ragweed', 3, { measured: false }),
      ...otherLevels,
    ]);
    await renderMap('/pollen-map');
    expect(screen.getAllByText('Data may be out of date')).toHaveLength(1);
  });
});

describe.each([
  ['/air-map', '/air/current', 'Osijek', '4'],
  ['/pollen-map', '/pollen/regions', CENTRAL_REGION, '3'],
])('%s', (url, apiPath, markerName, expectedText) => {
  it('shows cached markers and their time after an offline restart', async () => {
    await renderMap(url);
    setOnline(false);
    await restartApp({ url, now: '2026-08-28T08:30:00Z' });
    layOutMap();
    expect(getMarker(markerName)).toHaveTextContent(expectedText);
    expect(screen.getByText('You’re offline. Last updated today at 09:35.')).toBeOnTheScreen();
  });

  it('loads after a retry', async () => {
    const restoreServer = mockFailure(apiPath);
    await renderApp({ url });
    restoreServer();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await waitForRequests();
    layOutMap();
    expect(getMarker(markerName)).toHaveTextContent(expectedText);
  });
});

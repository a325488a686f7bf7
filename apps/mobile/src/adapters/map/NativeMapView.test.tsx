import { mockResponse } from '@test/api-server';
import { createPollenLevel, createReading, pollenRegions } from '@test/fixtures';
import { advanceTime, renderApp, setOnline, waitForRequests } from '@test/render-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { queryClient } from '@/api/query-client';
import { updatePreferences } from '@/store/preferences';
import { lightPalette } from '@/theme/palette';

import { VIEW_TRACKING_MS } from './google/GoogleMarker';
import { TILE_TIMEOUT_MS } from './google/use-tile-timeout';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/react-native-maps'));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: {} } };
});

const getGoogleMap = () => screen.getByTestId('google-map');
const getMarker = (id) => screen.getByTestId(`marker-${id}`);

function renderMap({ url = '/air-map', extra = { hasMapsKey: { [Platform.OS]: true } } } = {}) {
  Constants.expoConfig.extra = extra;
  return renderApp({ url, services: { MapView: NativeMapView } });
}

async function replaceResponse(path, body) {
  mockResponse(path, body);
  act(() => void queryClient.invalidateQueries());
  await waitForRequests();
}

function expectOutlineMap() {
  expect(screen.getByTestId('outline-map')).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map')).toBeNull();
}

describe('Google map', () => {
  it('uses Google as the provider and hides the user’s position', async () => {
    await renderMap();
    expect(getGoogleMap().props).toMatchObject({
      provider: 'google',
      showsUserLocation: false,
      showsMyLocationButton: false,
    });
  });

  it('remounts with the dark style when the appearance changes', async () => {
    await renderMap();
    const lightMap = getGoogleMap();
    const lightStyle = lightMap.props.customMapStyle;
    await act(async () => updatePreferences({ appearance: 'dark' }));
    expect(lightMap).not.toBeOnTheScreen();
    expect(getGoogleMap()).toHaveProp('userInterfaceStyle', 'dark');
    expect(getGoogleMap()).not.toHaveProp('customMapStyle', lightStyle);
  });

  it('draws the larger city on top', async () => {
    await renderMap();
    expect(getMarker('split').props.zIndex).toBeGreaterThan(getMarker('solin').props.zIndex);
  });

  it('opens City detail from a marker', async () => {
    await renderMap();
    fireEvent.press(getMarker('osijek'));
    await waitForRequests();
    expect(screen.getByRole('heading', { name: 'Osijek' })).toBeOnTheScreen();
  });

  it('stops tracking view changes once a marker is drawn', async () => {
    await renderMap();
    await advanceTime(VIEW_TRACKING_MS);
    expect(getMarker('zagreb')).toHaveProp('tracksViewChanges', false);
  });

  it('redraws only the marker whose reading changed, without remounting it', async () => {
    mockResponse('/air/current', [createReading({ eaqi: 2 })]);
    await renderMap();
    await advanceTime(VIEW_TRACKING_MS);
    const marker = getMarker('zagreb');
    const redraw = jest.spyOn(Marker.prototype, 'redraw');

    await replaceResponse('/air/current', [createReading({ eaqi: 5 })]);
    await advanceTime(VIEW_TRACKING_MS);

    expect(within(marker).getByText('5')).toBeOnTheScreen();
    expect(redraw.mock.contexts.map(({ props }) => props.identifier)).toEqual(['zagreb']);
    expect(marker).toHaveProp('tracksViewChanges', false);
  });

  it('selects a region from a tap on its island', async () => {
    const region = pollenRegions.find(({ id }) => id === 'central-dalmatia');
    const island = [
      [16.4, 43.3],
      [16.9, 43.3],
      [16.6, 43.4],
      [16.4, 43.3],
    ];
    const coordinates = [...region.polygon.coordinates, [island]];
    mockResponse('/pollen/regions', [{ ...region, polygon: { ...region.polygon, coordinates } }]);
    await renderMap({ url: '/pollen-map' });

    const [, islandPolygon] = screen.getAllByTestId('polygon');
    expect(islandPolygon).toHaveProp('tappable', true);
    expect(islandPolygon.props.coordinates[0]).toEqual({ latitude: 43.3, longitude: 16.4 });
    fireEvent.press(islandPolygon);
    expect(screen.getByRole('heading', { name: 'Central Dalmatia' })).toBeOnTheScreen();
  });

  it('gives the selected region the same shade as another of its level', async () => {
    mockResponse('/pollen/levels', [
      createPollenLevel('ragweed', 3),
      createPollenLevel('ragweed', 3, { regionId: 'slavonia' }),
    ]);
    await renderMap({ url: '/pollen-map' });
    const [selectedPolygon, otherPolygon] = screen.getAllByTestId('polygon');
    expect(selectedPolygon).toHaveProp('fillColor', otherPolygon.props.fillColor);
  });

  it('shades regions by level and leaves a region without data unshaded', async () => {
    mockResponse('/pollen/levels', [
      createPollenLevel('ragweed', 3),
      createPollenLevel('ragweed', 0, { regionId: 'slavonia' }),
    ]);
    await renderMap({ url: '/pollen-map' });
    const fills = screen.getAllByTestId('polygon').map(({ props }) => props.fillColor.slice(0, 7));
    const { pollen, card } = lightPalette;
    expect(fills).toEqual([pollen.high.fill, pollen.none.fill, card]);
  });
});

describe('fallback to the outline map', () => {
  it.each([
    [
      'only the other platform has a key',
      { hasMapsKey: { ios: true, android: true, [Platform.OS]: false } },
    ],
    ['the configuration records no key', {}],
  ])('applies when %s', async (_description, extra) => {
    await renderMap({ extra });
    expectOutlineMap();
  });

  it('applies only while the phone is offline', async () => {
    await renderMap();
    setOnline(false);
    expectOutlineMap();
    setOnline(true);
    await waitForRequests();
    expect(getGoogleMap()).toBeOnTheScreen();
  });

  it('applies while a screen reader is enabled', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await renderMap();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
    expectOutlineMap();
  });

  it('applies when no tiles load before the timeout', async () => {
    await renderMap();
    await advanceTime(TILE_TIMEOUT_MS);
    expectOutlineMap();
  });

  it('does not apply once the tiles have loaded', async () => {
    await renderMap();
    fireEvent(getGoogleMap(), 'mapLoaded');
    await advanceTime(TILE_TIMEOUT_MS);
    expect(getGoogleMap()).toBeOnTheScreen();
  });

  it('waits for the end of a gesture', async () => {
    await renderMap();
    fireEvent(getGoogleMap(), 'regionChangeStart', {}, { isGesture: true });
    await advanceTime(TILE_TIMEOUT_MS);
    fireEvent(getGoogleMap(), 'regionChangeComplete');
    await advanceTime(TILE_TIMEOUT_MS);
    expectOutlineMap();
  });

  it('does not count the time during which another screen covers the map', async () => {
    await renderMap();
    act(() => router.push('/ranking'));
    await advanceTime(TILE_TIMEOUT_MS);
    act(() => router.back());
    expect(getGoogleMap()).toBeOnTheScreen();
  });
});

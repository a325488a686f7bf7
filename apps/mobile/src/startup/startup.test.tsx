import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PREFERENCES_STORAGE_KEY, updatePreferences } from '@/store/preferences';
import { requestLog } from '@test/api-server';
import { INSTALL_ID, renderApp, restartApp, waitForRequests } from '@test/render-app';

it('opens onboarding on a fresh install', async () => {
  await renderApp({ preferences: null });
  expect(screen).toHavePathname('/onboarding');
});

it('keeps the language after a restart', async () => {
  await renderApp();
  act(() => updatePreferences({ language: 'hr' }));
  await waitForRequests();
  await restartApp();
  expect(screen.getByLabelText('Dnevnik')).toBeOnTheScreen();
});

it('keeps the other preferences when one stored value is invalid', async () => {
  await renderApp({ preferences: { language: 'hr', quietFrom: 25 } });
  expect(screen.getByLabelText('Dnevnik')).toBeOnTheScreen();
});

it('opens onboarding when the stored preferences are not JSON', async () => {
  await AsyncStorage.setItem(PREFERENCES_STORAGE_KEY, '{"cityId":');
  await renderApp({ preferences: null });
  expect(screen).toHavePathname('/onboarding');
});

it('recovers the stored preferences after a failed read and a retry', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ preferences: { language: 'hr' } });
  fireEvent.press(screen.getByRole('button'));
  await waitForRequests();
  expect(screen.getByLabelText('Dnevnik')).toBeOnTheScreen();
});

it('reports a failed save of a preference', async () => {
  await renderApp();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  act(() => updatePreferences({ appearance: 'dark' }));
  expect(await screen.findByText(/Couldn’t save your choice/)).toBeOnTheScreen();
});

it('sends the installation id with every request', async () => {
  await renderApp();
  const installIds = requestLog.map((request) => request.headers.get('X-Install-Id'));
  expect(new Set(installIds)).toEqual(new Set([INSTALL_ID]));
});

it('requests the allergen names again after a change of language', async () => {
  await renderApp({ url: '/pollen' });
  act(() => updatePreferences({ language: 'hr' }));
  await waitForRequests();
  const lastRequest = requestLog.findLast((request) => request.url.endsWith('/allergens'));
  expect(lastRequest.headers.get('Accept-Language')).toBe('hr');
});

it('shows the error boundary when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = () => {
    throw new Error('Render failure');
  };
  await renderApp({ url: '/air-map', services: { MapView } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

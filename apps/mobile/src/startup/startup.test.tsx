import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PREFERENCES_STORAGE_KEY, updatePreferences } from '@/store/preferences';
import { renderApp, restartApp, waitForRequests } from '@test/render-app';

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

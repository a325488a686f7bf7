import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { updatePreferences } from '@/store/preferences';
import { mockFailure, mockResponse } from '@test/api-server';
import { createReading } from '@test/fixtures';
import { advanceTime, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';

const getPublishedText = (widgets, name) =>
  widgets.publish.mock.lastCall[0][name][0].layout.accessibilityLabel;

describe('widget sync', () => {
  it.each([
    [{ cityId: 'osijek' }, 'AirWidget', 'Osijek. Index 4 of 6'],
    [{ followedAllergenIds: ['ragweed', 'grasses'] }, 'PollenWidget', 'Your allergens'],
    [{ language: 'hr' }, 'AirWidget', 'Prihvatljivo'],
  ])('redraws after the change %j', async (changes, name, expectedText) => {
    const { widgets } = await renderApp({ url: '/widgets' });
    act(() => updatePreferences(changes));
    await waitForRequests();
    expect(getPublishedText(widgets, name)).toContain(expectedText);
  });

  it('redraws when the app fetches a new reading', async () => {
    const { widgets } = await renderApp({ url: '/widgets' });
    mockResponse('/air/current', [createReading({ eaqi: 5 })]);
    await advanceTime(5 * 60_000);
    await waitForRequests();
    expect(getPublishedText(widgets, 'AirWidget')).toContain('Very poor');
  });

  it('asks for a city when the stored one is unknown', async () => {
    const { widgets } = await renderApp({
      url: '/widgets',
      preferences: { cityId: 'removed-city' },
    });
    expect(getPublishedText(widgets, 'AirWidget')).toContain('choose your city');
  });

  it('draws the air widget while the pollen request fails', async () => {
    mockFailure('/pollen/levels');
    const { widgets } = await renderApp({ url: '/widgets' });
    expect(getPublishedText(widgets, 'AirWidget')).toContain('Fair');
  });
});

describe('Widgets help', () => {
  it("previews the user's cached data offline", async () => {
    await renderApp({ url: '/widgets', preferences: { followedAllergenIds: ['grasses'] } });
    setOnline(false);
    await restartApp({ url: '/widgets' });
    expect(screen.getByLabelText(/^Zagreb\. Index 2 of 6/)).toBeVisible();
    expect(screen.getByLabelText(/^Pollen today\. Grasses: Low/)).toBeVisible();
  });

  it("lists the steps of the phone's platform", async () => {
    await renderApp({ url: '/widgets' });
    const expectedStep = Platform.select({ ios: /^Tap Edit/, android: /^Tap Widgets/ });
    expect(screen.getByText(expectedStep)).toBeVisible();
  });

  it('requests the chosen widget from the launcher', async () => {
    const { widgets } = await renderApp({ url: '/widgets' });
    fireEvent.press(screen.getByRole('button', { name: 'Add the pollen widget' }));
    expect(widgets.requestPin).toHaveBeenCalledWith('PollenWidget');
  });

  it('refers to the steps when the launcher cannot pin a widget', async () => {
    const { widgets } = await renderApp({ url: '/widgets' });
    widgets.requestPin.mockResolvedValue(false);
    fireEvent.press(screen.getByRole('button', { name: 'Add the air widget' }));
    expect(await screen.findByText(/Follow the steps instead/)).toBeOnTheScreen();
  });
});

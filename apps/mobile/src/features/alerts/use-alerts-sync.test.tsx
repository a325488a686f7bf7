import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { updatePreferences, usePreferences } from '@/store/preferences';
import { mockFailure, mockResponse } from '@test/api-server';
import { createFakePushGateway } from '@test/fakes/push-gateway';
import { createReading } from '@test/fixtures';
import { advanceTime, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';
import { AIR_ALERT_ON, mockSubscriptionServer, pressSwitch } from '@test/subscription-server';

const ALERTS_ON = { ...AIR_ALERT_ON, alertPollen: { on: true, level: 2 } };

let server;
beforeEach(() => {
  server = mockSubscriptionServer();
});

async function renderSubscribedApp(preferences = ALERTS_ON) {
  const pushGateway = createFakePushGateway({ permission: 'granted' });
  await renderApp({ url: '/alerts', preferences, services: { pushGateway } });
  await server.expectSubscription({ cityId: 'zagreb' });
  return pushGateway;
}

async function changePreferences(changes) {
  act(() => updatePreferences(changes));
  await waitForRequests();
}

describe('the subscription', () => {
  it('is sent once at launch, and not again for an unrelated preference', async () => {
    await renderSubscribedApp();
    await changePreferences({ appearance: 'dark' });
    await changePreferences({ quietTo: '08:00' });
    await server.expectSubscription({ thresholds: { quietTo: '08:00' } });
    expect(server.requestCount).toBe(2);
  });

  it.each([
    [{ cityId: 'split' }, { cityId: 'split', regionId: 'central-dalmatia' }],
    [{ followedAllergenIds: ['birch'] }, { followedAllergenIds: ['birch'] }],
  ])('follows the change %j', async (changes, expected) => {
    await renderSubscribedApp();
    await changePreferences(changes);
    await server.expectSubscription(expected);
  });

  it('follows a change of language', async () => {
    await renderSubscribedApp();
    await changePreferences({ language: 'hr' });
    await waitFor(() => expect(server.language).toBe('hr'));
  });

  it('follows a change of token', async () => {
    const pushGateway = await renderSubscribedApp();
    act(() => pushGateway.emit('tokenChange', 'ios:new-token'));
    await server.expectSubscription({ pushToken: 'ios:new-token' });
  });

  it('ends with the last change when an earlier request is slow', async () => {
    await renderSubscribedApp();
    let releaseResponse;
    server.responseGate = new Promise((resolve) => (releaseResponse = resolve));
    await changePreferences({ cityId: 'split' });
    await waitFor(() => expect(server.requestCount).toBe(2));
    server.responseGate = undefined;
    await changePreferences({ cityId: 'solin' });
    await changePreferences({ cityId: 'osijek' });
    releaseResponse();
    await server.expectSubscription({ cityId: 'osijek' });
    expect(server.requestCount).toBe(3);
  });

  it.each([503, 200])('is retried after status %i', async (status) => {
    await renderSubscribedApp();
    const restoreServer = mockFailure('/subscriptions', status);
    await changePreferences({ cityId: 'split' });
    await screen.findByText('Waiting to connect');
    restoreServer();
    await advanceTime(5000);
    await server.expectSubscription({ cityId: 'split' });
    expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
  });

  it('is removed at the next launch when the last toggle was turned off offline', async () => {
    await renderSubscribedApp(AIR_ALERT_ON);
    setOnline(false);
    await pressSwitch(/Air alerts/);
    await screen.findByText('Waiting to connect');
    await restartApp();
    setOnline(true);
    await server.expectSubscription(null);
  });

  it('is created again when a toggle is turned off and on', async () => {
    await renderSubscribedApp(AIR_ALERT_ON);
    await pressSwitch(/Air alerts/);
    await waitFor(() => expect(usePreferences.getState().pushToken).toBeNull());
    await pressSwitch(/Air alerts/);
    await server.expectSubscription({ cityId: 'zagreb' });
  });
});

describe('a notification', () => {
  it.each([
    ['air', '/more', '/'],
    ['air', '/alerts', '/'],
    ['pollen', '/more', '/pollen'],
    ['pollen', '/alerts', '/pollen'],
  ])('of kind %s, tapped on %s, opens %s', async (kind, currentPath, expectedPath) => {
    const { pushGateway } = await renderApp({ url: '/more' });
    act(() => router.navigate(currentPath));
    act(() => pushGateway.emit('open', { kind }));
    await waitForRequests();
    expect(screen).toHavePathname(expectedPath);
    expect(router.canDismiss()).toBe(false);
  });

  it('opens its screen from a cold start', async () => {
    const pushGateway = createFakePushGateway({ launchNotification: { kind: 'pollen' } });
    await renderApp({ services: { pushGateway } });
    expect(screen).toHavePathname('/pollen');
  });

  it('refreshes the open Air screen when it arrives', async () => {
    const { pushGateway } = await renderApp();
    mockResponse('/air/current', [createReading({ eaqi: 4 })]);
    act(() => pushGateway.emit('receive', { kind: 'air' }));
    await waitForRequests();
    expect(screen.getAllByText('Poor')).not.toEqual([]);
  });
});

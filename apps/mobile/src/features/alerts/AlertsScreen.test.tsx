import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockResponse } from '@test/api-server';
import { createFakePushGateway } from '@test/fakes/push-gateway';
import { createPollenLevel, createStatus } from '@test/fixtures';
import { INSTALL_ID, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';
import { AIR_ALERT_ON, mockSubscriptionServer, pressSwitch } from '@test/subscription-server';

let server;
beforeEach(() => {
  server = mockSubscriptionServer();
});

async function renderAlerts(preferences = {}, gatewayOptions = {}) {
  const pushGateway = createFakePushGateway(gatewayOptions);
  await renderApp({ url: '/alerts', preferences, services: { pushGateway } });
  return pushGateway;
}

async function changeSystemPermission(pushGateway, permission) {
  act(() => focusManager.setFocused(false));
  pushGateway.device.permission = permission;
  act(() => focusManager.setFocused(true));
  await waitForRequests();
}

it('requests neither permission nor a subscription before the user opts in', async () => {
  const pushGateway = await renderAlerts({}, { permission: 'granted' });
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  expect(pushGateway.register).not.toHaveBeenCalled();
  expect(server.requestCount).toBe(0);
});

it('acceptance 9: the air toggle subscribes to Poor with the six fields and no allergens', async () => {
  await renderAlerts({ followedAllergenIds: ['ragweed'] });
  await pressSwitch(/Air alerts/);
  await server.expectSubscription({ cityId: 'zagreb' });
  expect(server.subscription).toEqual({
    installId: INSTALL_ID,
    pushToken: 'ios:test-token',
    cityId: 'zagreb',
    regionId: 'central',
    followedAllergenIds: [],
    thresholds: { airBand: 'poor', pollenLevel: null, quietFrom: '22:00', quietTo: '07:00' },
  });
});

it('acceptance 10: a denied permission is explained with a settings link, and the toggle stays off', async () => {
  const pushGateway = await renderAlerts({}, { promptAnswer: 'denied' });
  await pressSwitch(/Air alerts/);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(screen.getByText('Notifications aren’t allowed')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Air alerts/ })).not.toBeChecked();
  expect(pushGateway.openSettings).toHaveBeenCalledTimes(1);
  expect(server.requestCount).toBe(0);
});

it('names a blocked channel and leaves its toggle off', async () => {
  const pushGateway = await renderAlerts({}, { permission: 'granted' });
  pushGateway.permissionStatus = async (kind) => (kind === 'air' ? 'denied' : 'granted');
  await pressSwitch(/Air alerts/);
  expect(screen.getByText(/open Notifications and allow “Air alerts”/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Air alerts/ })).not.toBeChecked();
});

it('says that alerts are on only after the server has confirmed them', async () => {
  await renderAlerts();
  let releaseResponse;
  server.responseGate = new Promise((resolve) => (releaseResponse = resolve));
  await pressSwitch(/Air alerts/);
  expect(screen.getByText('Saving your choices…')).toBeOnTheScreen();
  releaseResponse();
  expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
});

it('sends the followed allergens and level 2 with the pollen toggle', async () => {
  await renderAlerts({ followedAllergenIds: ['ragweed'] });
  await pressSwitch(/Pollen alerts/);
  await server.expectSubscription({
    followedAllergenIds: ['ragweed'],
    thresholds: { airBand: null, pollenLevel: 2 },
  });
});

it('sends a selected threshold', async () => {
  await renderAlerts(AIR_ALERT_ON);
  fireEvent.press(screen.getByRole('button', { name: 'Air threshold: Poor' }));
  fireEvent.press(screen.getByRole('radio', { name: /Very poor/ }));
  await server.expectSubscription({ thresholds: { airBand: 'very_poor' } });
});

it('sends a time from the time picker', async () => {
  await renderAlerts(AIR_ALERT_ON);
  fireEvent.press(screen.getByRole('button', { name: 'Quiet hours end: 07:00' }));
  fireEvent.changeText(screen.getByLabelText('Quiet hours end'), '08:30');
  await server.expectSubscription({ thresholds: { quietFrom: '22:00', quietTo: '08:30' } });
});

it('stores quiet hours that are off as equal times', async () => {
  await renderAlerts(AIR_ALERT_ON);
  await pressSwitch(/Quiet hours/);
  await server.expectSubscription({ thresholds: { quietFrom: '22:00', quietTo: '22:00' } });
  await restartApp({ url: '/alerts' });
  expect(screen.getByRole('switch', { name: /Quiet hours/ })).not.toBeChecked();
});

it('follows a permission that is revoked and restored in the system settings', async () => {
  const pushGateway = await renderAlerts(AIR_ALERT_ON, { permission: 'granted' });
  await changeSystemPermission(pushGateway, 'denied');
  expect(screen.getByText('Alerts can’t reach you')).toBeOnTheScreen();
  await changeSystemPermission(pushGateway, 'granted');
  expect(screen.getByText('Alerts are on')).toBeOnTheScreen();
});

it('subscribes after reconnecting when a toggle was turned on offline without a token', async () => {
  const pushGateway = await renderAlerts({}, { token: null });
  setOnline(false);
  await pressSwitch(/Air alerts/);
  expect(await screen.findByText('Waiting to connect')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  pushGateway.device.token = 'ios:late-token';
  setOnline(true);
  await server.expectSubscription({ pushToken: 'ios:late-token' });
});

it('disables the toggles when the server cannot send alerts', async () => {
  mockResponse('/status', createStatus({ alertsAvailable: false }));
  await renderAlerts();
  expect(screen.getByText('Alerts are unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Air alerts/ })).toBeDisabled();
});

it.each([
  [{ cityId: 'imotski' }, /no air station within 40 km/],
  [{ cityId: 'dakovo' }, /alerts follow the nearest one: Osijek/],
  [{ cityId: 'cakovec' }, /won’t cover smoke and dust/],
  [{ cityId: 'solin' }, /until measurements arrive again/],
  [{ alertPollen: { on: true, level: 2 } }, /no pollen alert will be sent/],
])('with %j, says %s', async (preferences, expectedText) => {
  await renderAlerts(preferences);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that no pollen alert can be sent while the station has no levels for today', async () => {
  mockResponse('/pollen/levels', [createPollenLevel('ragweed', 3, { date: '2026-08-24' })]);
  await renderAlerts();
  expect(screen.getByText(/until the station reports again/)).toBeOnTheScreen();
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from './expo-push-gateway';

jest.mock('expo-notifications', () => {
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: createListenerMock(),
    addNotificationResponseReceivedListener: createListenerMock(),
    addPushTokenListener: createListenerMock(),
  };
});

const pollenAlert = { kind: 'pollen', title: 'Title', body: 'Body' };
const handler = jest.fn();
let gateway;

function createNotification(data) {
  return { request: { content: { title: 'Title', body: 'Body', data } } };
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
  gateway = createExpoPushGateway();
});

afterEach(() => jest.useRealTimers());

describe('register', () => {
  it('returns the device token with its platform prefix', async () => {
    expect(await gateway.register()).toBe(`${Platform.OS}:abc`);
  });

  it('creates one channel per kind of alert on Android', async () => {
    await gateway.register();
    const channels = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { name }]) => `${id}: ${name}`,
    );
    expect(channels).toEqual(
      Platform.OS === 'android' ? ['air: Air alerts', 'pollen: Pollen alerts'] : [],
    );
  });

  it('returns null and requests no token when permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
    expect(await gateway.register()).toBeNull();
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  it('rejects when no token arrives', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
    const assertion = expect(gateway.register()).rejects.toThrow('No push token');
    await jest.runAllTimersAsync();
    await assertion;
  });
});

it('reads the permission without a prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await gateway.permissionStatus()).toBe('undetermined');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  ['blocked', { importance: 2 }, Platform.OS === 'android' ? 'denied' : 'granted'],
  ['enabled', { importance: 6 }, 'granted'],
  ['missing', null, 'granted'],
])('reads the permission of a kind whose channel is %s', async (_state, channel, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await gateway.permissionStatus('air')).toBe(expected);
});

it('shows a banner in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it.each([
  [{ kind: 'pollen' }, [[pollenAlert]]],
  [{ kind: 'weather' }, []],
  [null, []],
])('reports a received notification with data %j as %j', (data, expectedCalls) => {
  gateway.onReceive(handler);
  emitEvent(Notifications.addNotificationReceivedListener, createNotification(data));
  expect(handler.mock.calls).toEqual(expectedCalls);
});

it('reports a tap', () => {
  gateway.onOpen(handler);
  emitEvent(Notifications.addNotificationResponseReceivedListener, {
    notification: createNotification({ kind: 'pollen' }),
  });
  expect(handler.mock.calls).toEqual([[pollenAlert]]);
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification({ kind: 'pollen' }),
  });
  gateway.onOpen(handler);
  expect(handler.mock.calls).toEqual([[pollenAlert]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a new token with its platform prefix', () => {
  gateway.onTokenChange(handler);
  emitEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: 'new' });
  expect(handler).toHaveBeenCalledWith(`${Platform.OS}:new`);
});

import { EventEmitter } from 'node:events';

export const PUSH_TOKEN = 'ios:test-token';

/**
 * `promptAnswer` becomes the permission when `register` finds it undetermined. A null `token`
 * makes `register` reject. `launchNotification` is the tap that started the app.
 */
export function createFakePushGateway({
  permission = 'undetermined',
  promptAnswer = 'granted',
  token = PUSH_TOKEN,
  launchNotification,
} = {}) {
  const device = { permission, token };
  const events = new EventEmitter();

  function addListener(eventName, handler) {
    events.on(eventName, handler);
    return () => void events.off(eventName, handler);
  }

  return {
    register: jest.fn(async () => {
      if (device.permission === 'undetermined') device.permission = promptAnswer;
      if (device.permission !== 'granted') return null;
      if (device.token === null) throw new Error('No push token.');
      return device.token;
    }),
    permissionStatus: async () => device.permission,
    onReceive: (handler) => addListener('receive', handler),
    onOpen(handler) {
      if (launchNotification) handler(launchNotification);
      return addListener('open', handler);
    },
    onTokenChange: (handler) => addListener('tokenChange', handler),
    openSettings: jest.fn(async () => undefined),

    /** The system's state, which a test can change. */
    device,
    /** Triggers `receive` or `open` with a notification, or `tokenChange` with a token. */
    emit: (eventName, payload) => void events.emit(eventName, payload),
  };
}

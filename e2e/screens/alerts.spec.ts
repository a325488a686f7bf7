import {
  enableAirplaneMode,
  failRequests,
  suspendRequests,
  transformResponse,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';

const DENIED_PERMISSION = { 'dev/notification-permission': 'denied' };
const ALERTS_ON = {
  alertAir: { on: true, band: 'poor' },
  alertPollen: { on: true, level: 2 },
  followedAllergenIds: ['ragweed', 'grasses', 'birch'],
};

/** Waits for the hero of `status`, then runs `interact` with the Alerts messages. */
function captureAlerts(name, status, { interact, ...options } = {}) {
  captureScreen(`alerts-${name}`, {
    path: '/alerts',
    ...options,
    async show({ page, text }) {
      await page.getByRole('heading', { name: text.alerts.status[status].title }).waitFor();
      await interact?.(page, text.alerts);
    },
  });
}

captureAlerts('off', 'off');
captureAlerts('on', 'on', { preferences: ALERTS_ON });
captureAlerts('revoked', 'blocked', { preferences: ALERTS_ON, storage: DENIED_PERMISSION });
captureAlerts('air-blocked', 'airBlocked', {
  preferences: ALERTS_ON,
  storage: { 'dev/notification-permission': 'air-blocked' },
});
captureAlerts('no-particles', 'on', {
  preferences: { ...ALERTS_ON, cityId: 'vodnjan', quietTo: '22:00' },
});
captureAlerts('no-reading', 'on', {
  preferences: { ...ALERTS_ON, cityId: 'ploce' },
  prepare: ({ page }) => transformResponse(page, '/pollen/levels', () => []),
});
captureAlerts('no-source', 'noSource', {
  preferences: { ...ALERTS_ON, cityId: 'imotski', followedAllergenIds: [] },
});

captureAlerts('denied', 'off', {
  storage: DENIED_PERMISSION,
  interact: (page, text) => page.getByRole('switch', { name: text.air.toggle }).click(),
});

captureAlerts('offline', 'on', {
  preferences: ALERTS_ON,
  async interact(page, text) {
    await page.getByText(text.air.schedule.replace('{{city}}', 'Zagreb')).waitFor();
    await enableAirplaneMode(page);
    await page.reload();
    await page.getByText(text.offline.message).waitFor();
  },
});

captureAlerts('saving', 'saving', {
  preferences: ALERTS_ON,
  prepare: ({ page }) => suspendRequests(page, '/subscriptions'),
});

captureAlerts('server-error', 'unsynced', {
  preferences: ALERTS_ON,
  prepare: ({ page }) => failRequests(page, '/subscriptions'),
});

captureAlerts('unavailable', 'unavailable', {
  prepare: ({ page }) =>
    transformResponse(page, '/status', (status) => ({ ...status, alertsAvailable: false })),
});

for (const kind of ['air', 'pollen']) {
  captureAlerts(`${kind}-threshold`, 'off', {
    interact: (page, text) => page.getByRole('button', { name: text[kind].threshold }).click(),
  });
}

captureAlerts('time-picker', 'off', {
  interact: (page, text) =>
    page.getByRole('button', { name: text.quietHours.quietFrom.pickerTitle }).click(),
});

captureAlerts('developer-panel', 'off', {
  interact: (page) => page.getByRole('button', { name: 'Sample data' }).click(),
});

const notification = {
  id: '1',
  kind: 'pollen',
  title: 'Pollen today',
  body: 'High: Ragweed. Station: Zagreb.',
};

captureAlerts('notification', 'on', {
  preferences: ALERTS_ON,
  prepare: ({ page }) => transformResponse(page, '/dev/notifications', () => [notification]),
  interact: (page) => page.getByText(notification.body).waitFor(),
});

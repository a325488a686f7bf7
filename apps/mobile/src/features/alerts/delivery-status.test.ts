import { getDeliveryStatus } from './delivery-status';

const OFF = { on: false };
const AIR_BLOCKED = { air: 'denied', pollen: 'granted' };

/** Defaults to both alerts on, permitted and confirmed. */
function getStatus({ preferences, ...conditions } = {}) {
  return getDeliveryStatus({
    preferences: {
      alertAir: { on: true },
      alertPollen: { on: true },
      followedAllergenIds: ['ragweed'],
      ...preferences,
    },
    city: { airCityId: 'zagreb' },
    alertsAvailable: true,
    permissions: { air: 'granted', pollen: 'granted' },
    syncStatus: 'completed',
    ...conditions,
  });
}

it.each([
  ['completed', 'on'],
  ['pending', 'saving'],
  ['failed', 'unsynced'],
])('reports a %s subscription as %s', (syncStatus, expectedStatus) => {
  expect(getStatus({ syncStatus })).toBe(expectedStatus);
});

it.each([
  ['completed', 'off'],
  ['pending', 'saving'],
  ['failed', 'unsynced'],
])('reports a %s removal as %s', (syncStatus, expectedStatus) => {
  const preferences = { alertAir: OFF, alertPollen: OFF };
  expect(getStatus({ preferences, syncStatus })).toBe(expectedStatus);
});

it.each([
  [AIR_BLOCKED, 'airBlocked'],
  [{ air: 'granted', pollen: 'denied' }, 'pollenBlocked'],
  [{ air: 'denied', pollen: 'denied' }, 'blocked'],
])('reports the permissions %j as %s', (permissions, expectedStatus) => {
  expect(getStatus({ permissions })).toBe(expectedStatus);
});

it('ignores the blocked channel of an alert that is off', () => {
  expect(getStatus({ permissions: AIR_BLOCKED, preferences: { alertAir: OFF } })).toBe('on');
});

it('has no source without a station nearby and without a followed allergen', () => {
  const conditions = { city: { airCityId: null }, preferences: { followedAllergenIds: [] } };
  expect(getStatus(conditions)).toBe('noSource');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { updatePreferences } from '@/store/preferences';
import { mockResponse } from '@test/api-server';
import {
  createAirCopy,
  createEntry,
  createPollenCopies,
  createSeasonEntries,
  getMonthKey,
} from '@test/diary-fixtures';
import { readDiaryRows, readStoredEntries, storeEntries } from '@test/diary-storage';
import { createPollenLevel, TODAY } from '@test/fixtures';
import { pressLabel, pressText } from '@test/press';
import { advanceTime, renderApp, restartApp, setOnline, waitForRequests } from '@test/render-app';

const EMPTY_TEXT = 'No entries yet. Log how you feel today.';
const url = '/diary';
const formUrl = `/diary-entry/${TODAY}`;

const typeNote = (note) => fireEvent.changeText(screen.getByLabelText('Note'), note);

describe('overview', () => {
  it('logs today with one tap', async () => {
    await renderApp({ url });
    await pressLabel('0, No symptoms');
    expect(screen.getByLabelText('Friday, 28 August: No symptoms')).toBeOnTheScreen();
    expect(await readStoredEntries()).toMatchObject([{ date: TODAY, score: 0 }]);
  });

  it('logs the new local date at 00:30 on a screen that was open before midnight', async () => {
    await renderApp({ url, now: '2026-08-31T23:59:30+02:00' });
    jest.setSystemTime(new Date('2026-09-01T00:29:00+02:00'));
    await advanceTime(60_000);
    await pressLabel('2, Mild symptoms');
    expect(await readStoredEntries()).toMatchObject([{ date: '2026-09-01' }]);
  });

  it('shows followed allergens first', async () => {
    await renderApp({ url, preferences: { followedAllergenIds: ['grasses'] } });
    await pressLabel('2, Mild symptoms');
    const labels = screen.getAllByText(/^(Grasses|Ragweed) /).map((tag) => tag.props.children);
    expect(labels).toEqual(['Grasses low', 'Ragweed high']);
  });

  it('says what limits the air of an entry', async () => {
    const air = createAirCopy(1, {
      cityId: 'varazdin',
      cityName: 'Varaždin',
      hourCount: 9,
      partial: true,
    });
    await storeEntries([createEntry(TODAY, { air })]);
    await renderApp({ url });
    expect(
      screen.getByText('Air good · Varaždin · part of day · Particles not measured'),
    ).toBeOnTheScreen();
  });

  it('replaces a forecast with the measurement at a later launch', async () => {
    mockResponse('/pollen/levels', [createPollenLevel('ragweed', 1, { measured: false })]);
    await renderApp({ url });
    await pressLabel('2, Mild symptoms');
    expect(screen.getByText('Ragweed low · forecast')).toBeOnTheScreen();

    mockResponse('/pollen/levels', [createPollenLevel('ragweed', 3)]);
    await restartApp({ url });
    expect(screen.getByText('Ragweed high')).toBeOnTheScreen();
  });

  it('completes an entry that was logged offline', async () => {
    setOnline(false);
    await renderApp({ url });
    await pressLabel('2, Mild symptoms');
    setOnline(true);
    await waitForRequests();
    expect(screen.getByText('Ragweed high')).toBeOnTheScreen();
  });

  it('keeps the pollen of an entry after a change of city', async () => {
    await storeEntries([createEntry(TODAY, { pollen: createPollenCopies({ ragweed: 3 }, false) })]);
    mockResponse('/pollen/levels', [createPollenLevel('ragweed', 1, { regionId: 'slavonia' })]);
    await renderApp({ url });
    act(() => updatePreferences({ cityId: 'osijek' }));
    await waitForRequests();
    expect(screen.getByText('Ragweed high · forecast')).toBeOnTheScreen();
  });

  it('completes an entry of a previous region once the national levels are cached', async () => {
    await storeEntries([createEntry(TODAY, { pollen: createPollenCopies({ ragweed: 1 }, false) })]);
    await renderApp({ url: '/pollen-week', preferences: { cityId: 'osijek' } });
    const [{ conditions }] = await readStoredEntries();
    expect(conditions.pollen).toContainEqual({ allergenId: 'ragweed', level: 3, measured: true });
  });

  it('reads only the month on screen out of ten years', async () => {
    await storeEntries(createSeasonEntries(TODAY, 3653));
    await renderApp({ url: '/more' });
    AsyncStorage.multiGet.mockClear();
    await pressLabel('Diary');
    expect(AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys)).toEqual([
      getMonthKey(TODAY),
    ]);
  });

  it('lists the previous month on the first day of a month', async () => {
    await storeEntries([createEntry('2026-08-31', { note: 'Yesterday' })]);
    await renderApp({ url, now: '2026-09-01T09:00:00+02:00' });
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('advances a calendar that was paged back to the current month when that month ends', async () => {
    await renderApp({ url, now: '2026-08-31T23:59:30+02:00' });
    await pressLabel('Previous month');
    await pressLabel('Next month');
    await advanceTime(60_000);
    await waitForRequests();
    expect(screen.getByText('September 2026')).toBeOnTheScreen();
  });

  it('appends the entries of the previous stored month', async () => {
    await storeEntries([
      createEntry('2025-04-10', { note: 'Birch season' }),
      createEntry('2026-08-27'),
    ]);
    await renderApp({ url });
    await pressText('Show earlier entries');
    expect(screen.getByText('Birch season')).toBeOnTheScreen();
  });

  it('disables future days in the calendar', async () => {
    await renderApp({ url });
    expect(screen.getByLabelText('Saturday, 29 August: No entry')).toBeDisabled();
  });

  it('shows an error instead of the empty state until a retry succeeds', async () => {
    await storeEntries([createEntry(TODAY)]);
    await renderApp({ url: '/more' });
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
    await pressLabel('Diary');
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
    await pressText('Try again');
    expect(screen.getByText('Mild symptoms')).toBeOnTheScreen();
  });

  it('logs today after the repair of a corrupt month', async () => {
    await AsyncStorage.setItem(getMonthKey(TODAY), '[{"id":');
    await renderApp({ url });
    await pressText('Repair this month');
    await pressLabel('2, Mild symptoms');
    expect(await readStoredEntries()).toMatchObject([{ date: TODAY }]);
  });
});

describe('entry form', () => {
  it('saves every field for a day of an earlier year', async () => {
    await renderApp({ url });
    await pressText('August 2026');
    await pressLabel('Previous year');
    await pressLabel('April 2025');
    await pressLabel('Thursday, 10 Apr 2025: No entry');
    await pressLabel('4, Severe symptoms');
    await pressLabel('Wheeze');
    await pressText('I took medication');
    typeNote('After football');
    await pressLabel('Save entry');

    expect(screen.getByText('No pollen data for this day')).toBeOnTheScreen();
    expect(await readStoredEntries()).toMatchObject([
      {
        date: '2025-04-10',
        score: 4,
        symptoms: ['wheeze'],
        medication: true,
        note: 'After football',
      },
    ]);
  });

  it('saves to the date that it opened with after midnight passes', async () => {
    await renderApp({ url: formUrl, now: `${TODAY}T23:59:30+02:00` });
    await pressLabel('2, Mild symptoms');
    await advanceTime(60_000);
    await pressLabel('Save entry');
    expect(await readStoredEntries()).toMatchObject([{ date: TODAY, score: 2 }]);
  });

  it('requires a score', async () => {
    await renderApp({ url: formUrl });
    await pressLabel('Save entry');
    expect(screen.getByText('Choose a score from 0 to 5 first.')).toBeOnTheScreen();
  });

  it('counts an overlong note and does not save it', async () => {
    await renderApp({ url: formUrl });
    await pressLabel('2, Mild symptoms');
    typeNote('🤧'.repeat(501));
    await pressLabel('Save entry');
    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(await readDiaryRows()).toEqual({});
  });

  it.each(['multiSet', 'getItem'])(
    'shows an error and keeps the draft when %s fails in a save',
    async (method) => {
      await renderApp({ url: formUrl });
      await pressLabel('2, Mild symptoms');
      typeNote('Typed text');
      AsyncStorage[method].mockRejectedValueOnce(new Error('I/O error'));
      await pressLabel('Save entry');
      expect(screen.getByText(/Couldn’t save the entry/)).toBeOnTheScreen();

      await pressLabel('Save entry');
      expect(await readStoredEntries()).toMatchObject([{ score: 2, note: 'Typed text' }]);
    },
  );

  it.each([
    ['Keep editing', formUrl],
    ['Discard changes', url],
  ])('asks before closing with unsaved changes: %s', async (choice, expectedPathname) => {
    await renderApp({ url });
    await pressLabel('Friday, 28 August: No entry');
    typeNote('Typed text');
    await pressLabel('Close');
    await pressLabel(choice);
    expect(screen).toHavePathname(expectedPathname);
  });

  it('closes an unchanged entry without asking', async () => {
    await storeEntries([createEntry(TODAY, { symptoms: ['cough', 'sneezing'] })]);
    await renderApp({ url });
    await pressLabel('Edit today’s entry');
    await pressLabel('Close');
    expect(screen).toHavePathname(url);
  });

  it.each([
    ['2026-08-29', 'This day hasn’t come yet'],
    ['2026-02-30', 'There is no such date'],
  ])('rejects a link to %s', async (date, expectedText) => {
    await renderApp({ url: `/diary-entry/${date}` });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('patterns', () => {
  it('shows the days behind each mean for the chosen period', async () => {
    mockResponse('/pollen/levels', []);
    await storeEntries([
      ...createSeasonEntries('2026-06-10', 4, {
        score: 1,
        pollen: createPollenCopies({ ragweed: 0 }),
        air: null,
      }),
      ...createSeasonEntries(TODAY, 3, {
        score: 4,
        pollen: createPollenCopies({ ragweed: 3 }),
        air: null,
      }),
    ]);
    await renderApp({ url: '/diary-patterns' });
    expect(screen.getByText(/^Ragweed, air quality\. A comparison needs/)).toBeOnTheScreen();

    await pressText('90 days');
    for (const text of ['Moderate or high · 3 days', '4.0', 'None or low · 4 days', '1.0']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('charts the score over the followed allergen', async () => {
    await storeEntries([createEntry(TODAY)]);
    await renderApp({ url: '/diary-patterns', preferences: { followedAllergenIds: ['grasses'] } });
    expect(screen.getByLabelText('Symptoms and pollen')).toHaveAccessibilityValue({
      text: 'Friday, 28 August, Mild symptoms, Grasses low',
    });
  });
});

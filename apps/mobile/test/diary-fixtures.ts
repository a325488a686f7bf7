// Imports are relative and free of React Native, because Playwright loads this file too.
import { listDatesEndingAt } from '../src/time/calendar-date';

export const MARKUP_NOTE = `<img src=x> "Čačak" & 'đak' 🤧`;

const SYMPTOMS = ['sneezing', 'itchy_eyes', 'congestion', 'cough', 'wheeze'];
const BANDS = ['good', 'fair', 'moderate', 'poor'];

export const getMonthKey = (date) => `diary/v1/${date.slice(0, 7)}`;

export function createAirCopy(eaqi = 2, overrides = {}) {
  const city = { cityId: 'zagreb', cityName: 'Zagreb' };
  return { ...city, eaqi, band: BANDS[eaqi - 1], hourCount: 24, partial: false, ...overrides };
}

/** `levels` maps allergen ids to levels. */
export function createPollenCopies(levels, measured = true) {
  return Object.entries(levels).map(([allergenId, level]) => ({ allergenId, level, measured }));
}

export function createEntry(date, { pollen = [], air = null, ...overrides } = {}) {
  return {
    id: `${date.replaceAll('-', '')}-0000-4000-8000-000000000000`,
    date,
    score: 2,
    symptoms: [],
    medication: false,
    note: '',
    createdAt: `${date}T05:00:00.000Z`,
    updatedAt: `${date}T05:00:00.000Z`,
    conditions: { cityId: 'zagreb', cityName: 'Zagreb', regionId: 'central', pollen, air },
    ...overrides,
  };
}

/** Daily entries up to `lastDate`, whose scores follow waves of ragweed. */
export function createSeasonEntries(lastDate, dayCount, overrides = {}) {
  return listDatesEndingAt(lastDate, dayCount).map((date, index) => {
    const ageDays = dayCount - 1 - index;
    const getWave = (periodDays, amplitude) =>
      Math.round((amplitude * (1 + Math.cos((2 * Math.PI * ageDays) / periodDays))) / 2);
    const score = getWave(26, 3) + [0, 2, 1, 0, 1][ageDays % 5];
    return createEntry(date, {
      score,
      symptoms: SYMPTOMS.slice(0, Math.max(0, score - 1)),
      medication: score >= 3,
      note: ageDays % 6 === 1 ? 'Worse after cycling along the Sava.' : '',
      pollen: createPollenCopies({
        ragweed: getWave(26, 3),
        grasses: 1 + (ageDays % 4 === 1),
        nettle: getWave(11, 2),
        mugwort: getWave(7, 1),
        plantain: 1,
      }),
      air: createAirCopy(2 + [0, 0, 1, 1, 2, 0, -1][ageDays % 7]),
      ...overrides,
    });
  });
}

/** Returns the device storage rows that hold `entries`, by key. */
export function createDiaryRows(entries) {
  const entriesByKey = {};
  for (const entry of entries) (entriesByKey[getMonthKey(entry.date)] ??= []).push(entry);
  return Object.fromEntries(
    Object.entries(entriesByKey).map(([key, monthEntries]) => [key, JSON.stringify(monthEntries)]),
  );
}

export function createBackupText(entries, overrides = {}) {
  return JSON.stringify({ format: 'lahor-diary', version: 1, entries, ...overrides });
}

import { shiftDate } from '@/time/calendar-date';
import { createAirCopy, createEntry, createPollenCopies } from '@test/diary-fixtures';

import {
  calculateStatistics,
  findMeasuredPollen,
  listRelevantAllergenIds,
} from './diary-statistics';

const createEntries = (...days) =>
  days.map((day, index) => createEntry(shiftDate('2026-08-01', index * 2), day));
const createRagweedDays = (level, scores, measured = true) =>
  scores.map((score) => ({ score, pollen: createPollenCopies({ ragweed: level }, measured) }));
const createAirDays = (air, scores) => scores.map((score) => ({ score, air }));

function compareDays(allergenId, days) {
  const { comparisons } = calculateStatistics(createEntries(...days), []);
  return comparisons.find((comparison) => comparison.allergenId === allergenId).groups;
}

const ragweedDays = [...createRagweedDays(2, [3, 4, 5]), ...createRagweedDays(1, [0, 1, 1, 0])];
const airDays = [
  ...createAirDays(createAirCopy(3), [3, 4, 5]),
  ...createAirDays(createAirCopy(2), [0, 1, 1, 0]),
];
const expectedGroups = {
  high: { dayCount: 3, meanScore: 4 },
  low: { dayCount: 4, meanScore: 0.5 },
};

it('counts score 0 in the mean, and not the days without an entry', () => {
  expect(calculateStatistics(createEntries({ score: 0 }, { score: 5 }), [])).toMatchObject({
    dayCount: 2,
    meanScore: 2.5,
    symptomFreeDayCount: 1,
  });
});

it('rounds a mean of 1.45 up', () => {
  const days = [...Array(11).fill({ score: 1 }), ...Array(9).fill({ score: 2 })];
  expect(calculateStatistics(createEntries(...days), []).meanScore).toBe(1.5);
});

it('counts symptoms, the most frequent first', () => {
  const entries = createEntries({ symptoms: ['sneezing', 'cough'] }, { symptoms: ['cough'] });
  expect(calculateStatistics(entries, []).symptomCounts.slice(0, 3)).toEqual([
    { symptom: 'cough', dayCount: 2 },
    { symptom: 'sneezing', dayCount: 1 },
    { symptom: 'itchy_eyes', dayCount: 0 },
  ]);
});

it('counts the days with medication', () => {
  const entries = createEntries({ medication: true }, {}, { medication: true });
  expect(calculateStatistics(entries, []).medicationDayCount).toBe(2);
});

it('compares pollen days from level 2 with those below', () => {
  expect(compareDays('ragweed', ragweedDays)).toEqual(expectedGroups);
});

it('gives no comparison for a group of 2 days', () => {
  expect(compareDays('ragweed', ragweedDays.slice(1))).toBeNull();
});

it.each([
  ['a day on which the allergen was not reported', [{ score: 5 }]],
  ['a forecast', createRagweedDays(3, [0], false)],
])('leaves %s out of a comparison', (_, extraDays) => {
  expect(compareDays('ragweed', [...ragweedDays, ...extraDays])).toEqual(expectedGroups);
});

it('compares air days from index 3 with those below', () => {
  expect(compareDays(null, airDays)).toEqual(expectedGroups);
});

it('leaves a day with 17 measured hours out of the air comparison', () => {
  const partDay = { score: 5, air: createAirCopy(1, { hourCount: 17 }) };
  expect(compareDays(null, [...airDays, partDay])).toEqual(expectedGroups);
});

it('lists measured followed allergens, then others that reached level 2', () => {
  const entries = createEntries({
    pollen: createPollenCopies({ nettle: 1, ragweed: 2, grasses: 0 }),
  });
  expect(listRelevantAllergenIds(entries, ['birch', 'grasses'])).toEqual(['grasses', 'ragweed']);
});

it('finds the strongest pollen of a day without an allergenId', () => {
  const [entry] = createEntries({ pollen: createPollenCopies({ grasses: 1, ragweed: 3 }) });
  expect(findMeasuredPollen(entry).allergenId).toBe('ragweed');
});

import { createPollenLevel, NOW } from '@test/fixtures';
import { createWidgetData } from '@test/widgets/widget-data';

import { getPollenWidgetContent } from './pollen-widget-content';

/** Each row is reduced to its name, in parentheses when dimmed. */
function getContent(overrides, now = NOW) {
  const content = getPollenWidgetContent(createWidgetData(overrides), Date.parse(now));
  const rows = content.rows.map(({ name, isDimmed }) => (isDimmed ? `(${name})` : name));
  return { ...content, rows };
}

const forecasts = [
  createPollenLevel('ragweed', 3, { measured: false }),
  createPollenLevel('grasses', 1, { measured: false }),
];

it('shows only followed allergens when two are measured', () => {
  expect(getContent({ followedAllergenIds: ['grasses', 'ragweed'] })).toEqual({
    title: 'Your allergens',
    rows: ['Ragweed', 'Grasses'],
    warnings: [],
    footer: 'Zagreb · 28 Aug',
  });
});

it('acceptance 6: fills the slots after one followed allergen with dimmed others', () => {
  expect(getContent({ followedAllergenIds: ['grasses', 'birch'] })).toMatchObject({
    title: 'Pollen today',
    rows: ['Grasses', '(Ragweed)', '(Nettles)'],
  });
});

it('acceptance 7: lists the strongest when no followed allergen is measured', () => {
  expect(getContent({ followedAllergenIds: ['birch'] })).toMatchObject({
    title: 'Strongest today',
    note: 'None of your allergens measured today',
    rows: ['(Ragweed)', '(Nettles)', '(Grasses)'],
  });
});

it('counts a measured level 0 as measured', () => {
  expect(getContent({ followedAllergenIds: ['mugwort'] }).rows[0]).toBe('Mugwort');
});

it('does not count a forecast as measured', () => {
  const pollenLevels = [...forecasts, createPollenLevel('nettle', 2)];
  expect(getContent({ pollenLevels, followedAllergenIds: ['ragweed'] })).toMatchObject({
    note: 'None of your allergens measured today',
    rows: ['(Nettles)'],
  });
});

it('invites the user to choose allergens when none is followed', () => {
  expect(getContent()).toMatchObject({
    title: 'Strongest today',
    note: 'Choose your allergens in Lahor',
  });
});

it('lists the strongest forecasts while nothing is measured yet', () => {
  const pollenLevels = [...forecasts, createPollenLevel('nettle', 2, { date: '2026-08-27' })];
  expect(getContent({ pollenLevels, followedAllergenIds: ['grasses'] })).toMatchObject({
    title: 'Strongest today',
    note: 'Forecast. Nothing measured yet today',
    rows: ['(Ragweed)', 'Grasses'],
    warnings: [],
  });
});

it('marks a forecast as stale 36 hours after the newest measurement', () => {
  const pollenLevels = [...forecasts, createPollenLevel('nettle', 2, { date: '2026-08-26' })];
  expect(getContent({ pollenLevels }).warnings).toEqual(['Out of date']);
});

it('gives "No pollen data today" for a cache that ends on 24 August, drawn on 26 August', () => {
  const pollenLevels = [createPollenLevel('ragweed', 3, { date: '2026-08-24' })];
  expect(getContent({ pollenLevels }, '2026-08-26T08:00:00Z')).toMatchObject({
    note: 'No pollen data today',
    rows: [],
  });
});

it("names the pollen station, not the user's city", () => {
  expect(getContent({ cityId: 'cakovec' }).footer).toBe('Zagreb · 28 Aug');
});

it('asks for a city before onboarding', () => {
  expect(getContent({ cityId: null })).toMatchObject({
    note: 'Open Lahor to choose your city',
    rows: [],
  });
});

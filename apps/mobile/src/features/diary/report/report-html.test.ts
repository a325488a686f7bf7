import { formatters } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import {
  createAirCopy,
  createEntry,
  createPollenCopies,
  createSeasonEntries,
  MARKUP_NOTE,
} from '@test/diary-fixtures';
import { allergens, TODAY } from '@test/fixtures';

import { createPeriod } from '../diary-dates';
import { renderReport } from './report-html';

function renderHtml(entries, { language = 'en', ...overrides } = {}) {
  const input = {
    period: createPeriod(TODAY, 30),
    entries,
    unreadableMonths: [],
    followedAllergenIds: [],
    includesNotes: false,
    today: TODAY,
    ...overrides,
  };
  const t = i18n.getFixedT(language, ['diary', 'common']);
  return renderReport(input, { ...formatters[language], t, allergens });
}

const renderText = (...renderArguments) =>
  renderHtml(...renderArguments).replace(/(<[^>]*>|\s)+/g, ' ');

it('prints a day with its score, symptoms, medication, pollen and air', () => {
  const entry = createEntry(TODAY, {
    score: 3,
    symptoms: ['sneezing', 'cough'],
    medication: true,
    pollen: createPollenCopies({ grasses: 1, nettle: 1, ragweed: 3, mugwort: 0 }),
    air: createAirCopy(4),
  });
  expect(renderText([entry], { followedAllergenIds: ['nettle'] })).toContain(
    '28 Aug 2026 3 Sneezing, cough Yes High: ragweed Low: nettles, grasses 4 Poor',
  );
});

it('prints a dash, not a denial, for the medication of a score-only entry', () => {
  expect(renderText([createEntry(TODAY, { score: 4 })])).toContain('28 Aug 2026 4 — — ');
});

it('names the city of each day when the period has several', () => {
  const entries = [createEntry('2026-08-27'), createEntry(TODAY)];
  entries[1].conditions.cityName = 'Split';
  expect(renderText(entries)).toMatch(/27 Aug 2026 Zagreb .* 28 Aug 2026 Split /);
});

it('counts the days without particle values in the air comparison', () => {
  const entries = [1, 1, 1, 3, 3, 3].map((eaqi, index) =>
    createEntry(`2026-08-1${index}`, { air: createAirCopy(eaqi, { partial: index < 2 }) }),
  );
  expect(renderText(entries)).toContain('Includes 2 days on which particles were not measured.');
});

it('escapes a note with markup, quotes, č and emoji', () => {
  const html = renderHtml([createEntry(TODAY, { note: MARKUP_NOTE })], { includesNotes: true });
  expect(html).toContain('&#60;img src=x&#62; &#34;Čačak&#34; &#38; &#39;đak&#39; 🤧');
});

it('escapes the names of an imported entry', () => {
  const name = '<img src=x>';
  const entry = createEntry(TODAY, {
    pollen: createPollenCopies({ [name]: 3 }),
    air: createAirCopy(2, { cityId: 'other', cityName: name }),
  });
  entry.conditions.cityName = name;
  expect(renderHtml([entry])).not.toContain('<img');
});

it('omits notes unless includesNotes is set', () => {
  expect(renderHtml([createEntry(TODAY, { note: 'Private' })])).not.toContain('Private');
});

it('labels a pollen forecast', () => {
  const entry = createEntry(TODAY, { pollen: createPollenCopies({ ragweed: 3 }, false) });
  expect(renderText([entry])).toContain('High: ragweed (forecast)');
});

it('names the months that could not be read', () => {
  expect(renderText([createEntry(TODAY)], { unreadableMonths: ['2026-07'] })).toContain(
    'This report is incomplete. Some entries couldn’t be read: July 2026',
  );
});

it('writes a Croatian month in lower case inside a sentence', () => {
  const options = { language: 'hr', unreadableMonths: ['2026-07'] };
  expect(renderText([createEntry(TODAY)], options)).toContain('pročitati: srpanj 2026.');
});

it('breaks the score line at a day without an entry', () => {
  const entries = ['2026-08-25', '2026-08-26', TODAY].map((date) => createEntry(date));
  expect(renderHtml(entries).match(/<polyline/g)).toHaveLength(2);
});

it('uses decimal commas and plural forms in Croatian', () => {
  const text = renderText(createSeasonEntries(TODAY, 21, { score: 3, medication: true }), {
    language: 'hr',
  });
  expect(text).toContain('3,0 Prosječna ocjena');
  expect(text).toContain('Lijek 21 dan ');
});

import { createReading, NOW } from '@test/fixtures';

import { listMonitoredCities } from '@/features/air/city/monitored-cities';

import { rankCities } from './city-ranking';

const STALE_TIME = '2026-08-28T04:00:00Z';

/** `readingsByName` maps a city's name to the fields of its reading, or to null for no reading. */
function createRanking(readingsByName, order = 'bestFirst') {
  const cities = Object.keys(readingsByName).map((name) => ({ id: name, name, monitored: true }));
  const readings = Object.entries(readingsByName)
    .filter(([, fields]) => fields)
    .map(([cityId, fields]) => createReading({ cityId, ...fields }));
  const sections = rankCities(listMonitoredCities(cities, readings, Date.parse(NOW)), order);
  return sections.flatMap((section) => section.data);
}

const listNames = (entries) => entries.map((entry) => entry.city.name);

it('sorts by the index before the position within the band', () => {
  const ranking = createRanking({
    Osijek: { eaqi: 3, bandPosition: 0.1 },
    Zadar: { eaqi: 2, bandPosition: 0.9 },
  });
  expect(listNames(ranking)).toEqual(['Zadar', 'Osijek']);
});

it('breaks a tie in the index by the position within the band', () => {
  const ranking = createRanking({ Osijek: { bandPosition: 0.6 }, Zadar: { bandPosition: 0.2 } });
  expect(listNames(ranking)).toEqual(['Zadar', 'Osijek']);
});

it('breaks a remaining tie by name in Croatian order', () => {
  const ranking = createRanking({ Zadar: {}, Čabar: {}, Cres: {} });
  expect(listNames(ranking)).toEqual(['Cres', 'Čabar', 'Zadar']);
});

it('reverses the fresh cities exactly, ties and ranks included', () => {
  const readings = { Zadar: {}, Osijek: { eaqi: 4 }, Pula: {} };
  expect(createRanking(readings, 'worstFirst')).toEqual(createRanking(readings).reverse());
});

it.each(['bestFirst', 'worstFirst'])(
  'ends %s with unranked stale and then missing cities',
  (order) => {
    const ranking = createRanking(
      { Bakar: null, Sisak: { time: STALE_TIME }, Pula: { eaqi: 5, time: STALE_TIME }, Zadar: {} },
      order,
    );
    expect(listNames(ranking)).toEqual(['Zadar', 'Pula', 'Sisak', 'Bakar']);
    expect(ranking.map((entry) => entry.rank)).toEqual([1, undefined, undefined, undefined]);
  },
);

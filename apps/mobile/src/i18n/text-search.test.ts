import { compareNames, matchesSearch } from './text-search';

it.each([
  ['cak', 'Čakovec'],
  ['ČAK', 'Čakovec'],
  ['dakovo', 'Đakovo'],
  ['djakovo', 'Đakovo'],
  ['brod ', 'Slavonski Brod'],
])('matches "%s" to %s', (searchText, name) => {
  expect(matchesSearch(name, searchText)).toBe(true);
});

it('does not match unrelated text', () => {
  expect(matchesSearch('Zagreb', 'split')).toBe(false);
});

it('sorts Č after every name with C', () => {
  expect(['Daruvar', 'Čabar', 'Crikvenica'].sort(compareNames)).toEqual([
    'Crikvenica',
    'Čabar',
    'Daruvar',
  ]);
});

it('finds a hyphenated name typed with a space', () => {
  expect(matchesSearch('Ivanić-Grad', 'ivanic grad')).toBe(true);
});

import { resources } from './resources';

const PLURAL_SUFFIX = /_(one|few|other)$/;

function listMessageEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessageEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = (language) => listMessageEntries(resources[language]).map(([key]) => key);
const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');

function listPlaceholders(language) {
  return listMessageEntries(resources[language]).flatMap(([key, text]) =>
    (text.match(/{{(?!count}})\w+}}/g) ?? []).map((name) => `${removePluralSuffix(key)} ${name}`),
  );
}

it('has every key in both languages', () => {
  expect(new Set(listKeys('hr').map(removePluralSuffix))).toEqual(
    new Set(listKeys('en').map(removePluralSuffix)),
  );
});

it('has the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders('hr'))).toEqual(new Set(listPlaceholders('en')));
});

it.each([
  ['en', ['one', 'other']],
  ['hr', ['one', 'few', 'other']],
])('has every plural form in %s', (language, forms) => {
  const keys = listKeys(language);
  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => `${removePluralSuffix(key)}_${form}`))
    .filter((key) => !keys.includes(key));
  expect(missingKeys).toEqual([]);
});

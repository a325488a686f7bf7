import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { createContentDirectory } from '../../test/content-directory.js';
import { loadSponsors } from './load-sponsors.js';

const MARCH_CARD = {
  id: 'march',
  screen: 'air',
  title: { en: 'Bicycles', hr: 'Bicikli' },
  image: 'logo.png',
  targetUrl: 'https://example.com/',
  validFrom: '2027-03-01T00:00:00+01:00',
  validTo: '2027-04-01T00:00:00+02:00',
};

function loadCards(...cards: object[]) {
  const directory = createContentDirectory({
    'cards.yaml': stringify(cards),
    'images/logo.png': Buffer.alloc(100_000),
    'images/large.png': Buffer.alloc(100_001),
  });
  return loadSponsors(directory).cards;
}

describe('loadSponsors', () => {
  it('converts the validity period to UTC', () => {
    expect(loadCards(MARCH_CARD)).toEqual([
      { ...MARCH_CARD, validFrom: '2027-02-28T23:00:00.000Z', validTo: '2027-03-31T22:00:00.000Z' },
    ]);
  });

  it('reads a file with only comments as no cards', () => {
    expect(loadSponsors(createContentDirectory({ 'cards.yaml': '# None.\n' })).cards).toEqual([]);
  });

  it('finds no sample card in the production content', () => {
    expect(loadSponsors().cards.filter(({ id }) => id.startsWith('sample'))).toEqual([]);
  });

  it.each([
    ['an unknown screen', { screen: 'diary' }, 'screen'],
    ['a missing translation', { title: { en: 'Bicycles' } }, 'title.hr'],
    ['an HTTP link', { targetUrl: 'http://example.com/' }, 'targetUrl'],
    ['an image URL', { image: 'https://example.com/logo.png' }, 'image'],
    ['an image outside the image directory', { image: '../logo.png' }, 'image'],
    ['a missing image file', { image: 'missing.png' }, 'image'],
    ['an image above 100 kB', { image: 'large.png' }, 'image'],
    ['a date without a time', { validTo: '2027-03-31' }, 'validTo'],
    ['an empty validity period', { validTo: MARCH_CARD.validFrom }, 'validTo'],
  ])('rejects %s, naming the file and the field', (_name, fields, expectedField) => {
    expect(() => loadCards({ ...MARCH_CARD, ...fields })).toThrow(
      `cards.yaml: 0.${expectedField}: `,
    );
  });

  it('rejects a repeated id', () => {
    expect(() => loadCards(MARCH_CARD, { ...MARCH_CARD, screen: 'pollen' })).toThrow(
      '1.id: "march" is not unique',
    );
  });

  it('rejects overlapping cards on one screen', () => {
    const secondCard = { ...MARCH_CARD, id: 'second', validFrom: '2027-03-31T23:59:00+02:00' };
    expect(() => loadCards(MARCH_CARD, secondCard)).toThrow('1.validFrom: overlaps "march"');
  });

  it('accepts overlapping cards on different screens', () => {
    expect(loadCards(MARCH_CARD, { ...MARCH_CARD, id: 'second', screen: 'pollen' })).toHaveLength(
      2,
    );
  });

  it('accepts a card that starts when the previous one ends', () => {
    const aprilCard = {
      ...MARCH_CARD,
      id: 'april',
      validFrom: MARCH_CARD.validTo,
      validTo: '2027-05-01T00:00:00+02:00',
    };
    expect(loadCards(MARCH_CARD, aprilCard)).toHaveLength(2);
  });
});

import { findActiveCard } from './active-card';

const card = { screen: 'air', validFrom: '2027-03-01T00:00:00Z', validTo: '2027-04-01T00:00:00Z' };

it.each([
  ['just before validFrom', Date.parse(card.validFrom) - 1, undefined],
  ['at validFrom', Date.parse(card.validFrom), card],
  ['just before validTo', Date.parse(card.validTo) - 1, card],
  ['at validTo', Date.parse(card.validTo), undefined],
])('applies the validity period %s', (_name, now, expectedCard) => {
  expect(findActiveCard([card], 'air', now)).toBe(expectedCard);
});

it('ignores a card of another screen', () => {
  expect(findActiveCard([card], 'pollen', Date.parse(card.validFrom))).toBeUndefined();
});

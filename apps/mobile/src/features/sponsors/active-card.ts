import type { SponsorCard, SponsorScreen } from '@/api/generated';

/** Returns the first card of `screen` with `validFrom <= now < validTo`. */
export function findActiveCard(
  cards: readonly SponsorCard[],
  screen: SponsorScreen,
  now: number,
): SponsorCard | undefined {
  return cards.find(
    (card) =>
      card.screen === screen && Date.parse(card.validFrom) <= now && now < Date.parse(card.validTo),
  );
}

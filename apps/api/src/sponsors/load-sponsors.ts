import { statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import {
  contentIdSchema,
  httpsUrlSchema,
  readContentFile,
  timestampSchema,
} from '../content/content-file.js';
import { LANGUAGES } from '../http/language.js';
import { sponsorScreenSchema } from './schemas.js';

const SPONSORS_DIRECTORY = fileURLToPath(new URL('../../content/sponsors', import.meta.url));
const MAX_IMAGE_BYTES = 100_000;

const cardDefinitionSchema = z.strictObject({
  id: contentIdSchema,
  screen: sponsorScreenSchema,
  title: z.record(z.enum(LANGUAGES), z.string().trim().min(1).max(70)),
  image: z.string().regex(/^[\w-]+\.(png|jpe?g)$/i, 'expected the name of a PNG or JPEG file'),
  targetUrl: httpsUrlSchema,
  validFrom: timestampSchema,
  validTo: timestampSchema,
});

export type CardDefinition = z.infer<typeof cardDefinitionSchema>;

export interface SponsorCatalog {
  cards: CardDefinition[];
  imageDirectory: string;
}

function findImageViolation(imagePath: string): string | null {
  const size = statSync(imagePath, { throwIfNoEntry: false })?.size;
  if (size === undefined) return `image: ${imagePath} does not exist`;
  if (size > MAX_IMAGE_BYTES) {
    return `image: expected at most ${MAX_IMAGE_BYTES} bytes, received ${size}`;
  }
  return null;
}

/** A screen shows one card, so an overlap would hide a card that a sponsor has booked. */
function findScheduleViolation(
  card: CardDefinition,
  previousCards: CardDefinition[],
): string | null {
  if (card.validTo <= card.validFrom) return 'validTo: expected a time after validFrom';
  if (previousCards.some(({ id }) => id === card.id)) return `id: "${card.id}" is not unique`;
  const overlappingCard = previousCards.find(
    ({ screen, validFrom, validTo }) =>
      screen === card.screen && validFrom < card.validTo && card.validFrom < validTo,
  );
  return overlappingCard ? `validFrom: overlaps "${overlappingCard.id}" on the same screen` : null;
}

/** Reads `cards.yaml` of `directory` and checks each card's file in its `images` directory. */
export function loadSponsors(directory = SPONSORS_DIRECTORY): SponsorCatalog {
  const imageDirectory = path.join(directory, 'images');
  return readContentFile(path.join(directory, 'cards.yaml'), (text) => {
    const cards = cardDefinitionSchema.array().parse(parseYaml(text) ?? []);
    for (const [index, card] of cards.entries()) {
      const violation =
        findImageViolation(path.join(imageDirectory, card.image)) ??
        findScheduleViolation(card, cards.slice(0, index));
      if (violation) throw new Error(`${index}.${violation}`);
    }
    return { cards, imageDirectory };
  });
}

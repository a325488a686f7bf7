import express, { Router } from 'express';
import type { ServerContext } from '../context.js';
import { negotiateLanguage, type Language } from '../http/language.js';
import { parseInput } from '../http/parse-input.js';
import type { CardDefinition, SponsorCatalog } from './load-sponsors.js';
import { sponsorsQuerySchema, type SponsorCard } from './schemas.js';

const IMAGES_PATH = '/sponsors/images';

function localizeCard({ title, image, ...card }: CardDefinition, language: Language): SponsorCard {
  return { ...card, title: title[language], imageUrl: `${IMAGES_PATH}/${image}` };
}

/** Cards that start later are included, so that the app shows them on time while offline. */
export function createSponsorsRouter(
  { responseCache, getNow }: Pick<ServerContext, 'responseCache' | 'getNow'>,
  { cards, imageDirectory }: SponsorCatalog,
): Router {
  return Router()
    .get('/sponsors', (request, response) => {
      const { screen } = parseInput(sponsorsQuerySchema, request.query);
      const language = negotiateLanguage(request, response);
      return responseCache.send(response, `sponsors/${screen}/${language}`, () =>
        cards
          .filter((card) => card.screen === screen && new Date(card.validTo) > getNow())
          .map((card) => localizeCard(card, language)),
      );
    })
    .use(
      IMAGES_PATH,
      express.static(imageDirectory, { index: false, redirect: false, maxAge: '1d' }),
    );
}

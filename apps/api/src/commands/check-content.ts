/** Validates the articles and sponsor cards as the server does at start, without a database. */
import { loadArticles } from '../articles/load-articles.js';
import { ContentError } from '../content/content-file.js';
import { loadSponsors } from '../sponsors/load-sponsors.js';

try {
  const articleCount = loadArticles().en.length;
  const cardCount = loadSponsors().cards.length;
  process.stdout.write(
    `Content is valid. Articles: ${articleCount}. Sponsor cards: ${cardCount}.\n`,
  );
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}

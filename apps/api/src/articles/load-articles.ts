import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import splitFrontMatter from 'gray-matter';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import {
  ContentError,
  contentIdSchema,
  readContentFile,
  timestampSchema,
} from '../content/content-file.js';
import type { Language } from '../http/language.js';
import { findMarkdownViolations } from './markdown-rules.js';
import { articleCategorySchema, type Article } from './schemas.js';

const ARTICLES_DIRECTORY = fileURLToPath(new URL('../../content/articles', import.meta.url));
const UNTRANSLATED_FIELDS = ['category', 'publishedAt'] as const;

export type ArticlesByLanguage = Record<Language, Article[]>;

const articleFileSchema = z.strictObject({
  id: contentIdSchema,
  title: z.string().trim().min(1).max(80),
  summary: z.string().trim().min(1).max(160),
  category: articleCategorySchema,
  body: z
    .string()
    .trim()
    .min(1)
    .max(20_000)
    .superRefine((body, context) => {
      for (const violation of findMarkdownViolations(body)) context.addIssue(violation);
    }),
  publishedAt: timestampSchema,
});

function readArticle(filePath: string, id: string): Article {
  return readContentFile(filePath, (text) => {
    // gray-matter's own YAML engine would convert a time without an offset to a UTC Date.
    const { data, content } = splitFrontMatter(text, { engines: { yaml: parseYaml } });
    return articleFileSchema.parse({ ...data, id, body: content });
  });
}

function readTranslations(directory: string, id: string): Record<Language, Article> {
  const croatianPath = path.join(directory, id, 'hr.md');
  const en = readArticle(path.join(directory, id, 'en.md'), id);
  const hr = readArticle(croatianPath, id);
  for (const field of UNTRANSLATED_FIELDS) {
    if (hr[field] !== en[field]) {
      throw new ContentError(croatianPath, `${field}: expected ${en[field]}, as in en.md`);
    }
  }
  return { en, hr };
}

/** Reads `<id>/en.md` and `<id>/hr.md` for each article of `directory`, newest first. */
export function loadArticles(directory = ARTICLES_DIRECTORY): ArticlesByLanguage {
  const articles = readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .map((id) => readTranslations(directory, id))
    .sort((first, second) => second.en.publishedAt.localeCompare(first.en.publishedAt));
  return { en: articles.map(({ en }) => en), hr: articles.map(({ hr }) => hr) };
}

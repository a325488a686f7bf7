import { describe, expect, it } from 'vitest';
import { createContentDirectory } from '../../test/content-directory.js';
import { loadArticles } from './load-articles.js';

function buildFile({ body = 'Body text.', ...fields }: Record<string, string> = {}) {
  const frontMatter = Object.entries({
    title: 'Čempres',
    summary: 'A summary.',
    category: 'pollen',
    publishedAt: '2027-03-01T08:00:00+01:00',
    ...fields,
  }).map(([name, value]) => `${name}: ${value}`);
  return ['---', ...frontMatter, '---', '', body, ''].join('\n');
}

function loadWithCroatianFile(file: string | Buffer) {
  return loadArticles(
    createContentDirectory({ 'cypress/en.md': buildFile(), 'cypress/hr.md': file }),
  );
}

describe('loadArticles', () => {
  it('reads the front matter and body, with the directory name as id', () => {
    expect(loadWithCroatianFile(buildFile()).hr).toEqual([
      {
        id: 'cypress',
        title: 'Čempres',
        summary: 'A summary.',
        category: 'pollen',
        body: 'Body text.',
        publishedAt: '2027-03-01T07:00:00.000Z',
      },
    ]);
  });

  it('sorts the newest article first', () => {
    const newerFile = buildFile({ publishedAt: '2027-03-01T07:30:00Z' });
    const directory = createContentDirectory({
      'a/en.md': buildFile(),
      'a/hr.md': buildFile(),
      'b/en.md': newerFile,
      'b/hr.md': newerFile,
    });
    expect(loadArticles(directory).hr.map(({ id }) => id)).toEqual(['b', 'a']);
  });

  it('reads a file saved with a byte order mark and CRLF line endings', () => {
    const articles = loadWithCroatianFile(`\uFEFF${buildFile().replaceAll('\n', '\r\n')}`);
    expect(articles.hr).toEqual(articles.en);
  });

  it('ignores hidden files', () => {
    expect(loadArticles(createContentDirectory({ '.DS_Store': '' }))).toEqual({ en: [], hr: [] });
  });

  it('rejects a file that is not UTF-8', () => {
    const file = Buffer.from(buildFile({ title: 'Èempres' }), 'latin1');
    expect(() => loadWithCroatianFile(file)).toThrow(/hr\.md: .*utf-8/);
  });

  it('rejects an article that lacks a language', () => {
    const directory = createContentDirectory({ 'cypress/en.md': buildFile() });
    expect(() => loadArticles(directory)).toThrow(/cypress.hr\.md: ENOENT/);
  });

  it('rejects a directory name that is not a valid id', () => {
    const directory = createContentDirectory({ 'New Article/en.md': buildFile() });
    expect(() => loadArticles(directory)).toThrow('en.md: id: expected lowercase letters');
  });

  it.each([
    ['an empty title', { title: '' }, 'title: '],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title: '],
    ['an unknown category', { category: 'news' }, 'category: '],
    ['a category that differs from en.md', { category: 'air' }, 'category: expected pollen'],
    [
      'a time without an offset',
      { publishedAt: '2027-03-01T08:00:00' },
      'publishedAt: expected a time',
    ],
    [
      'a date that does not exist',
      { publishedAt: '2027-02-30T08:00:00Z' },
      'publishedAt: expected a time',
    ],
    ['an unknown field', { author: 'Lahor' }, 'Unrecognized key: "author"'],
    ['invalid YAML', { title: 'Pelud: vodič' }, 'Nested mappings are not allowed'],
    ['raw HTML', { body: 'Some <b>text</b>' }, 'body: html is not supported: "<b>"'],
    ['an image', { body: '![](https://example.com/a.png)' }, 'body: image is not supported'],
    ['an HTTP link', { body: '- [a](http://example.com)' }, 'body: expected an https:// link'],
    [
      'a tel: link in a table',
      { body: '| a |\n| - |\n| [b](tel:1) |' },
      'body: expected an https:// link',
    ],
  ])('rejects %s, naming the file and the field', (_name, fields, expectedMessage) => {
    expect(() => loadWithCroatianFile(buildFile(fields))).toThrow(`hr.md: ${expectedMessage}`);
  });
});

describe('published articles', () => {
  const articles = loadArticles();

  it.each([
    ['en', '## Sources'],
    ['hr', '## Izvori'],
  ] as const)('name their sources in %s', (language, heading) => {
    expect(articles[language].length).toBeGreaterThanOrEqual(10);
    expect(articles[language].filter(({ body }) => !body.includes(heading))).toEqual([]);
  });
});

import { estimateReadingMinutes, findNextArticles } from './article-rules';

describe('estimateReadingMinutes', () => {
  it.each([
    [1, 1],
    [200, 1],
    [201, 2],
  ])('rounds %i words up to %i minutes', (wordCount, expectedMinutes) => {
    expect(estimateReadingMinutes(Array(wordCount).fill('pelud').join(' '))).toBe(expectedMinutes);
  });
});

describe('findNextArticles', () => {
  const [first, second, third, fourth] = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

  it('wraps around at the end of the list', () => {
    expect(findNextArticles([first, second, third, fourth], third)).toEqual([fourth, first]);
  });

  it('never includes the article itself', () => {
    expect(findNextArticles([first], first)).toEqual([]);
  });
});

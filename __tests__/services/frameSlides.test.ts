import fc from 'fast-check';
import { getFrameQuote } from '../../src/services/frame/frameQuotes';
import { paginateText } from '../../src/services/frame/pagination';
import { addQuote, createQuery, openTestContext } from '../support/testContext';

describe('getFrameQuote', () => {
  const favoritesQuery = createQuery({ filter: { isFavoritesOnly: true } });
  let context;
  let quoteIds;

  beforeEach(async () => {
    context = await openTestContext();
    quoteIds = {
      third: await addQuote(context, { text: 'Third', isFavorite: true }),
      second: await addQuote(context, { text: 'Second' }),
      first: await addQuote(context, { text: 'First', isFavorite: true }),
    };
  });

  function listFirstTexts(source) {
    return Promise.all(
      [0, 1, 2].map(
        async stepCount =>
          (await getFrameQuote(context, source, stepCount))?.text,
      ),
    );
  }

  test('starts on the given quote and wraps at the end', async () => {
    const texts = await listFirstTexts({ quoteId: quoteIds.second });

    expect(texts).toEqual(['Second', 'Third', 'First']);
  });

  test('follows the query', async () => {
    const texts = await listFirstTexts({ query: favoritesQuery });

    expect(texts).toEqual(['First', 'Third', 'First']);
  });

  test('uses the whole library when the query excludes the start quote', async () => {
    const source = { query: favoritesQuery, quoteId: quoteIds.second };

    expect(await listFirstTexts(source)).toEqual(['Second', 'Third', 'First']);
  });

  test('uses the whole library when the query matches nothing', async () => {
    const source = { query: createQuery({ searchText: 'absent' }) };

    expect(await listFirstTexts(source)).toEqual(['First', 'Second', 'Third']);
  });
});

describe('paginateText', () => {
  const area = { width: 660, height: 290, fontScale: 1 };
  const sentence = 'The soul becomes dyed with the color of its thoughts.';
  const longText = Array(37).fill(sentence).join(' ');

  test('keeps a paragraph on one page', () => {
    const paragraph = Array(10).fill(sentence).join(' ');

    expect(paginateText(paragraph, area)).toEqual([paragraph]);
  });

  test('ends each page of a long text at a sentence', () => {
    const pages = paginateText(longText, area);

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter(page => !page.endsWith('thoughts.'))).toEqual([]);
  });

  test('uses more pages at a larger text size', () => {
    const largeTextPages = paginateText(longText, { ...area, fontScale: 2 });

    expect(largeTextPages.length).toBeGreaterThan(
      paginateText(longText, area).length,
    );
  });

  test('loses no character and splits no surrogate pair', () => {
    const unit = fc.constantFrom('a', 'word ', '. ', '\n', '道', '。', '🙂');
    const textArbitrary = fc
      .string({ unit, minLength: 1, maxLength: 1000, size: 'max' })
      .map(text => text.trim());
    const listCharacters = (text: string) => text.match(/\S/gu) ?? [];

    fc.assert(
      fc.property(textArbitrary, text => {
        const pages = paginateText(text, { ...area, width: 200 });

        expect(pages.flatMap(listCharacters)).toEqual(listCharacters(text));
      }),
      { seed: 11, numRuns: 30 },
    );
  });
});

import fc from 'fast-check';
import Papa from 'papaparse';
import { splitAttribution } from '../../src/formats/attribution';
import { formatQuoteAsText } from '../../src/formats/plainText';
import {
  createQuote,
  exportedQuote,
  exportQuotes,
  importQuotes,
  importText,
  PROPERTY_OPTIONS,
} from './support';

const FULL_QUOTE = createQuote({
  text: 'Simplify,\nsimplify.',
  author: 'Thoreau',
  category: 'Life',
  notes: 'Private.',
  isFavorite: true,
  source: {
    type: 'book',
    title: 'Walden',
    detail: 'p. 61',
    url: 'https://example.org',
    externalRef: null,
  },
});

describe('CSV export', () => {
  test('starts with a byte order mark and ends its rows with CRLF', () => {
    expect(exportQuotes('csv', [createQuote()])).toMatch(
      /^\uFEFFQuote,Author,.*\r\n"Well begun.*\r\n$/,
    );
  });

  test('imports back with the same values', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(exportedQuote, { maxLength: 6 }),
        async quotes => {
          const { records } = await importText(exportQuotes('csv', quotes));

          expect(quotes).toMatchObject(
            records.map(({ input, createdAt }) => ({ ...input, createdAt })),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('has no cell that a spreadsheet would run as a formula', () => {
    fc.assert(
      fc.property(exportedQuote, quote => {
        const cells = Papa.parse<string[]>(exportQuotes('csv', [quote]), {
          delimiter: ',',
        }).data.flat();

        expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(["'Tis true", "'=1+1", "''-x", '=1+1\nmore'])(
    'the text %j imports back unchanged',
    async text => {
      expect(
        await importQuotes(exportQuotes('csv', [createQuote({ text })])),
      ).toMatchObject([{ text }]);
    },
  );
});

describe('Markdown export', () => {
  test('writes a block quote with its credit, then the other fields', () => {
    expect(exportQuotes('markdown', [FULL_QUOTE]).split('\n\n')).toEqual([
      '# Quotes',
      '---',
      '> Simplify,  \n> simplify.  \n> — Thoreau, Walden, p. 61  \n> <https://example.org>',
      '**Category:** Life',
      '**Notes:** Private.',
      '★ Favorite\n',
    ]);
  });

  test.each([
    ['# Title', '\\# Title'],
    ['1. First', '1\\. First'],
    ['*a* _b_ `c`', '\\*a\\* \\_b\\_ \\`c\\`'],
    ['![x](y)', '!\\[x\\](y)'],
    ['<b>&amp; Q&A', '\\<b\\>\\&amp; Q&A'],
    ['a\n===', 'a  \n> \\==='],
    ['a\n    b', 'a  \n> \u00A0\u00A0\u00A0\u00A0b'],
  ])('%j stays text', (text, markdown) => {
    expect(exportQuotes('markdown', [createQuote({ text })])).toContain(
      `> ${markdown}\n`,
    );
  });

  test('imports back as a list of its quotes', async () => {
    expect(
      await importQuotes(exportQuotes('markdown', [FULL_QUOTE])),
    ).toMatchObject([
      { text: FULL_QUOTE.text, author: 'Thoreau', source: { title: 'Walden' } },
    ]);
  });
});

describe('the plain-text form', () => {
  test('has the credit and the URL, but not the notes', () => {
    expect(formatQuoteAsText(FULL_QUOTE)).toBe(
      '“Simplify,\nsimplify.”\n— Thoreau, Walden, p. 61\nhttps://example.org',
    );
  });

  test('of a quote without an author or a source is only the quote', () => {
    expect(formatQuoteAsText(createQuote())).toBe('“Well begun is half done.”');
  });

  test('splits back into its fields when pasted', () => {
    expect(splitAttribution(formatQuoteAsText(FULL_QUOTE))).toMatchObject({
      text: FULL_QUOTE.text,
      author: 'Thoreau',
      source: { title: 'Walden', detail: 'p. 61', url: 'https://example.org' },
    });
  });
});

import fc from 'fast-check';
import { serializeBundle } from '../../src/formats/bundle';
import {
  NewerVersionError,
  UnknownFormatError,
} from '../../src/formats/importErrors';
import type { LibraryExtras } from '../../src/types/import';
import {
  createQuote,
  EXPORTED_AT,
  exportedQuote,
  exportQuotes,
  importQuotes,
  importText,
  parseText,
  PROPERTY_OPTIONS,
  readFixture,
} from './support';

describe('the share bundle', () => {
  test('has exactly the documented layout', async () => {
    const file = readFixture('bundle.json');
    const [quote] = await importQuotes(file);

    expect(quote && serializeBundle(quote, Date.UTC(2024, 7, 17, 8, 5))).toBe(
      file,
    );
  });

  test('restores every shared field', async () => {
    await fc.assert(
      fc.asyncProperty(exportedQuote, async quote => {
        const { text, author, category, notes, source } = quote;

        expect(await importQuotes(serializeBundle(quote, EXPORTED_AT))).toEqual(
          [
            {
              text,
              author,
              category,
              notes,
              isFavorite: false,
              isPinned: false,
              source: source && { ...source, externalRef: null },
            },
          ],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores unknown keys and reads missing ones as null', async () => {
    expect(
      await importQuotes(
        '{"version":1,"quote":{"text":"Hi","mood":1},"app":"x"}',
      ),
    ).toMatchObject([
      { text: 'Hi', author: null, category: null, notes: null, source: null },
    ]);
  });

  test('of a newer version is refused with a request to update', async () => {
    await expect(parseText('{"version":2,"quote":"Hi"}')).rejects.toThrow(
      NewerVersionError,
    );
  });

  test.each([
    '{"version":1,"quote":{"text":"Hi"',
    '{"version":1,"quote":{"text":"  "}}',
    '{"version":1,"quote":{"text":7}}',
    '{"version":1,"quote":{"text":"Hi"},"source":{"type":"scroll"}}',
    '{"quote":{"text":"Hi"}}',
    '{"version":3,"name":"another app"}',
    '[{"text":"Hi. — Ann"}]',
    '[1, 2]',
  ])('%s is not a bundle', async json => {
    await expect(parseText(json)).rejects.toThrow(
      "This file isn't a quote bundle.",
    );
  });
});

describe('the library file', () => {
  test('restores every field of every quote', async () => {
    const library = fc.uniqueArray(exportedQuote, {
      selector: quote => quote.id,
      maxLength: 6,
    });
    await fc.assert(
      fc.asyncProperty(library, async quotes => {
        const { records } = await importText(exportQuotes('json', quotes));

        expect(
          records.map(({ input, createdAt, libraryFields }) => ({
            ...input,
            createdAt,
            ...libraryFields,
          })),
        ).toEqual(quotes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('restores categories, widget state, preferences and fingerprints', async () => {
    const extras: LibraryExtras = {
      categories: [{ name: 'Éthique', createdAt: 1000 }],
      widget: {
        mode: 'pinned',
        pinnedQuoteId: 'a',
        currentQuoteId: 'b',
        lastRotatedOn: '2024-08-22',
      },
      preferences: { theme: 'dark', image: { sizes: [1, null, true] } },
      importFingerprints: ['0123456789abcdef'],
    };

    expect((await importText(exportQuotes('json', [], extras))).extras).toEqual(
      extras,
    );
  });

  test('lists a damaged quote and imports the rest', async () => {
    const file = exportQuotes('json', [
      createQuote({ id: 'a' }),
      createQuote({ id: 'b' }),
    ]);

    const { records, skipped } = await importText(
      file.replace('"author":null', '"author":7'),
    );

    expect(records).toMatchObject([{ libraryFields: { id: 'b' } }]);
    expect(skipped).toMatchObject([
      { recordNumber: 1, reason: 'Its author is missing or damaged.' },
    ]);
  });

  test('keeps a quote whose date is unreadable', async () => {
    const file = exportQuotes('json', [createQuote()]).replace(
      /"createdAt":"[^"]+"/,
      '"createdAt":"soon"',
    );

    expect((await importText(file)).records).toMatchObject([
      { createdAt: null },
    ]);
  });

  test('imports a repeated id once', async () => {
    expect(
      await importQuotes(exportQuotes('json', [createQuote(), createQuote()])),
    ).toHaveLength(1);
  });

  test('of a newer version is refused with a request to update', async () => {
    await expect(
      parseText('{"format":"epigraph-library","version":2}'),
    ).rejects.toThrow(NewerVersionError);
  });

  test('that is cut short is refused', async () => {
    await expect(
      parseText(exportQuotes('json', [createQuote()]).slice(0, -20)),
    ).rejects.toThrow(UnknownFormatError);
  });
});

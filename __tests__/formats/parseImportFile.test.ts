import fc from 'fast-check';
import { MAX_LENGTH } from '../../src/constants/limits';
import {
  ImportRefusedError,
  ImportTooLargeError,
  TextEncodingError,
  UnknownFormatError,
} from '../../src/formats/importErrors';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_RECORD_COUNT,
} from '../../src/formats/importLimits';
import { parseImportFile } from '../../src/formats/parseImportFile';
import {
  findFieldErrors,
  normalizeQuoteInput,
} from '../../src/services/quoteInput';
import { TaskCancelledError } from '../../src/utils/taskScheduler';
import {
  importQuotes,
  importText,
  parseText,
  PROPERTY_OPTIONS,
  readFixture,
  syntaxFragment,
} from './support';

const FIXTURE_NAMES = [
  'bundle.json',
  'goodreads.csv',
  'kindle.txt',
  'list.txt',
  'quoteunquote.txt',
  'readwise.csv',
  'spreadsheet.csv',
];

test.each(FIXTURE_NAMES)(
  '%s is recognized from its content',
  async fileName => {
    expect((await importText(readFixture(fileName))).format).toBe(
      fileName.split('.')[0],
    );
  },
);

describe('refusals', () => {
  const CSV = 'Quote,Author\nÉté,Zoé';

  test.each([
    ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
    [
      'UTF-16 without a byte order mark',
      Buffer.from('Quote,Author\nHi,Ann', 'utf16le'),
    ],
    ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ])('a file in %s is refused for its encoding', async (_, bytes) => {
    await expect(parseImportFile(bytes)).rejects.toThrow(TextEncodingError);
  });

  test.each([
    ['an empty file', ''],
    ['a web page', '<!DOCTYPE html>\n<p>Hi. — Ann</p>'],
    ['a PNG image', '\x89PNG\r\n\x1A\n'],
    ['a PDF document', '%PDF-1.7\n'],
  ])('%s is not a quote bundle', async (_, content) => {
    await expect(
      parseImportFile(Buffer.from(content, 'latin1')),
    ).rejects.toThrow(UnknownFormatError);
  });

  test('an Excel workbook is refused with the advice to save it as CSV', async () => {
    await expect(parseText('PK\x03\x04')).rejects.toThrow('save it as CSV');
  });

  test('a file over the size limit is refused', async () => {
    await expect(
      parseImportFile(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)),
    ).rejects.toThrow(ImportTooLargeError);
  });

  test.each([
    ['CSV', 'Quote,Author\n', 'a,b\n'],
    ['Kindle', readFixture('kindle.txt'), 'a\n==========\n'],
    ['QuoteUnquote', '', 'a||b\n'],
    ['list', '', 'A. — B\n%\n'],
  ])(
    'a %s file over the record limit is refused',
    async (_, header, record) => {
      const file = header + record.repeat(MAX_IMPORT_RECORD_COUNT + 1);

      await expect(parseText(file)).rejects.toThrow(ImportTooLargeError);
    },
  );
});

describe('field limits', () => {
  test('a quote at the limit in code points is imported', async () => {
    expect(
      await importQuotes(`Ann||${'😀'.repeat(MAX_LENGTH.text)}`),
    ).toHaveLength(1);
  });

  test('a quote over the limit is listed with its whole content', async () => {
    const text = 'a'.repeat(MAX_LENGTH.text + 1);

    expect((await importText(`Ann||${text}`)).skipped).toMatchObject([
      {
        reason: 'The quote is longer than 2,000 characters.',
        input: { text, author: 'Ann' },
      },
    ]);
  });

  test('an author over the limit is shortened, and its full value joins the notes', async () => {
    const author = 'a'.repeat(MAX_LENGTH.author + 1);

    expect(
      await importQuotes(`Quote,Author,Notes\nHi,${author},Mine.`),
    ).toMatchObject([
      {
        author: `${'a'.repeat(MAX_LENGTH.author - 1)}…`,
        notes: `Mine.\n\nAuthor: ${author}`,
      },
    ]);
  });

  test('a record whose notes would pass the limit is listed', async () => {
    const row = `Hi,${'c'.repeat(MAX_LENGTH.category + 1)},${'n'.repeat(
      MAX_LENGTH.notes,
    )}`;

    expect(
      (await importText(`Quote,Category,Notes\n${row}`)).skipped,
    ).toMatchObject([
      { reason: 'Its notes are longer than 5,000 characters.' },
    ]);
  });
});

describe('a long parse', () => {
  const LARGE_FILE = readFixture('kindle.txt').repeat(100);

  beforeEach(() => {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  });

  afterEach(() => jest.restoreAllMocks());

  test('reports progress that rises to 1', async () => {
    const fractions: number[] = [];

    await parseText(LARGE_FILE, {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions).toEqual(
      [...fractions].sort((left, right) => left - right),
    );
    expect(fractions.at(-1)).toBe(1);
  });

  test('can be canceled from a timer, because it yields to the event loop', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(
      parseText(LARGE_FILE, { signal: controller.signal }),
    ).rejects.toThrow(TaskCancelledError);
  });
});

describe('damaged input gives valid quotes or a refusal', () => {
  async function findProblems(bytes: Uint8Array): Promise<unknown[]> {
    try {
      const result = await parseImportFile(bytes);
      const records = result.status === 'parsed' ? result.records : [];
      return records.flatMap(({ input }) =>
        Object.values(findFieldErrors(normalizeQuoteInput(input))),
      );
    } catch (error) {
      return error instanceof ImportRefusedError ? [] : [error];
    }
  }

  test('for random bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array(), async bytes => {
        expect(await findProblems(bytes)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(FIXTURE_NAMES)('for random edits of %s', async fileName => {
    const edit = fc.record({
      index: fc.nat(1000),
      deletedCount: fc.nat(20),
      insertedText: fc.string({ unit: syntaxFragment }),
      repeatCount: fc.constantFrom(1, 1, 300),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { maxLength: 4 }), async edits => {
        const file = edits.reduce(
          (text, { index, deletedCount, insertedText, repeatCount }) => {
            const start = index % (text.length + 1);
            return (
              text.slice(0, start) +
              insertedText.repeat(repeatCount) +
              text.slice(start + deletedCount)
            );
          },
          readFixture(fileName),
        );

        expect(await findProblems(Buffer.from(file))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

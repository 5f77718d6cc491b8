import { importFile, previewFile } from '../../dev/importFile';
import { ImportTooLargeError } from '../../src/formats/importErrors';
import { MAX_IMPORT_BYTE_COUNT } from '../../src/formats/importLimits';
import { DEFAULT_IMPORT_CHOICES } from '../../src/services/import/planImport';
import {
  readIncomingFile,
  readPickedDocument,
  UnreadableFileError,
} from '../../src/services/import/readImportFile';
import { saveImport } from '../../src/services/import/saveImport';
import { TaskCancelledError } from '../../src/utils/taskScheduler';
import {
  createBundle,
  createClippings,
  createNumberedClippings,
} from '../support/importFiles';
import { listQuotes, listTexts, openTestContext } from '../support/testContext';

/** More than one batch. */
const QUOTE_COUNT = 1200;
const CLIPPINGS = createNumberedClippings(QUOTE_COUNT);

let context;

beforeEach(async () => {
  context = await openTestContext();
});

afterEach(() => jest.restoreAllMocks());

/** Calls `action` when the second batch of quotes is about to be inserted. */
function interruptSecondBatch(action) {
  let batchCount = 0;
  context.sqlDriver.onExecute = sql => {
    if (sql.includes('INTO "quote" ') && ++batchCount === 2) {
      action();
    }
  };
}

describe('saving', () => {
  test('a preview runs only queries', async () => {
    const verbs = new Set();
    context.sqlDriver.onExecute = sql =>
      verbs.add(sql.trim().split(/\s/)[0].toUpperCase());

    await previewFile(context, CLIPPINGS);

    expect([...verbs]).toEqual(['SELECT']);
  });

  test('imported quotes can be searched', async () => {
    await importFile(context, CLIPPINGS);

    expect(await listTexts(context, { searchText: '1200' })).toEqual([
      'Highlight 1200.',
    ]);
  });

  test("the file's date becomes createdAt", async () => {
    await importFile(context, createClippings(['One.']));

    const [quote] = await listQuotes(context);
    expect(quote.createdAt).toBe(new Date(2025, 2, 3, 21, 15).getTime());
  });

  test('a text of only U+0000 is left out', async () => {
    const preview = await previewFile(context, createBundle({ text: '\0' }));

    expect(preview).toMatchObject({
      candidates: [],
      skipped: [{ recordNumber: 1 }],
    });
  });

  test('progress rises between batches', async () => {
    const preview = await previewFile(context, CLIPPINGS);
    let time = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
    const fractions = [];

    await saveImport(context, preview, DEFAULT_IMPORT_CHOICES, {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(new Set(fractions).size).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  test('canceling halfway adds nothing', async () => {
    const preview = await previewFile(context, CLIPPINGS);
    const controller = new AbortController();
    interruptSecondBatch(() => controller.abort());

    await expect(
      saveImport(context, preview, DEFAULT_IMPORT_CHOICES, {
        signal: controller.signal,
      }),
    ).rejects.toThrow(TaskCancelledError);

    expect(await listTexts(context)).toEqual([]);
  });

  test('after a full disk, a retry imports the whole file', async () => {
    interruptSecondBatch(() => {
      throw new Error('database or disk is full');
    });
    await expect(importFile(context, CLIPPINGS)).rejects.toThrow('disk');

    const { quoteIds } = await importFile(context, CLIPPINGS);

    expect(quoteIds).toHaveLength(QUOTE_COUNT);
  });
});

describe('reading a picked file', () => {
  function pickDocument(fields = {}) {
    context.documentPicker.nextDocument = {
      fileName: 'a.txt',
      content: 'One.',
      ...fields,
    };
    return context.documentPicker.pickDocument();
  }

  test('leaves no temporary copy', async () => {
    const file = await readPickedDocument(context, await pickDocument());

    expect(Buffer.from(file.bytes).toString()).toBe('One.');
    expect(await context.fileStore.listFiles('temporary')).toEqual([]);
  });

  test('refuses a large file before copying it', async () => {
    const document = await pickDocument({
      byteCount: MAX_IMPORT_BYTE_COUNT + 1,
    });
    const copyTo = jest.spyOn(document, 'copyTo');

    await expect(readPickedDocument(context, document)).rejects.toThrow(
      ImportTooLargeError,
    );

    expect(copyTo).not.toHaveBeenCalled();
  });

  test('refuses a large file of unreported size before reading it', async () => {
    const document = await pickDocument({
      content: new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1),
      byteCount: null,
    });
    const readBytes = jest.spyOn(context.fileStore, 'readBytes');

    await expect(readPickedDocument(context, document)).rejects.toThrow(
      ImportTooLargeError,
    );

    expect(readBytes).not.toHaveBeenCalled();
    expect(await context.fileStore.listFiles('temporary')).toEqual([]);
  });
});

test.each([
  ['too large to copy', MAX_IMPORT_BYTE_COUNT + 1, ImportTooLargeError],
  ['not copied', 10, UnreadableFileError],
])(
  'an incoming file that was %s is refused',
  async (_, byteCount, expected) => {
    context.incomingShareQueue.addShare({
      id: 'share',
      kind: 'file',
      fileName: 'a.txt',
      path: null,
      byteCount,
    });

    await expect(readIncomingFile(context, 'share')).rejects.toThrow(expected);
  },
);

import fc from 'fast-check';
import { importFile } from '../../dev/importFile';
import { selectCategories } from '../../src/database/categoryRepository';
import { selectExportedQuotes } from '../../src/database/exportReader';
import { addQuotes } from '../../src/services/addQuotes';
import { THEME_SETTING } from '../../src/services/appearance';
import { deleteQuotes } from '../../src/services/deleteQuotes';
import {
  dismissExportReminder,
  isExportReminderDue,
  LAST_EXPORTED_AT_SETTING,
} from '../../src/services/export/backupStatus';
import { exportLibrary } from '../../src/services/export/exportLibrary';
import { createQuoteInput } from '../../src/services/quoteInput';
import { listPinnedQuotes } from '../../src/services/readQuotes';
import { readSetting, writeSetting } from '../../src/services/settings';
import { setQuotesCategory } from '../../src/services/updateQuotes';
import { SOURCE_TYPES } from '../../src/types/quote';
import { hashText } from '../../src/utils/hash';
import {
  addQuote,
  listQuotes,
  listTexts,
  openTestContext,
} from '../support/testContext';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

async function exportText(sourceContext, format = 'json') {
  await exportLibrary(sourceContext, { format, destination: 'file' });
  return sourceContext.documentPicker.savedFiles.at(-1).text;
}

async function restoreOnFreshInstall(fileText) {
  const freshContext = await openTestContext();
  freshContext.clock.advanceDays(100);
  await importFile(freshContext, fileText);
  return freshContext;
}

function addNumberedQuotes(count) {
  return addQuotes(
    context,
    Array.from({ length: count }, (_, index) =>
      createQuoteInput({ text: `Quote ${index}` }),
    ),
  );
}

describe('round trips', () => {
  const textArbitrary = fc.oneof(
    fc.string({ maxLength: 12 }),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom('=1+1', "'a", 'a\n"b", c'),
  );
  const optionalText = fc.option(textArbitrary);
  const quoteArbitrary = fc.record({
    text: textArbitrary.filter(text => text.trim() !== ''),
    author: optionalText,
    category: optionalText,
    source: fc.option(
      fc.record({
        type: fc.constantFrom(...SOURCE_TYPES),
        title: optionalText,
        detail: optionalText,
        url: optionalText,
        externalRef: optionalText,
      }),
    ),
    notes: optionalText,
    isFavorite: fc.boolean(),
    isPinned: fc.boolean(),
    explanation: fc.option(
      fc.record({
        text: fc.constantFrom('It means this.', 'Line one\n\nLine two'),
        isOutdated: fc.boolean(),
      }),
    ),
  });

  async function createLibrary(quotes) {
    const libraryContext = await openTestContext();
    for (const { explanation, ...fields } of quotes) {
      const quoteId = await addQuote(libraryContext, fields);
      if (explanation) {
        const textHash = hashText(
          explanation.isOutdated ? '' : fields.text.trim(),
        );
        await libraryContext.database
          .insertInto('explanation')
          .values({
            id: quoteId,
            quote_id: quoteId,
            text: explanation.text,
            model: 'model',
            text_hash: textHash,
            created_at: 1000,
          })
          .execute();
      }
    }
    return libraryContext;
  }

  async function readLibrary(libraryContext) {
    return {
      quotes: await selectExportedQuotes(libraryContext.database, 0, 1000),
      pinnedIds: (await listPinnedQuotes(libraryContext)).map(
        quote => quote.id,
      ),
      categories: (await selectCategories(libraryContext.database)).map(
        ({ name, createdAt }) => [name, createdAt],
      ),
    };
  }

  function assertForLibraries(checkLibrary) {
    return fc.assert(
      fc.asyncProperty(
        fc.array(quoteArbitrary, { minLength: 1, maxLength: 10 }),
        async quotes => checkLibrary(await createLibrary(quotes)),
      ),
      { seed: 1, numRuns: 40 },
    );
  }

  it('restores every field, date, pin and explanation on a fresh install', () =>
    assertForLibraries(async original => {
      const restored = await restoreOnFreshInstall(await exportText(original));
      expect(await readLibrary(restored)).toEqual(await readLibrary(original));
    }));

  it('changes nothing when the file is imported into the library that wrote it', () =>
    assertForLibraries(async original => {
      const expectedLibrary = await readLibrary(original);
      await importFile(original, await exportText(original));
      expect(await readLibrary(original)).toEqual(expectedLibrary);
    }));

  it('imports its own CSV with the same values', () =>
    assertForLibraries(async original => {
      const restored = await openTestContext();
      await importFile(restored, await exportText(original, 'csv'), {
        duplicatePolicy: 'keepBoth',
      });
      const expectedQuotes = (await listQuotes(original)).map(
        ({ id: _id, pinnedAt: _pinnedAt, updatedAt: _updatedAt, ...fields }) =>
          fields,
      );
      expect(await listQuotes(restored)).toMatchObject(expectedQuotes);
    }));
});

it('exports a library of several batches in order', async () => {
  await addNumberedQuotes(2500);
  expect(
    await listTexts(await restoreOnFreshInstall(await exportText(context))),
  ).toEqual(await listTexts(context));
});

it('leaves out a deleted quote', async () => {
  const [quoteId] = await addNumberedQuotes(2);
  await deleteQuotes(context, [quoteId]);
  expect(
    await listTexts(await restoreOnFreshInstall(await exportText(context))),
  ).toEqual(['Quote 1']);
});

it('carries an empty category', async () => {
  await setQuotesCategory(
    context,
    [await addQuote(context, { text: 'Begin', category: 'Empty' })],
    null,
  );
  const restored = await restoreOnFreshInstall(await exportText(context));
  expect(await selectCategories(restored.database)).toMatchObject([
    { name: 'Empty' },
  ]);
});

it('carries preferences', async () => {
  await addNumberedQuotes(1);
  await writeSetting(context, THEME_SETTING, 'dark');
  const restored = await restoreOnFreshInstall(await exportText(context));
  expect(await readSetting(restored.database, THEME_SETTING)).toBe('dark');
});

it('leaves no partial file when it is cancelled', async () => {
  await addNumberedQuotes(1);
  await expect(
    exportLibrary(context, {
      format: 'json',
      destination: 'file',
      signal: AbortSignal.abort(),
    }),
  ).rejects.toThrow();
  expect(await context.fileStore.listFiles('temporary')).toEqual([]);
});

it('refuses to hand over a file that is too large to import', async () => {
  await addNumberedQuotes(1);
  jest
    .spyOn(context.fileStore, 'getFileInfo')
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ byteCount: 2 ** 30 });
  await expect(exportText(context)).rejects.toThrow(
    'more than Epigraph can import',
  );
});

describe('the time of the last backup', () => {
  beforeEach(() => addNumberedQuotes(1));

  it('is set by a saved library file', async () => {
    await exportText(context);
    expect(await readSetting(context.database, LAST_EXPORTED_AT_SETTING)).toBe(
      context.clock.getTimestamp(),
    );
  });

  it('is not set when the user cancels the save', async () => {
    context.documentPicker.saveOutcome = 'cancelled';
    await exportLibrary(context, { format: 'json', destination: 'file' });
    expect(
      await readSetting(context.database, LAST_EXPORTED_AT_SETTING),
    ).toBeNull();
  });

  it('is not set by Markdown', async () => {
    await exportText(context, 'markdown');
    expect(
      await readSetting(context.database, LAST_EXPORTED_AT_SETTING),
    ).toBeNull();
  });
});

describe('the export reminder', () => {
  it.each([
    [19, 29, false],
    [20, 0, true],
    [1, 30, true],
    [0, 30, false],
  ])(
    'with %i quotes after %i days is due: %s',
    async (quoteCount, dayCount, isDue) => {
      await addNumberedQuotes(quoteCount);
      context.clock.advanceDays(dayCount);
      expect(await isExportReminderDue(context)).toBe(isDue);
    },
  );

  it('counts the age of an imported quote from its import', async () => {
    await importFile(context, 'Quote,Date\nBegin,2001-02-03');
    expect(await isExportReminderDue(context)).toBe(false);
  });

  it('ends with a backup', async () => {
    await addNumberedQuotes(20);
    await exportText(context);
    expect(await isExportReminderDue(context)).toBe(false);
  });

  it('returns after a dismissal once 20 more quotes are added', async () => {
    await addNumberedQuotes(20);
    await dismissExportReminder(context);
    await addNumberedQuotes(19);
    expect(await isExportReminderDue(context)).toBe(false);
    await addNumberedQuotes(1);
    expect(await isExportReminderDue(context)).toBe(true);
  });
});

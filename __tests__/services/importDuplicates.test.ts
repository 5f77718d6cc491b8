import { importFile, previewFile } from '../../dev/importFile';
import {
  deleteQuotes,
  purgeDeletedQuotes,
} from '../../src/services/deleteQuotes';
import {
  DEFAULT_IMPORT_CHOICES,
  planImport,
} from '../../src/services/import/planImport';
import { saveImport } from '../../src/services/import/saveImport';
import { createQuoteInput } from '../../src/services/quoteInput';
import { saveQuote } from '../../src/services/saveQuote';
import { createBundle, createClippings } from '../support/importFiles';
import { addQuote, listTexts, openTestContext } from '../support/testContext';

const THOREAU = 'Henry David Thoreau';
const EMMA = 'Emma (Austen, Jane)';
const OLDEST_FIRST = { sort: 'oldest' };

let context;

beforeEach(async () => {
  context = await openTestContext();
});

async function removeQuotes(quoteIds) {
  await purgeDeletedQuotes(context, await deleteQuotes(context, quoteIds));
}

function editQuote(quoteId, text) {
  return saveQuote(context, createQuoteInput({ text }), quoteId);
}

function findBookKey(preview, title) {
  return preview.books.find(book => book.title === title).key;
}

describe('duplicates', () => {
  test('Skip ignores case, white space and Unicode form', async () => {
    await addQuote(context, { text: 'Café  au lait', author: 'Zola' });
    const bundle = createBundle({ text: 'CAFE\u0301 au lait', author: 'zola' });

    expect((await importFile(context, bundle)).quoteIds).toEqual([]);
  });

  test('the same text by another author is new', async () => {
    await addQuote(context, { text: 'Know thyself.', author: 'Socrates' });
    const bundle = createBundle({ text: 'Know thyself.', author: 'Thales' });

    expect((await importFile(context, bundle)).quoteIds).toHaveLength(1);
  });

  test('Keep both adds a second copy', async () => {
    await addQuote(context, { text: 'Know thyself.' });

    await importFile(context, createBundle({ text: 'Know thyself.' }), {
      duplicatePolicy: 'keepBoth',
    });

    expect(await listTexts(context)).toHaveLength(2);
  });

  test.each([
    ['skip', ['One.', 'Two.']],
    ['keepBoth', ['One.', 'Two.', 'one.']],
  ])('%s applies inside the file', async (duplicatePolicy, expectedTexts) => {
    const clippings = createClippings(['One.', 'Two.', 'one.']);

    await importFile(context, clippings, { duplicatePolicy });

    expect(await listTexts(context, OLDEST_FIRST)).toEqual(expectedTexts);
  });

  test('a deleted quote is no duplicate', async () => {
    await deleteQuotes(context, [await addQuote(context, { text: 'One.' })]);

    await importFile(context, createBundle({ text: 'One.' }));

    expect(await listTexts(context)).toEqual(['One.']);
  });

  test('a quote added after the preview is still skipped', async () => {
    const preview = await previewFile(context, createBundle({ text: 'One.' }));
    await addQuote(context, { text: 'One.' });

    await saveImport(context, preview, DEFAULT_IMPORT_CHOICES);

    expect(await listTexts(context)).toEqual(['One.']);
  });

  test('the plan counts each record once', async () => {
    const { quoteIds } = await importFile(context, createClippings(['Gone.']));
    await removeQuotes(quoteIds);
    await addQuote(context, { text: 'Here.', author: THOREAU });
    const clippings = createClippings(['Gone.', 'Here.', 'New.', 'New.']);

    const { candidates } = await previewFile(context, clippings);

    expect(planImport(candidates, DEFAULT_IMPORT_CHOICES)).toMatchObject({
      newCount: 1,
      duplicateCount: 1,
      repeatedCount: 1,
      previouslyImportedCount: 1,
    });
  });
});

describe('a second import', () => {
  const CLIPPINGS = createClippings(['One.', 'Two.']);

  test('adds only the new highlights', async () => {
    await importFile(context, CLIPPINGS);

    await importFile(context, createClippings(['One.', 'Two.', 'Three.']));

    expect(await listTexts(context, OLDEST_FIRST)).toEqual([
      'One.',
      'Two.',
      'Three.',
    ]);
  });

  test('does not bring back a deleted highlight', async () => {
    const { quoteIds } = await importFile(context, CLIPPINGS);
    await removeQuotes([quoteIds[0]]);

    await importFile(context, CLIPPINGS);

    expect(await listTexts(context)).toEqual(['Two.']);
  });

  test('does not duplicate an edited highlight', async () => {
    const { quoteIds } = await importFile(context, CLIPPINGS);
    await editQuote(quoteIds[0], 'One, corrected.');

    expect((await importFile(context, CLIPPINGS)).quoteIds).toEqual([]);
  });

  test('does not add a skipped duplicate whose original was edited', async () => {
    const quoteId = await addQuote(context, { text: 'One.', author: THOREAU });
    await importFile(context, CLIPPINGS);
    await editQuote(quoteId, 'One, corrected.');

    expect((await importFile(context, CLIPPINGS)).quoteIds).toEqual([]);
  });

  test('does not duplicate a highlight that was extended on the Kindle', async () => {
    await importFile(context, CLIPPINGS);
    const extension = createClippings([{ text: 'One. More.', location: 100 }]);

    const { quoteIds } = await importFile(context, CLIPPINGS + extension);

    expect(quoteIds).toEqual([]);
  });

  test('brings back only the deleted highlight on request', async () => {
    const { quoteIds } = await importFile(context, CLIPPINGS);
    await removeQuotes([quoteIds[0]]);

    await importFile(context, CLIPPINGS, { includesPreviouslyImported: true });

    expect(await listTexts(context, OLDEST_FIRST)).toEqual(['Two.', 'One.']);
  });

  test('of a bundle adds its deleted quote again', async () => {
    const bundle = createBundle({ text: 'One.' });
    await removeQuotes((await importFile(context, bundle)).quoteIds);

    await importFile(context, bundle);

    expect(await listTexts(context)).toEqual(['One.']);
  });
});

describe('an unchecked book', () => {
  async function importWithoutEmma(clippings) {
    const preview = await previewFile(context, clippings);
    await saveImport(context, preview, {
      ...DEFAULT_IMPORT_CHOICES,
      excludedBookKeys: new Set([findBookKey(preview, 'Emma')]),
    });
  }

  const CLIPPINGS = createClippings(['One.', { text: 'Two.', book: EMMA }]);

  test('is not imported', async () => {
    await importWithoutEmma(CLIPPINGS);

    expect(await listTexts(context)).toEqual(['One.']);
  });

  test('is offered again by the next import', async () => {
    await importWithoutEmma(CLIPPINGS);

    await importFile(context, CLIPPINGS);

    expect(await listTexts(context, OLDEST_FIRST)).toEqual(['One.', 'Two.']);
  });

  test('does not hide the same passage in another book', async () => {
    await importWithoutEmma(
      createClippings([
        { text: 'One.', book: EMMA },
        { text: 'One.', book: 'Collected Works (Austen, Jane)' },
      ]),
    );

    expect(await listTexts(context)).toEqual(['One.']);
  });
});

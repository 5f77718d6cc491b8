import { selectCategories } from '../../src/database/categoryRepository';
import { createQuoteInput } from '../../src/services/quoteInput';
import { findDuplicateQuote, getQuote } from '../../src/services/readQuotes';
import { saveQuote } from '../../src/services/saveQuote';
import {
  addQuote,
  createSource,
  listTexts,
  openTestContext,
} from '../support/testContext';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

it('stores every field', async () => {
  const fields = {
    text: 'First line\nSecond line',
    author: 'Seneca',
    category: 'Stoicism',
    source: createSource({
      title: 'Letters',
      detail: 'Letter 13',
      url: 'https://example.org/13',
      externalRef: 'gutenberg:1',
    }),
    notes: 'A note',
    isFavorite: true,
    isPinned: true,
  };
  expect(
    await getQuote(context, await addQuote(context, fields)),
  ).toMatchObject(fields);
});

it('trims the text and stores blank fields as null', async () => {
  const quoteId = await addQuote(context, {
    text: '  Begin \n',
    author: ' ',
    category: '',
    notes: '\n',
  });
  expect(await getQuote(context, quoteId)).toMatchObject({
    text: 'Begin',
    author: null,
    category: null,
    notes: null,
  });
});

it('keeps text that looks like SQL, JSON or a number', async () => {
  const fields = {
    text: '007',
    author: `'); DROP TABLE quote; --`,
    notes: '{"a": [1, "\\n"]}',
  };
  expect(
    await getQuote(context, await addQuote(context, fields)),
  ).toMatchObject(fields);
});

it('keeps a source that has only a type', async () => {
  const quoteId = await addQuote(context, {
    text: 'Begin',
    source: createSource({ type: 'magazine' }),
  });
  expect((await getQuote(context, quoteId)).source).toEqual(
    createSource({ type: 'magazine' }),
  );
});

it('rejects text that is only white space', async () => {
  await expect(addQuote(context, { text: ' \n\t' })).rejects.toThrow(
    'Quote text is required.',
  );
});

it('counts length in code points', async () => {
  await addQuote(context, { text: '🌊'.repeat(2000) });
  expect(await listTexts(context)).toEqual(['🌊'.repeat(2000)]);
});

it.each([
  [{ text: 'a'.repeat(2001) }, 'A quote can be up to 2,000 characters.'],
  [{ author: 'a'.repeat(121) }, 'An author can be up to 120 characters.'],
  [{ category: 'a'.repeat(61) }, 'A category can be up to 60 characters.'],
  [
    { source: createSource({ title: 'a'.repeat(201) }) },
    'A title can be up to 200 characters.',
  ],
  [
    { source: createSource({ detail: 'a'.repeat(301) }) },
    'A detail can be up to 300 characters.',
  ],
  [{ notes: 'a'.repeat(5001) }, 'Notes can be up to 5,000 characters.'],
])('rejects a field over its limit (%#)', async (fields, expectedMessage) => {
  await expect(addQuote(context, { text: 'Begin', ...fields })).rejects.toThrow(
    expectedMessage,
  );
});

it('treats category names that differ in case as one category', async () => {
  await addQuote(context, { text: 'One', category: 'Éthique' });
  await addQuote(context, { text: 'Two', category: 'éTHIQUE' });
  expect(
    (await selectCategories(context.database)).map(category => category.name),
  ).toEqual(['Éthique']);
});

it('treats category names that differ in accents as two categories', async () => {
  await addQuote(context, { text: 'One', category: 'Résumé' });
  await addQuote(context, { text: 'Two', category: 'Resume' });
  expect(await selectCategories(context.database)).toHaveLength(2);
});

it('keeps the creation date through an edit', async () => {
  const quoteId = await addQuote(context, { text: 'Before' });
  const { createdAt } = await getQuote(context, quoteId);
  context.clock.advanceDays(1);
  await saveQuote(context, createQuoteInput({ text: 'After' }), quoteId);
  expect(await getQuote(context, quoteId)).toMatchObject({
    text: 'After',
    createdAt,
    updatedAt: context.clock.getTimestamp(),
  });
});

it('removes the source row when an edit clears the source', async () => {
  const quoteId = await addQuote(context, {
    text: 'Begin',
    source: createSource({ title: 'Letters' }),
  });
  await saveQuote(context, createQuoteInput({ text: 'Begin' }), quoteId);
  expect(
    await context.database.selectFrom('source').selectAll().execute(),
  ).toEqual([]);
});

it('writes nothing when a statement of the save fails', async () => {
  context.sqlDriver.onExecute = sql => {
    if (sql.includes('quote_search')) {
      throw new Error('database or disk is full');
    }
  };
  await expect(
    addQuote(context, { text: 'Begin', category: 'Stoicism' }),
  ).rejects.toThrow('disk is full');
  expect([
    await listTexts(context),
    await selectCategories(context.database),
  ]).toEqual([[], []]);
});

it('finds a duplicate that differs in case, spacing and Unicode form', async () => {
  const quoteId = await addQuote(context, {
    text: 'Un été\nsans fin',
    author: 'Straße',
  });
  const duplicate = await findDuplicateQuote(context, {
    text: ' UN  E\u0301TE\u0301 sans fin',
    author: 'STRASSE',
  });
  expect(duplicate.id).toBe(quoteId);
});

it('does not call the same text by another author a duplicate', async () => {
  await addQuote(context, { text: 'Know thyself', author: 'Thales' });
  expect(
    await findDuplicateQuote(context, {
      text: 'Know thyself',
      author: 'Solon',
    }),
  ).toBeNull();
});

import { findNewDuplicate } from '../../src/services/editor/duplicates';
import { loadEditorSession } from '../../src/services/editor/editorSession';
import {
  EMPTY_FORM_VALUES,
  findFormErrors,
  toQuoteInput,
} from '../../src/services/editor/formValues';
import { pasteText, revertSplit } from '../../src/services/editor/paste';
import { createQuoteInput } from '../../src/services/quoteInput';
import { getQuote } from '../../src/services/readQuotes';
import { addQuote, openTestContext } from '../support/testContext';

const CREDITED_TEXT = '“Simplify, simplify.” — Henry Thoreau, Walden';

function createValues(fields) {
  return { ...EMPTY_FORM_VALUES, ...fields };
}

describe('toQuoteInput', () => {
  test.each([
    [{ sourceTitle: 'Walden' }, { type: 'other', title: 'Walden' }],
    [{ sourceDetail: 'p. 4' }, { type: 'other', detail: 'p. 4' }],
    [{ sourceUrl: 'https://a.org' }, { type: 'website', url: 'https://a.org' }],
  ])('%j is kept without a chosen type', (fields, expectedSource) => {
    expect(toQuoteInput(createValues(fields)).source).toMatchObject(
      expectedSource,
    );
  });

  test('blank source fields give no source', () => {
    expect(toQuoteInput(createValues({ sourceTitle: ' ' })).source).toBeNull();
  });
});

test('text that is only white space is required', () => {
  expect(findFormErrors(createValues({ text: ' \n ' }))).toEqual({
    text: 'Quote text is required.',
  });
});

describe('pasteText', () => {
  test('text without a credit stays whole', () => {
    const text = 'Hope — the thing with feathers';

    expect(pasteText(EMPTY_FORM_VALUES, text)).toEqual({
      values: createValues({ text }),
      split: null,
    });
  });

  test('pasted text follows the typed text', () => {
    const { values } = pasteText(createValues({ text: 'First' }), 'Second');

    expect(values.text).toBe('First\nSecond');
  });

  test('a trailing URL fills the source and keeps the typed title', () => {
    const { values } = pasteText(
      createValues({ sourceTitle: 'Essays' }),
      'Trust thyself.\nhttps://example.org/essays',
    );

    expect(values).toMatchObject({
      text: 'Trust thyself.',
      sourceTitle: 'Essays',
      sourceUrl: 'https://example.org/essays',
    });
  });

  test.each([
    [null, 'book'],
    ['magazine', 'magazine'],
  ])(
    'a title with the type %s selected gives %s',
    (sourceType, expectedType) => {
      const { values } = pasteText(createValues({ sourceType }), CREDITED_TEXT);

      expect(values.sourceType).toBe(expectedType);
    },
  );

  test.each([
    ['Jane Austen', ''],
    ['Thoreau', 'Typed title'],
    ['', 'Typed title'],
  ])(
    'after the author "%s", a credit without a title leaves the title "%s"',
    (author, expectedTitle) => {
      const { values } = pasteText(
        createValues({ author, sourceTitle: 'Typed title' }),
        '“Simplify, simplify.” — Henry Thoreau',
      );

      expect(values.sourceTitle).toBe(expectedTitle);
    },
  );

  test('a dash inside quotation marks starts no credit', () => {
    const text = '"I have found it. — Good Lord"';

    expect(pasteText(EMPTY_FORM_VALUES, text).values.text).toBe(text);
  });

  test('the credit of another work replaces the whole source', () => {
    const { values } = pasteText(
      createValues({
        sourceTitle: 'Emma',
        sourceDetail: 'Chapter 2',
        externalRef: 'gutenberg:158',
      }),
      CREDITED_TEXT,
    );

    expect(values).toMatchObject({
      sourceTitle: 'Walden',
      sourceDetail: '',
      externalRef: null,
    });
  });
});

test('revertSplit keeps the fields edited after the split', () => {
  const { values, split } = pasteText(EMPTY_FORM_VALUES, CREDITED_TEXT);
  const edits = { author: 'Henry David Thoreau', notes: 'Later' };

  expect(revertSplit({ ...values, ...edits }, split)).toEqual(
    createValues({ text: CREDITED_TEXT, ...edits }),
  );
});

describe('loadEditorSession', () => {
  test('an imported quote over the limit opens uncut', async () => {
    const text = 'a'.repeat(3000);

    const session = await loadEditorSession(await openTestContext(), 'route', {
      initialInput: createQuoteInput({ text }),
    });

    expect(session).toMatchObject({
      origin: 'import',
      initialValues: { text },
    });
  });

  test('a missing quote without a draft has no session', async () => {
    const session = await loadEditorSession(await openTestContext(), 'route', {
      quoteId: 'missing',
    });

    expect(session).toBeNull();
  });
});

test('editing only the notes of an accepted duplicate reports no new one', async () => {
  const context = await openTestContext();
  await addQuote(context, { text: 'Twice' });
  const quote = await getQuote(
    context,
    await addQuote(context, { text: 'Twice' }),
  );

  expect(
    await findNewDuplicate(context, { ...quote, notes: 'New' }, quote),
  ).toBeNull();
});

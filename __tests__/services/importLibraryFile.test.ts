import { importFile, previewFile } from '../../dev/importFile';
import { selectCategories } from '../../src/database/categoryRepository';
import { selectSettingValue } from '../../src/database/settingRepository';
import { THEME_SETTING } from '../../src/services/appearance';
import {
  deleteQuotes,
  purgeDeletedQuotes,
} from '../../src/services/deleteQuotes';
import { createQuoteInput } from '../../src/services/quoteInput';
import { getQuote, listPinnedQuotes } from '../../src/services/readQuotes';
import {
  getExplanation,
  isExplanationOutdated,
} from '../../src/services/remote/explanations';
import { saveQuote } from '../../src/services/saveQuote';
import { readSetting } from '../../src/services/settings';
import { createClippings, createLibraryFile } from '../support/importFiles';
import {
  addQuote,
  listQuotes,
  listTexts,
  openTestContext,
} from '../support/testContext';

const FIRST_QUOTE = { id: 'first', text: 'One.' };
const FIRST_COPY = { id: 'copy', text: 'One.' };
const PINNED_WIDGET = { mode: 'pinned', pinnedQuoteId: 'first' };
const DARK_THEME = { [THEME_SETTING.key]: 'dark' };

let context;

beforeEach(async () => {
  context = await openTestContext();
});

function importLibrary(quotes, extras?, choices?) {
  return importFile(context, createLibraryFile(quotes, extras), choices);
}

function formatDay(day) {
  return new Date(Date.UTC(2025, 0, day)).toISOString();
}

function createPinnedQuote(day) {
  return {
    id: `day-${day}`,
    text: `Day ${day}`,
    isPinned: true,
    pinnedAt: formatDay(day),
  };
}

function readWidgetState() {
  return context.database
    .selectFrom('widget_state')
    .selectAll()
    .executeTakeFirst();
}

test('restores every field of a quote', async () => {
  const fields = {
    id: 'first',
    text: 'One.\nTwo.',
    author: 'Seneca',
    category: 'Stoicism',
    source: {
      type: 'sacred_text',
      title: 'Letters',
      detail: 'Letter 13',
      url: 'https://example.com/13',
      externalRef: 'gutenberg:1',
    },
    notes: 'A note',
    isFavorite: true,
    isPinned: true,
  };

  await importLibrary([
    {
      ...fields,
      createdAt: formatDay(1),
      pinnedAt: formatDay(2),
      updatedAt: formatDay(3),
    },
  ]);

  expect(await getQuote(context, 'first')).toEqual({
    ...fields,
    createdAt: Date.parse(formatDay(1)),
    pinnedAt: Date.parse(formatDay(2)),
    updatedAt: Date.parse(formatDay(3)),
  });
});

test.each([false, true])(
  'restores an explanation with isOutdated %s',
  async isOutdated => {
    const explanation = { text: 'Why.', model: 'm', createdAt: formatDay(4) };

    await importLibrary([
      { ...FIRST_QUOTE, explanation: { ...explanation, isOutdated } },
    ]);

    const stored = await getExplanation(context, 'first');
    const quote = await getQuote(context, 'first');
    expect(stored).toMatchObject({ text: 'Why.', model: 'm' });
    expect(isExplanationOutdated(stored, quote)).toBe(isOutdated);
  },
);

test('restores categories with their dates, also empty ones', async () => {
  await importLibrary([{ ...FIRST_QUOTE, category: 'Used' }], {
    categories: [
      { name: 'Empty', createdAt: formatDay(1) },
      { name: 'Used', createdAt: formatDay(2) },
    ],
  });

  expect(await selectCategories(context.database)).toMatchObject([
    { name: 'Empty', createdAt: Date.parse(formatDay(1)) },
    { name: 'Used', createdAt: Date.parse(formatDay(2)) },
  ]);
});

test('a missing category can be restored when no quote is new', async () => {
  await importLibrary([FIRST_QUOTE]);
  const categories = [{ name: 'Empty', createdAt: formatDay(1) }];

  const preview = await previewFile(
    context,
    createLibraryFile([FIRST_QUOTE], { categories }),
  );

  expect(preview.hasRestorableExtras).toBe(true);
});

test('restores the fingerprints of earlier imports', async () => {
  const clippings = createClippings(['Deleted on the old phone.']);
  const { candidates } = await previewFile(context, clippings);
  const importFingerprints = [candidates[0].record.fingerprint];

  await importLibrary([FIRST_QUOTE], { importFingerprints });

  expect((await importFile(context, clippings)).quoteIds).toEqual([]);
});

describe('matching by id', () => {
  test('returns two equal quotes that were kept on purpose', async () => {
    await importLibrary([FIRST_QUOTE, FIRST_COPY]);

    expect(await listTexts(context)).toEqual(['One.', 'One.']);
  });

  test('returns the missing one of two equal quotes', async () => {
    await importLibrary([FIRST_QUOTE]);

    const { quoteIds } = await importLibrary([FIRST_QUOTE, FIRST_COPY]);

    expect(quoteIds).toEqual(['copy']);
  });

  test('skips an equal quote that has another id in the library', async () => {
    await addQuote(context, { text: 'One.' });

    expect((await importLibrary([FIRST_QUOTE])).quoteIds).toEqual([]);
  });

  test('importing again changes nothing, even with Keep both', async () => {
    await importLibrary([FIRST_QUOTE, FIRST_COPY]);
    const expectedQuotes = await listQuotes(context);

    await importLibrary([FIRST_QUOTE, FIRST_COPY], undefined, {
      duplicatePolicy: 'keepBoth',
    });

    expect(await listQuotes(context)).toEqual(expectedQuotes);
  });

  test('never overwrites an edited quote', async () => {
    await importLibrary([FIRST_QUOTE]);
    await saveQuote(context, createQuoteInput({ text: 'Edited.' }), 'first');

    await importLibrary([FIRST_QUOTE]);

    expect(await listTexts(context)).toEqual(['Edited.']);
  });

  test('a quote restored during its undo period survives the purge', async () => {
    await importLibrary([FIRST_QUOTE]);
    const deletion = await deleteQuotes(context, ['first']);

    await importLibrary([FIRST_QUOTE]);
    await purgeDeletedQuotes(context, deletion);

    expect(await listTexts(context, { searchText: 'one' })).toEqual(['One.']);
  });
});

describe('pins', () => {
  async function listPinnedTexts() {
    return (await listPinnedQuotes(context)).map(quote => quote.text);
  }

  test('keep their order', async () => {
    await importLibrary([2, 3, 1].map(createPinnedQuote));

    expect(await listPinnedTexts()).toEqual(['Day 3', 'Day 2', 'Day 1']);
  });

  test('over the limit go to the most recently pinned, and the rest are counted', async () => {
    for (let index = 0; index < 9; index += 1) {
      await addQuote(context, { text: `Own ${index}`, isPinned: true });
    }

    const result = await importLibrary([2, 3, 1].map(createPinnedQuote));

    expect((await listPinnedTexts()).slice(9)).toEqual(['Day 3']);
    expect(result.unpinnedCount).toBe(2);
  });
});

describe('preferences and widget state', () => {
  const EXTRAS = { preferences: DARK_THEME, widget: PINNED_WIDGET };

  test('are restored into an empty library', async () => {
    await importLibrary([FIRST_QUOTE], EXTRAS);

    expect(await readSetting(context.database, THEME_SETTING)).toBe('dark');
    expect(await readWidgetState()).toMatchObject({
      mode: 'pinned',
      pinned_quote_id: 'first',
    });
  });

  test('stay as they are in a used library', async () => {
    await addQuote(context, { text: 'Own.' });

    await importLibrary([FIRST_QUOTE], EXTRAS);

    expect(await readSetting(context.database, THEME_SETTING)).toBe('system');
    expect(await readWidgetState()).toMatchObject({ mode: 'rotate' });
  });

  test('a restored preference is announced', async () => {
    const listener = jest.fn();
    context.events.subscribe(listener);

    await importLibrary([FIRST_QUOTE], EXTRAS);

    expect(listener).toHaveBeenCalledWith({
      topic: 'setting',
      key: THEME_SETTING.key,
    });
  });

  test('a setting that is not a preference is ignored', async () => {
    const preferences = { 'service.ai': { address: 'https://example.com' } };

    await importLibrary([FIRST_QUOTE], { preferences });

    expect(
      await selectSettingValue(context.database, 'service.ai'),
    ).toBeUndefined();
  });

  test('a widget quote that is not in the file does not fail the import', async () => {
    await importLibrary([FIRST_COPY], { widget: PINNED_WIDGET });

    expect(await readWidgetState()).toMatchObject({ pinned_quote_id: null });
  });
});

import {
  deleteQuotes,
  purgeDeletedQuotes,
  undoDeletion,
} from '../../src/services/deleteQuotes';
import { setQuotePinned } from '../../src/services/pinQuote';
import {
  getLibraryCounts,
  getQuote,
  listPinnedQuotes,
} from '../../src/services/readQuotes';
import { runStartupTasks } from '../../src/services/startup';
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

async function addPinnedQuotes(count) {
  const quoteIds = [];
  for (let index = 0; index < count; index += 1) {
    quoteIds.push(
      await addQuote(context, { text: `Pinned ${index}`, isPinned: true }),
    );
  }
  return quoteIds;
}

function selectRows(table) {
  return context.database.selectFrom(table).selectAll().execute();
}

describe('pinning', () => {
  it('lists the most recently pinned quote first', async () => {
    const firstId = await addQuote(context, { text: 'First' });
    const secondId = await addQuote(context, { text: 'Second' });
    await setQuotePinned(context, secondId, true);
    await setQuotePinned(context, firstId, true);
    expect((await listPinnedQuotes(context)).map(quote => quote.text)).toEqual([
      'First',
      'Second',
    ]);
  });

  it('refuses to save an eleventh pinned quote', async () => {
    await addPinnedQuotes(10);
    await expect(
      addQuote(context, { text: 'Eleventh', isPinned: true }),
    ).rejects.toThrow('Unpin one first.');
  });

  it('keeps the limit when two pins race for the last slot', async () => {
    await addPinnedQuotes(9);
    const quoteIds = [
      await addQuote(context, { text: 'One' }),
      await addQuote(context, { text: 'Two' }),
    ];
    await Promise.allSettled(
      quoteIds.map(quoteId => setQuotePinned(context, quoteId, true)),
    );
    expect(await listPinnedQuotes(context)).toHaveLength(10);
  });
});

describe('deleting', () => {
  it('hides the quote from lists, search, pins and counts', async () => {
    await deleteQuotes(context, await addPinnedQuotes(1));
    expect(await listTexts(context)).toEqual([]);
    expect(await listTexts(context, { searchText: 'pinned' })).toEqual([]);
    expect(await listPinnedQuotes(context)).toEqual([]);
    expect((await getLibraryCounts(context)).quoteCount).toBe(0);
  });

  it('restores every field on undo', async () => {
    const quoteId = await addQuote(context, {
      text: 'Begin',
      category: 'Time',
      source: createSource({ title: 'Letters' }),
      isPinned: true,
    });
    const expectedQuote = await getQuote(context, quoteId);
    await undoDeletion(context, await deleteQuotes(context, [quoteId]));
    expect(await getQuote(context, quoteId)).toEqual(expectedQuote);
  });

  it('makes the quote searchable again on undo', async () => {
    await undoDeletion(
      context,
      await deleteQuotes(context, [await addQuote(context, { text: 'Begin' })]),
    );
    expect(await listTexts(context, { searchText: 'begin' })).toEqual([
      'Begin',
    ]);
  });

  it('restores a quote unpinned when its pin has been taken', async () => {
    const [quoteId] = await addPinnedQuotes(10);
    const deletion = await deleteQuotes(context, [quoteId]);
    await addPinnedQuotes(1);
    expect(await undoDeletion(context, deletion)).toEqual({ unpinnedCount: 1 });
    expect((await getQuote(context, quoteId)).isPinned).toBe(false);
  });

  it('purges one deletion without touching a later one', async () => {
    const firstDeletion = await deleteQuotes(context, [
      await addQuote(context, { text: 'First' }),
    ]);
    const secondDeletion = await deleteQuotes(context, [
      await addQuote(context, { text: 'Second' }),
    ]);
    await purgeDeletedQuotes(context, firstDeletion);
    await undoDeletion(context, secondDeletion);
    expect(await listTexts(context)).toEqual(['Second']);
  });

  it('removes the rows of deleted quotes at the next launch', async () => {
    await deleteQuotes(context, [
      await addQuote(context, {
        text: 'Begin',
        source: createSource({ title: 'Letters' }),
      }),
    ]);
    await runStartupTasks(context);
    expect([await selectRows('quote'), await selectRows('source')]).toEqual([
      [],
      [],
    ]);
  });
});

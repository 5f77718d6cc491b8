import {
  deleteQuotes,
  purgeDeletedQuotes,
  undoDeletion,
} from '../../src/services/deleteQuotes';
import { setQuotesFavorite } from '../../src/services/updateQuotes';
import { getWidgetOverview } from '../../src/services/widget/readWidget';
import {
  pinQuoteToWidget,
  resumeRotation,
  showAnotherQuote,
} from '../../src/services/widget/updateWidget';
import { addQuote } from '../support/testContext';
import {
  listPlannedIds,
  openWidgetLibrary,
  readShownId,
  readSnapshot,
  reopenAfterDays,
} from '../support/widgetFixture';

async function listEarlierIds(context) {
  const { earlierDays } = await getWidgetOverview(context);
  return earlierDays.map(day => day.quote.id);
}

async function collectDailyIds(context, dayCount) {
  const quoteIds = [];
  while (quoteIds.length < dayCount) {
    quoteIds.push(await readShownId(context));
    await reopenAfterDays(context, 1);
  }
  return quoteIds;
}

describe('the pool', () => {
  test('is the whole library with 4 favorites', async () => {
    const { context, quoteIds } = await openWidgetLibrary(12, {
      favoriteCount: 4,
    });

    expect(new Set(await listPlannedIds(context))).toEqual(new Set(quoteIds));
  });

  test('is the favorites with 5 of them', async () => {
    const { context, quoteIds } = await openWidgetLibrary(12, {
      favoriteCount: 5,
    });

    expect(new Set(await listPlannedIds(context))).toEqual(
      new Set(quoteIds.slice(0, 5)),
    );
  });

  test("changes from tomorrow, and today's quote stays", async () => {
    const { context, quoteIds } = await openWidgetLibrary(12);
    const shownId = await readShownId(context);
    const favoriteIds = quoteIds.filter(id => id !== shownId).slice(0, 5);

    await setQuotesFavorite(context, favoriteIds, true);

    const [todayId, ...laterIds] = await listPlannedIds(context);
    expect(todayId).toBe(shownId);
    expect(new Set(laterIds)).toEqual(new Set(favoriteIds));
  });

  test('takes in a new quote', async () => {
    const { context } = await openWidgetLibrary(3);

    const quoteId = await addQuote(context, { text: 'New' });

    expect(await listPlannedIds(context)).toContain(quoteId);
  });
});

describe('fairness', () => {
  test('every quote of a large pool has a turn within twice its size in days', async () => {
    const { context } = await openWidgetLibrary(200);

    expect(new Set(await collectDailyIds(context, 400)).size).toBe(200);
  });

  test('the order differs from one round to the next', async () => {
    const { context } = await openWidgetLibrary(20);

    const quoteIds = await collectDailyIds(context, 200);

    const pairs = quoteIds.slice(1).map((id, index) => quoteIds[index] + id);
    expect(new Set(pairs).size).toBeGreaterThan(100);
  });
});

describe('days', () => {
  test.each([1, 30, 200])(
    "what the widget shows after %i days unopened becomes today's quote",
    async dayCount => {
      const { context } = await openWidgetLibrary(40);
      const expectedId = await readShownId(context, dayCount);

      await reopenAfterDays(context, dayCount);

      expect(await readShownId(context)).toBe(expectedId);
    },
  );

  test('the history holds the six days that the widget showed before today', async () => {
    const { context } = await openWidgetLibrary(40);
    const expectedIds = await Promise.all(
      [92, 91, 90, 89, 88, 87].map(dayOffset =>
        readShownId(context, dayOffset),
      ),
    );

    await reopenAfterDays(context, 93);

    expect(await listEarlierIds(context)).toEqual(expectedIds);
  });

  test('the history keeps the last quote of a day', async () => {
    const { context } = await openWidgetLibrary(10);
    await showAnotherQuote(context);
    const lastId = await readShownId(context);

    await reopenAfterDays(context, 1);

    expect(await listEarlierIds(context)).toEqual([lastId]);
  });

  test('the history leaves out a deleted quote', async () => {
    const { context } = await openWidgetLibrary(10);
    const yesterdayId = await readShownId(context);
    await reopenAfterDays(context, 1);

    await deleteQuotes(context, [yesterdayId]);

    expect(await listEarlierIds(context)).toEqual([]);
  });

  test('travel to the previous date and back changes nothing', async () => {
    const { context } = await openWidgetLibrary(10);
    await reopenAfterDays(context, 3);
    const overview = await getWidgetOverview(context);
    const snapshot = await readSnapshot(context);

    await reopenAfterDays(context, -1);
    await reopenAfterDays(context, 1);

    expect(await getWidgetOverview(context)).toEqual(overview);
    expect(await readSnapshot(context)).toEqual(snapshot);
  });

  test('rotation continues after a clock that was a year ahead is corrected', async () => {
    const { context } = await openWidgetLibrary(10);
    await reopenAfterDays(context, 365);

    await reopenAfterDays(context, -365);

    expect(await readShownId(context, 1)).not.toBe(await readShownId(context));
  });
});

describe('pinned mode', () => {
  test('shows the chosen quote on every day', async () => {
    const { context, quoteIds } = await openWidgetLibrary(10);

    await pinQuoteToWidget(context, quoteIds[3]);
    await reopenAfterDays(context, 5);

    expect(await listPlannedIds(context)).toEqual([quoteIds[3]]);
  });

  test("leaving it on the same day returns to that day's quote", async () => {
    const { context, quoteIds } = await openWidgetLibrary(10);
    const shownId = await readShownId(context);
    await pinQuoteToWidget(
      context,
      quoteIds.find(id => id !== shownId),
    );

    await resumeRotation(context);

    expect(await readShownId(context)).toBe(shownId);
  });

  test('ends when the chosen quote is deleted', async () => {
    const { context, quoteIds } = await openWidgetLibrary(10);
    await pinQuoteToWidget(context, quoteIds[3]);

    await purgeDeletedQuotes(
      context,
      await deleteQuotes(context, [quoteIds[3]]),
    );

    expect((await getWidgetOverview(context)).mode).toBe('rotate');
    expect(new Set(await listPlannedIds(context)).size).toBe(9);
  });
});

describe('undo', () => {
  test("restores today's quote", async () => {
    const { context } = await openWidgetLibrary(10);
    const shownId = await readShownId(context);

    await undoDeletion(context, await deleteQuotes(context, [shownId]));

    expect(await readShownId(context)).toBe(shownId);
  });

  test('restores the chosen quote and pinned mode', async () => {
    const { context, quoteIds } = await openWidgetLibrary(10);
    await pinQuoteToWidget(context, quoteIds[3]);

    await undoDeletion(context, await deleteQuotes(context, [quoteIds[3]]));

    expect(await listPlannedIds(context)).toEqual([quoteIds[3]]);
  });

  test('keeps a quote that was chosen after the deletion', async () => {
    const { context, quoteIds } = await openWidgetLibrary(10);
    await pinQuoteToWidget(context, quoteIds[3]);
    const deletion = await deleteQuotes(context, [quoteIds[3]]);
    await pinQuoteToWidget(context, quoteIds[4]);

    await undoDeletion(context, deletion);

    expect(await listPlannedIds(context)).toEqual([quoteIds[4]]);
  });

  test("does not bring back yesterday's quote", async () => {
    const { context } = await openWidgetLibrary(10);
    const deletion = await deleteQuotes(context, [await readShownId(context)]);
    await reopenAfterDays(context, 1);
    const shownId = await readShownId(context);

    await undoDeletion(context, deletion);

    expect(await readShownId(context)).toBe(shownId);
  });
});

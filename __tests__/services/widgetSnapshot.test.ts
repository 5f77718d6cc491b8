import { deleteQuotes } from '../../src/services/deleteQuotes';
import { createQuoteInput } from '../../src/services/quoteInput';
import { saveQuote } from '../../src/services/saveQuote';
import { setQuotesCategory } from '../../src/services/updateQuotes';
import { getWidgetOverview } from '../../src/services/widget/readWidget';
import { scheduleWidgetRefresh } from '../../src/services/widget/scheduleRefresh';
import { refreshWidget } from '../../src/services/widget/updateWidget';
import { getQuoteGradient } from '../../src/utils/gradient';
import { addQuote, createSource, listTexts } from '../support/testContext';
import {
  openWidgetLibrary,
  readShownEntry,
  readShownId,
  readSnapshot,
} from '../support/widgetFixture';

const MINUTE_MS = 60_000;

function failPlanWrites({ sqlDriver }) {
  sqlDriver.onExecute = statement => {
    if (/update "?widget_state/i.test(statement)) {
      throw new Error('database or disk is full');
    }
  };
}

describe('content', () => {
  test('an entry holds the quote, its attribution and its gradient', async () => {
    const { context } = await openWidgetLibrary(0);

    const quoteId = await addQuote(context, {
      text: 'Know thyself.',
      notes: 'Private',
      source: createSource({ title: 'Delphic maxims' }),
    });

    expect(await readShownEntry(context)).toEqual({
      quoteId,
      text: 'Know thyself.',
      author: 'Unknown',
      sourceTitle: 'Delphic maxims',
      gradient: getQuoteGradient(quoteId),
    });
  });

  test('a long text is shortened between code points', async () => {
    const { context } = await openWidgetLibrary(0);

    await addQuote(context, { text: '🌲'.repeat(2000) });

    expect((await readShownEntry(context)).text).toBe(`${'🌲'.repeat(599)}…`);
  });

  test('a large library gets 90 days from today', async () => {
    const { context } = await openWidgetLibrary(200);

    const { version, startDate, entries } = await readSnapshot(context);

    expect([version, startDate, entries.length]).toEqual([1, '2026-03-10', 90]);
  });

  test('an edit reaches the widget', async () => {
    const { context } = await openWidgetLibrary(10);

    await saveQuote(
      context,
      createQuoteInput({ text: 'Edited' }),
      await readShownId(context),
    );

    expect((await readShownEntry(context)).text).toBe('Edited');
  });

  test('deleting the last quote leaves no entries', async () => {
    const { context, quoteIds } = await openWidgetLibrary(1);

    await deleteQuotes(context, quoteIds);

    expect((await readSnapshot(context)).entries).toEqual([]);
  });
});

describe('writes', () => {
  test('a change that the widget does not show causes no write', async () => {
    const { context, quoteIds } = await openWidgetLibrary(20);

    await setQuotesCategory(context, quoteIds, 'Stoicism');
    await readSnapshot(context);

    expect(context.widgetStore.writeCount).toBe(1);
  });

  test('a save does not wait for the native write', async () => {
    const { context } = await openWidgetLibrary(0);
    context.widgetStore.writeSnapshot = () => new Promise(() => {});

    await addQuote(context, { text: 'Saved' });

    expect(await listTexts(context)).toEqual(['Saved']);
  });

  test('a failed plan does not fail the save', async () => {
    const { context } = await openWidgetLibrary(0);
    failPlanWrites(context);

    await addQuote(context, { text: 'Saved' });

    expect(await listTexts(context)).toEqual(['Saved']);
  });

  test("Today follows the widget when the new day's plan cannot be stored", async () => {
    const { context } = await openWidgetLibrary(10);
    failPlanWrites(context);

    context.clock.advanceDays(1);
    await refreshWidget(context);

    expect((await getWidgetOverview(context)).quote.id).toBe(
      await readShownId(context),
    );
  });
});

describe('scheduled refresh', () => {
  let context;
  let stopRefresh;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    ({ context } = await openWidgetLibrary(0));
    stopRefresh = scheduleWidgetRefresh(context);
    await readSnapshot(context);
  });

  afterEach(() => {
    stopRefresh();
    jest.useRealTimers();
  });

  test('retries a failed write on foreground', async () => {
    context.widgetStore.isFailing = true;
    const quoteId = await addQuote(context, { text: 'Saved' });
    expect(await readShownId(context)).toBeNull();
    context.widgetStore.isFailing = false;

    context.appLifecycle.setForeground(true);

    expect(await readShownId(context)).toBe(quoteId);
  });

  test('retries a failed plan on foreground', async () => {
    failPlanWrites(context);
    const quoteId = await addQuote(context, { text: 'Saved' });
    expect(await readShownId(context)).toBeNull();
    context.sqlDriver.onExecute = null;

    context.appLifecycle.setForeground(true);

    expect(await readShownId(context)).toBe(quoteId);
  });

  test('runs at local midnight', async () => {
    context.clock.advanceMilliseconds(12 * 60 * MINUTE_MS);
    jest.advanceTimersByTime(MINUTE_MS);

    expect((await readSnapshot(context)).startDate).toBe('2026-03-11');
  });

  test('runs when a new time zone changes the date', async () => {
    context.clock.timeZoneOffsetMinutes = 13 * 60;
    jest.advanceTimersByTime(MINUTE_MS);

    expect((await readSnapshot(context)).startDate).toBe('2026-03-11');
  });

  test('keeps no timer in the background', () => {
    context.appLifecycle.setForeground(false);

    expect(jest.getTimerCount()).toBe(0);
  });
});

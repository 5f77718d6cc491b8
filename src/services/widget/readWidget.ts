import {
  selectLibraryCounts,
  selectQuotesById,
} from '../../database/quoteReader';
import { selectWidgetState } from '../../database/widgetRepository';
import type { Quote } from '../../types/quote';
import type { WidgetMode } from '../../types/widget';
import type { RotationPool } from '../../types/widgetState';
import { countDaysBetween } from '../../utils/localDate';
import type { ServiceContext } from '../context';
import { getRotationPool } from './rotation';
import {
  advanceToDate,
  getShownQuoteId,
  HISTORY_DAY_COUNT,
} from './widgetDays';

export interface EarlierDay {
  date: string;
  quote: Quote;
}

export interface WidgetOverview {
  localDate: string;
  mode: WidgetMode;
  pool: RotationPool;
  /** Null for an empty library, or when the pick of a new quote could not be stored. */
  quote: Quote | null;
  /** The most recent first. */
  earlierDays: EarlierDay[];
}

/** Returns what the widget shows today and showed in the last week. */
export async function getWidgetOverview({
  database,
  clock,
}: ServiceContext): Promise<WidgetOverview> {
  const localDate = clock.getLocalDate();
  const state = advanceToDate(await selectWidgetState(database), localDate);
  const pool = getRotationPool(await selectLibraryCounts(database));
  const shownQuoteId = getShownQuoteId(state);
  const isUnchanging = state.mode === 'pinned' || pool.quoteCount === 1;
  const earlierEntries = state.history.filter(({ date, quoteId }) => {
    const ageInDays = countDaysBetween(date, localDate);
    const isRedundant = isUnchanging && quoteId === shownQuoteId;
    return ageInDays > 0 && ageInDays < HISTORY_DAY_COUNT && !isRedundant;
  });
  const quotes = await selectQuotesById(database, [
    ...(shownQuoteId === null ? [] : [shownQuoteId]),
    ...earlierEntries.map(entry => entry.quoteId),
  ]);
  const findQuote = (id: string | null): Quote | null =>
    quotes.find(quote => quote.id === id) ?? null;
  return {
    localDate,
    mode: state.mode,
    pool,
    quote: findQuote(shownQuoteId),
    earlierDays: earlierEntries.flatMap(({ date, quoteId }) => {
      const quote = findQuote(quoteId);
      return quote ? { date, quote } : [];
    }),
  };
}

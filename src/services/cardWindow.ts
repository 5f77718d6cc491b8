import type { QuoteQuery } from '../types/library';
import type { Quote } from '../types/quote';
import type { ServiceContext } from './context';
import { findQuoteIndex, searchQuotes } from './readQuotes';

/** The number of quotes that are loaded on each side of the center. */
export const CARD_WINDOW_RADIUS = 4;
const WINDOW_SIZE = 2 * CARD_WINDOW_RADIUS + 1;

export interface CardCursor {
  index: number;
  /** The quote that was at `index`. It stays in the center when a change moves it. */
  quoteId: string | null;
}

export interface CardWindow {
  /** The index of the center quote among all results. */
  index: number;
  totalCount: number;
  /** The center quote and its neighbors, wrapping at both ends. A deletion between two reads leaves a gap. */
  quotes: (Quote | undefined)[];
}

export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

/** When the quote of `cursor` no longer matches `query`, the next one becomes the center. */
export async function loadCardWindow(
  context: ServiceContext,
  query: QuoteQuery,
  { index, quoteId }: CardCursor,
): Promise<CardWindow> {
  const cardWindow = await loadWindowAt(context, query, index);
  if (
    quoteId === null ||
    cardWindow.quotes[CARD_WINDOW_RADIUS]?.id === quoteId
  ) {
    return cardWindow;
  }
  const movedIndex = await findQuoteIndex(context, query, quoteId);
  return movedIndex === null
    ? cardWindow
    : loadWindowAt(context, query, movedIndex);
}

async function loadWindowAt(
  context: ServiceContext,
  query: QuoteQuery,
  index: number,
): Promise<CardWindow> {
  const quotesByIndex = new Map<number, Quote>();

  async function loadRange(offset: number): Promise<number> {
    const range = { offset, limit: WINDOW_SIZE };
    const page = await searchQuotes(context, query, range);
    page.quotes.forEach((quote, pageIndex) =>
      quotesByIndex.set(offset + pageIndex, quote),
    );
    return page.totalCount;
  }

  const totalCount = await loadRange(Math.max(0, index - CARD_WINDOW_RADIUS));
  if (totalCount === 0) {
    return { index: 0, totalCount, quotes: [] };
  }
  if (index >= totalCount) {
    return loadWindowAt(context, query, 0);
  }
  const quotes: CardWindow['quotes'] = [];
  for (let step = -CARD_WINDOW_RADIUS; step <= CARD_WINDOW_RADIUS; step += 1) {
    const quoteIndex = wrapIndex(index + step, totalCount);
    if (!quotesByIndex.has(quoteIndex)) {
      await loadRange(quoteIndex);
    }
    quotes.push(quotesByIndex.get(quoteIndex));
  }
  return { index, totalCount, quotes };
}

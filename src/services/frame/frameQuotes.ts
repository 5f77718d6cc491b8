import type { FrameSource } from '../../types/frame';
import type { QuoteQuery } from '../../types/library';
import type { Quote } from '../../types/quote';
import type { ServiceContext } from '../context';
import {
  ALL_QUOTES_QUERY,
  countMatchingQuotes,
  findQuoteIndex,
  searchQuotes,
} from '../readQuotes';

/** Returns the quote `stepCount` after the start of `source`, wrapping. Null for an empty library. */
export async function getFrameQuote(
  context: ServiceContext,
  source: FrameSource,
  stepCount: number,
): Promise<Quote | null> {
  const { query, startIndex } = await resolveStart(context, source);
  const totalCount = await countMatchingQuotes(context, query);
  if (totalCount === 0) {
    return null;
  }
  const offset = (startIndex + stepCount) % totalCount;
  const { quotes } = await searchQuotes(context, query, { offset, limit: 1 });
  return quotes[0] ?? null;
}

/** Falls back to the whole library when `query` excludes the start quote, or matches nothing. */
async function resolveStart(
  context: ServiceContext,
  { query = ALL_QUOTES_QUERY, quoteId }: FrameSource,
): Promise<{ query: QuoteQuery; startIndex: number }> {
  if (quoteId !== undefined) {
    for (const candidate of [query, ALL_QUOTES_QUERY]) {
      const startIndex = await findQuoteIndex(context, candidate, quoteId);
      if (startIndex !== null) {
        return { query: candidate, startIndex };
      }
    }
  }
  const hasMatches = (await countMatchingQuotes(context, query)) > 0;
  return { query: hasMatches ? query : ALL_QUOTES_QUERY, startIndex: 0 };
}

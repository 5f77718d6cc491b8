import {
  countQuotes,
  selectQuoteIndex,
  selectQuotePage,
  type SortedSelection,
} from '../database/quoteList';
import {
  selectDuplicateQuotes,
  selectLibraryCounts,
  selectPinnedQuotes,
  selectQuote,
} from '../database/quoteReader';
import type {
  LibraryCounts,
  PageRange,
  QuoteFilter,
  QuotePage,
  QuoteQuery,
} from '../types/library';
import type { Quote, QuoteInput } from '../types/quote';
import { isSearchable, parseSearchTerms } from '../utils/searchQuery';
import type { ServiceContext } from './context';

export const EMPTY_FILTER: QuoteFilter = {
  authorKeys: [],
  categoryKeys: [],
  sourceKey: null,
  isFavoritesOnly: false,
};

export const ALL_QUOTES_QUERY: QuoteQuery = {
  searchText: '',
  filter: EMPTY_FILTER,
  sort: 'newest',
};

export function getQuote(
  context: ServiceContext,
  quoteId: string,
): Promise<Quote | null> {
  return selectQuote(context.database, quoteId);
}

export function getLibraryCounts(
  context: ServiceContext,
): Promise<LibraryCounts> {
  return selectLibraryCounts(context.database);
}

/** Lists the pinned quotes, the most recently pinned first. */
export function listPinnedQuotes(context: ServiceContext): Promise<Quote[]> {
  return selectPinnedQuotes(context.database);
}

/** Returns a quote with the same text and author, other than `excludedQuoteId`. */
export async function findDuplicateQuote(
  context: ServiceContext,
  input: Pick<QuoteInput, 'text' | 'author'>,
  excludedQuoteId?: string,
): Promise<Quote | null> {
  const duplicates = await selectDuplicateQuotes(context.database, input);
  return duplicates.find(quote => quote.id !== excludedQuoteId) ?? null;
}

/** Returns one page of the quotes that match the search and the filter of `query`. */
export async function searchQuotes(
  context: ServiceContext,
  query: QuoteQuery,
  range: PageRange,
): Promise<QuotePage> {
  const selection = await resolveSelection(context, query);
  const { totalCount } = selection;
  const quotes =
    totalCount > 0
      ? await selectQuotePage(context.database, selection, range)
      : [];
  return { quotes, totalCount };
}

export async function countMatchingQuotes(
  context: ServiceContext,
  query: QuoteQuery,
): Promise<number> {
  return (await resolveSelection(context, query)).totalCount;
}

/** Returns the index of `quoteId` in the results of `query`, or null when it is not among them. */
export async function findQuoteIndex(
  context: ServiceContext,
  query: QuoteQuery,
  quoteId: string,
): Promise<number | null> {
  const selection = await resolveSelection(context, query);
  return selection.totalCount > 0
    ? selectQuoteIndex(context.database, selection, quoteId)
    : null;
}

async function resolveSelection(
  context: ServiceContext,
  { searchText, filter, sort }: QuoteQuery,
): Promise<SortedSelection> {
  const isSearch = isSearchable(searchText);
  const terms = isSearch ? parseSearchTerms(searchText) : [];
  const isOnlyPunctuation = isSearch && terms.length === 0;
  const totalCount = isOnlyPunctuation
    ? 0
    : await countQuotes(context.database, { terms, filter });
  return { terms, filter, sort, totalCount };
}

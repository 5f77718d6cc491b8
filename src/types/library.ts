import type { Quote } from './quote';

/** `page` orders the quotes of one source by page or location, and needs `sourceKey` in the filter. */
export type QuoteSort = 'newest' | 'oldest' | 'author' | 'page';

/** Values within a field combine with OR, and fields combine with AND. Keys come from `Facet.key`. */
export interface QuoteFilter {
  authorKeys: string[];
  categoryKeys: string[];
  sourceKey: string | null;
  isFavoritesOnly: boolean;
}

export interface QuoteQuery {
  /** The text that the user typed, or an empty string for no search. */
  searchText: string;
  filter: QuoteFilter;
  sort: QuoteSort;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export interface QuotePage {
  quotes: Quote[];
  /** The number of quotes that match the query, on all pages. */
  totalCount: number;
}

export type FacetKind = 'author' | 'category' | 'source';

/** One author, category or source, with the number of its quotes. */
export interface Facet {
  kind: FacetKind;
  key: string;
  /** Null for the group of quotes that have no author, or no category. */
  name: string | null;
  /** The author of a source. Null for the other kinds. */
  author: string | null;
  quoteCount: number;
}

export interface LibraryCounts {
  quoteCount: number;
  favoriteCount: number;
  uncategorizedCount: number;
}

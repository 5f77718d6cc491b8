import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { QUOTE_PAGE_SIZE } from '../constants/limits';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { listFacets, type FacetQuery } from '../services/readFacets';
import { searchQuotes } from '../services/readQuotes';
import type { Facet, QuoteQuery } from '../types/library';
import type { Quote } from '../types/quote';

const FACET_PAGE_SIZE = 50;

interface PagedList {
  /** True until the first page of the first query arrives. */
  isPending: boolean;
  /** True while the items still belong to the previous query. */
  isStale: boolean;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  reload: () => void;
}

export interface QuoteList extends PagedList {
  quotes: Quote[];
  totalCount: number;
  /** The query that produced `quotes`. It keeps its identity until another query has loaded. */
  loadedQuery: QuoteQuery | null;
}

export interface FacetList extends PagedList {
  facets: Facet[];
}

/** Results are cached by query, so a slow earlier query cannot replace those of a later one. */
export function useQuoteList(query: QuoteQuery): QuoteList {
  const context = useServices();
  const result = useInfiniteQuery({
    queryKey: QUERY_KEYS.quoteList(query),
    queryFn: async ({ pageParam }) => {
      const range = { offset: pageParam, limit: QUOTE_PAGE_SIZE };
      return { ...(await searchQuotes(context, query, range)), query };
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      offset + QUOTE_PAGE_SIZE < page.totalCount
        ? offset + QUOTE_PAGE_SIZE
        : null,
    placeholderData: keepPreviousData,
  });
  const pages = result.data?.pages;
  const quotes = useMemo(
    () => pages?.flatMap(page => page.quotes) ?? [],
    [pages],
  );
  return {
    ...getListState(result),
    quotes,
    totalCount: pages?.[0]?.totalCount ?? 0,
    loadedQuery: pages?.[0]?.query ?? null,
  };
}

export function useFacetList(query: FacetQuery): FacetList {
  const context = useServices();
  const result = useInfiniteQuery({
    queryKey: QUERY_KEYS.library('facetList', query),
    queryFn: ({ pageParam }) =>
      listFacets(context, query, { offset: pageParam, limit: FACET_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === FACET_PAGE_SIZE ? offset + FACET_PAGE_SIZE : null,
    placeholderData: keepPreviousData,
  });
  const pages = result.data?.pages;
  const facets = useMemo(() => pages?.flat() ?? [], [pages]);
  return { ...getListState(result), facets };
}

function getListState(result: UseInfiniteQueryResult): PagedList {
  return {
    isPending: result.isPending,
    isStale: result.isPlaceholderData,
    error: result.error,
    hasMore: result.hasNextPage,
    loadMore: () => {
      if (result.hasNextPage) {
        // Cancelling a running reload would leave the earlier pages out of date.
        result.fetchNextPage({ cancelRefetch: false });
      }
    },
    reload: () => {
      result.refetch();
    },
  };
}

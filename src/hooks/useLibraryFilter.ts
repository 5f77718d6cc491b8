import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import {
  EMPTY_LIBRARY_FILTER,
  refreshFacets,
  type LibraryFilter,
} from '../services/libraryFilter';
import { countMatchingQuotes } from '../services/readQuotes';
import type { QuoteQuery } from '../types/library';

/** Follows the library: a value gets its new name, and leaves the filter once it no longer exists. */
export function useLibraryFilter(): [
  LibraryFilter,
  (filter: LibraryFilter) => void,
] {
  const context = useServices();
  const [filter, setFilter] = useState(EMPTY_LIBRARY_FILTER);
  const { data: facets = filter.facets } = useQuery({
    queryKey: QUERY_KEYS.library('filterFacets', filter.facets),
    queryFn: () => refreshFacets(context, filter.facets),
    enabled: filter.facets.length > 0,
    gcTime: 0,
  });
  if (facets.length < filter.facets.length) {
    setFilter({ ...filter, facets });
  }
  return [{ ...filter, facets }, setFilter];
}

/** Returns the count of the previous query while that of `query` loads. */
export function useMatchCount(query: QuoteQuery): number | undefined {
  const context = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.library('matchCount', query),
    queryFn: () => countMatchingQuotes(context, query),
    placeholderData: keepPreviousData,
  }).data;
}

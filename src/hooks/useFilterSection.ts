import { useState } from 'react';
import {
  includesFacet,
  listFacetsOfKind,
  type FilterKind,
} from '../services/libraryFilter';
import type { Facet } from '../types/library';
import { useFacetList } from './usePagedLists';

export interface FilterSection {
  kind: FilterKind;
  facets: Facet[];
  hasMore: boolean;
  isPending: boolean;
  error: Error | null;
  showMore: () => void;
  reload: () => void;
}

/** Few enough that the authors and the categories both fit on a phone. */
const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 40;

/** The values of one kind, the most quoted first. Without a search, `leadingFacets` precede the rest. */
export function useFilterSection(
  kind: FilterKind,
  searchText: string,
  leadingFacets: Facet[],
): FilterSection {
  const list = useFacetList({ kind, searchText, order: 'count' });
  const [limit, setLimit] = useState({
    searchText,
    rowCount: INITIAL_ROW_COUNT,
  });
  const rowCount =
    limit.searchText === searchText ? limit.rowCount : INITIAL_ROW_COUNT;
  const firstFacets =
    searchText === '' ? listFacetsOfKind(leadingFacets, kind) : [];
  const otherFacets = list.facets.filter(
    facet => !includesFacet(firstFacets, facet),
  );

  function showMore(): void {
    setLimit({ searchText, rowCount: rowCount + ADDED_ROW_COUNT });
    list.loadMore();
  }

  return {
    kind,
    facets: [...firstFacets, ...otherFacets.slice(0, rowCount)],
    hasMore: list.hasMore || otherFacets.length > rowCount,
    isPending: list.isPending,
    error: list.error,
    showMore,
    reload: list.reload,
  };
}

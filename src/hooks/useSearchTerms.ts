import { useMemo } from 'react';
import {
  isSearchable,
  parseSearchTerms,
  type SearchTerm,
} from '../utils/searchQuery';

/** Returns the terms to highlight, or undefined when `searchText` is too short to search. */
export function useSearchTerms(searchText: string): SearchTerm[] | undefined {
  return useMemo(
    () => (isSearchable(searchText) ? parseSearchTerms(searchText) : undefined),
    [searchText],
  );
}

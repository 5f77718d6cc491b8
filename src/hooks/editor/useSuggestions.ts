import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { QUERY_KEYS } from '../../context/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listFacets } from '../../services/readFacets';
import type { Facet, FacetKind } from '../../types/library';

const MAX_SUGGESTION_COUNT = 12;
const DEBOUNCE_MS = 100;

export type Suggestion = Facet & { name: string };

/** Returns the library's most used values of `kind` that match `searchText`. */
export function useSuggestions(
  kind: FacetKind,
  searchText: string,
): Suggestion[] {
  const context = useServices();
  const [debouncedText] = useDebounce(searchText, DEBOUNCE_MS);
  const { data: facets = [] } = useQuery({
    queryKey: QUERY_KEYS.library('suggestions', kind, debouncedText),
    queryFn: () =>
      listFacets(
        context,
        { kind, searchText: debouncedText, order: 'count' },
        { offset: 0, limit: MAX_SUGGESTION_COUNT },
      ),
    placeholderData: keepPreviousData,
  });
  return facets.filter((facet): facet is Suggestion => facet.name !== null);
}

import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { searchCatalog } from '../../services/editor/sources';
import type { CatalogSearchResult } from '../../types/catalog';

export function useCatalogSearch(
  searchText: string,
): UseQueryResult<CatalogSearchResult> {
  const context = useServices();
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['catalog', debouncedText],
    queryFn: () => searchCatalog(context, debouncedText),
    placeholderData: keepPreviousData,
    // An `offline` result is data, and must not be reused once the connection is back.
    gcTime: 0,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { getLibraryCounts, getQuote } from '../services/readQuotes';
import type { LibraryCounts } from '../types/library';
import type { Quote } from '../types/quote';

/** The data is null when the quote has been deleted. */
export function useQuote(quoteId: string): UseQueryResult<Quote | null> {
  const context = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.library('quote', quoteId),
    queryFn: () => getQuote(context, quoteId),
  });
}

export function useLibraryCounts(): UseQueryResult<LibraryCounts> {
  const context = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.library('counts'),
    queryFn: () => getLibraryCounts(context),
  });
}

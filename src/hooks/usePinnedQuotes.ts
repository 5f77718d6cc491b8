import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { listPinnedQuotes } from '../services/readQuotes';
import type { Quote } from '../types/quote';

export function usePinnedQuotes(): UseQueryResult<Quote[]> {
  const context = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.library('pinnedQuotes'),
    queryFn: () => listPinnedQuotes(context),
  });
}

import { useQuery } from '@tanstack/react-query';
import { MAX_PINNED_COUNT } from '../../constants/limits';
import { QUERY_KEYS } from '../../context/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listPinnedQuotes } from '../../services/readQuotes';

/** Lets the Pinned switch refuse at once. `saveQuote` enforces the limit. */
export function useCanPin(quoteId: string | undefined): boolean {
  const context = useServices();
  const { data: pinnedIds = [] } = useQuery({
    queryKey: QUERY_KEYS.library('pinnedIds'),
    queryFn: async () =>
      (await listPinnedQuotes(context)).map(quote => quote.id),
  });
  return pinnedIds.filter(id => id !== quoteId).length < MAX_PINNED_COUNT;
}

import {
  QueryClient,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import type { ChangeEvent, ServiceContext } from '../services/context';
import type { QuotePage, QuoteQuery } from '../types/library';

/** The first element of a query key names the `ChangeEvent` topic that reloads it. */
export const QUERY_KEYS = {
  library: (...parts: unknown[]) => ['library', ...parts],
  /** For an infinite query of `QuotePage`s. A favorite toggle updates its pages without a reload. */
  quoteList: (query: QuoteQuery) => ['library', 'quoteList', query],
  setting: (key: string, ...parts: unknown[]) => ['setting', key, ...parts],
  widget: (...parts: unknown[]) => ['widget', ...parts],
};

/** Creates a cache that stays fresh until `context` announces a change. */
export function createQueryClient(context: ServiceContext): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause database queries while the phone is offline.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  context.events.subscribe(event => applyChange(queryClient, event));
  return queryClient;
}

async function applyChange(
  queryClient: QueryClient,
  event: ChangeEvent,
): Promise<void> {
  if (event.topic !== 'favorites') {
    const queryKey =
      event.topic === 'setting' ? QUERY_KEYS.setting(event.key) : [event.topic];
    return queryClient.invalidateQueries({ queryKey });
  }
  const changedIds = new Set(event.quoteIds);
  queryClient.setQueriesData<InfiniteData<QuotePage>>(
    { predicate: canUpdateFavoritesInPlace },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page =>
          updateFavorites(page, changedIds, event.isFavorite),
        ),
      },
  );
  return queryClient.invalidateQueries({
    queryKey: QUERY_KEYS.library(),
    predicate: query => !canUpdateFavoritesInPlace(query),
  });
}

/** True for an up-to-date list whose membership does not depend on favorites. */
function canUpdateFavoritesInPlace({ queryKey, state }: Query): boolean {
  return (
    queryKey[1] === 'quoteList' &&
    !(queryKey[2] as QuoteQuery).filter.isFavoritesOnly &&
    !state.isInvalidated &&
    state.fetchStatus === 'idle'
  );
}

function updateFavorites(
  page: QuotePage,
  changedIds: Set<string>,
  isFavorite: boolean,
): QuotePage {
  if (!page.quotes.some(quote => changedIds.has(quote.id))) {
    return page;
  }
  return {
    ...page,
    quotes: page.quotes.map(quote =>
      changedIds.has(quote.id) ? { ...quote, isFavorite } : quote,
    ),
  };
}

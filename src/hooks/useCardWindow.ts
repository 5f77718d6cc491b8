import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import {
  CARD_WINDOW_RADIUS,
  loadCardWindow,
  wrapIndex,
  type CardCursor,
} from '../services/cardWindow';
import type { QuoteQuery } from '../types/library';
import type { Quote } from '../types/quote';

/**
 * A position counts swipes and never wraps, so a card keeps its position, and its component, while
 * it moves. An index counts the results, and wraps.
 */
export interface CardWindowState {
  position: number;
  index: number;
  totalCount: number;
  /** The query that produced the quotes, or null until the first have loaded. */
  loadedQuery: QuoteQuery | null;
  error: Error | null;
  getQuoteAt: (position: number) => Quote | undefined;
  moveTo: (position: number) => void;
  moveToFirst: () => void;
}

const FIRST_CARD: CardCursor = { index: 0, quoteId: null };

export function useCardWindow(query: QuoteQuery): CardWindowState {
  const context = useServices();
  const queryHash = hashKey([query]);
  const [state, setState] = useState({
    queryHash,
    position: 0,
    cursor: FIRST_CARD,
  });
  const { position, cursor } = state;
  if (state.queryHash !== queryHash) {
    moveToFirst();
  }

  const { data, error } = useQuery({
    queryKey: QUERY_KEYS.library('cardWindow', query, position, cursor),
    queryFn: async () => ({
      ...(await loadCardWindow(context, query, cursor)),
      position,
      query,
    }),
    // The previous window already holds the neighbors, so a swipe never waits for the database.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function getQuoteAt(cardPosition: number): Quote | undefined {
    return data?.quotes[CARD_WINDOW_RADIUS + cardPosition - data.position];
  }

  function getIndexAt(cardPosition: number): number {
    return data?.totalCount
      ? wrapIndex(data.index + cardPosition - data.position, data.totalCount)
      : 0;
  }

  function moveTo(nextPosition: number): void {
    const index = getIndexAt(nextPosition);
    const quoteId = getQuoteAt(nextPosition)?.id ?? null;
    setState({ queryHash, position: nextPosition, cursor: { index, quoteId } });
  }

  function moveToFirst(): void {
    setState({ queryHash, position, cursor: FIRST_CARD });
  }

  return {
    position,
    index: getIndexAt(position),
    totalCount: data?.totalCount ?? 0,
    loadedQuery: data?.query ?? null,
    error,
    getQuoteAt,
    moveTo,
    moveToFirst,
  };
}

import type { WidgetState } from '../../types/widgetState';
import { addDaysToDate, countDaysBetween } from '../../utils/localDate';
import { MAX_EXCLUDED_COUNT } from './rotation';

export const HISTORY_DAY_COUNT = 7;
/** Time zones are up to 26 hours apart. A longer step back is a corrected clock. */
const MAX_TRAVEL_DAY_COUNT = 2;

/**
 * Moves `state` to `localDate` and records what the widget showed on the way. After travel to an
 * earlier date the state keeps its later one, so that no day rotates twice.
 */
export function advanceToDate(
  state: WidgetState,
  localDate: string,
): WidgetState {
  const dayCount = countElapsedDays(state, localDate);
  if (state.lastRotatedOn === null || dayCount < -MAX_TRAVEL_DAY_COUNT) {
    return { ...state, lastRotatedOn: localDate };
  }
  if (dayCount <= 0) {
    return state;
  }
  let nextState = state;
  const recordedDayCount = Math.max(HISTORY_DAY_COUNT, MAX_EXCLUDED_COUNT);
  const firstDayIndex = Math.max(1, dayCount - recordedDayCount);
  for (let dayIndex = firstDayIndex; dayIndex <= dayCount; dayIndex += 1) {
    const quoteId = getPlannedQuoteId(state, dayIndex);
    if (quoteId !== null) {
      const date = addDaysToDate(state.lastRotatedOn, dayIndex);
      nextState = recordShownQuote(nextState, quoteId, date);
    }
  }
  return {
    ...nextState,
    lastRotatedOn: localDate,
    currentQuoteId:
      state.mode === 'rotate' ? getPlannedQuoteId(state, dayCount) : null,
  };
}

/** Lists the planned quotes whose day came after `lastRotatedOn`, up to `localDate`. */
export function listElapsedQuoteIds(
  state: WidgetState,
  localDate: string,
): string[] {
  const dayCount = Math.max(0, countElapsedDays(state, localDate));
  return state.plannedQuoteIds.slice(1, dayCount + 1);
}

export function recordShownQuote(
  state: WidgetState,
  quoteId: string,
  date: string,
): WidgetState {
  const otherQuoteIds = state.recentQuoteIds.filter(id => id !== quoteId);
  const earlierDays = state.history.filter(entry => entry.date < date);
  return {
    ...state,
    recentQuoteIds: [quoteId, ...otherQuoteIds].slice(0, MAX_EXCLUDED_COUNT),
    history: [{ date, quoteId }, ...earlierDays].slice(0, HISTORY_DAY_COUNT),
  };
}

export function getShownQuoteId(state: WidgetState): string | null {
  return state.mode === 'pinned' ? state.pinnedQuoteId : state.currentQuoteId;
}

function countElapsedDays(state: WidgetState, localDate: string): number {
  return countDaysBetween(state.lastRotatedOn ?? localDate, localDate);
}

function getPlannedQuoteId(
  { plannedQuoteIds }: WidgetState,
  dayIndex: number,
): string | null {
  return plannedQuoteIds[dayIndex % plannedQuoteIds.length] ?? null;
}

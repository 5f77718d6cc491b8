import type { Database } from '../../database/schema';
import {
  selectWidgetState,
  updateWidgetState,
} from '../../database/widgetRepository';
import type { WidgetState } from '../../types/widgetState';
import { advanceToDate } from './widgetDays';

/** The quotes that the widget used before a deletion. */
export type WidgetRoles = Pick<
  WidgetState,
  'pinnedQuoteId' | 'currentQuoteId' | 'lastRotatedOn'
>;

export async function readWidgetRoles(
  database: Database,
  localDate: string,
): Promise<WidgetRoles> {
  const { mode, pinnedQuoteId, currentQuoteId, lastRotatedOn } = advanceToDate(
    await selectWidgetState(database),
    localDate,
  );
  return {
    pinnedQuoteId: mode === 'pinned' ? pinnedQuoteId : null,
    currentQuoteId,
    lastRotatedOn,
  };
}

/** Gives restored quotes their roles back, unless a new day or a newly chosen quote replaced them. */
export async function restoreWidgetRoles(
  transaction: Database,
  { pinnedQuoteId, currentQuoteId, lastRotatedOn }: WidgetRoles,
  restoredQuoteIds: string[],
): Promise<void> {
  const isRestored = (id: string | null): boolean =>
    id !== null && restoredQuoteIds.includes(id);
  let state = await selectWidgetState(transaction);
  if (isRestored(pinnedQuoteId) && state.mode === 'rotate') {
    state = { ...state, mode: 'pinned', pinnedQuoteId };
  }
  if (isRestored(currentQuoteId) && state.lastRotatedOn === lastRotatedOn) {
    state = { ...state, currentQuoteId };
  }
  await updateWidgetState(transaction, state);
}

import { selectLibraryCounts, selectQuote } from '../../database/quoteReader';
import type { Database } from '../../database/schema';
import {
  advanceQueue,
  selectQueuedQuoteIds,
  selectWidgetState,
  updateWidgetState,
} from '../../database/widgetRepository';
import type { RandomSource } from '../../platform/system';
import type { WidgetState } from '../../types/widgetState';
import { hashText } from '../../utils/hash';
import {
  getRotationPool,
  MAX_EXCLUDED_COUNT,
  pickNextQuote,
  PLAN_DAY_COUNT,
  planRotation,
} from './rotation';
import {
  advanceToDate,
  getShownQuoteId,
  listElapsedQuoteIds,
  recordShownQuote,
} from './widgetDays';

export type WidgetChange = Partial<
  Pick<WidgetState, 'mode' | 'pinnedQuoteId' | 'currentQuoteId'>
>;

export interface WidgetPlan {
  startDate: string;
  quoteIds: string[];
}

interface PlanOptions {
  localDate: string;
  randomSource: RandomSource;
  /** Applies after the days that have elapsed. A null `currentQuoteId` picks a new quote. */
  change: WidgetChange;
}

const QUEUE_READ_LIMIT = PLAN_DAY_COUNT + MAX_EXCLUDED_COUNT;

/** Brings the stored state up to date with the date and the library, and returns its plan. */
export async function planWidget(
  transaction: Database,
  { localDate, randomSource, change }: PlanOptions,
): Promise<WidgetPlan> {
  const storedState = await selectWidgetState(transaction);
  await requeueQuotes(
    transaction,
    listElapsedQuoteIds(storedState, localDate),
    randomSource,
  );
  let state = await removeDeletedQuotes(transaction, {
    ...advanceToDate(storedState, localDate),
    ...change,
  });
  if (state.mode === 'rotate' && state.currentQuoteId === null) {
    state = await pickCurrentQuote(transaction, state, randomSource);
  }

  const startDate = state.lastRotatedOn ?? localDate;
  const shownQuoteId = getShownQuoteId(state);
  if (shownQuoteId !== null) {
    state = recordShownQuote(state, shownQuoteId, startDate);
  }
  state = await updatePlan(transaction, state, randomSource);

  if (JSON.stringify(state) !== JSON.stringify(storedState)) {
    await updateWidgetState(transaction, state);
  }
  return { startDate, quoteIds: state.plannedQuoteIds };
}

/**
 * Moves shown quotes to random positions in the second half of the queue. The order then varies,
 * and no quote has more than two turns while another waits for one.
 */
function requeueQuotes(
  transaction: Database,
  quoteIds: string[],
  randomSource: RandomSource,
): Promise<void> {
  return advanceQueue(
    transaction,
    quoteIds.map(quoteId => ({
      quoteId,
      position: (1 + randomSource.getFraction()) / 2,
    })),
  );
}

async function removeDeletedQuotes(
  transaction: Database,
  state: WidgetState,
): Promise<WidgetState> {
  const findQuoteId = async (id: string | null): Promise<string | null> =>
    id !== null && (await selectQuote(transaction, id)) ? id : null;
  const pinnedQuoteId = await findQuoteId(state.pinnedQuoteId);
  return {
    ...state,
    mode: pinnedQuoteId === null ? 'rotate' : state.mode,
    pinnedQuoteId,
    currentQuoteId: await findQuoteId(state.currentQuoteId),
  };
}

async function pickCurrentQuote(
  transaction: Database,
  state: WidgetState,
  randomSource: RandomSource,
): Promise<WidgetState> {
  const currentQuoteId = pickNextQuote({
    queuedQuoteIds: await readQueue(transaction),
    recentQuoteIds: state.recentQuoteIds,
  });
  if (currentQuoteId !== null) {
    await requeueQuotes(transaction, [currentQuoteId], randomSource);
  }
  return { ...state, currentQuoteId };
}

async function updatePlan(
  transaction: Database,
  state: WidgetState,
  randomSource: RandomSource,
): Promise<WidgetState> {
  const shownQuoteId = getShownQuoteId(state);
  if (shownQuoteId === null || state.mode === 'pinned') {
    const plannedQuoteIds = shownQuoteId === null ? [] : [shownQuoteId];
    return { ...state, plannedQuoteIds, planInputHash: null };
  }
  const input = {
    queuedQuoteIds: await readQueue(transaction),
    recentQuoteIds: state.recentQuoteIds,
  };
  const planInputHash = hashText(JSON.stringify(input));
  if (planInputHash === state.planInputHash) {
    return state;
  }
  const plannedQuoteIds = planRotation(shownQuoteId, input, randomSource);
  return { ...state, plannedQuoteIds, planInputHash };
}

async function readQueue(transaction: Database): Promise<string[]> {
  const pool = getRotationPool(await selectLibraryCounts(transaction));
  return selectQueuedQuoteIds(transaction, pool.kind, QUEUE_READ_LIMIT);
}

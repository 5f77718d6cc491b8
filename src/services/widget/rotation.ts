import type { RandomSource } from '../../platform/system';
import type { LibraryCounts } from '../../types/library';
import type { RotationPool } from '../../types/widgetState';

export const MIN_FAVORITE_POOL_SIZE = 5;
export const MAX_EXCLUDED_COUNT = 7;
export const PLAN_DAY_COUNT = 90;

interface RotationInput {
  /** The start of the rotation queue. It is the whole pool when that is shorter than the plan. */
  queuedQuoteIds: string[];
  /** The most recent first. */
  recentQuoteIds: string[];
}

export function getRotationPool(counts: LibraryCounts): RotationPool {
  return counts.favoriteCount >= MIN_FAVORITE_POOL_SIZE
    ? { kind: 'favorites', quoteCount: counts.favoriteCount }
    : { kind: 'library', quoteCount: counts.quoteCount };
}

/** Returns null for an empty pool. */
export function pickNextQuote(input: RotationInput): string | null {
  return orderQueue(input)[0] ?? null;
}

/**
 * Returns one quote a day, starting with `currentQuoteId`, for `PLAN_DAY_COUNT` days or a few more.
 * A small pool repeats in rounds. The plan ends on a day after which it can start again without an
 * early repeat, because the widget cycles through it.
 */
export function planRotation(
  currentQuoteId: string,
  input: RotationInput,
  randomSource: RandomSource,
): string[] {
  const excludedCount = getExcludedCount(input.queuedQuoteIds);
  const upcomingIds = orderQueue(input).filter(id => id !== currentQuoteId);
  const plan = [currentQuoteId, ...upcomingIds];
  const round = input.queuedQuoteIds.includes(currentQuoteId)
    ? [...plan]
    : upcomingIds;
  // A quote that stays in its block is more than `excludedCount` days from its next turn.
  const blockSize = round.length - excludedCount;
  while (plan.length < PLAN_DAY_COUNT) {
    plan.push(...shuffleBlocks(round, blockSize, randomSource));
  }
  let dayCount = PLAN_DAY_COUNT;
  while (
    dayCount < plan.length &&
    hasRepeatAtRestart(plan.slice(0, dayCount), excludedCount)
  ) {
    dayCount += 1;
  }
  return plan.slice(0, dayCount);
}

function getExcludedCount(queuedQuoteIds: string[]): number {
  return Math.min(MAX_EXCLUDED_COUNT, queuedQuoteIds.length - 1);
}

/** Returns the queue, with each recent quote delayed until it is no longer excluded. */
function orderQueue({
  queuedQuoteIds,
  recentQuoteIds,
}: RotationInput): string[] {
  const excludedIds = recentQuoteIds
    .filter(id => queuedQuoteIds.includes(id))
    .slice(0, getExcludedCount(queuedQuoteIds));
  const remainingIds = [...queuedQuoteIds];
  const orderedIds: string[] = [];
  // Each pick ends the exclusion of the oldest excluded quote.
  while (excludedIds.length > 0) {
    const index = remainingIds.findIndex(id => !excludedIds.includes(id));
    orderedIds.push(...remainingIds.splice(index, 1));
    excludedIds.length = Math.min(
      excludedIds.length,
      getExcludedCount(queuedQuoteIds) - orderedIds.length,
    );
  }
  return [...orderedIds, ...remainingIds];
}

/** Shuffles each run of `blockSize` consecutive quotes separately. */
function shuffleBlocks(
  quoteIds: string[],
  blockSize: number,
  randomSource: RandomSource,
): string[] {
  return quoteIds
    .map((id, index) => ({
      id,
      sortKey: Math.floor(index / blockSize) + randomSource.getFraction(),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
}

function hasRepeatAtRestart(plan: string[], excludedCount: number): boolean {
  return plan
    .slice(0, excludedCount)
    .some((id, index) => plan.includes(id, index - excludedCount));
}

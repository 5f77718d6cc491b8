import { MAX_PINNED_COUNT } from '../constants/limits';
import { selectPinnedQuotes } from '../database/quoteReader';
import { updateQuoteFlags } from '../database/quoteWriter';
import type { Database } from '../database/schema';
import { UserFacingError } from '../utils/errors';
import { changeLibrary } from './changeLibrary';
import type { ServiceContext } from './context';

export class PinLimitError extends UserFacingError {
  constructor() {
    super('Unpin one first.');
  }
}

export function setQuotePinned(
  context: ServiceContext,
  quoteId: string,
  isPinned: boolean,
): Promise<void> {
  const timestamp = context.clock.getTimestamp();
  return changeLibrary(context, async transaction => {
    const pinnedAt = isPinned
      ? await reservePin(transaction, quoteId, timestamp)
      : null;
    await updateQuoteFlags(transaction, [quoteId], {
      pinned_at: pinnedAt,
      updated_at: timestamp,
    });
  });
}

/** Returns the `pinnedAt` to store for `quoteId`, or throws `PinLimitError`. */
export async function reservePin(
  transaction: Database,
  quoteId: string,
  timestamp: number,
): Promise<number> {
  const pinnedQuotes = await selectPinnedQuotes(transaction);
  const currentPinnedAt = pinnedQuotes.find(
    quote => quote.id === quoteId,
  )?.pinnedAt;
  if (typeof currentPinnedAt === 'number') {
    return currentPinnedAt;
  }
  if (pinnedQuotes.length >= MAX_PINNED_COUNT) {
    throw new PinLimitError();
  }
  // The newest pin sorts first even when the clock has not advanced, or was set back.
  return Math.max(timestamp, (pinnedQuotes[0]?.pinnedAt ?? 0) + 1);
}

export async function countAvailablePins(
  transaction: Database,
): Promise<number> {
  return MAX_PINNED_COUNT - (await selectPinnedQuotes(transaction)).length;
}

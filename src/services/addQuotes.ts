import { insertQuotes } from '../database/quoteWriter';
import type { Quote, QuoteInput } from '../types/quote';
import { createUuid } from '../utils/uuid';
import { changeLibrary } from './changeLibrary';
import type { ServiceContext } from './context';
import { countAvailablePins } from './pinQuote';
import { parseQuoteInput } from './quoteInput';

const BATCH_SIZE = 1000;

/** Adds all of `inputs` or none, and returns their ids. Quotes beyond the pin limit arrive unpinned. */
export function addQuotes(
  context: ServiceContext,
  inputs: QuoteInput[],
): Promise<string[]> {
  const timestamp = context.clock.getTimestamp();
  return changeLibrary(context, async transaction => {
    let availablePinCount = await countAvailablePins(transaction);
    const quotes = inputs.map(parseQuoteInput).map((fields): Quote => {
      const isPinned = fields.isPinned && availablePinCount > 0;
      availablePinCount -= Number(isPinned);
      return {
        ...fields,
        id: createUuid(),
        isPinned,
        pinnedAt: isPinned ? timestamp : null,
        createdAt: timestamp,
        updatedAt: timestamp,
      };
    });
    for (let offset = 0; offset < quotes.length; offset += BATCH_SIZE) {
      await insertQuotes(
        transaction,
        quotes.slice(offset, offset + BATCH_SIZE),
        timestamp,
      );
    }
    return quotes.map(quote => quote.id);
  });
}

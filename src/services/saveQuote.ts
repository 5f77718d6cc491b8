import { deleteAudioClips } from '../database/audioClipRepository';
import { selectQuote } from '../database/quoteReader';
import { insertQuotes, updateQuote } from '../database/quoteWriter';
import type { QuoteInput } from '../types/quote';
import { UserFacingError } from '../utils/errors';
import { createUuid } from '../utils/uuid';
import { changeLibrary } from './changeLibrary';
import type { ServiceContext } from './context';
import { removeUnusedFiles } from './files';
import { reservePin } from './pinQuote';
import { parseQuoteInput } from './quoteInput';

export class QuoteNotFoundError extends UserFacingError {
  constructor() {
    super('This quote is no longer in your library.');
  }
}

/** Adds a quote, or replaces the fields of `existingQuoteId`. Returns the quote's id. */
export async function saveQuote(
  context: ServiceContext,
  input: QuoteInput,
  existingQuoteId?: string,
): Promise<string> {
  const fields = parseQuoteInput(input);
  const id = existingQuoteId ?? createUuid();
  const timestamp = context.clock.getTimestamp();
  const staleAudioPaths = await changeLibrary(context, async transaction => {
    const pinnedAt = fields.isPinned
      ? await reservePin(transaction, id, timestamp)
      : null;
    const quote = {
      ...fields,
      id,
      pinnedAt,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    if (existingQuoteId === undefined) {
      await insertQuotes(transaction, [quote], timestamp);
      return [];
    }
    const previousQuote = await selectQuote(transaction, id);
    if (previousQuote === null) {
      throw new QuoteNotFoundError();
    }
    await updateQuote(transaction, {
      ...quote,
      createdAt: previousQuote.createdAt,
    });
    return previousQuote.text === quote.text
      ? []
      : deleteAudioClips(transaction, [id]);
  });
  await removeUnusedFiles(context, staleAudioPaths);
  return id;
}

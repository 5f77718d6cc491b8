import type { Quote, QuoteInput } from '../../types/quote';
import type { ServiceContext } from '../context';
import { findDuplicateQuote } from '../readQuotes';

/** Returns the quote that saving `input` would newly duplicate. An edit that keeps its text and author adds none. */
export async function findNewDuplicate(
  context: ServiceContext,
  input: QuoteInput,
  editedQuote: Quote | null,
): Promise<Quote | null> {
  const isUnchanged =
    editedQuote?.text === input.text && editedQuote.author === input.author;
  return isUnchanged
    ? null
    : findDuplicateQuote(context, input, editedQuote?.id);
}

import { ensureCategories } from '../database/categoryRepository';
import { updateQuoteCategory, updateQuoteFlags } from '../database/quoteWriter';
import { UserFacingError } from '../utils/errors';
import { changeLibrary } from './changeLibrary';
import type { ServiceContext } from './context';
import { findLengthError, normalizeName } from './quoteInput';

export function setQuotesFavorite(
  context: ServiceContext,
  quoteIds: string[],
  isFavorite: boolean,
): Promise<void> {
  return changeLibrary(
    context,
    transaction =>
      updateQuoteFlags(transaction, quoteIds, {
        is_favorite: isFavorite ? 1 : 0,
        updated_at: context.clock.getTimestamp(),
      }),
    { topic: 'favorites', quoteIds, isFavorite },
  );
}

/** Moves quotes to the category `categoryName`, creating it if needed. A blank name clears the category. */
export async function setQuotesCategory(
  context: ServiceContext,
  quoteIds: string[],
  categoryName: string | null,
): Promise<void> {
  const name = normalizeName(categoryName);
  const lengthError = findLengthError('category', name ?? '');
  if (lengthError !== null) {
    throw new UserFacingError(lengthError);
  }
  const timestamp = context.clock.getTimestamp();
  await changeLibrary(context, async transaction => {
    const [category] = (
      await ensureCategories(
        transaction,
        name === null ? [] : [name],
        timestamp,
      )
    ).values();
    await updateQuoteCategory(
      transaction,
      quoteIds,
      category ?? null,
      timestamp,
    );
  });
}

import { deleteAudioClips } from '../database/audioClipRepository';
import {
  deleteQuoteRows,
  markQuotesDeleted,
  selectDeletedQuoteIds,
  unmarkQuotesDeleted,
  updateQuoteFlags,
} from '../database/quoteWriter';
import { changeLibrary } from './changeLibrary';
import type { ServiceContext } from './context';
import { removeUnusedFiles } from './files';
import { countAvailablePins } from './pinQuote';
import {
  readWidgetRoles,
  restoreWidgetRoles,
  type WidgetRoles,
} from './widget/widgetRoles';

/** Identifies one deletion, to undo it or to purge it. */
export interface Deletion {
  quoteIds: string[];
  widgetRoles: WidgetRoles;
}

export interface UndoResult {
  /** The number of restored quotes that lost their pin to the pin limit. */
  unpinnedCount: number;
}

/** Hides the quotes everywhere. Their rows and files stay until `purgeDeletedQuotes`. */
export function deleteQuotes(
  context: ServiceContext,
  quoteIds: string[],
): Promise<Deletion> {
  return changeLibrary(context, async transaction => {
    await markQuotesDeleted(
      transaction,
      quoteIds,
      context.clock.getTimestamp(),
    );
    const widgetRoles = await readWidgetRoles(
      transaction,
      context.clock.getLocalDate(),
    );
    return { quoteIds, widgetRoles };
  });
}

export function undoDeletion(
  context: ServiceContext,
  deletion: Deletion,
): Promise<UndoResult> {
  return changeLibrary(context, async transaction => {
    const availablePinCount = await countAvailablePins(transaction);
    const restoredQuotes = await unmarkQuotesDeleted(
      transaction,
      deletion.quoteIds,
    );
    const unpinnedQuoteIds = restoredQuotes
      .filter(quote => quote.isPinned)
      .slice(availablePinCount)
      .map(quote => quote.id);
    await updateQuoteFlags(transaction, unpinnedQuoteIds, { pinned_at: null });
    await restoreWidgetRoles(
      transaction,
      deletion.widgetRoles,
      restoredQuotes.map(quote => quote.id),
    );
    return { unpinnedCount: unpinnedQuoteIds.length };
  });
}

/** Removes the rows and audio files of deleted quotes: those of `deletion`, or all of them. */
export async function purgeDeletedQuotes(
  context: ServiceContext,
  deletion?: Deletion,
): Promise<void> {
  const audioPaths = await context.database
    .transaction()
    .execute(async transaction => {
      const deletedIds = new Set(await selectDeletedQuoteIds(transaction));
      const quoteIds = deletion?.quoteIds.filter(id => deletedIds.has(id)) ?? [
        ...deletedIds,
      ];
      const paths = await deleteAudioClips(transaction, quoteIds);
      await deleteQuoteRows(transaction, quoteIds);
      return paths;
    });
  await removeUnusedFiles(context, audioPaths);
}

import { useMemo } from 'react';
import { UNDO_TIMEOUT_MS } from '../constants/limits';
import { useConfirmation } from '../context/ConfirmContext';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../context/toast';
import type { ServiceContext } from '../services/context';
import {
  deleteQuotes,
  purgeDeletedQuotes,
  undoDeletion,
  type Deletion,
} from '../services/deleteQuotes';
import { setQuotePinned } from '../services/pinQuote';
import { setQuotesFavorite } from '../services/updateQuotes';
import type { Quote } from '../types/quote';
import { formatCount } from '../utils/format';

export interface QuoteActions {
  toggleFavorite: (quote: Quote) => void;
  togglePin: (quote: Quote) => void;
  /** Asks first, then deletes and offers undo. Resolves to whether the quotes were deleted. */
  confirmDeletion: (quoteIds: string[]) => Promise<boolean>;
}

/** The functions keep their identity, and report their own failures in a toast. */
export function useQuoteActions(): QuoteActions {
  const context = useServices();
  const requestConfirmation = useConfirmation();

  return useMemo(
    () => ({
      toggleFavorite({ id, isFavorite }) {
        context.haptics.playEffect(isFavorite ? 'toggleOff' : 'toggleOn');
        setQuotesFavorite(context, [id], !isFavorite).catch(showErrorToast);
      },
      togglePin({ id, isPinned }) {
        setQuotePinned(context, id, !isPinned).then(
          () => context.haptics.playEffect(isPinned ? 'toggleOff' : 'toggleOn'),
          showErrorToast,
        );
      },
      async confirmDeletion(quoteIds) {
        const isConfirmed = await requestConfirmation({
          title:
            quoteIds.length === 1
              ? 'Delete this quote?'
              : `Delete ${formatCount(quoteIds.length, 'quote')}?`,
          message: 'Notes, explanations and audio go too.',
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) {
          return false;
        }
        try {
          offerUndo(context, await deleteQuotes(context, quoteIds));
          return true;
        } catch (error) {
          showErrorToast(error);
          return false;
        }
      },
    }),
    [context, requestConfirmation],
  );
}

function offerUndo(context: ServiceContext, deletion: Deletion): void {
  const quoteCount = deletion.quoteIds.length;
  // A purge that fails, or never runs, is repeated at the next launch.
  const purgeTimer = setTimeout(
    () => purgeDeletedQuotes(context, deletion).catch(() => undefined),
    UNDO_TIMEOUT_MS,
  );

  async function restoreQuotes(): Promise<void> {
    clearTimeout(purgeTimer);
    const { unpinnedCount } = await undoDeletion(context, deletion);
    if (unpinnedCount > 0) {
      showToast(
        `Restored. ${formatCount(
          unpinnedCount,
          'quote',
        )} came back unpinned, because your pins are full.`,
      );
    }
  }

  showToast(
    quoteCount === 1
      ? 'Quote deleted'
      : `${formatCount(quoteCount, 'quote')} deleted`,
    {
      durationMs: UNDO_TIMEOUT_MS,
      action: {
        label: 'Undo',
        onPress: () => restoreQuotes().catch(showErrorToast),
      },
    },
  );
}

import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';

export interface QuoteSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Starts selecting, with nothing selected. */
  start: () => void;
  /** Selects or deselects a quote, and starts selecting if needed. */
  toggleQuote: (quoteId: string) => void;
  end: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** The selection state of a quote list. Its functions keep their identity. */
export function useQuoteSelection(): QuoteSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const actions = useMemo(
    () => ({
      start: () => setSelectedIds(NO_IDS),
      toggleQuote(quoteId: string) {
        haptics.playEffect('selection');
        setSelectedIds(previousIds => {
          const nextIds = new Set(previousIds);
          if (!nextIds.delete(quoteId)) {
            nextIds.add(quoteId);
          }
          return nextIds;
        });
      },
      end: () => setSelectedIds(null),
    }),
    [haptics],
  );
  return useMemo(
    () => ({
      isActive: selectedIds !== null,
      selectedIds: selectedIds ?? NO_IDS,
      ...actions,
    }),
    [selectedIds, actions],
  );
}

import type { WidgetMode } from './widget';

export interface WidgetHistoryEntry {
  /** A local date, `YYYY-MM-DD`. */
  date: string;
  /** The quote that the widget showed last on `date`. */
  quoteId: string;
}

export interface WidgetState {
  mode: WidgetMode;
  pinnedQuoteId: string | null;
  /** The rotation's quote for `lastRotatedOn`. Pinned mode keeps it until that day ends. */
  currentQuoteId: string | null;
  /** The local date of the first planned quote. Null until the first plan. */
  lastRotatedOn: string | null;
  /** The quotes of the snapshot, one a day. */
  plannedQuoteIds: string[];
  /** Identifies the inputs of the plan. While they stay equal, the plan is not drawn again. */
  planInputHash: string | null;
  /** The distinct quotes that were shown last, the most recent first. */
  recentQuoteIds: string[];
  /** The last days, the most recent first. */
  history: WidgetHistoryEntry[];
}

export interface RotationPool {
  kind: 'favorites' | 'library';
  quoteCount: number;
}

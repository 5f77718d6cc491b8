export type WidgetMode = 'pinned' | 'rotate';

export interface WidgetEntry {
  quoteId: string;
  /** Shortened to what the largest widget can show. */
  text: string;
  /** "Unknown" for a quote without an author. */
  author: string;
  sourceTitle: string | null;
  /** The start and end colors of a gradient in `GRADIENTS`, as `#RRGGBB`. */
  gradient: readonly [string, string];
}

/**
 * The plan that the native widgets read. Entry `i` belongs to `startDate` plus `i` days. A widget
 * shows the first entry before `startDate`, cycles after the last, and shows the empty prompt when
 * `entries` is empty.
 */
export interface WidgetSnapshot {
  version: 1;
  /** A local Gregorian date, `YYYY-MM-DD`. */
  startDate: string;
  entries: WidgetEntry[];
}

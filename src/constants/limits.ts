/** Maximum field lengths, in Unicode code points. */
export const MAX_LENGTH = {
  text: 2000,
  author: 120,
  category: 60,
  sourceTitle: 200,
  sourceDetail: 300,
  notes: 5000,
} as const;

export const MAX_PINNED_COUNT = 10;
export const UNDO_TIMEOUT_MS = 5000;
export const MIN_SEARCH_LENGTH = 2;
export const SEARCH_DEBOUNCE_MS = 250;
export const QUOTE_PAGE_SIZE = 50;

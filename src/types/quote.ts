export const SOURCE_TYPES = [
  'book',
  'magazine',
  'website',
  'sacred_text',
  'other',
] as const;

export type SourceType = (typeof SOURCE_TYPES)[number];

export interface Source {
  type: SourceType;
  title: string | null;
  detail: string | null;
  url: string | null;
  /** Identifier in a catalog, such as `gutenberg:1342`. */
  externalRef: string | null;
}

/** The fields of a quote that the user enters. `category` is the category's name. */
export interface QuoteInput {
  text: string;
  author: string | null;
  category: string | null;
  source: Source | null;
  notes: string | null;
  isFavorite: boolean;
  isPinned: boolean;
}

/** A stored quote. Timestamps are milliseconds since the Unix epoch. */
export interface Quote extends QuoteInput {
  id: string;
  pinnedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface Category {
  id: string;
  name: string;
  createdAt: number;
}

export interface Explanation {
  id: string;
  quoteId: string;
  text: string;
  model: string;
  /** `hashText` of the quote text that was explained. A different hash marks the explanation as outdated. */
  textHash: string;
  createdAt: number;
}

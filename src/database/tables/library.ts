import type { Generated, GeneratedAlways } from 'kysely';
import type { SourceType } from '../../types/quote';

export interface QuoteTable {
  /** Never reused, so a higher value means that the quote was stored later. */
  row_id: Generated<number>;
  id: string;
  text: string;
  author: string | null;
  category_id: string | null;
  source_id: string | null;
  notes: string | null;
  is_favorite: 0 | 1;
  is_pinned: GeneratedAlways<0 | 1>;
  pinned_at: number | null;
  created_at: number;
  updated_at: number;
  /** When the row was last written in full. An imported quote has an earlier `created_at`. */
  stored_at: number;
  /** Set while a deleted quote can still be restored. */
  deleted_at: number | null;
  text_key: string;
  author_key: string;
  title_key: string | null;
  source_key: GeneratedAlways<string | null>;
  page_key: string;
  shuffle_key: Generated<number>;
}

export interface CategoryTable {
  id: string;
  name: string;
  key: string;
  created_at: number;
  quote_count: Generated<number>;
}

export interface SourceTable {
  id: string;
  type: SourceType;
  title: string | null;
  detail: string | null;
  url: string | null;
  external_ref: string | null;
}

export interface QuoteSearchTable {
  rowid: number;
  text: string;
  author: string;
  category: string;
  source_title: string;
  notes: string;
}

export interface LibraryTables {
  quote: QuoteTable;
  category: CategoryTable;
  source: SourceTable;
  quote_search: QuoteSearchTable;
  author_group: { key: string; name: string | null; quote_count: number };
  source_group: {
    key: string;
    name: string;
    author: string | null;
    quote_count: number;
  };
  library_counter: {
    quote_count: number;
    favorite_count: number;
    uncategorized_count: number;
  };
  setting: { key: string; value_json: string };
}

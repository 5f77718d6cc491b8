import { sql, type RawBuilder } from 'kysely';
import type { LibraryCounts } from '../types/library';
import type { Quote, QuoteInput, SourceType } from '../types/quote';
import { selectValues } from './bulk';
import { createAuthorKey, createTextKey } from './keys';
import type { Database } from './schema';

interface QuoteRow {
  id: string;
  text: string;
  author: string | null;
  notes: string | null;
  is_favorite: 0 | 1;
  pinned_at: number | null;
  created_at: number;
  updated_at: number;
  category: string | null;
  type: SourceType | null;
  title: string | null;
  detail: string | null;
  url: string | null;
  external_ref: string | null;
}

/** Loads the quotes that are not deleted. `clauses` follows `WHERE`: a condition, then any order and limit. */
export async function selectQuotes(
  database: Database,
  clauses: RawBuilder<unknown>,
): Promise<Quote[]> {
  const { rows } = await sql<QuoteRow>`
    SELECT quote.id, text, author, notes, is_favorite, pinned_at, quote.created_at, updated_at,
      category.name AS category, type, title, detail, url, external_ref
    FROM quote
    LEFT JOIN category ON category.id = category_id
    LEFT JOIN source ON source.id = source_id
    WHERE +deleted_at IS NULL AND ${clauses}
  `.execute(database);
  return rows.map(convertRowToQuote);
}

export async function selectQuote(
  database: Database,
  quoteId: string,
): Promise<Quote | null> {
  const [quote] = await selectQuotes(database, sql`quote.id = ${quoteId}`);
  return quote ?? null;
}

/** Returns the quotes in the order in which they were stored. */
export function selectQuotesById(
  database: Database,
  quoteIds: string[],
): Promise<Quote[]> {
  return selectQuotes(
    database,
    sql`quote.id IN ${selectValues(quoteIds)} ORDER BY +row_id`,
  );
}

export function selectPinnedQuotes(database: Database): Promise<Quote[]> {
  return selectQuotes(
    database,
    sql`pinned_at IS NOT NULL ORDER BY pinned_at DESC, row_id DESC`,
  );
}

export function selectDuplicateQuotes(
  database: Database,
  { text, author }: Pick<QuoteInput, 'text' | 'author'>,
): Promise<Quote[]> {
  return selectQuotes(
    database,
    sql`text_key = ${createTextKey(text)} AND +author_key = ${createAuthorKey(
      author,
    )} ORDER BY row_id`,
  );
}

export function selectLibraryCounts(
  database: Database,
): Promise<LibraryCounts> {
  return database
    .selectFrom('library_counter')
    .select([
      'quote_count as quoteCount',
      'favorite_count as favoriteCount',
      'uncategorized_count as uncategorizedCount',
    ])
    .executeTakeFirstOrThrow();
}

function convertRowToQuote(row: QuoteRow): Quote {
  return {
    id: row.id,
    text: row.text,
    author: row.author,
    category: row.category,
    source: row.type && {
      type: row.type,
      title: row.title,
      detail: row.detail,
      url: row.url,
      externalRef: row.external_ref,
    },
    notes: row.notes,
    isFavorite: row.is_favorite === 1,
    isPinned: row.pinned_at !== null,
    pinnedAt: row.pinned_at,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

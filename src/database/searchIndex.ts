import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Quote } from '../types/quote';
import type { SearchTerm } from '../utils/searchQuery';
import { normalizeSearchText } from '../utils/searchText';
import { selectValues } from './bulk';
import type { Database } from './schema';

/* `quote_search` has one row for each quote that is not deleted. */

/** Adds or replaces the index rows of `quotes`, which must already be in the `quote` table. */
export async function indexQuotes(
  database: Database,
  quotes: Quote[],
): Promise<void> {
  const rows = quotes.map(quote => [
    quote.id,
    normalizeField(quote.text),
    normalizeField(quote.author),
    normalizeField(quote.category),
    normalizeField(quote.source?.title),
    normalizeField(quote.notes),
  ]);
  await sql`
    INSERT OR REPLACE INTO quote_search (rowid, text, author, category, source_title, notes)
    SELECT quote.row_id, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    FROM json_each(${JSON.stringify(
      rows,
    )}) CROSS JOIN quote ON quote.id = value ->> 0
  `.execute(database);
}

export async function unindexQuotes(
  database: Database,
  quoteIds: string[],
): Promise<void> {
  await database
    .deleteFrom('quote_search')
    .where(
      'rowid',
      'in',
      database
        .selectFrom('quote')
        .select('row_id')
        .where('id', 'in', selectValues(quoteIds)),
    )
    .execute();
}

/** Sets one indexed field for every quote that satisfies `quoteCondition`. */
export async function updateIndexedField(
  database: Database,
  field: 'author' | 'category' | 'source_title',
  value: string | null,
  quoteCondition: RawBuilder<SqlBool>,
): Promise<void> {
  await database
    .updateTable('quote_search')
    .set(field, normalizeField(value))
    .where(
      'rowid',
      'in',
      database.selectFrom('quote').select('row_id').where(quoteCondition),
    )
    .execute();
}

/** Builds an FTS5 query. A normalized phrase holds no quotation mark, so it cannot end its string. */
export function createMatchExpression(terms: SearchTerm[]): string {
  return terms
    .map(term => `(${term.map(phrase => `"${phrase}"*`).join(' OR ')})`)
    .join(' AND ');
}

function normalizeField(value: string | null | undefined): string {
  return value ? normalizeSearchText(value) : '';
}

import { sql } from 'kysely';
import { getLibraryCounts } from '../../src/services/readQuotes';
import { normalizeSearchText } from '../../src/utils/searchText';
import { listQuotes } from './testContext';

async function selectRows({ database }, statement) {
  return (await sql.raw(statement).execute(database)).rows;
}

/** Checks the file, and everything that is derived from the quotes: search index, counters and groups. */
export async function expectConsistentDatabase(context) {
  expect(await selectRows(context, 'PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect(await selectRows(context, 'PRAGMA foreign_key_check')).toEqual([]);

  const quotes = await listQuotes(context, { sort: 'oldest' });
  const indexRows = await selectRows(
    context,
    `SELECT id, quote_search.* FROM quote_search LEFT JOIN quote ON row_id = quote_search.rowid
     ORDER BY created_at, row_id`,
  );
  expect(indexRows.map(Object.values)).toEqual(
    quotes.map(({ id, text, author, category, source, notes }) => [
      id,
      ...[text, author, category, source?.title, notes].map(field =>
        normalizeSearchText(field ?? ''),
      ),
    ]),
  );

  expect(await getLibraryCounts(context)).toEqual({
    quoteCount: quotes.length,
    favoriteCount: quotes.filter(quote => quote.isFavorite).length,
    uncategorizedCount: quotes.filter(quote => quote.category === null).length,
  });
  for (const [table, keyColumn, quoteColumn] of [
    ['author_group', 'key', 'author_key'],
    ['source_group', 'key', 'source_key'],
    ['category', 'id', 'category_id'],
  ]) {
    expect(
      await selectRows(
        context,
        `SELECT ${keyColumn} AS key, quote_count FROM ${table} WHERE quote_count != 0 ORDER BY 1`,
      ),
    ).toEqual(
      await selectRows(
        context,
        `SELECT ${quoteColumn} AS key, count(*) AS quote_count FROM quote
         WHERE deleted_at IS NULL AND ${quoteColumn} IS NOT NULL GROUP BY 1 ORDER BY 1`,
      ),
    );
  }
}

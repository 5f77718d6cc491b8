import { sql, type RawBuilder } from 'kysely';
import type { PageRange, QuoteFilter, QuoteSort } from '../types/library';
import type { Quote } from '../types/quote';
import type { SearchTerm } from '../utils/searchQuery';
import { selectValues } from './bulk';
import { MISSING_KEY } from './keys';
import { selectQuotes } from './quoteReader';
import type { Database } from './schema';
import { createMatchExpression } from './searchIndex';

export interface QuoteSelection {
  /** An empty list means that there is no search. */
  terms: SearchTerm[];
  filter: QuoteFilter;
}

export interface SortedSelection extends QuoteSelection {
  sort: QuoteSort;
  /** The result of `countQuotes`, which decides the query plan. */
  totalCount: number;
}

type Sql = RawBuilder<unknown>;

/** Up to this count it is quicker to sort the matches than to scan an index that is already sorted. */
const MAX_SORTED_MATCH_COUNT = 1000;

/** How many quotes `createLeadingMatchesClause` examines for each match that it needs. */
const CANDIDATES_PER_MATCH = 10;

const SORTS: Record<QuoteSort, { index: string; orderBy: Sql }> = {
  newest: {
    index: 'quote_by_date',
    orderBy: sql`quote.created_at DESC, row_id DESC`,
  },
  oldest: { index: 'quote_by_date', orderBy: sql`quote.created_at, row_id` },
  author: {
    index: 'quote_by_author',
    orderBy: sql`author_key, quote.created_at DESC, row_id DESC`,
  },
  page: {
    index: 'quote_by_source',
    orderBy: sql`page_key, quote.created_at, row_id`,
  },
};

export async function countQuotes(
  database: Database,
  selection: QuoteSelection,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`SELECT (${createCountQuery(
    selection,
  )}) AS count`.execute(database);
  return rows[0]?.count ?? 0;
}

/** Picks the page's row ids from an index alone, then loads only those rows. */
export async function selectQuotePage(
  database: Database,
  selection: SortedSelection,
  range: PageRange,
): Promise<Quote[]> {
  const { orderBy } = SORTS[selection.sort];

  function selectPageFrom(fromClause: Sql): Promise<Quote[]> {
    return selectQuotes(
      database,
      sql`row_id IN (SELECT row_id ${fromClause} ORDER BY ${orderBy} LIMIT ${range.limit} OFFSET ${range.offset})
        ORDER BY ${orderBy}`,
    );
  }

  if (
    selection.terms.length > 0 &&
    selection.totalCount > MAX_SORTED_MATCH_COUNT
  ) {
    const quotes = await selectPageFrom(
      createLeadingMatchesClause(selection, range),
    );
    if (quotes.length === range.limit) {
      return quotes;
    }
  }
  return selectPageFrom(
    createFromClause(selection, choosePageIndex(selection)),
  );
}

/** Returns the index of `quoteId` in the sorted selection, or null when it is not selected. */
export async function selectQuoteIndex(
  database: Database,
  selection: SortedSelection,
  quoteId: string,
): Promise<number | null> {
  const { rows } = await sql<{ position: number }>`
    SELECT position FROM (
      SELECT row_id, row_number() OVER (ORDER BY ${
        SORTS[selection.sort].orderBy
      }) - 1 AS position
      ${createFromClause(selection, choosePageIndex(selection))}
    ) WHERE row_id = (SELECT row_id FROM quote WHERE id = ${quoteId}) LIMIT 1
  `.execute(database);
  return rows[0]?.position ?? null;
}

/** Reads a stored counter, or the search index, whenever one of them has the answer. */
function createCountQuery(selection: QuoteSelection): Sql {
  const { terms, filter } = selection;
  const fieldCount = listFilterConditions(filter).length;
  if (terms.length > 0 && fieldCount === 0) {
    return sql`SELECT count(*) FROM quote_search WHERE quote_search MATCH ${createMatchExpression(
      terms,
    )}`;
  }
  if (terms.length > 0 || fieldCount > 1 || filter.sourceKey !== null) {
    return sql`SELECT count(*) ${createFromClause(
      selection,
      chooseFilterIndex(selection),
    )}`;
  }
  if (filter.authorKeys.length > 0) {
    return sql`SELECT total(quote_count) FROM author_group WHERE key IN ${selectValues(
      filter.authorKeys,
    )}`;
  }
  if (filter.categoryKeys.length > 0) {
    const uncategorizedCount = filter.categoryKeys.includes(MISSING_KEY)
      ? sql`(SELECT uncategorized_count FROM library_counter)`
      : sql`0`;
    return sql`SELECT total(quote_count) + ${uncategorizedCount} FROM category WHERE id IN ${selectValues(
      filter.categoryKeys,
    )}`;
  }
  return sql`SELECT ${sql.ref(
    filter.isFavoritesOnly ? 'favorite_count' : 'quote_count',
  )} FROM library_counter`;
}

function choosePageIndex(selection: SortedSelection): string {
  const isFiltered =
    selection.terms.length > 0 ||
    listFilterConditions(selection.filter).length > 0;
  const hasFewMatches =
    isFiltered && selection.totalCount <= MAX_SORTED_MATCH_COUNT;
  return hasFewMatches || selection.filter.sourceKey !== null
    ? chooseFilterIndex(selection)
    : SORTS[selection.sort].index;
}

/** Returns the index that is likely to hold the fewest candidates. */
function chooseFilterIndex({ terms, filter }: QuoteSelection): string {
  if (filter.sourceKey !== null) {
    return 'quote_by_source';
  }
  if (terms.length > 0) {
    return 'quote_by_row';
  }
  if (filter.authorKeys.length > 0) {
    return 'quote_by_author';
  }
  return filter.isFavoritesOnly ? 'quote_by_favorite' : 'quote_by_category';
}

function createFromClause(
  { terms, filter }: QuoteSelection,
  index: string,
): Sql {
  const conditions = [sql`deleted_at IS NULL`, ...listFilterConditions(filter)];
  if (terms.length > 0) {
    // The unary plus makes SQLite test each candidate against the matches, not seek each match.
    const rowId = index === 'quote_by_row' ? sql`row_id` : sql`+row_id`;
    conditions.push(
      sql`${rowId} IN (SELECT rowid FROM quote_search WHERE quote_search MATCH ${createMatchExpression(
        terms,
      )})`,
    );
  }
  return sql`FROM quote INDEXED BY ${sql.id(index)} WHERE ${sql.join(
    conditions,
    sql` AND `,
  )}`;
}

/**
 * Selects the matches among the first quotes in sort order. A common word fills a page from those,
 * and the search index is then read only between their lowest and highest row ids.
 */
function createLeadingMatchesClause(
  selection: SortedSelection,
  { offset, limit }: PageRange,
): Sql {
  return sql`FROM (
    WITH candidate AS MATERIALIZED (
      SELECT row_id, created_at, author_key ${
        selection.sort === 'page' ? sql`, page_key` : sql``
      }
      ${createFromClause(
        { ...selection, terms: [] },
        choosePageIndex(selection),
      )}
      ORDER BY ${SORTS[selection.sort].orderBy} LIMIT ${
    (offset + limit) * CANDIDATES_PER_MATCH
  }
    )
    SELECT * FROM candidate WHERE +row_id IN (
      SELECT rowid FROM quote_search WHERE quote_search MATCH ${createMatchExpression(
        selection.terms,
      )}
        AND rowid BETWEEN (SELECT min(row_id) FROM candidate) AND (SELECT max(row_id) FROM candidate)
    )
  ) AS quote`;
}

function listFilterConditions(filter: QuoteFilter): Sql[] {
  const conditions: Sql[] = [];
  if (filter.sourceKey !== null) {
    conditions.push(sql`source_key = ${filter.sourceKey}`);
  }
  if (filter.authorKeys.length > 0) {
    conditions.push(sql`author_key IN ${selectValues(filter.authorKeys)}`);
  }
  if (filter.categoryKeys.length > 0) {
    const hasCategory = sql`category_id IN ${selectValues(
      filter.categoryKeys,
    )}`;
    conditions.push(
      filter.categoryKeys.includes(MISSING_KEY)
        ? sql`(${hasCategory} OR category_id IS NULL)`
        : hasCategory,
    );
  }
  if (filter.isFavoritesOnly) {
    conditions.push(sql`is_favorite = 1`);
  }
  return conditions;
}

import { sql, type RawBuilder } from 'kysely';
import { NO_CATEGORY_LABEL, UNKNOWN_AUTHOR_LABEL } from '../constants/labels';
import type { Facet, FacetKind, PageRange } from '../types/library';
import type { SearchTerm } from '../utils/searchQuery';
import { normalizeSearchText } from '../utils/searchText';
import { selectValues } from './bulk';
import { MISSING_KEY } from './keys';
import type { Database } from './schema';

export type FacetOrder = 'count' | 'name';

type Sql = RawBuilder<unknown>;

/** Each kind in one shape. `name_key` starts with the normalized name, so it serves sorting and searching. */
const FACET_TABLES: Record<FacetKind, Sql> = {
  author: sql`
    SELECT key, key AS name_key, iif(key = ${MISSING_KEY}, NULL, name) AS name, NULL AS author, quote_count
    FROM author_group`,
  category: sql`
    SELECT id AS key, key AS name_key, name, NULL AS author, quote_count FROM category
    UNION ALL
    SELECT ${MISSING_KEY}, ${MISSING_KEY}, NULL, NULL, uncategorized_count FROM library_counter
    WHERE uncategorized_count > 0`,
  source: sql`SELECT key, key AS name_key, name, author, quote_count FROM source_group`,
};

const SEARCHED_TEXT: Record<FacetKind, Sql> = {
  author: sql`' ' || iif(name IS NULL, ${normalizeSearchText(
    UNKNOWN_AUTHOR_LABEL,
  )}, name_key)`,
  category: sql`' ' || iif(name IS NULL, ${normalizeSearchText(
    NO_CATEGORY_LABEL,
  )}, name_key)`,
  source: sql`' ' || replace(name_key, char(10), ' ')`,
};

export function selectFacetPage(
  database: Database,
  {
    kind,
    terms,
    order,
  }: { kind: FacetKind; terms: SearchTerm[]; order: FacetOrder },
  { offset, limit }: PageRange,
): Promise<Facet[]> {
  const termConditions = terms.map(
    term =>
      sql`(${sql.join(
        term.map(phrase => sql`instr(${SEARCHED_TEXT[kind]}, ${` ${phrase}`})`),
        sql` OR `,
      )})`,
  );
  return selectFacets(
    database,
    kind,
    sql`${sql.join([sql`TRUE`, ...termConditions], sql` AND `)}
      ORDER BY ${
        order === 'count' ? sql`quote_count DESC, name_key` : sql`name_key`
      }
      LIMIT ${limit} OFFSET ${offset}`,
  );
}

export function selectFacetsByKey(
  database: Database,
  kind: FacetKind,
  keys: string[],
): Promise<Facet[]> {
  return selectFacets(
    database,
    kind,
    sql`key IN ${selectValues(keys)} ORDER BY quote_count DESC, name_key`,
  );
}

export async function selectFacetByNameKey(
  database: Database,
  kind: FacetKind,
  nameKey: string,
): Promise<Facet | null> {
  const [facet] = await selectFacets(
    database,
    kind,
    sql`name_key = ${nameKey}`,
  );
  return facet ?? null;
}

async function selectFacets(
  database: Database,
  kind: FacetKind,
  clauses: Sql,
): Promise<Facet[]> {
  const { rows } = await sql<Facet>`
    SELECT ${kind} AS kind, key, name, author, quote_count AS quoteCount
    FROM (${FACET_TABLES[kind]}) WHERE ${clauses}
  `.execute(database);
  return rows;
}

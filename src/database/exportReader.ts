import { sql } from 'kysely';
import type { ExportedQuote } from '../types/import';
import { hashText } from '../utils/hash';
import { selectQuotes } from './quoteReader';
import type { Database } from './schema';

export async function selectLastRowId(database: Database): Promise<number> {
  const row = await database
    .selectFrom('quote')
    .select('row_id')
    .orderBy('row_id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.row_id ?? 0;
}

/** Returns the quotes whose row ids are in the inclusive range, in the order in which they were stored. */
export async function selectExportedQuotes(
  database: Database,
  firstRowId: number,
  lastRowId: number,
): Promise<ExportedQuote[]> {
  const isInRange = sql<boolean>`row_id BETWEEN ${firstRowId} AND ${lastRowId}`;
  const quotes = await selectQuotes(
    database,
    sql`${isInRange} ORDER BY row_id`,
  );
  const explanationRows = await database
    .selectFrom('explanation')
    .selectAll()
    .where(
      'quote_id',
      'in',
      database.selectFrom('quote').select('id').where(isInRange),
    )
    .execute();
  const rowsByQuoteId = new Map(
    explanationRows.map(row => [row.quote_id, row]),
  );
  return quotes.map(quote => {
    const row = rowsByQuoteId.get(quote.id);
    const explanation = row
      ? {
          text: row.text,
          model: row.model,
          createdAt: row.created_at,
          isOutdated: row.text_hash !== hashText(quote.text),
        }
      : null;
    return { ...quote, explanation };
  });
}

export async function selectAllFingerprints(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('import_fingerprint')
    .select('fingerprint')
    .execute();
  return rows.map(row => row.fingerprint);
}

/** Returns when the first `limit` quotes after `rowId` were stored. */
export async function selectStorageTimes(
  database: Database,
  rowId: number,
  limit: number,
): Promise<number[]> {
  const rows = await database
    .selectFrom('quote')
    .select('stored_at')
    .where('row_id', '>', rowId)
    .where('deleted_at', 'is', null)
    .orderBy('row_id')
    .limit(limit)
    .execute();
  return rows.map(row => row.stored_at);
}

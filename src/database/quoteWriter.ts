import { sql, type Insertable } from 'kysely';
import type { Category, Quote, Source } from '../types/quote';
import { createUuid } from '../utils/uuid';
import { insertRows, selectValues } from './bulk';
import { ensureCategories } from './categoryRepository';
import {
  createAuthorKey,
  createNameKey,
  createPageKey,
  createTextKey,
} from './keys';
import { selectQuotesById } from './quoteReader';
import type { Database } from './schema';
import { indexQuotes, unindexQuotes, updateIndexedField } from './searchIndex';
import type { QuoteTable, SourceTable } from './tables/library';

/* Every function here keeps the search index in step, and expects to run inside a transaction. */

/** Inserts valid quotes with their sources and any new categories. `pinnedAt` decides whether one is pinned. */
export async function insertQuotes(
  transaction: Database,
  quotes: Quote[],
  timestamp: number,
): Promise<void> {
  await insertRows(
    transaction,
    'quote',
    await prepareQuoteRows(transaction, quotes, timestamp),
  );
  await indexQuotes(transaction, quotes);
}

export async function updateQuote(
  transaction: Database,
  quote: Quote,
): Promise<void> {
  const previousRow = await transaction
    .selectFrom('quote')
    .select('source_id')
    .where('id', '=', quote.id)
    .executeTakeFirstOrThrow();
  const [row] = await prepareQuoteRows(transaction, [quote], quote.updatedAt);
  await transaction
    .updateTable('quote')
    .set({ ...row })
    .where('id', '=', quote.id)
    .execute();
  await transaction
    .deleteFrom('source')
    .where('id', '=', previousRow.source_id)
    .execute();
  await indexQuotes(transaction, [quote]);
}

export async function updateQuoteFlags(
  transaction: Database,
  quoteIds: string[],
  changes: Partial<
    Pick<QuoteTable, 'is_favorite' | 'pinned_at' | 'updated_at'>
  >,
): Promise<void> {
  await transaction
    .updateTable('quote')
    .set(changes)
    .where('id', 'in', selectValues(quoteIds))
    .execute();
}

export async function updateQuoteCategory(
  transaction: Database,
  quoteIds: string[],
  category: Category | null,
  timestamp: number,
): Promise<void> {
  const condition = sql<boolean>`id IN ${selectValues(quoteIds)}`;
  await transaction
    .updateTable('quote')
    .set({ category_id: category?.id ?? null, updated_at: timestamp })
    .where(condition)
    .execute();
  await updateIndexedField(
    transaction,
    'category',
    category?.name ?? null,
    condition,
  );
}

export async function markQuotesDeleted(
  transaction: Database,
  quoteIds: string[],
  timestamp: number,
): Promise<void> {
  await unindexQuotes(transaction, quoteIds);
  await transaction
    .updateTable('quote')
    .set({ deleted_at: timestamp })
    .where('id', 'in', selectValues(quoteIds))
    .execute();
}

/** Returns the restored quotes. A quote that has been purged is not among them. */
export async function unmarkQuotesDeleted(
  transaction: Database,
  quoteIds: string[],
): Promise<Quote[]> {
  await transaction
    .updateTable('quote')
    .set({ deleted_at: null })
    .where('id', 'in', selectValues(quoteIds))
    .execute();
  const quotes = await selectQuotesById(transaction, quoteIds);
  await indexQuotes(transaction, quotes);
  return quotes;
}

export async function selectDeletedQuoteIds(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('quote')
    .select('id')
    .where('deleted_at', 'is not', null)
    .execute();
  return rows.map(row => row.id);
}

/** Removes the rows of quotes that are marked as deleted. Dependent rows go by cascade. */
export async function deleteQuoteRows(
  transaction: Database,
  quoteIds: string[],
): Promise<void> {
  const deletedRows = await transaction
    .deleteFrom('quote')
    .where('id', 'in', selectValues(quoteIds))
    .returning('source_id')
    .execute();
  const sourceIds = deletedRows.flatMap(row => row.source_id ?? []);
  await transaction
    .deleteFrom('source')
    .where('id', 'in', selectValues(sourceIds))
    .execute();
}

/** Stores the categories and sources of `quotes`, and returns the quote rows that refer to them. */
async function prepareQuoteRows(
  transaction: Database,
  quotes: Quote[],
  timestamp: number,
): Promise<Insertable<QuoteTable>[]> {
  const categoryNames = quotes.flatMap(quote => quote.category ?? []);
  const categories = await ensureCategories(
    transaction,
    categoryNames,
    timestamp,
  );
  const sourceRows = quotes.map(
    quote => quote.source && createSourceRow(quote.source),
  );
  await insertRows(
    transaction,
    'source',
    sourceRows.filter(row => row !== null),
  );
  return quotes.map((quote, index) => ({
    id: quote.id,
    text: quote.text,
    author: quote.author,
    category_id: categories.get(quote.category ?? '')?.id ?? null,
    source_id: sourceRows[index]?.id ?? null,
    notes: quote.notes,
    is_favorite: quote.isFavorite ? 1 : 0,
    pinned_at: quote.pinnedAt,
    created_at: quote.createdAt,
    updated_at: quote.updatedAt,
    stored_at: timestamp,
    text_key: createTextKey(quote.text),
    author_key: createAuthorKey(quote.author),
    title_key: quote.source?.title ? createNameKey(quote.source.title) : null,
    page_key: createPageKey(quote.source?.detail ?? null),
  }));
}

function createSourceRow({
  type,
  title,
  detail,
  url,
  externalRef,
}: Source): SourceTable {
  return {
    id: createUuid(),
    type,
    title,
    detail,
    url,
    external_ref: externalRef,
  };
}

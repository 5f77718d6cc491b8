import { sql } from 'kysely';
import type { LibraryExtras, LibraryWidgetState } from '../types/import';
import type { Explanation } from '../types/quote';
import { createUuid } from '../utils/uuid';
import { insertRows, selectValues } from './bulk';
import { createNameKey } from './keys';
import type { Database } from './schema';

export interface QuoteKeys {
  id: string;
  textKey: string;
  authorKey: string;
}

/** Returns the keys of the quotes that are not deleted and have one of `textKeys`. */
export function selectQuoteKeysByText(
  database: Database,
  textKeys: string[],
): Promise<QuoteKeys[]> {
  return database
    .selectFrom('quote')
    .select(['id', 'text_key as textKey', 'author_key as authorKey'])
    .where('text_key', 'in', selectValues(textKeys))
    .where('deleted_at', 'is', null)
    .execute();
}

/** Returns those of `quoteIds` that belong to a quote that is not deleted. */
export async function selectExistingQuoteIds(
  database: Database,
  quoteIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('quote')
    .select('id')
    .where('id', 'in', selectValues(quoteIds))
    .where('deleted_at', 'is', null)
    .execute();
  return rows.map(row => row.id);
}

/** Returns those of `fingerprints` that are stored. */
export async function selectStoredFingerprints(
  database: Database,
  fingerprints: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('import_fingerprint')
    .select('fingerprint')
    .where('fingerprint', 'in', selectValues(fingerprints))
    .execute();
  return rows.map(row => row.fingerprint);
}

export function insertFingerprints(
  transaction: Database,
  fingerprints: string[],
): Promise<void> {
  return insertRows(
    transaction,
    'import_fingerprint',
    fingerprints.map(fingerprint => ({ fingerprint })),
    'IGNORE',
  );
}

/** Creates the categories that do not exist, each with its own `createdAt`. */
export function insertMissingCategories(
  transaction: Database,
  categories: LibraryExtras['categories'],
): Promise<void> {
  return insertRows(
    transaction,
    'category',
    categories.map(({ name, createdAt }) => ({
      id: createUuid(),
      name,
      key: createNameKey(name),
      created_at: createdAt,
    })),
    'IGNORE',
  );
}

export function insertExplanations(
  transaction: Database,
  explanations: Explanation[],
): Promise<void> {
  return insertRows(
    transaction,
    'explanation',
    explanations.map(explanation => ({
      id: explanation.id,
      quote_id: explanation.quoteId,
      text: explanation.text,
      model: explanation.model,
      text_hash: explanation.textHash,
      created_at: explanation.createdAt,
    })),
  );
}

/** Overwrites the widget state. A quote id that is not in the library becomes null. */
export async function restoreWidgetState(
  transaction: Database,
  state: LibraryWidgetState,
): Promise<void> {
  await sql`
    UPDATE widget_state SET
      mode = ${state.mode},
      pinned_quote_id = (SELECT id FROM quote WHERE id = ${state.pinnedQuoteId}),
      current_quote_id = (SELECT id FROM quote WHERE id = ${state.currentQuoteId}),
      last_rotated_on = ${state.lastRotatedOn}
  `.execute(transaction);
}

import { sql } from 'kysely';
import type { RotationPool, WidgetState } from '../types/widgetState';
import { selectValues } from './bulk';
import type { Database } from './schema';

/*
 * The rotation queue is the pool in `shuffle_key` order, from `shuffle_cursor`, wrapping at the end
 * of the key range. A new quote has a random key, and so a random position in the queue.
 */

const SHUFFLE_KEY_COUNT = 2 ** 32;

export interface WidgetQuote {
  id: string;
  text: string;
  author: string | null;
  sourceTitle: string | null;
}

export interface QueueMove {
  quoteId: string;
  /** The new position in the queue: 0 is its start and 1 its end. */
  position: number;
}

export async function selectWidgetState(
  database: Database,
): Promise<WidgetState> {
  const row = await database
    .selectFrom('widget_state')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    mode: row.mode,
    pinnedQuoteId: row.pinned_quote_id,
    currentQuoteId: row.current_quote_id,
    lastRotatedOn: row.last_rotated_on,
    plannedQuoteIds: JSON.parse(row.plan_json),
    planInputHash: row.plan_input_hash,
    recentQuoteIds: JSON.parse(row.recent_json),
    history: JSON.parse(row.history_json),
  };
}

export async function updateWidgetState(
  transaction: Database,
  state: WidgetState,
): Promise<void> {
  await transaction
    .updateTable('widget_state')
    .set({
      mode: state.mode,
      pinned_quote_id: state.pinnedQuoteId,
      current_quote_id: state.currentQuoteId,
      last_rotated_on: state.lastRotatedOn,
      plan_json: JSON.stringify(state.plannedQuoteIds),
      plan_input_hash: state.planInputHash,
      recent_json: JSON.stringify(state.recentQuoteIds),
      history_json: JSON.stringify(state.history),
    })
    .execute();
}

/** Returns the first `limit` quotes of the rotation queue. */
export async function selectQueuedQuoteIds(
  database: Database,
  poolKind: RotationPool['kind'],
  limit: number,
): Promise<string[]> {
  const pool = sql.raw(
    poolKind === 'favorites'
      ? 'quote INDEXED BY favorite_by_shuffle WHERE deleted_at IS NULL AND is_favorite = 1'
      : 'quote INDEXED BY quote_by_shuffle WHERE deleted_at IS NULL',
  );
  const selectSegment = async (
    operator: '>=' | '<',
    rowCount: number,
  ): Promise<string[]> => {
    const { rows } = await sql<{ id: string }>`
      SELECT id FROM ${pool}
        AND shuffle_key ${sql.raw(
          operator,
        )} (SELECT shuffle_cursor FROM widget_state)
      ORDER BY shuffle_key LIMIT ${rowCount}
    `.execute(database);
    return rows.map(row => row.id);
  };
  const quoteIds = await selectSegment('>=', limit);
  return quoteIds.length < limit
    ? [...quoteIds, ...(await selectSegment('<', limit - quoteIds.length))]
    : quoteIds;
}

/** Starts the queue at the quote of the last move, then gives each moved quote its new position. */
export async function advanceQueue(
  transaction: Database,
  moves: QueueMove[],
): Promise<void> {
  const lastMove = moves.at(-1);
  if (!lastMove) {
    return;
  }
  await sql`
    UPDATE widget_state SET shuffle_cursor = shuffle_key FROM quote WHERE id = ${lastMove.quoteId}
  `.execute(transaction);
  const keyOffsets = moves.map(({ quoteId, position }) => [
    quoteId,
    Math.floor(position * SHUFFLE_KEY_COUNT),
  ]);
  await sql`
    UPDATE quote SET shuffle_key =
      ((SELECT shuffle_cursor FROM widget_state) + (move.value ->> 1)) % ${SHUFFLE_KEY_COUNT}
    FROM json_each(${JSON.stringify(keyOffsets)}) AS move
    WHERE quote.id = move.value ->> 0
  `.execute(transaction);
}

/** Returns those of `quoteIds` that are not deleted, with at most `maxTextLength` code points of text. */
export async function selectWidgetQuotes(
  database: Database,
  quoteIds: string[],
  maxTextLength: number,
): Promise<WidgetQuote[]> {
  const { rows } = await sql<WidgetQuote>`
    SELECT quote.id, substr(text, 1, ${maxTextLength}) AS text, author, title AS sourceTitle
    FROM quote LEFT JOIN source ON source.id = source_id
    WHERE quote.id IN ${selectValues(quoteIds)} AND +deleted_at IS NULL
  `.execute(database);
  return rows;
}

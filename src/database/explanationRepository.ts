import type { Explanation } from '../types/quote';
import type { Database } from './schema';

export async function selectExplanation(
  database: Database,
  quoteId: string,
): Promise<Explanation | null> {
  const row = await database
    .selectFrom('explanation')
    .select([
      'id',
      'quote_id as quoteId',
      'text',
      'model',
      'text_hash as textHash',
      'created_at as createdAt',
    ])
    .where('quote_id', '=', quoteId)
    .executeTakeFirst();
  return row ?? null;
}

/** Stores `explanation` as the only one of its quote. */
export async function replaceExplanation(
  database: Database,
  explanation: Explanation,
): Promise<void> {
  await database
    .replaceInto('explanation')
    .values({
      id: explanation.id,
      quote_id: explanation.quoteId,
      text: explanation.text,
      model: explanation.model,
      text_hash: explanation.textHash,
      created_at: explanation.createdAt,
    })
    .execute();
}

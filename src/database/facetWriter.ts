import { sql } from 'kysely';
import { createAuthorKey, createNameKey } from './keys';
import type { Database } from './schema';
import { updateIndexedField } from './searchIndex';

/* These also change quotes that are marked as deleted, so that an undo brings back no old name. */

export async function updateAuthorName(
  transaction: Database,
  authorKey: string,
  author: string | null,
  timestamp: number,
): Promise<void> {
  const condition = sql<boolean>`author_key = ${authorKey}`;
  await updateIndexedField(transaction, 'author', author, condition);
  await transaction
    .updateTable('quote')
    .set({ author, author_key: createAuthorKey(author), updated_at: timestamp })
    .where(condition)
    .execute();
}

export async function updateSourceTitle(
  transaction: Database,
  sourceKey: string,
  title: string,
  timestamp: number,
): Promise<void> {
  const condition = sql<boolean>`source_key = ${sourceKey}`;
  await updateIndexedField(transaction, 'source_title', title, condition);
  // The trigger on `quote` reads the title from `source`, so that table changes first.
  await transaction
    .updateTable('source')
    .set({ title })
    .where(
      'id',
      'in',
      transaction.selectFrom('quote').select('source_id').where(condition),
    )
    .execute();
  await transaction
    .updateTable('quote')
    .set({ title_key: createNameKey(title), updated_at: timestamp })
    .where(condition)
    .execute();
}

export async function updateCategoryName(
  transaction: Database,
  categoryId: string,
  name: string,
): Promise<void> {
  await updateIndexedField(
    transaction,
    'category',
    name,
    sql`category_id = ${categoryId}`,
  );
  await transaction
    .updateTable('category')
    .set({ name, key: createNameKey(name) })
    .where('id', '=', categoryId)
    .execute();
}

/** Deletes a category, and moves its quotes to `replacement` or to no category. */
export async function replaceCategory(
  transaction: Database,
  categoryId: string,
  replacement: { id: string; name: string } | null,
  timestamp: number,
): Promise<void> {
  const condition = sql<boolean>`category_id = ${categoryId}`;
  await updateIndexedField(
    transaction,
    'category',
    replacement?.name ?? null,
    condition,
  );
  await transaction
    .updateTable('quote')
    .set({ category_id: replacement?.id ?? null, updated_at: timestamp })
    .where(condition)
    .execute();
  await transaction
    .deleteFrom('category')
    .where('id', '=', categoryId)
    .execute();
}

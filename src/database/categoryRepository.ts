import type { Category } from '../types/quote';
import { createUuid } from '../utils/uuid';
import { insertRows, selectValues } from './bulk';
import { createNameKey } from './keys';
import type { Database } from './schema';

/** Creates the categories that do not exist, and returns the stored category for each of `names`. */
export async function ensureCategories(
  database: Database,
  names: string[],
  createdAt: number,
): Promise<Map<string, Category>> {
  const categoriesByName = new Map<string, Category>();
  if (names.length === 0) {
    return categoriesByName;
  }
  const newRows = [...new Set(names)].map(name => ({
    id: createUuid(),
    name,
    key: createNameKey(name),
    created_at: createdAt,
  }));
  await insertRows(database, 'category', newRows, 'IGNORE');
  const storedRows = await database
    .selectFrom('category')
    .select(['id', 'name', 'key', 'created_at'])
    .where('key', 'in', selectValues(newRows.map(row => row.key)))
    .execute();
  const storedRowsByKey = new Map(storedRows.map(row => [row.key, row]));
  for (const newRow of newRows) {
    const { id, name, created_at } = storedRowsByKey.get(newRow.key) ?? newRow;
    categoriesByName.set(newRow.name, { id, name, createdAt: created_at });
  }
  return categoriesByName;
}

export function selectCategories(database: Database): Promise<Category[]> {
  return database
    .selectFrom('category')
    .select(['id', 'name', 'created_at as createdAt'])
    .orderBy('key')
    .execute();
}

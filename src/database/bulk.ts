import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Schema } from './schema';

/*
 * These send any number of values as one JSON parameter. That avoids SQLite's limit on parameters,
 * and the cost of compiling and binding each value in interpreted JavaScript.
 */

/** A subquery for the right side of `IN`. */
export function selectValues<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`, in order. Every row must have the same keys in the same order. */
export async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: Insertable<Schema[Table]>[],
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const valuesJson = JSON.stringify(rows.map(Object.values));
  await sql`
    INSERT OR ${sql.raw(onConflict)} INTO ${sql.table(table)} (${sql.join(
    columns.map(sql.ref),
  )})
    SELECT ${sql.raw(
      columns.map((_, index) => `value ->> ${index}`).join(', '),
    )}
    FROM json_each(${valuesJson})
  `.execute(database);
}

import type { Database } from './schema';

/** Returns undefined when nothing is stored under `key`. */
export async function selectSettingValue(
  database: Database,
  key: string,
): Promise<unknown> {
  const row = await database
    .selectFrom('setting')
    .select('value_json')
    .where('key', '=', key)
    .executeTakeFirst();
  return row && JSON.parse(row.value_json);
}

export async function selectSettingValues(
  database: Database,
  keyPrefix: string,
): Promise<Record<string, unknown>> {
  const rows = await database
    .selectFrom('setting')
    .selectAll()
    .where('key', 'like', `${keyPrefix}%`)
    .execute();
  return Object.fromEntries(
    rows.map(row => [row.key, JSON.parse(row.value_json)]),
  );
}

export async function upsertSettingValue(
  database: Database,
  key: string,
  value: unknown,
): Promise<void> {
  await database
    .replaceInto('setting')
    .values({ key, value_json: JSON.stringify(value) })
    .execute();
}

import type { ZodType } from 'zod';
import type { Database } from '../database/schema';
import {
  selectSettingValue,
  upsertSettingValue,
} from '../database/settingRepository';
import type { ServiceContext } from './context';

/** Settings with this key prefix are preferences: a library file carries them to another phone. */
export const PREFERENCE_KEY_PREFIX = 'preference.';

export interface Setting<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/** Declares a value that stays on this device. */
export function defineSetting<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { key, schema, defaultValue };
}

export function definePreference<Value>(
  name: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return defineSetting(PREFERENCE_KEY_PREFIX + name, schema, defaultValue);
}

/** Returns the default when no value is stored, or when the stored one does not fit the schema. */
export async function readSetting<Value>(
  database: Database,
  setting: Setting<Value>,
): Promise<Value> {
  const result = setting.schema.safeParse(
    await selectSettingValue(database, setting.key),
  );
  return result.success ? result.data : setting.defaultValue;
}

export async function writeSetting<Value>(
  context: ServiceContext,
  { key }: Setting<Value>,
  value: Value,
): Promise<void> {
  await upsertSettingValue(context.database, key, value);
  context.events.emit({ topic: 'setting', key });
}

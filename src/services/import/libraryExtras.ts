import { selectCategories } from '../../database/categoryRepository';
import {
  insertFingerprints,
  insertMissingCategories,
} from '../../database/importRepository';
import { createNameKey } from '../../database/keys';
import { selectLibraryCounts } from '../../database/quoteReader';
import type { Database } from '../../database/schema';
import { upsertSettingValue } from '../../database/settingRepository';
import type { LibraryExtras } from '../../types/import';
import { normalizeName } from '../quoteInput';
import { PREFERENCE_KEY_PREFIX } from '../settings';

export async function isLibraryEmpty(database: Database): Promise<boolean> {
  return (await selectLibraryCounts(database)).quoteCount === 0;
}

export async function hasRestorableExtras(
  database: Database,
  extras: LibraryExtras,
): Promise<boolean> {
  if (await isLibraryEmpty(database)) {
    return true;
  }
  const storedCategories = await selectCategories(database);
  const storedKeys = new Set(
    storedCategories.map(({ name }) => createNameKey(name)),
  );
  return listCategories(extras).some(
    ({ name }) => !storedKeys.has(createNameKey(name)),
  );
}

/** Adds the categories and fingerprints of `extras`. Call it before inserting the quotes, to keep category dates. */
export async function mergeExtras(
  transaction: Database,
  extras: LibraryExtras,
): Promise<void> {
  await insertMissingCategories(transaction, listCategories(extras));
  await insertFingerprints(transaction, extras.importFingerprints);
}

/** Returns the restored keys. A key without the preference prefix is ignored: it could be a server address. */
export async function restorePreferences(
  transaction: Database,
  { preferences }: LibraryExtras,
): Promise<string[]> {
  const keys = Object.keys(preferences).filter(key =>
    key.startsWith(PREFERENCE_KEY_PREFIX),
  );
  for (const key of keys) {
    await upsertSettingValue(transaction, key, preferences[key]);
  }
  return keys;
}

function listCategories(extras: LibraryExtras): LibraryExtras['categories'] {
  return extras.categories.flatMap(category => {
    const name = normalizeName(category.name);
    return name === null ? [] : { ...category, name };
  });
}

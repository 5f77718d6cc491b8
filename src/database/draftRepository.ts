import type { Database } from './schema';
import {
  selectSettingValue,
  selectSettingValues,
  upsertSettingValue,
} from './settingRepository';

/** Each draft is its own `setting` row, so a write to one cannot affect another. */
const KEY_PREFIX = 'draft.';

export function selectDraft(
  database: Database,
  draftId: string,
): Promise<unknown> {
  return selectSettingValue(database, KEY_PREFIX + draftId);
}

export async function selectDrafts(database: Database): Promise<unknown[]> {
  return Object.values(await selectSettingValues(database, KEY_PREFIX));
}

export function upsertDraft(
  database: Database,
  draft: { id: string },
): Promise<void> {
  return upsertSettingValue(database, KEY_PREFIX + draft.id, draft);
}

export async function deleteDraft(
  database: Database,
  draftId: string,
): Promise<void> {
  await database
    .deleteFrom('setting')
    .where('key', '=', KEY_PREFIX + draftId)
    .execute();
}

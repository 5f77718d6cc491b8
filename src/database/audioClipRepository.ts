import type { StorePath } from '../platform/storage';
import { selectValues } from './bulk';
import type { Database } from './schema';

/** Returns the paths of the deleted clips, whose files the caller removes after the commit. */
export async function deleteAudioClips(
  transaction: Database,
  quoteIds: string[],
): Promise<StorePath[]> {
  const rows = await transaction
    .deleteFrom('audio_clip')
    .where('quote_id', 'in', selectValues(quoteIds))
    .returning('file_path')
    .execute();
  return rows.map(row => row.file_path);
}

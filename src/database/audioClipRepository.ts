import type { StorePath } from '../platform/storage';
import { selectValues } from './bulk';
import type { Database } from './schema';

export interface AudioClip {
  id: string;
  quoteId: string;
  voiceId: string;
  filePath: StorePath;
  /** `hashText` of the text that was spoken. */
  textHash: string;
  createdAt: number;
}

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

export async function selectAudioClipPath(
  database: Database,
  {
    quoteId,
    voiceId,
    textHash,
  }: Pick<AudioClip, 'quoteId' | 'voiceId' | 'textHash'>,
): Promise<StorePath | null> {
  const row = await database
    .selectFrom('audio_clip')
    .select('file_path')
    .where('quote_id', '=', quoteId)
    .where('voice_id', '=', voiceId)
    .where('text_hash', '=', textHash)
    .executeTakeFirst();
  return row?.file_path ?? null;
}

/** Replaces the clip of the same quote and voice, and returns the path of its file, if any. */
export async function replaceAudioClip(
  transaction: Database,
  clip: AudioClip,
): Promise<StorePath[]> {
  const replacedRows = await transaction
    .deleteFrom('audio_clip')
    .where('quote_id', '=', clip.quoteId)
    .where('voice_id', '=', clip.voiceId)
    .returning('file_path')
    .execute();
  await transaction
    .insertInto('audio_clip')
    .values({
      id: clip.id,
      quote_id: clip.quoteId,
      voice_id: clip.voiceId,
      file_path: clip.filePath,
      text_hash: clip.textHash,
      created_at: clip.createdAt,
    })
    .execute();
  return replacedRows.map(row => row.file_path);
}

export async function deleteAllAudioClips(database: Database): Promise<void> {
  await database.deleteFrom('audio_clip').execute();
}

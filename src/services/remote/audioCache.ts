import { ServiceError } from '../../api/serviceError';
import {
  deleteAllAudioClips,
  replaceAudioClip,
  selectAudioClipPath,
  type AudioClip,
} from '../../database/audioClipRepository';
import { selectQuote } from '../../database/quoteReader';
import type { LoadedAudioClip } from '../../platform/media';
import type { Quote } from '../../types/quote';
import { hashText } from '../../utils/hash';
import { createUuid } from '../../utils/uuid';
import type { ServiceContext } from '../context';
import { removeUnusedFiles } from '../files';
import { writeAndLoadAudio } from './audioFiles';
import { getSpeechClient } from './clients';
import { getServiceSettings } from './serviceSettings';

/**
 * Loads the quote in the selected voice. Cached audio needs no key and no network; a cached file
 * that is missing or unplayable is synthesized again. The caller releases the clip.
 */
export async function loadQuoteAudio(
  context: ServiceContext,
  quote: Pick<Quote, 'id' | 'text'>,
  signal?: AbortSignal,
): Promise<LoadedAudioClip> {
  const { voiceId } = await getServiceSettings(context, 'speech');
  const cacheKey = {
    quoteId: quote.id,
    voiceId,
    textHash: hashText(quote.text),
  };
  const cachedPath = await selectAudioClipPath(context.database, cacheKey);
  const cachedClip =
    cachedPath &&
    (await context.audioClipPlayer.loadClip(cachedPath).catch(() => null));
  if (cachedClip) {
    return cachedClip;
  }

  const client = await getSpeechClient(context);
  if (!client) {
    throw new ServiceError('missingKey');
  }
  const { bytes, fileExtension } = await client.synthesize(
    quote.text,
    voiceId,
    signal,
  );
  const id = createUuid();
  const filePath = `audio/${id}.${fileExtension}` as const;
  const clip = await writeAndLoadAudio(context, filePath, bytes);
  try {
    await saveAudioClip(context, {
      ...cacheKey,
      id,
      filePath,
      createdAt: context.clock.getTimestamp(),
    });
    return clip;
  } catch (error) {
    clip.release();
    await removeUnusedFiles(context, [filePath]);
    throw error;
  }
}

export async function getAudioCacheByteCount(
  context: ServiceContext,
): Promise<number> {
  const files = await context.fileStore.listFiles('audio');
  return files.reduce((total, file) => total + file.byteCount, 0);
}

export async function clearAudioCache(context: ServiceContext): Promise<void> {
  await deleteAllAudioClips(context.database);
  const files = await context.fileStore.listFiles('audio');
  await Promise.all(files.map(file => context.fileStore.removeFile(file.path)));
}

/** Rejects when the quote was edited or deleted during the request. */
async function saveAudioClip(
  context: ServiceContext,
  clip: AudioClip,
): Promise<void> {
  const replacedPaths = await context.database
    .transaction()
    .execute(async transaction => {
      const quote = await selectQuote(transaction, clip.quoteId);
      if (!quote || hashText(quote.text) !== clip.textHash) {
        throw new ServiceError('cancelled');
      }
      return replaceAudioClip(transaction, clip);
    });
  await removeUnusedFiles(context, replacedPaths);
}

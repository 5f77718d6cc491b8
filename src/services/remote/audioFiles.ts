import { ServiceError } from '../../api/serviceError';
import type { LoadedAudioClip } from '../../platform/media';
import type { StorePath } from '../../platform/storage';
import type { ServiceContext } from '../context';
import { removeUnusedFiles } from '../files';

/** Writes `bytes` to `path` and loads the file. A failure of either step leaves no file. */
export async function writeAndLoadAudio(
  context: ServiceContext,
  path: StorePath,
  bytes: Uint8Array,
): Promise<LoadedAudioClip> {
  try {
    await context.fileStore.writeBytes(path, bytes);
    return await context.audioClipPlayer.loadClip(path).catch(() => {
      throw new ServiceError('unplayableAudio');
    });
  } catch (error) {
    await removeUnusedFiles(context, [path]);
    throw error;
  }
}

import { Mutex } from 'async-mutex';
import { MAX_PHOTO_BATCH_SIZE, type PhotoClient } from '../../api/photoClient';
import { isServiceError } from '../../api/serviceError';
import {
  claimNextPhoto,
  hasUnusedPhoto,
  insertPhotos,
} from '../../database/photoRepository';
import type { PixelSize } from '../../platform/media';
import type { FramePhoto } from '../../types/frame';
import type { ServiceContext } from '../context';
import { getPhotoClient } from '../remote/clients';
import { getServiceSettings } from '../remote/serviceSettings';
import { downloadPhoto } from './downloadPhoto';
import { getPhotoPath, prunePhotoCache } from './photoCache';
import {
  isRequestAllowed,
  readRequestLog,
  writeRequestLog,
} from './requestLog';

/** The current and the preloaded photo would otherwise each request a batch. */
const loadMutex = new Mutex();

/**
 * Returns the next photo as a downloaded file. Returns null without a key or a network, and after
 * any failure, because the frame then continues on gradients.
 */
export function loadNextPhoto(
  context: ServiceContext,
  size: PixelSize,
  signal: AbortSignal,
): Promise<FramePhoto | null> {
  return loadMutex
    .runExclusive(() => loadPhoto(context, size, signal))
    .catch(() => null);
}

async function loadPhoto(
  context: ServiceContext,
  size: PixelSize,
  signal: AbortSignal,
): Promise<FramePhoto | null> {
  const { database, fileStore, networkMonitor } = context;
  const client = await getPhotoClient(context);
  if (!client || signal.aborted || (await networkMonitor.isOffline())) {
    return null;
  }
  await prunePhotoCache(context);
  if (!(await hasUnusedPhoto(database))) {
    const log = await readRequestLog(context);
    if (isRequestAllowed(log, context.clock.getTimestamp())) {
      await fetchPhotoBatch(context, client, signal);
    } else if (log.consecutiveFailureCount > 0) {
      return null;
    }
  }
  // With the hourly requests spent, this repeats the least recently used photo.
  const photo = await claimNextPhoto(database);
  if (photo === null) {
    return null;
  }
  await prunePhotoCache(context);
  const path = getPhotoPath(photo.id);
  if ((await fileStore.getFileInfo(path)) === null) {
    await downloadPhoto(context, { url: photo.url, size, path, signal });
  }
  const { photographer, photographerLink } = photo;
  const uri = await fileStore.getFileUri(path);
  return { uri, photographer, photographerLink };
}

async function fetchPhotoBatch(
  context: ServiceContext,
  client: PhotoClient,
  signal: AbortSignal,
): Promise<void> {
  const { address } = await getServiceSettings(context, 'photo');
  const log = await readRequestLog(context);
  const now = context.clock.getTimestamp();
  const timestamps = [...log.timestamps, now];
  let { consecutiveFailureCount } = log;
  // Logged first, so that a log that cannot be written prevents the request.
  await writeRequestLog(context, { timestamps, consecutiveFailureCount });
  try {
    const photos = await client.fetchBatch(MAX_PHOTO_BATCH_SIZE, {
      orientation: 'landscape',
      signal,
    });
    await insertPhotos(context.database, photos, {
      serverAddress: address,
      fetchedAt: now,
    });
    consecutiveFailureCount = 0;
  } catch (error) {
    if (!isServiceError(error, 'cancelled', 'offline')) {
      consecutiveFailureCount += 1;
    }
    throw error;
  } finally {
    await writeRequestLog(context, { timestamps, consecutiveFailureCount });
  }
}

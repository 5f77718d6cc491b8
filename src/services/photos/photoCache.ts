import {
  deleteOtherPhotos,
  selectRecentlyUsedPhotoIds,
} from '../../database/photoRepository';
import type { StorePath } from '../../platform/storage';
import { hashText } from '../../utils/hash';
import type { ServiceContext } from '../context';
import { removeUnusedFiles } from '../files';
import {
  getServiceSettings,
  SERVICE_SETTINGS,
} from '../remote/serviceSettings';

export const MAX_CACHED_PHOTO_COUNT = 60;
export const MAX_PHOTO_FILE_COUNT = 10;

/** `photoId` comes from the server, so it is not safe as a file name. */
export function getPhotoPath(photoId: string): StorePath {
  return `photos/${hashText(photoId)}.jpg`;
}

/** Applies the limits on rows and files. Drops the photos of another server, and all without a key. */
export async function prunePhotoCache(context: ServiceContext): Promise<void> {
  const { database, fileStore } = context;
  const { address, keyStatus } = await getServiceSettings(context, 'photo');
  const keptCount = keyStatus === 'missing' ? 0 : MAX_CACHED_PHOTO_COUNT;
  await deleteOtherPhotos(database, address, keptCount);

  const files = await fileStore.listFiles('photos');
  const keptIds = await selectRecentlyUsedPhotoIds(
    database,
    MAX_PHOTO_FILE_COUNT,
  );
  const keptPaths = new Set(keptIds.map(getPhotoPath));
  await removeUnusedFiles(
    context,
    files.map(file => file.path).filter(path => !keptPaths.has(path)),
  );
}

/** Prunes the cache after each change to the photo service's settings, for the life of `context`. */
export function watchPhotoSettings(context: ServiceContext): void {
  context.events.subscribe(event => {
    if (event.topic === 'setting' && event.key === SERVICE_SETTINGS.photo.key) {
      // After a failure, the frame prunes the cache before it shows a photo.
      prunePhotoCache(context).catch(() => undefined);
    }
  });
}

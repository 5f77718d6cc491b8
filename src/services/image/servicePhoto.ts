import { getSizedPhotoUrl } from '../../api/photoClient';
import { ServiceError } from '../../api/serviceError';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../../constants/imageOptions';
import type { PhotoBackground } from '../../types/image';
import type { ServiceContext } from '../context';
import { getPhotoClient } from '../remote/clients';
import { createTemporaryPath } from '../temporaryFiles';

/** Covers the canvas in every ratio. */
const PHOTO_SIZE = { width: IMAGE_WIDTH, height: IMAGE_HEIGHTS['9:16'] };

export async function fetchServiceBackground(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<PhotoBackground> {
  const client = await getPhotoClient(context);
  if (!client) {
    throw new ServiceError('missingKey');
  }
  const photo = await client.random({ orientation: 'portrait', signal });
  const path = await createTemporaryPath(context, 'background', 'jpg');
  await context.downloader.downloadFile(
    getSizedPhotoUrl(photo.url, PHOTO_SIZE),
    path,
    signal,
  );
  return {
    kind: 'servicePhoto',
    uri: await context.fileStore.getFileUri(path),
    photographer: photo.photographer,
  };
}

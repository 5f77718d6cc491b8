import { ServiceError } from '../../api/serviceError';
import { IMAGE_HEIGHTS, IMAGE_WIDTH } from '../../constants/imageOptions';
import type { PhotoBackground } from '../../types/image';
import type { ServiceContext } from '../context';
import { downloadPhoto } from '../photos/downloadPhoto';
import { getPhotoClient } from '../remote/clients';
import { createTemporaryPath } from '../temporaryFiles';

/** Covers the canvas in every ratio. */
const PHOTO_SIZE = { width: IMAGE_WIDTH, height: IMAGE_HEIGHTS['9:16'] };

/** Bypasses the frame's photo cache, whose landscape files are too small for a 9:16 canvas. */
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
  await downloadPhoto(context, {
    url: photo.url,
    size: PHOTO_SIZE,
    path,
    signal,
  });
  // The photo is usable even when the download report fails.
  client.trackDownload(photo).catch(() => undefined);
  return {
    kind: 'servicePhoto',
    uri: await context.fileStore.getFileUri(path),
    photographer: photo.photographer,
  };
}

import { getSizedPhotoUrl } from '../../api/photoClient';
import { REQUEST_TIMEOUT_MS } from '../../api/request';
import { ServiceError } from '../../api/serviceError';
import type { PixelSize } from '../../platform/media';
import type { StorePath } from '../../platform/storage';
import type { ServiceContext } from '../context';

interface PhotoDownload {
  /** `ServicePhoto.url`. */
  url: string;
  size: PixelSize;
  path: StorePath;
  signal: AbortSignal;
}

/** Saves the photo, cropped to `size`, at `path`. A failure rejects with `ServiceError`. */
export async function downloadPhoto(
  { downloader, networkMonitor }: ServiceContext,
  { url, size, path, signal }: PhotoDownload,
): Promise<void> {
  if (signal.aborted) {
    throw new ServiceError('cancelled');
  }
  // A download to disk has no read timeout on Android.
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  const timer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortDownload);
  try {
    const sizedUrl = getSizedPhotoUrl(url, size);
    await downloader.downloadFile(sizedUrl, path, controller.signal);
  } catch {
    if (controller.signal.aborted) {
      throw new ServiceError(signal.aborted ? 'cancelled' : 'timeout');
    }
    const isOffline = await networkMonitor.isOffline();
    throw new ServiceError(isOffline ? 'offline' : 'connectionFailed');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortDownload);
  }
}

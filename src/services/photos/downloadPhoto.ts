import { getSizedPhotoUrl } from '../../api/photoClient';
import { runTransfer } from '../../api/runTransfer';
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
export function downloadPhoto(
  { downloader, networkMonitor }: ServiceContext,
  { url, size, path, signal }: PhotoDownload,
): Promise<void> {
  return runTransfer(networkMonitor, signal, transferSignal =>
    downloader.downloadFile(getSizedPhotoUrl(url, size), path, transferSignal),
  );
}

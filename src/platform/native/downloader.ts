import BlobUtil from 'react-native-blob-util';
import { createUuid } from '../../utils/uuid';
import type { Downloader } from '../media';
import type { StorePath } from '../storage';
import { fileStore, moveIntoStore, prepareDestination } from './fileStore';

/** Writes the response body to `absolutePath` whatever its status, and returns that status. */
async function fetchToFile(
  url: string,
  absolutePath: string,
  signal: AbortSignal,
): Promise<number> {
  if (signal.aborted) {
    throw new Error('The download was aborted before it started.');
  }
  const task = BlobUtil.config({ path: absolutePath }).fetch('GET', url);
  const cancelTask = (): void => {
    task.cancel();
  };
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    return response.info().status;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const downloader: Downloader = {
  async downloadFile(url, path, signal) {
    // `path` never holds a partial file, even when the app is killed during the download.
    const partialPath: StorePath = `temporary/${createUuid()}.part`;
    const absolutePath = await prepareDestination(partialPath);
    try {
      const status = await fetchToFile(url, absolutePath, signal);
      if (status < 200 || status >= 300) {
        throw new Error(`The download failed with HTTP status ${status}.`);
      }
      await moveIntoStore(absolutePath, path);
    } finally {
      await fileStore.removeFile(partialPath);
    }
  },
};

import type { Downloader } from '../../src/platform/media';
import type { FileStore } from '../../src/platform/storage';
import type { NetworkMonitor } from '../../src/platform/system';

export interface FakeDownloader extends Downloader {
  readonly requestedUrls: string[];
}

/** Downloads through `fetch`, and fails while `networkMonitor` reports offline. */
export function createFakeDownloader(
  fileStore: FileStore,
  networkMonitor: NetworkMonitor,
): FakeDownloader {
  const requestedUrls: string[] = [];
  return {
    requestedUrls,
    async downloadFile(url, path, signal) {
      requestedUrls.push(url);
      if (await networkMonitor.isOffline()) {
        throw new Error(`Cannot download url "${url}" while offline`);
      }
      const response = await fetch(url, { signal, credentials: 'omit' });
      if (!response.ok) {
        throw new Error(`url "${url}" returned status ${response.status}`);
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      await fileStore.writeBytes(path, bytes);
    },
  };
}

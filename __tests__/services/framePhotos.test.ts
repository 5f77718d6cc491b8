import { configureFakeServices } from '../../dev/fakeServer/configureServices';
import { getSessionUrl } from '../../dev/fakeServer/protocol';
import { REQUEST_TIMEOUT_MS } from '../../src/api/runTransfer';
import { downloadPhoto } from '../../src/services/photos/downloadPhoto';
import { loadNextPhoto } from '../../src/services/photos/framePhotos';
import {
  MAX_CACHED_PHOTO_COUNT,
  MAX_PHOTO_FILE_COUNT,
  prunePhotoCache,
} from '../../src/services/photos/photoCache';
import { removeServiceKey } from '../../src/services/remote/serviceSettings';
import {
  createRemoteFixture,
  type RemoteFixture,
} from '../support/remoteFixture';

const SIZE = { width: 16, height: 9 };
const SLIDE_DURATION_MS = 30_000;
/** The first slide, 120 advances and one preloaded photo. */
const HOURLY_PHOTO_COUNT = 122;

let context: RemoteFixture['context'];
let server: RemoteFixture['server'];

beforeEach(async () => {
  ({ context, server } = await createRemoteFixture());
});
afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

function loadPhoto() {
  return loadNextPhoto(context, SIZE, new AbortController().signal);
}

async function loadPhotos(count: number, intervalMs: number) {
  const photos = [];
  for (let index = 0; index < count; index += 1) {
    photos.push(await loadPhoto());
    context.clock.advanceMilliseconds(intervalMs);
  }
  return photos;
}

function countApiRequests(): number {
  return server.getRequests().filter(({ path }) => path.startsWith('/v1/'))
    .length;
}

async function getCacheSize() {
  const rows = await context.database
    .selectFrom('photo_cache')
    .select('id')
    .execute();
  const files = await context.fileStore.listFiles('photos');
  return { rowCount: rows.length, fileCount: files.length };
}

test('an hour of slides shows distinct photos from 5 API requests', async () => {
  const photos = await loadPhotos(HOURLY_PHOTO_COUNT, SLIDE_DURATION_MS);

  expect(photos).not.toContain(null);
  expect(new Set(context.downloader.requestedUrls).size).toBe(photos.length);
  expect(countApiRequests()).toBe(5);
});

test('fast tapping repeats photos instead of making a sixth request', async () => {
  const photos = await loadPhotos(160, 1000);

  expect(photos).not.toContain(null);
  expect(countApiRequests()).toBe(5);
});

test('the cache stays within its limits', async () => {
  await loadPhotos(MAX_CACHED_PHOTO_COUNT + 1, SLIDE_DURATION_MS);

  expect(await getCacheSize()).toEqual({
    rowCount: MAX_CACHED_PHOTO_COUNT,
    fileCount: MAX_PHOTO_FILE_COUNT,
  });
});

test('concurrent loads share one batch', async () => {
  await Promise.all([loadPhoto(), loadPhoto()]);

  expect(countApiRequests()).toBe(1);
});

test.each(['unauthorized', 'rateLimited', 'serverError'] as const)(
  'an hour of %s failures gives no photo and makes 5 requests',
  async failure => {
    server.setFailure(failure);

    const photos = await loadPhotos(HOURLY_PHOTO_COUNT, SLIDE_DURATION_MS);

    expect(new Set(photos)).toEqual(new Set([null]));
    expect(countApiRequests()).toBe(5);
  },
);

test('photos return two minutes after a single failure', async () => {
  server.setFailure('serverError');
  await loadPhotos(1, 60_000);
  server.setFailure(null);

  const photos = await loadPhotos(2, 60_000);

  expect(photos.map(photo => photo !== null)).toEqual([false, true]);
});

test('replacing a rejected key ends the backoff', async () => {
  server.setFailure('unauthorized');
  await loadPhoto();
  server.setFailure(null);

  await configureFakeServices(context, server.url, ['photo']);

  expect(await loadPhoto()).not.toBeNull();
});

test('offline, there is no photo even with a filled cache', async () => {
  await loadPhoto();
  context.networkMonitor.setOffline(true);

  expect(await loadPhoto()).toBeNull();
});

test('a failed download skips one photo', async () => {
  jest
    .spyOn(context.downloader, 'downloadFile')
    .mockRejectedValueOnce(new Error('HTTP status 404'));

  const photos = await loadPhotos(2, SLIDE_DURATION_MS);

  expect(photos.map(photo => photo !== null)).toEqual([false, true]);
});

test.each([
  ['the key is removed', () => removeServiceKey(context, 'photo')],
  [
    'the server changes',
    () => configureFakeServices(context, getSessionUrl(server.url, 'other')),
  ],
])('pruning empties the cache after %s', async (_name, changeSettings) => {
  await loadPhoto();
  await changeSettings();

  await prunePhotoCache(context);

  expect(await getCacheSize()).toEqual({ rowCount: 0, fileCount: 0 });
});

test('a download times out after 20 seconds', async () => {
  jest.useFakeTimers();
  context.downloader.downloadFile = (_url, _path, signal) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const download = downloadPhoto(context, {
    url: `${server.url}/images/landscape?seed=0`,
    size: SIZE,
    path: 'photos/stalled.jpg',
    signal: new AbortController().signal,
  });

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(download).rejects.toThrow('Service slow, try again.');
});

import { fetchServiceBackground } from '../../src/services/image/servicePhoto';
import { createRemoteFixture } from '../support/remoteFixture';

let context;
let server;

beforeEach(async () => {
  ({ context, server } = await createRemoteFixture());
  // The fake server takes seconds to draw a full-size photo.
  context.downloader.downloadFile = jest.fn((_url, path) =>
    context.fileStore.writeText(path, 'photo'),
  );
});

afterEach(() => server.close());

function fetchBackground() {
  return fetchServiceBackground(context, new AbortController().signal);
}

test('downloads a photo that covers the tallest canvas', async () => {
  await fetchBackground();

  const [url] = context.downloader.downloadFile.mock.calls[0];
  expect(url).toContain('w=1080&h=1920');
});

test('reports the download to the service', async () => {
  await fetchBackground();

  while (server.getRequests().length < 2) {
    await new Promise(setImmediate);
  }
  expect(server.getRequests()[1].path).toMatch(/download/);
});

test('rejects with a service error when the download fails', async () => {
  context.downloader.downloadFile.mockRejectedValue(new Error('ECONNRESET'));

  await expect(fetchBackground()).rejects.toMatchObject({
    kind: 'connectionFailed',
  });
});

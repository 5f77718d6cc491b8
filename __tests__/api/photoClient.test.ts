import { getServiceAddress } from '../../dev/fakeServer/protocol';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { TEST_KEYS } from '../../dev/testKeys';
import {
  createPhotoClient,
  getSizedPhotoUrl,
  type PhotoClient,
} from '../../src/api/photoClient';
import {
  createOnlineConnection,
  startScriptedServer,
  type ScriptedServer,
} from '../support/scriptedServer';

let server: FakeServer;
let scriptedServer: ScriptedServer;
let client: PhotoClient;
let scriptedClient: PhotoClient;

beforeEach(async () => {
  server = await startFakeServer();
  scriptedServer = await startScriptedServer();
  client = createPhotoClient(
    createOnlineConnection(getServiceAddress(server.url), TEST_KEYS.photo),
  );
  scriptedClient = createPhotoClient(
    createOnlineConnection(scriptedServer.url, TEST_KEYS.photo),
  );
});

afterEach(async () => {
  await server.close();
  await scriptedServer.close();
});

function createPhotoEntry({
  id = 'valid',
  imageUrl = 'https://images.example.com/1',
  profileUrl = 'https://example.com/@test-studio',
} = {}): object {
  return {
    id,
    urls: { raw: imageUrl },
    user: { name: 'Test Studio', links: { html: profileUrl } },
  };
}

test('returns a photo with referral parameters on its credit link', async () => {
  scriptedServer.setReply({ body: createPhotoEntry() });

  expect(await scriptedClient.random()).toEqual({
    id: 'valid',
    url: 'https://images.example.com/1',
    photographer: 'Test Studio',
    photographerLink:
      'https://example.com/@test-studio?utm_source=epigraph&utm_medium=referral',
    downloadLocation: null,
  });
});

test('fetches a batch with one request', async () => {
  const photos = await client.fetchBatch(30, { orientation: 'landscape' });

  expect(photos).toHaveLength(30);
  expect(server.getRequests().map(request => request.query)).toEqual([
    { count: '30', orientation: 'landscape', content_filter: 'high' },
  ]);
});

test.each([
  { imageUrl: 'file:///photo.jpg' },
  { imageUrl: 'http://images.example.com/1' },
  { profileUrl: 'epigraph://editor' },
])('omits an entry with the URL %j', async urls => {
  scriptedServer.setReply({
    body: [createPhotoEntry({ id: 'invalid', ...urls }), createPhotoEntry()],
  });

  const photos = await scriptedClient.fetchBatch(2);

  expect(photos.map(photo => photo.id)).toEqual(['valid']);
});

test('rejects a reply without a usable photo', async () => {
  scriptedServer.setReply({ body: [{ id: 'no-credit' }] });

  await expect(scriptedClient.random()).rejects.toMatchObject({
    kind: 'invalidReply',
  });
});

test('tracks a download on the configured origin', async () => {
  await client.trackDownload(await client.random());

  expect(server.getRequests().at(-1)).toMatchObject({
    path: '/v1/photos/download',
    authorization: `Client-ID ${TEST_KEYS.photo}`,
  });
});

test('sends nothing to a download endpoint on another origin', async () => {
  await client.trackDownload({ downloadLocation: scriptedServer.url });

  expect(scriptedServer.requests).toEqual([]);
});

test('adds the size to an image URL and keeps its query', () => {
  expect(
    getSizedPhotoUrl('https://images.example.com/1?ixid=abc', {
      width: 1080,
      height: 1919.6,
    }),
  ).toBe(
    'https://images.example.com/1?ixid=abc&w=1080&h=1920&fit=crop&q=80&fm=jpg',
  );
});

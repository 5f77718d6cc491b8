import { getServiceAddress } from '../../dev/fakeServer/protocol';
import { startFakeServer } from '../../dev/fakeServer/server';
import { TEST_KEYS, TEST_MODELS, TEST_VOICE_IDS } from '../../dev/testKeys';
import type { ServiceConnection } from '../../src/api/request';
import {
  createSpeechClient,
  listVoices,
  STANDARD_VOICE_IDS,
} from '../../src/api/speechClient';
import {
  createOnlineConnection,
  startScriptedServer,
  type ScriptedServer,
} from '../support/scriptedServer';

let server: ScriptedServer;
let connection: ServiceConnection;

beforeEach(async () => {
  server = await startScriptedServer();
  connection = createOnlineConnection(server.url, TEST_KEYS.speech);
});
afterEach(() => server.close());

test('sends the text, model and voice, and requests MP3', async () => {
  const fakeServer = await startFakeServer();
  const client = createSpeechClient(
    createOnlineConnection(getServiceAddress(fakeServer.url), TEST_KEYS.speech),
    TEST_MODELS.speech,
  );

  await client.synthesize('Be kind.', TEST_VOICE_IDS[0]);
  await fakeServer.close();

  expect(JSON.parse(fakeServer.getRequests()[0]?.body ?? '')).toEqual({
    model: TEST_MODELS.speech,
    input: 'Be kind.',
    voice: TEST_VOICE_IDS[0],
    response_format: 'mp3',
  });
});

test.each([
  ['an ID3 tag', Uint8Array.of(0x49, 0x44, 0x33, 0x04, 0x00), 'mp3'],
  ['an MP3 frame', Uint8Array.of(0xff, 0xf3, 0x84, 0xc4), 'mp3'],
  ['a RIFF header', Uint8Array.of(0x52, 0x49, 0x46, 0x46, 0x80), 'wav'],
])('returns audio that starts with %s', async (_, bytes, fileExtension) => {
  server.setReply({ body: bytes });

  const audio = await createSpeechClient(connection, 'm').synthesize('Hi', 'v');

  expect(audio).toEqual({ bytes, fileExtension });
});

test('rejects a successful reply that is not audio', async () => {
  server.setReply({ body: { detail: 'Model is loading' } });

  await expect(
    createSpeechClient(connection, 'm').synthesize('Hi', 'v'),
  ).rejects.toMatchObject({ kind: 'unplayableAudio' });
});

test('lists voices given as objects or strings', async () => {
  server.setReply({ body: { voices: [{ id: 'aria', name: 'Aria' }, 'bo'] } });

  expect(await listVoices(connection)).toEqual(['aria', 'bo']);
});

test('lists the standard voices when the server has no voice list', async () => {
  server.setReply({ status: 404 });

  expect(await listVoices(connection)).toEqual(STANDARD_VOICE_IDS);
});

test('reports a rejected key instead of the standard voices', async () => {
  server.setReply({ status: 401 });

  await expect(listVoices(connection)).rejects.toMatchObject({
    kind: 'keyRejected',
  });
});

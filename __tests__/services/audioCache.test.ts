import { FAILURE_MODES } from '../../dev/fakeServer/protocol';
import { TEST_VOICE_IDS } from '../../dev/testKeys';
import { ServiceError } from '../../src/api/serviceError';
import {
  deleteQuotes,
  purgeDeletedQuotes,
} from '../../src/services/deleteQuotes';
import { removeUnusedFiles } from '../../src/services/files';
import {
  clearAudioCache,
  getAudioCacheByteCount,
  loadQuoteAudio,
} from '../../src/services/remote/audioCache';
import {
  getServiceSettings,
  removeServiceKey,
  saveServiceSettings,
} from '../../src/services/remote/serviceSettings';
import { saveQuote } from '../../src/services/saveQuote';
import {
  createRemoteFixture,
  type RemoteFixture,
} from '../support/remoteFixture';

const EMPTY_CACHE = { rowCount: 0, fileCount: 0 };

let context: RemoteFixture['context'];
let server: RemoteFixture['server'];
let quote: RemoteFixture['quote'];

beforeEach(async () => {
  ({ context, server, quote } = await createRemoteFixture());
});
afterEach(() => server.close());

async function countCacheEntries(): Promise<typeof EMPTY_CACHE> {
  const rows = await context.database
    .selectFrom('audio_clip')
    .select('id')
    .execute();
  return {
    rowCount: rows.length,
    fileCount: context.fileStore.listPaths().length,
  };
}

async function selectVoice(voiceId: string): Promise<void> {
  const settings = await getServiceSettings(context, 'speech');
  await saveServiceSettings(context, 'speech', {
    ...settings,
    key: '',
    voiceId,
  });
}

test('loads cached audio while offline', async () => {
  await loadQuoteAudio(context, quote);
  context.networkMonitor.setOffline(true);

  await loadQuoteAudio(context, quote);

  expect(context.audioClipPlayer.loadedClips).toHaveLength(2);
  expect(server.getRequests()).toHaveLength(1);
});

test('loads cached audio after the key is removed', async () => {
  await loadQuoteAudio(context, quote);
  await removeServiceKey(context, 'speech');

  await loadQuoteAudio(context, quote);

  expect(context.audioClipPlayer.loadedClips).toHaveLength(2);
});

test('caches each voice separately', async () => {
  await loadQuoteAudio(context, quote);
  await selectVoice(TEST_VOICE_IDS[1]);
  await loadQuoteAudio(context, quote);
  await selectVoice(TEST_VOICE_IDS[0]);
  await loadQuoteAudio(context, quote);

  expect(
    server.getRequests().map(request => JSON.parse(request.body).voice),
  ).toEqual([TEST_VOICE_IDS[0], TEST_VOICE_IDS[1]]);
});

test('synthesizes again when the cached file is missing', async () => {
  await loadQuoteAudio(context, quote);
  await removeUnusedFiles(context, context.fileStore.listPaths());

  await loadQuoteAudio(context, quote);

  expect(await countCacheEntries()).toEqual({ rowCount: 1, fileCount: 1 });
});

test('removes the audio when the text is edited', async () => {
  await loadQuoteAudio(context, quote);

  await saveQuote(context, { ...quote, text: 'Edited.' }, quote.id);

  expect(await countCacheEntries()).toEqual(EMPTY_CACHE);
});

test('keeps the audio when only the notes are edited', async () => {
  await loadQuoteAudio(context, quote);

  await saveQuote(context, { ...quote, notes: 'Edited.' }, quote.id);

  expect(await countCacheEntries()).toEqual({ rowCount: 1, fileCount: 1 });
});

test('removes the audio with its quote', async () => {
  await loadQuoteAudio(context, quote);

  await purgeDeletedQuotes(context, await deleteQuotes(context, [quote.id]));

  expect(await countCacheEntries()).toEqual(EMPTY_CACHE);
});

test('stores nothing when the text is edited during the request', async () => {
  const result = loadQuoteAudio(context, quote);
  await saveQuote(context, { ...quote, text: 'Edited.' }, quote.id);

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await countCacheEntries()).toEqual(EMPTY_CACHE);
});

test.each(FAILURE_MODES.filter(failure => failure !== 'timeout'))(
  'stores nothing after the failure %s',
  async failure => {
    server.setFailure(failure);

    await expect(loadQuoteAudio(context, quote)).rejects.toThrow(ServiceError);
    expect(await countCacheEntries()).toEqual(EMPTY_CACHE);
  },
);

test('stores nothing when the audio is unplayable', async () => {
  context.audioClipPlayer.isFailing = true;

  await expect(loadQuoteAudio(context, quote)).rejects.toMatchObject({
    kind: 'unplayableAudio',
  });
  expect(await countCacheEntries()).toEqual(EMPTY_CACHE);
});

test('reports the size of the cached files', async () => {
  await loadQuoteAudio(context, quote);
  const [file] = await context.fileStore.listFiles('audio');

  expect(await getAudioCacheByteCount(context)).toBe(file?.byteCount);
});

test('clears the rows and the files', async () => {
  await loadQuoteAudio(context, quote);

  await clearAudioCache(context);

  expect(await countCacheEntries()).toEqual(EMPTY_CACHE);
});

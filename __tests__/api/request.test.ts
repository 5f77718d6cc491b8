import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { inspect } from 'node:util';
import { z } from 'zod';
import {
  getServiceAddress,
  type FailureMode,
} from '../../dev/fakeServer/protocol';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { TEST_KEYS } from '../../dev/testKeys';
import { listModels } from '../../src/api/openAiFormat';
import { requestJson, type ServiceConnection } from '../../src/api/request';
import { REQUEST_TIMEOUT_MS } from '../../src/api/runTransfer';
import type { ServiceErrorKind } from '../../src/api/serviceError';
import {
  createOnlineConnection,
  startScriptedServer,
  type ScriptedServer,
} from '../support/scriptedServer';

let server: FakeServer;
let scriptedServer: ScriptedServer;
let connection: ServiceConnection;
let scriptedConnection: ServiceConnection;

beforeEach(async () => {
  server = await startFakeServer();
  scriptedServer = await startScriptedServer();
  connection = createOnlineConnection(
    getServiceAddress(server.url),
    TEST_KEYS.ai,
  );
  scriptedConnection = createOnlineConnection(scriptedServer.url, TEST_KEYS.ai);
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
  await scriptedServer.close();
});

async function waitForRequest(): Promise<void> {
  while (server.getRequests().length === 0) {
    await waitForNextTick();
  }
}

test('reports a 401 as a rejected key', async () => {
  server.setFailure('unauthorized');

  await expect(listModels(connection)).rejects.toThrow(
    'Key rejected — check Settings.',
  );
});

test('reports a rejected key when its status cannot be stored', async () => {
  server.setFailure('unauthorized');
  connection.onKeyRejected = () => Promise.reject(new Error('disk is full'));

  await expect(listModels(connection)).rejects.toMatchObject({
    kind: 'keyRejected',
  });
});

test('reports a 429 as rate limiting', async () => {
  server.setFailure('rateLimited');

  await expect(listModels(connection)).rejects.toThrow(
    'Rate limited, try later.',
  );
});

test('reports a slow service after 20 seconds without a reply', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server.setFailure('timeout');
  const result = listModels(connection);
  await waitForRequest();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(REQUEST_TIMEOUT_MS).toBe(20_000);
  await expect(result).rejects.toThrow('Service slow, try again.');
});

test('sends nothing while offline', async () => {
  connection.networkMonitor = { isOffline: async () => true };

  await expect(listModels(connection)).rejects.toThrow("You're offline");
  expect(server.getRequests()).toEqual([]);
});

test('reports offline when the network drops during a request', async () => {
  server.setFailure('connectionReset');
  connection.networkMonitor = {
    isOffline: async () => server.getRequests().length > 0,
  };

  await expect(listModels(connection)).rejects.toThrow("You're offline");
});

test.each<[FailureMode, ServiceErrorKind]>([
  ['noCredit', 'noCredit'],
  ['forbidden', 'forbidden'],
  ['notFound', 'notFound'],
  ['serverError', 'serverError'],
  ['htmlPage', 'htmlPage'],
  ['emptyReply', 'emptyReply'],
  ['truncatedReply', 'connectionFailed'],
  ['connectionReset', 'connectionFailed'],
])('reports the failure %s as %s', async (failure, kind) => {
  server.setFailure(failure);

  await expect(listModels(connection)).rejects.toMatchObject({ kind });
});

test.each<[number, unknown, ServiceErrorKind]>([
  [403, 'Rate Limit Exceeded', 'rateLimited'],
  [429, { error: { code: 'credit_balance_exhausted' } }, 'noCredit'],
  [404, { error: { message: 'model "llama3.2" not found' } }, 'modelNotFound'],
  [422, { detail: 'Unknown voice' }, 'badRequest'],
  [200, '{"data": [{"id": "cut', 'invalidReply'],
  [200, { data: 'unexpected' }, 'invalidReply'],
])('reports status %i with body %j as %s', async (status, body, kind) => {
  scriptedServer.setReply({ status, body });

  await expect(listModels(scriptedConnection)).rejects.toMatchObject({ kind });
});

test('cancels a pending request when the signal aborts', async () => {
  server.setFailure('timeout');
  const controller = new AbortController();
  const result = listModels(connection, controller.signal);
  await waitForRequest();

  controller.abort();

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});

test('sends nothing when the signal has already aborted', async () => {
  await expect(
    listModels(connection, AbortSignal.abort()),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  expect(server.getRequests()).toEqual([]);
});

test('keeps the key out of an error when the server repeats it', async () => {
  scriptedServer.setReply({ status: 401, body: `Bad key ${TEST_KEYS.ai}` });

  const error = await listModels(scriptedConnection).catch(reason => reason);

  expect(inspect(error, { depth: null })).not.toContain(TEST_KEYS.ai);
});

test('keeps the key out of a connection error', async () => {
  server.setFailure('connectionReset');

  const error = await listModels(connection).catch(reason => reason);

  expect(inspect(error, { depth: null })).not.toContain(TEST_KEYS.ai);
});

test('forbids HTTP caches to store a request', async () => {
  scriptedServer.setReply({ body: { data: [] } });

  await listModels(scriptedConnection);

  expect(scriptedServer.requests[0]?.headers['cache-control']).toBe('no-store');
});

test('decodes a reply as UTF-8', async () => {
  scriptedServer.setReply({ body: { text: '学而时习之 🌿' } });

  const reply = await requestJson(
    scriptedConnection,
    { url: scriptedServer.url, headers: {} },
    z.object({ text: z.string() }),
  );

  expect(reply.text).toBe('学而时习之 🌿');
});

import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { getServiceAddress } from '../../dev/fakeServer/protocol';
import { TEST_KEYS, TEST_MODELS, TEST_VOICE_IDS } from '../../dev/testKeys';
import { openServiceContext } from '../../src/services/context';
import { getAiClient, getPhotoClient } from '../../src/services/remote/clients';
import { KeystoreError, readKey } from '../../src/services/remote/keyStore';
import { testService } from '../../src/services/remote/probeService';
import {
  createServiceFormSchema,
  type ServiceForm,
} from '../../src/services/remote/serviceForm';
import {
  getServiceSettings,
  reconcileServiceKeys,
  removeServiceKey,
  setKeyStatus,
  saveServiceSettings,
  SERVICE_SETTINGS,
} from '../../src/services/remote/serviceSettings';
import { writeSetting } from '../../src/services/settings';
import type { ServiceKind } from '../../src/types/remote';
import {
  createRemoteFixture,
  type RemoteFixture,
} from '../support/remoteFixture';

const OTHER_ADDRESS = 'https://other.example.com/v1';

let context: RemoteFixture['context'];
let server: RemoteFixture['server'];
let form: ServiceForm;

beforeEach(async () => {
  ({ context, server } = await createRemoteFixture());
  form = {
    address: getServiceAddress(server.url),
    key: '',
    model: TEST_MODELS.ai,
    voiceId: '',
  };
});
afterEach(() => server.close());

async function getKeyStatus(service: ServiceKind): Promise<string> {
  return (await getServiceSettings(context, service)).keyStatus;
}

describe('form', () => {
  async function listInvalidFields(
    service: ServiceKind,
    fields: Partial<ServiceForm>,
  ): Promise<unknown[]> {
    const schema = createServiceFormSchema(
      service,
      await getServiceSettings(context, service),
    );
    return (
      schema
        .safeParse({ ...form, ...fields })
        .error?.issues.flatMap(issue => issue.path) ?? []
    );
  }

  test('asks for the key again when the origin changes', async () => {
    expect(await listInvalidFields('ai', { address: OTHER_ADDRESS })).toEqual([
      'key',
    ]);
  });

  test('keeps the key when only the path changes', async () => {
    expect(
      await listInvalidFields('ai', { address: `${server.url}/v2` }),
    ).toEqual([]);
  });

  test('rejects a key that is not a valid header value', async () => {
    expect(await listInvalidFields('ai', { key: 'sk-abc…xyz' })).toEqual([
      'key',
    ]);
  });

  test.each<[ServiceKind, string[]]>([
    ['ai', ['model']],
    ['speech', ['model', 'voiceId']],
    ['photo', []],
  ])('requires for %s the fields %j', async (service, expectedFields) => {
    expect(await listInvalidFields(service, { model: ' ' })).toEqual(
      expectedFields,
    );
  });
});

describe('saving', () => {
  test('removes white space and the scheme from a pasted key', async () => {
    await saveServiceSettings(context, 'ai', {
      ...form,
      key: ' Bearer sk-abc\n',
    });

    expect(await readKey(context.secureStore, 'ai', form.address)).toBe(
      'sk-abc',
    );
  });

  test('writes no key to the database', async () => {
    const rows = await context.database
      .selectFrom('setting')
      .selectAll()
      .execute();

    expect(JSON.stringify(rows)).toContain(form.address);
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(Object.values(TEST_KEYS).join('|')),
    );
  });

  test('changes nothing when the keystore fails', async () => {
    const settings = await getServiceSettings(context, 'ai');
    context.secureStore.isFailing = true;

    await expect(
      saveServiceSettings(context, 'ai', {
        ...form,
        address: OTHER_ADDRESS,
        key: 'new',
      }),
    ).rejects.toThrow(KeystoreError);
    expect(await getServiceSettings(context, 'ai')).toEqual(settings);
  });

  test('removes only the key of one service', async () => {
    await removeServiceKey(context, 'ai');

    expect([...context.secureStore.secrets.keys()]).toEqual([
      'speechKey',
      'photoKey',
    ]);
    expect(await getKeyStatus('ai')).toBe('missing');
  });
});

describe('clients', () => {
  test('withholds the key when the stored address names another origin', async () => {
    const settings = await getServiceSettings(context, 'ai');
    await writeSetting(context, SERVICE_SETTINGS.ai, {
      ...settings,
      address: OTHER_ADDRESS,
    });

    expect(await getAiClient(context)).toBeNull();
  });

  test('marks the key as rejected after a 401', async () => {
    server.setFailure('unauthorized');
    const client = await getPhotoClient(context);

    await expect(client?.random()).rejects.toMatchObject({
      kind: 'keyRejected',
    });
    expect(await getKeyStatus('photo')).toBe('rejected');
  });

  test('a successful request clears an earlier rejection', async () => {
    await setKeyStatus(context, 'photo', 'rejected');

    await (await getPhotoClient(context)).random();

    expect(await getKeyStatus('photo')).toBe('working');
  });
});

describe('reconciliation', () => {
  test('clears the status of a key that the keystore lacks', async () => {
    context.secureStore.secrets.clear();

    await reconcileServiceKeys(context);

    expect(await getKeyStatus('ai')).toBe('missing');
  });

  test('keeps a key that matches its address', async () => {
    await reconcileServiceKeys(context);

    expect(await getAiClient(context)).not.toBeNull();
  });

  test('deletes the keys of an earlier installation', async () => {
    const { secureStore } = context;

    await reconcileServiceKeys(
      await openServiceContext({ ...createFakeDependencies(), secureStore }),
    );

    expect(secureStore.secrets.size).toBe(0);
  });

  test('keeps the statuses when the keystore fails', async () => {
    context.secureStore.isFailing = true;

    await reconcileServiceKeys(context);

    expect(await getKeyStatus('ai')).toBe('untested');
  });
});

describe('testService', () => {
  test.each<[ServiceKind, string, string]>([
    ['ai', TEST_MODELS.ai, '/v1/chat/completions'],
    ['speech', TEST_MODELS.speech, '/v1/audio/speech'],
    ['photo', '', '/v1/photos/random'],
  ])(
    'calls the endpoint of the %s feature',
    async (service, model, expectedPath) => {
      await testService(context, service, {
        ...form,
        model,
        voiceId: TEST_VOICE_IDS[0],
      });

      expect(server.getRequests().map(request => request.path)).toEqual([
        expectedPath,
      ]);
    },
  );

  test('withdraws the working status when a later test fails', async () => {
    await testService(context, 'ai', form);
    server.setFailure('notFound');

    await expect(testService(context, 'ai', form)).rejects.toMatchObject({
      kind: 'notFound',
    });
    expect(await getKeyStatus('ai')).toBe('untested');
  });

  test('keeps the working status when a test is made offline', async () => {
    await testService(context, 'ai', form);
    context.networkMonitor.setOffline(true);

    await expect(testService(context, 'ai', form)).rejects.toMatchObject({
      kind: 'offline',
    });
    expect(await getKeyStatus('ai')).toBe('working');
  });

  test('tests a typed key without changing the saved one', async () => {
    await expect(
      testService(context, 'ai', { ...form, key: 'wrong' }),
    ).rejects.toMatchObject({ kind: 'keyRejected' });
    expect(await readKey(context.secureStore, 'ai', form.address)).toBe(
      TEST_KEYS.ai,
    );
  });

  test('does not send the saved key to another origin', async () => {
    const otherFixture = await createRemoteFixture();
    const address = getServiceAddress(otherFixture.server.url);

    const error = await testService(context, 'ai', { ...form, address }).catch(
      reason => reason,
    );
    await otherFixture.server.close();

    expect(error).toMatchObject({ kind: 'missingKey' });
    expect(otherFixture.server.getRequests()).toEqual([]);
  });
});

import { getServiceAddress } from '../../dev/fakeServer/protocol';
import { FAKE_EXPLANATIONS } from '../../dev/fakeServer/routes';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { TEST_KEYS, TEST_MODELS } from '../../dev/testKeys';
import { createAiClient, type AiClient } from '../../src/api/aiClient';
import {
  createOnlineConnection,
  startScriptedServer,
  type ScriptedServer,
} from '../support/scriptedServer';

describe('request', () => {
  let server: FakeServer;
  let client: AiClient;

  beforeEach(async () => {
    server = await startFakeServer();
    client = createAiClient(
      createOnlineConnection(getServiceAddress(server.url), TEST_KEYS.ai),
      TEST_MODELS.ai,
    );
  });
  afterEach(() => server.close());

  test('returns the text and the model', async () => {
    expect(await client.explain('Know thyself.', null, null)).toEqual({
      text: FAKE_EXPLANATIONS[0],
      model: TEST_MODELS.ai,
    });
  });

  test('sends the text, the author, and the source without its URL', async () => {
    await client.explain('Say "no".\nOften.', 'Seneca', {
      type: 'book',
      title: 'Letters',
      detail: 'Letter 13',
      url: 'https://example.com/?token=private',
      externalRef: 'gutenberg:1',
    });

    const { messages } = JSON.parse(server.getRequests()[0]?.body ?? '');
    expect(JSON.parse(messages[1].content)).toEqual({
      quotation: 'Say "no".\nOften.',
      author: 'Seneca',
      source: { type: 'book', title: 'Letters', detail: 'Letter 13' },
    });
  });
});

describe('reply', () => {
  let server: ScriptedServer;

  beforeEach(async () => {
    server = await startScriptedServer();
  });
  afterEach(() => server.close());

  function explainWithChoice(choice: object) {
    server.setReply({ body: { choices: [choice] } });
    const connection = createOnlineConnection(server.url, TEST_KEYS.ai);
    return createAiClient(connection, 'local').explain('Be kind.', null, null);
  }

  test.each([
    '<think>Let me see.</think>\n\nThe answer.',
    'Let me see.</think>The answer.',
  ])('removes the reasoning from %j', async content => {
    const { text } = await explainWithChoice({ message: { content } });

    expect(text).toBe('The answer.');
  });

  test('records the requested model when the reply names none', async () => {
    const { model } = await explainWithChoice({ message: { content: 'Yes.' } });

    expect(model).toBe('local');
  });

  test.each([
    [{ message: { content: '<think>Let me' } }, 'incompleteReply'],
    [
      { message: { content: 'It means' }, finish_reason: 'length' },
      'incompleteReply',
    ],
    [
      { message: { content: 'It means' }, finish_reason: 'content_filter' },
      'refused',
    ],
    [{ message: { content: null, refusal: 'No.' } }, 'refused'],
    [{ message: { content: ' ', reasoning_content: 'Hmm' } }, 'emptyReply'],
  ])('rejects the choice %j as %s', async (choice, kind) => {
    await expect(explainWithChoice(choice)).rejects.toMatchObject({ kind });
  });
});

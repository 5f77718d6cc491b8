import { FAILURE_MODES } from '../../dev/fakeServer/protocol';
import { FAKE_EXPLANATIONS } from '../../dev/fakeServer/routes';
import { ServiceError } from '../../src/api/serviceError';
import {
  deleteQuotes,
  purgeDeletedQuotes,
  undoDeletion,
} from '../../src/services/deleteQuotes';
import {
  generateExplanation,
  getExplanation,
  isExplanationOutdated,
} from '../../src/services/remote/explanations';
import { removeServiceKey } from '../../src/services/remote/serviceSettings';
import {
  createRemoteFixture,
  type RemoteFixture,
} from '../support/remoteFixture';

let context: RemoteFixture['context'];
let server: RemoteFixture['server'];
let quote: RemoteFixture['quote'];

beforeEach(async () => {
  ({ context, server, quote } = await createRemoteFixture());
});
afterEach(() => server.close());

test('stores a generated explanation', async () => {
  await generateExplanation(context, quote);

  expect(await getExplanation(context, quote.id)).toMatchObject({
    text: FAKE_EXPLANATIONS[0],
    createdAt: context.clock.getTimestamp(),
  });
});

test('replaces the explanation on regeneration', async () => {
  await generateExplanation(context, quote);
  await generateExplanation(context, quote);

  expect(
    await context.database.selectFrom('explanation').select('text').execute(),
  ).toEqual([{ text: FAKE_EXPLANATIONS[1] }]);
});

test.each(FAILURE_MODES.filter(failure => failure !== 'timeout'))(
  'keeps the previous explanation after the failure %s',
  async failure => {
    const explanation = await generateExplanation(context, quote);
    server.setFailure(failure);

    await expect(generateExplanation(context, quote)).rejects.toThrow(
      ServiceError,
    );
    expect(await getExplanation(context, quote.id)).toEqual(explanation);
  },
);

test('sends neither the notes nor the category', async () => {
  await generateExplanation(context, quote);

  const body = server.getRequests()[0]?.body;
  expect(body).toContain(quote.text);
  expect(body).not.toContain(quote.notes);
  expect(body).not.toContain(quote.category);
});

test('makes no request without a key', async () => {
  await removeServiceKey(context, 'ai');

  await expect(generateExplanation(context, quote)).rejects.toMatchObject({
    kind: 'missingKey',
  });
  expect(server.getRequests()).toEqual([]);
});

test('is outdated only after the text changes', async () => {
  const explanation = await generateExplanation(context, quote);

  expect(isExplanationOutdated(explanation, { ...quote, notes: 'New' })).toBe(
    false,
  );
  expect(isExplanationOutdated(explanation, { ...quote, text: 'New' })).toBe(
    true,
  );
});

test('survives an undone deletion', async () => {
  const explanation = await generateExplanation(context, quote);

  await undoDeletion(context, await deleteQuotes(context, [quote.id]));

  expect(await getExplanation(context, quote.id)).toEqual(explanation);
});

test('is removed with its quote', async () => {
  await generateExplanation(context, quote);

  await purgeDeletedQuotes(context, await deleteQuotes(context, [quote.id]));

  expect(await getExplanation(context, quote.id)).toBeNull();
});

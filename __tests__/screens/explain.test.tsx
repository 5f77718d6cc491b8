import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { FAKE_EXPLANATIONS } from '../../dev/fakeServer/routes';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { createQuoteInput } from '../../src/services/quoteInput';
import { removeServiceKey } from '../../src/services/remote/serviceSettings';
import { saveQuote } from '../../src/services/saveQuote';
import { pressControl } from '../support/renderApp';
import { renderQuoteDetail } from '../support/renderWithServices';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.close());
afterEach(() => jest.restoreAllMocks());

async function renderExplanation() {
  const app = await renderQuoteDetail(server, ['ai']);
  await pressControl('Explain');
  await screen.findByText(FAKE_EXPLANATIONS[0]);
  return app;
}

test('acceptance 08: without an AI key, Explain opens the key sheet and makes no request', async () => {
  const requestSpy = jest.spyOn(axios, 'request');
  await renderQuoteDetail(server, []);

  await pressControl('Explain');

  expect(await screen.findByText('Add an AI key')).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('the key sheet leads to the AI settings', async () => {
  await renderQuoteDetail(server, []);
  await pressControl('Explain');

  await pressControl('Open Settings');

  expect(
    await screen.findByRole('heading', { name: 'AI explanations' }),
  ).toBeOnTheScreen();
});

test('shows the time that the explanation was generated', async () => {
  await renderExplanation();

  expect(screen.getByText(/^Generated today at \d/)).toBeOnTheScreen();
});

test('shows a stored explanation while offline', async () => {
  const { dependencies } = await renderExplanation();
  await pressControl('Close');
  dependencies.networkMonitor.setOffline(true);

  await pressControl('Explain');

  expect(await screen.findByText(FAKE_EXPLANATIONS[0])).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('Regenerate replaces the explanation', async () => {
  await renderExplanation();

  await pressControl('Regenerate');

  expect(await screen.findByText(FAKE_EXPLANATIONS[1])).toBeOnTheScreen();
});

test('a failed Regenerate keeps the explanation beside the error', async () => {
  await renderExplanation();
  server.setFailure('rateLimited');

  await pressControl('Regenerate');

  expect(await screen.findByText('Rate limited, try later.')).toBeOnTheScreen();
  expect(screen.getByText(FAKE_EXPLANATIONS[0])).toBeOnTheScreen();
});

test('Regenerate opens the key sheet after the key is removed', async () => {
  const { context } = await renderExplanation();
  await act(() => removeServiceKey(context, 'ai'));

  await pressControl('Regenerate');

  expect(await screen.findByText('Add an AI key')).toBeOnTheScreen();
});

test('Retry generates the explanation once the network is back', async () => {
  const { dependencies } = await renderQuoteDetail(server, ['ai']);
  dependencies.networkMonitor.setOffline(true);
  await pressControl('Explain');
  await screen.findByText("You're offline");
  dependencies.networkMonitor.setOffline(false);

  await pressControl('Retry');

  expect(await screen.findByText(FAKE_EXPLANATIONS[0])).toBeOnTheScreen();
});

test('Copy writes the explanation to the clipboard', async () => {
  const { dependencies } = await renderExplanation();

  await pressControl('Copy');

  expect(await dependencies.clipboard.readText()).toBe(FAKE_EXPLANATIONS[0]);
});

test('marks the explanation as outdated after the text is edited', async () => {
  const { context, quoteIds } = await renderExplanation();

  await act(() =>
    saveQuote(context, createQuoteInput({ text: 'Edited.' }), quoteIds[0]),
  );

  expect(await screen.findByText(/^Outdated/)).toBeOnTheScreen();
});

test('closing the sheet cancels the request', async () => {
  const requestSpy = jest.spyOn(axios, 'request');
  server.setFailure('timeout');
  await renderQuoteDetail(server, ['ai']);
  await pressControl('Explain');
  await waitFor(() => expect(server.getRequests()).toHaveLength(1));

  await pressControl('Close');

  expect(requestSpy.mock.calls[0]?.[0].signal?.aborted).toBe(true);
});

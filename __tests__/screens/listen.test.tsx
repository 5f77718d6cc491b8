import { act, screen, waitFor } from '@testing-library/react-native';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { pressControl } from '../support/renderApp';
import {
  openSettingsPage,
  renderQuoteDetail,
} from '../support/renderWithServices';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.close());

async function renderPlayingQuote() {
  const app = await renderQuoteDetail(server, ['speech']);
  await pressControl('Listen');
  await screen.findByRole('button', { name: 'Pause' });
  return { ...app, clip: app.dependencies.audioClipPlayer.loadedClips[0] };
}

test('acceptance 09: offline and without cached audio, Listen shows "You\'re offline" with Retry', async () => {
  const { dependencies } = await renderQuoteDetail(server, ['speech']);
  dependencies.networkMonitor.setOffline(true);

  await pressControl('Listen');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Retry plays the quote after a failure', async () => {
  server.setFailure('serverError');
  await renderQuoteDetail(server, ['speech']);
  await pressControl('Listen');
  await screen.findByRole('button', { name: 'Retry' });
  server.setFailure(null);

  await pressControl('Retry');

  expect(
    await screen.findByRole('button', { name: 'Pause' }),
  ).toBeOnTheScreen();
});

test('without a speech key, Listen opens the key sheet', async () => {
  await renderQuoteDetail(server, []);

  await pressControl('Listen');

  expect(await screen.findByText('Add a speech key')).toBeOnTheScreen();
});

test('pauses and resumes the same clip', async () => {
  const { clip } = await renderPlayingQuote();

  await pressControl('Pause');
  expect(clip.state).toBe('paused');

  await pressControl('Play');
  expect(clip.state).toBe('playing');
});

test('shows the position of the clip', async () => {
  const { clip } = await renderPlayingQuote();

  clip.positionSeconds = 2;

  expect(await screen.findByText('0:02')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('plays from the start after the end', async () => {
  const { clip } = await renderPlayingQuote();
  act(() => clip.finishPlayback());

  await pressControl('Play again');

  expect(clip).toMatchObject({ state: 'playing', positionSeconds: 0 });
});

test('closing the player releases the clip', async () => {
  const { clip } = await renderPlayingQuote();

  await pressControl('Close player');

  expect(clip.state).toBe('released');
});

test('leaving the screen releases the clip', async () => {
  const { clip } = await renderPlayingQuote();

  await pressControl('Back');

  await waitFor(() => expect(clip.state).toBe('released'));
});

test('pauses in the background', async () => {
  const { clip, dependencies } = await renderPlayingQuote();

  await act(async () => dependencies.appLifecycle.setForeground(false));

  expect(clip.state).toBe('paused');
});

test('Settings clears the saved audio', async () => {
  const { dependencies } = await renderPlayingQuote();
  await pressControl('Back');
  await openSettingsPage('Read aloud');

  await pressControl('Clear saved audio');
  await pressControl('Clear');

  expect(await screen.findByText('None yet')).toBeOnTheScreen();
  expect(await dependencies.fileStore.listFiles('audio')).toEqual([]);
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { storeDraft } from '../../src/services/editor/drafts';
import { EMPTY_FORM_VALUES } from '../../src/services/editor/formValues';
import { createBundle, createClippings } from '../support/importFiles';
import {
  createScreenDependencies,
  pressControl,
  renderApp,
} from '../support/renderApp';

const FIRST_BUNDLE = createBundle({ text: 'First.' });
const SECOND_BUNDLE = createBundle({ text: 'Second.' });

let dependencies;
let queue;

beforeEach(() => {
  dependencies = createScreenDependencies();
  queue = dependencies.incomingShareQueue;
});

async function launchWithFiles(...contents) {
  for (const content of contents) {
    await queue.sendFile('quote.json', content);
  }
  return renderApp({ dependencies });
}

function receiveFile(content) {
  return act(() => queue.sendFile('quote.json', content));
}

test('a file that launches the app opens Import', async () => {
  await launchWithFiles(FIRST_BUNDLE);

  expect(await screen.findByText('First.')).toBeOnTheScreen();
});

test('text that reaches the running app opens the Editor, split at its author', async () => {
  await launchWithFiles();

  await act(async () => queue.sendText('“Know thyself.” — Socrates'));

  expect(await screen.findByDisplayValue('Know thyself.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Socrates')).toBeOnTheScreen();
});

test('a share queued without an event opens on foreground', async () => {
  queue.subscribe = () => () => undefined;
  await launchWithFiles();
  await receiveFile(FIRST_BUNDLE);

  await act(async () => {
    dependencies.appLifecycle.setForeground(false);
    dependencies.appLifecycle.setForeground(true);
  });

  expect(await screen.findByText('First.')).toBeOnTheScreen();
});

test.each(['Save to library', 'Discard'])(
  '%s removes the entry and its file',
  async buttonName => {
    await launchWithFiles(FIRST_BUNDLE);
    await screen.findByText('First.');

    await pressControl(buttonName);

    await waitFor(async () => expect(await queue.listShares()).toEqual([]));
    expect(await dependencies.fileStore.listFiles('incoming')).toEqual([]);
  },
);

test('a refused file can be discarded', async () => {
  await launchWithFiles('{"volume": 3}');
  await screen.findByText("This file isn't a quote bundle.");

  await pressControl('Discard');

  expect(await queue.listShares()).toEqual([]);
});

test('a file can be discarded while it is being read', async () => {
  dependencies.fileStore.readBytes = () => new Promise(() => undefined);
  await launchWithFiles(FIRST_BUNDLE);

  await pressControl('Discard');

  await waitFor(async () => expect(await queue.listShares()).toEqual([]));
});

test('finishing an import returns to the draft recovered below it', async () => {
  await queue.sendFile('My Clippings.txt', createClippings(['One.', 'Two.']));
  const values = { ...EMPTY_FORM_VALUES, text: 'A draft.' };
  await renderApp({
    dependencies,
    prepare: context => storeDraft(context, { id: 'Editor-1', values }),
  });

  await pressControl('Save to library');
  await pressControl('Open library');

  expect(await screen.findByDisplayValue('A draft.')).toBeOnTheScreen();
  expect(screen.queryByText('Discard this quote?')).toBeNull();
});

test('a file from a newer version can be kept for later', async () => {
  await launchWithFiles(createBundle({ text: 'First.' }, { version: 2 }));

  await pressControl('Keep for later');

  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
  expect(await queue.listShares()).toHaveLength(1);
});

test('shares open one at a time, oldest first', async () => {
  await launchWithFiles(FIRST_BUNDLE, SECOND_BUNDLE);
  await screen.findByText('First.');
  expect(screen.queryByText('Second.')).toBeNull();

  await pressControl('Discard');

  expect(await screen.findByText('Second.')).toBeOnTheScreen();
});

test('a share waits for an open draft', async () => {
  await launchWithFiles();
  await act(async () => queue.sendText('A draft.'));
  await screen.findByDisplayValue('A draft.');

  await receiveFile(FIRST_BUNDLE);
  await screen.findByText(/It opens when you finish here/);
  expect(screen.getByDisplayValue('A draft.')).toBeOnTheScreen();
  await pressControl('Save');

  expect(await screen.findByText('First.')).toBeOnTheScreen();
});

test('a file replaces an Import screen that still waits for one', async () => {
  await launchWithFiles();
  await pressControl(/^Import from Kindle/);
  await pressControl(/^Readwise/);

  await receiveFile(FIRST_BUNDLE);

  expect(await screen.findByText('First.')).toBeOnTheScreen();
});

describe('a share that is closed without a decision', () => {
  beforeEach(async () => {
    await launchWithFiles(FIRST_BUNDLE);
    await screen.findByText('First.');
    await pressControl('Close');
  });

  test('does not reopen on foreground', async () => {
    await act(async () => {
      dependencies.appLifecycle.setForeground(false);
      dependencies.appLifecycle.setForeground(true);
    });

    expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
    expect(screen.queryByText('First.')).toBeNull();
  });

  test('returns at the next launch', async () => {
    screen.unmount();

    await renderApp({ dependencies });

    expect(await screen.findByText('First.')).toBeOnTheScreen();
  });
});

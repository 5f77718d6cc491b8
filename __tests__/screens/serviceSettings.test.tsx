import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getServiceAddress } from '../../dev/fakeServer/protocol';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { TEST_KEYS, TEST_MODELS, TEST_VOICE_IDS } from '../../dev/testKeys';
import { pressControl } from '../support/renderApp';
import {
  openSettingsPage,
  renderWithServices,
} from '../support/renderWithServices';

const TEST_PASSED_MESSAGE = 'Key works. The server answered.';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});
afterEach(() => server.close());

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function renderFilledPhotoForm() {
  const app = await renderWithServices(server, []);
  await openSettingsPage('Photos');
  await fillField('Server address', getServiceAddress(server.url));
  await fillField('API key', TEST_KEYS.photo);
  return app;
}

test('sets up a service from a pasted endpoint and the model list', async () => {
  await renderWithServices(server, []);
  await openSettingsPage('AI explanations');
  await fillField('Server address', ` ${server.url}/v1/chat/completions `);
  await fillField('API key', TEST_KEYS.ai);
  await pressControl('Choose a model');
  await pressControl(TEST_MODELS.ai, 'radio');
  await pressControl('Test');
  await screen.findByText(TEST_PASSED_MESSAGE);

  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'AI explanations, Key works' }),
  ).toBeOnTheScreen();
});

test('a key that is saved without a test is not reported as working', async () => {
  await renderFilledPhotoForm();

  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Photos, Key saved' }),
  ).toBeOnTheScreen();
});

test('Test shows that a key is rejected', async () => {
  await renderFilledPhotoForm();
  await fillField('API key', 'wrong');

  await pressControl('Test');

  expect(
    await screen.findByText('Key rejected — check Settings.'),
  ).toBeOnTheScreen();
});

test('a test of the saved key updates its row in Settings', async () => {
  await renderWithServices(server, ['photo']);
  await openSettingsPage('Photos');
  await pressControl('Test');
  await screen.findByText(TEST_PASSED_MESSAGE);

  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'Photos, Key works' }),
  ).toBeOnTheScreen();
});

test('editing a field clears the result of the test', async () => {
  await renderFilledPhotoForm();
  await pressControl('Test');
  await screen.findByText(TEST_PASSED_MESSAGE);

  await fillField('API key', 'another');

  await waitFor(() =>
    expect(screen.queryByText(TEST_PASSED_MESSAGE)).toBeNull(),
  );
});

test('masks the key', async () => {
  await renderFilledPhotoForm();

  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
});

test('asks for the key again when the host changes', async () => {
  await renderWithServices(server, ['photo']);
  await openSettingsPage('Photos');
  await fillField('Server address', 'https://other.example.com');

  await pressControl('Save');

  expect(
    await screen.findByText('Enter your key for this server.'),
  ).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderFilledPhotoForm();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('API key')).toHaveDisplayValue(
    TEST_KEYS.photo,
  );
});

test('keeps the typed text when the keystore fails', async () => {
  const { dependencies } = await renderFilledPhotoForm();
  dependencies.secureStore.isFailing = true;

  await pressControl('Save');

  expect(
    await screen.findByText(/^Couldn’t open this phone’s secure storage/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue(TEST_KEYS.photo);
});

test('removes the key from the keystore', async () => {
  const { dependencies } = await renderWithServices(server, ['photo']);
  await openSettingsPage('Photos');

  await pressControl('Remove key');
  await pressControl('Remove');

  await screen.findByText('Key removed');
  expect(dependencies.secureStore.secrets.size).toBe(0);
});

test('plays a sample of the chosen voice before it is saved', async () => {
  await renderWithServices(server, ['speech']);
  await openSettingsPage('Read aloud');
  await pressControl('Choose a voice');
  await pressControl(TEST_VOICE_IDS[1], 'radio');

  await pressControl('Play a sample');

  await screen.findByRole('button', { name: 'Pause sample' });
  expect(JSON.parse(server.getRequests().at(-1)?.body ?? '').voice).toBe(
    TEST_VOICE_IDS[1],
  );
});

test('Privacy names the host of each service that is set up', async () => {
  await renderWithServices(server, ['ai']);

  await openSettingsPage('Privacy');

  expect(
    await screen.findByText(`Goes to ${new URL(server.url).host}`, {
      exact: false,
    }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Off. Nothing is sent.')).toHaveLength(2);
});

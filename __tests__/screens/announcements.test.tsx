import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startFakeServer, type FakeServer } from '../../dev/fakeServer/server';
import { pressControl, renderApp } from '../support/renderApp';
import {
  openSettingsPage,
  renderQuoteDetail,
  renderWithServices,
} from '../support/renderWithServices';

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});
afterEach(() => server.close());

function expectAnnouncement(message: string) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      message,
    ),
  );
}

test('announces a service error', async () => {
  server.setFailure('rateLimited');
  await renderQuoteDetail(server, ['speech']);

  await pressControl('Listen');

  await expectAnnouncement('Rate limited, try later.');
});

test('announces a generated explanation', async () => {
  await renderQuoteDetail(server, ['ai']);

  await pressControl('Explain');

  await expectAnnouncement('Explanation ready');
});

test('announces a test that passed', async () => {
  await renderWithServices(server, ['photo']);
  await openSettingsPage('Photos');

  await pressControl('Test');

  await expectAnnouncement('Key works. The server answered.');
});

test('announces the quote that "Another one" picks', async () => {
  await renderApp({ quotes: [{ text: 'First' }, { text: 'Second' }] });
  await pressControl('Today', 'tab');

  await pressControl('Another one');

  await expectAnnouncement('Second');
});

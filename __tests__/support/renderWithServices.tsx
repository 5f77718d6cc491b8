import { screen, userEvent } from '@testing-library/react-native';
import { configureFakeServices } from '../../dev/fakeServer/configureServices';
import type { FakeServer } from '../../dev/fakeServer/server';
import type { ServiceKind } from '../../src/types/remote';
import { pressControl, renderApp } from './renderApp';

export const QUOTE_TEXT =
  'We suffer more often in imagination than in reality.';

/** Launches the app with one quote, and with `services` set up on `server`. */
export function renderWithServices(
  server: FakeServer,
  services: ServiceKind[],
) {
  return renderApp({
    quotes: [{ text: QUOTE_TEXT, author: 'Seneca' }],
    prepare: context => configureFakeServices(context, server.url, services),
  });
}

export async function renderQuoteDetail(
  server: FakeServer,
  services: ServiceKind[],
) {
  const app = await renderWithServices(server, services);
  await userEvent.press(await screen.findByText(QUOTE_TEXT));
  return app;
}

export async function openSettingsPage(title: string): Promise<void> {
  await pressControl('Settings', 'tab');
  await pressControl(new RegExp(`^${title}`));
}

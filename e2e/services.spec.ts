import { startScriptedServer } from '../__tests__/support/scriptedServer';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/editorSteps';
import { openQuoteDetail, openSettingsPage } from './support/serviceSteps';

test('plays the synthesized audio to its end', async ({ page, app }) => {
  await openQuoteDetail(page, app);
  await app.controls.installTestKeys(['speech']);

  await pressButton(page, 'Listen');

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible({
    timeout: 30_000,
  });
});

test('a redirect to another origin carries no key, and its reply is discarded', async ({
  page,
  app,
}) => {
  const configuredServer = await startScriptedServer();
  const otherServer = await startScriptedServer();
  configuredServer.setReply({
    status: 307,
    headers: { Location: otherServer.url },
  });
  await app.open();
  await openSettingsPage(page, 'Photos');
  await page.getByLabel('Server address').fill(configuredServer.url);
  await page.getByLabel('API key').fill('private-key');

  await pressButton(page, 'Test');

  await expect(page.getByText('This server has moved.')).toBeVisible();
  expect(
    otherServer.requests.map(request => request.headers.authorization),
  ).toEqual([undefined]);
  await configuredServer.close();
  await otherServer.close();
});

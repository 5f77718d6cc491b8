import type { Page } from '@playwright/test';
import { fillField, openEditor, pressButton } from './support/editorSteps';
import { expect, test } from './support/fixtures';
import { selectOptions } from './support/imageBuilder';
import { openSettingsPage } from './support/serviceSteps';

const SETTINGS_PAGES = [
  'Widget',
  'AI explanations',
  'Read aloud',
  'Photos',
  'Export',
  'Import',
  'Privacy',
];

async function closeSheet(page: Page): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Close', exact: true }).click();
  await sheet.waitFor({ state: 'detached' });
}

async function leaveScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
}

async function visitTabs(page: Page): Promise<void> {
  for (const title of SETTINGS_PAGES) {
    await openSettingsPage(page, title);
    await leaveScreen(page);
  }
  for (const name of ['Today', 'Browse', 'Library']) {
    await page.getByRole('tab', { name, exact: true }).click();
  }
}

async function addQuoteInEditor(page: Page): Promise<void> {
  await openEditor(page);
  await fillField(page, 'Quote', 'Simplify, simplify.');
  await fillField(page, 'Source URL', 'https://example.com/walden');
  await pressButton(page, 'Find source');
  await page.getByRole('dialog').getByRole('searchbox').fill('Walden');
  await closeSheet(page);
  await pressButton(page, 'Save');
}

async function visitQuoteActions(page: Page): Promise<void> {
  for (const action of ['Explain', 'Listen', 'Share']) {
    await pressButton(page, action);
    await closeSheet(page);
  }
  await pressButton(page, 'Make image');
  await selectOptions(page, 'Background');
  await pressButton(page, 'Online photo');
  await closeSheet(page);
  await leaveScreen(page);
  await pressButton(page, 'More options');
  await pressButton(page, 'Photo frame');
  await page.getByRole('button', { name: /^Next/ }).click();
}

test('a tour of the app without keys makes no request', async ({
  page,
  app,
  baseURL,
}) => {
  test.slow();
  const outsideUrls: string[] = [];
  page.context().on('request', request => {
    const { origin, protocol } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== baseURL) {
      outsideUrls.push(request.url());
    }
  });
  await app.open({ library: 'sample' });

  await visitTabs(page);
  await addQuoteInEditor(page);
  await visitQuoteActions(page);
  await app.waitUntilIdle();

  expect(outsideUrls).toEqual([]);
});

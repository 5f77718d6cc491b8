import type { Page } from '@playwright/test';

export async function openImportScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Import, / }).click();
  await page.getByRole('button', { name: 'Choose a file' }).waitFor();
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

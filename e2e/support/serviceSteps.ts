import type { Page } from '@playwright/test';
import type { PreviewApp } from './previewApp';

const QUOTE_TEXT = 'We suffer more often in imagination than in reality.';

/** Launches the app with one quote, and opens it. */
export async function openQuoteDetail(
  page: Page,
  app: PreviewApp,
): Promise<void> {
  await app.open();
  await app.controls.addQuotes([
    {
      text: QUOTE_TEXT,
      author: 'Seneca',
      category: 'Stoicism',
      source: { title: 'Moral Letters to Lucilius' },
    },
  ]);
  await page.getByText(QUOTE_TEXT).click();
  await page.getByRole('button', { name: 'Explain', exact: true }).waitFor();
}

export async function openSettingsPage(
  page: Page,
  title: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

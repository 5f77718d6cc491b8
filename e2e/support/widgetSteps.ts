import type { Page } from '@playwright/test';

export async function openToday(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Today' }).click();
}

export async function openWidgetSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Widget/ }).click();
  await page.getByRole('img', { name: /^Widget preview/ }).waitFor();
}

/** Chooses, from the widget's settings, the first quote that contains `word`. */
export async function pinFirstMatch(page: Page, word: string): Promise<void> {
  await page.getByRole('radio', { name: /^Pinned quote/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Choose a quote' });
  await sheet.getByRole('searchbox').fill(word);
  await sheet.getByRole('radio', { name: word }).first().click();
  await page.getByRole('button', { name: /^Change the quote/ }).waitFor();
  await page.getByText('Choose a quote').waitFor({ state: 'detached' });
}

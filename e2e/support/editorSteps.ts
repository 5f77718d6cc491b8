import { expect, type Locator, type Page } from '@playwright/test';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  return getField(page, name).fill(text);
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the Editor from the Library, whether or not that is empty. */
export async function openEditor(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Add( quote)?$/ }).click();
  await getField(page, 'Quote').waitFor();
}

export async function pasteClipboardText(
  page: Page,
  text: string,
): Promise<void> {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await pressButton(page, 'Paste');
}

/** Waits until the debounced write has stored a draft that contains `text`. */
export async function waitForStoredDraft(
  page: Page,
  text: string,
): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const { database } = await window.preview.getContext();
        const rows = await database.selectFrom('setting').selectAll().execute();
        return JSON.stringify(rows);
      }),
    )
    .toContain(text);
}

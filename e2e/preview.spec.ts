import type { FrameLocator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const SAMPLE_TEXT = /I went to the woods/;
const EMPTY_TITLE = 'No quotes yet';

/** Opens the page with the dev panel, and returns the app inside the phone frame. */
async function openPanelPage(page: Page): Promise<FrameLocator> {
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByText(EMPTY_TITLE).waitFor({ timeout: 60_000 });
  return phone;
}

async function loadJson(page: Page, value: unknown): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Load JSON' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'quotes.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(value)),
  });
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1400, height: 900 } });

  test('the sample library persists across a reload', async ({ page }) => {
    const phone = await openPanelPage(page);
    await page.getByRole('button', { name: 'Load samples' }).click();
    await page.getByText('Quotes added: 40').waitFor();

    await page.reload();

    await expect(phone.getByText(SAMPLE_TEXT)).toBeVisible();
  });

  test('Reset empties the library', async ({ page }) => {
    const phone = await openPanelPage(page);
    await page.getByRole('button', { name: 'Load samples' }).click();
    await phone.getByText(SAMPLE_TEXT).waitFor();

    await page.getByRole('button', { name: 'Reset' }).click();

    await expect(phone.getByText(EMPTY_TITLE)).toBeVisible();
  });

  test('Load JSON adds the quotes of a file', async ({ page }) => {
    const phone = await openPanelPage(page);

    await loadJson(page, [{ text: 'Know thyself.', author: 'Chilon' }]);

    await expect(phone.getByText('Know thyself.')).toBeVisible();
  });

  test('Load JSON reports a file of another shape', async ({ page }) => {
    await openPanelPage(page);

    await loadJson(page, { quotes: [] });

    await expect(page.getByText(/Expected an array of/)).toBeVisible();
  });

  test('the widget shows the stored entry for the advanced date', async ({
    page,
  }) => {
    await openPanelPage(page);
    await page.frame({ url: /view=device/ })?.evaluate(async () => {
      const { clock, widgetStore } = window.preview.dependencies;
      const entries = ['First day', 'Second day'].map(text => ({
        quoteId: text,
        text,
        author: 'Unknown',
        sourceTitle: null,
        gradient: ['#3B3FA8', '#7C4DE8'],
      }));
      const { writeSnapshot } = widgetStore;
      // The app would replace this snapshot when it returns to the foreground.
      widgetStore.writeSnapshot = async () => {};
      await writeSnapshot(
        JSON.stringify({
          version: 1,
          startDate: clock.getLocalDate(),
          entries,
        }),
      );
    });
    await page.getByText('First day').first().waitFor();

    await page.getByRole('button', { name: 'Next day' }).click();

    await expect(page.getByText('Second day')).toHaveCount(2);
  });
});

test('a narrow window shows the app without the panel', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText(EMPTY_TITLE)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByLabel('Dev panel')).toHaveCount(0);
});

test('a font scale of 2 doubles the size of quote text', async ({
  page,
  app,
}) => {
  await app.open({ library: 'sample' });
  const quote = page.getByText(SAMPLE_TEXT);
  await expect(quote).toHaveCSS('font-size', '17px');

  await app.controls.setFontScale(2);

  await expect(quote).toHaveCSS('font-size', '34px');
});

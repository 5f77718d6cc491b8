import type { Frame, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const LAUNCH_TIMEOUT_MS = 60_000;

/** Waits until the app has launched inside the phone frame, and returns that frame. */
async function waitForPhone(page: Page): Promise<Frame> {
  await page
    .frameLocator('iframe')
    .getByRole('tab', { name: 'Library' })
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  return page.frame({ url: /view=device/ }) as Frame;
}

async function openPanelPage(page: Page): Promise<Frame> {
  await page.goto('/');
  return waitForPhone(page);
}

async function readStoredTexts(page: Page): Promise<string[]> {
  const phone = await waitForPhone(page);
  return phone.evaluate(async () => {
    const { database } = await window.preview.getContext();
    const rows = await database.selectFrom('quote').select('text').execute();
    return rows.map(row => row.text);
  });
}

async function loadSamples(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Load samples' }).click();
  await page.getByText('Quotes added').waitFor();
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
    await openPanelPage(page);
    await loadSamples(page);

    await page.reload();

    expect(await readStoredTexts(page)).toHaveLength(40);
  });

  test('Reset empties the library', async ({ page }) => {
    await openPanelPage(page);
    await loadSamples(page);

    const relaunch = page.waitForEvent('framenavigated');
    await page.getByRole('button', { name: 'Reset' }).click();
    await relaunch;

    expect(await readStoredTexts(page)).toEqual([]);
  });

  test('Load JSON adds the quotes of a file', async ({ page }) => {
    await openPanelPage(page);

    await loadJson(page, [{ text: 'Know thyself.', author: 'Chilon' }]);

    await expect.poll(() => readStoredTexts(page)).toEqual(['Know thyself.']);
  });

  test('Load JSON reports a file of another shape', async ({ page }) => {
    await openPanelPage(page);

    await loadJson(page, { quotes: [] });

    await expect(page.getByText(/Expected an array of/)).toBeVisible();
  });

  test('the widget shows the stored entry for the advanced date', async ({
    page,
  }) => {
    const phone = await openPanelPage(page);
    await phone.evaluate(async () => {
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

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await expect(page.getByLabel('Dev panel')).toHaveCount(0);
});

test('a font scale of 2 enlarges text', async ({ page, app }) => {
  await app.open();
  const heading = page.getByRole('heading', { name: 'Library', exact: true });
  const getFontSize = () =>
    heading.evaluate(element => parseFloat(getComputedStyle(element).fontSize));
  const normalFontSize = await getFontSize();

  await app.controls.setFontScale(2);

  await expect.poll(getFontSize).toBeGreaterThan(normalFontSize);
});

import type { FrameLocator, Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const LAUNCH_TIMEOUT_MS = 60_000;

test.use({ viewport: { width: 1400, height: 900 } });

async function openPanelPage(page: Page): Promise<FrameLocator> {
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone
    .getByRole('tab', { name: 'Today' })
    .click({ timeout: LAUNCH_TIMEOUT_MS });
  return phone;
}

function getWidgetText(page: Page): Locator {
  return page.locator('.widget.medium .text');
}

/** Returns the text that the widget shows once the samples have loaded. */
async function loadSamples(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Load samples' }).click();
  return getWidgetText(page).innerText();
}

test('on the next day the widget and Today show the same new quote', async ({
  page,
}) => {
  const phone = await openPanelPage(page);
  const firstText = await loadSamples(page);

  await page.getByRole('button', { name: 'Next day' }).click();

  await expect(getWidgetText(page)).not.toHaveText(firstText);
  const secondText = await getWidgetText(page).innerText();
  await expect(phone.getByText('Earlier this week')).toBeVisible();
  await expect(phone.getByRole('button', { name: secondText })).toBeVisible();
});

test('"Another one" changes the widget', async ({ page }) => {
  const phone = await openPanelPage(page);
  const firstText = await loadSamples(page);

  await phone.getByRole('button', { name: 'Another one' }).click();

  await expect(getWidgetText(page)).not.toHaveText(firstText);
});

test("a tap on the widget opens its quote's Detail", async ({ page }) => {
  const phone = await openPanelPage(page);
  await loadSamples(page);
  await page.getByRole('button', { name: 'Next week' }).click();
  await phone.getByText('Earlier this week').waitFor();
  const text = await getWidgetText(page).innerText();

  await getWidgetText(page).click();

  await expect(
    phone.getByRole('button', { name: /^Use in widget/ }),
  ).toBeVisible();
  await expect(phone.getByText(text).last()).toBeVisible();
});

test('a tap on the empty widget opens the Editor', async ({ page }) => {
  const phone = await openPanelPage(page);

  await page
    .getByRole('button', { name: 'Add your first quote' })
    .first()
    .click();

  await expect(
    phone.getByRole('textbox', { name: 'Quote', exact: true }),
  ).toBeVisible();
});

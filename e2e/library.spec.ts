import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  addNumberedQuotes,
  getBox,
  getButton,
  searchLibrary,
} from './support/libraryPage';
import type { PreviewApp } from './support/previewApp';
import { SCREEN_SIZES } from './support/screenSizes';

function getRow(page: Page, number: number) {
  return page
    .getByTestId('quote-row')
    .filter({ has: page.getByText(`Quote ${number}`, { exact: true }) });
}

async function openList(page: Page, app: PreviewApp, quoteCount: number) {
  await app.open();
  await addNumberedQuotes(app, quoteCount);
  await getRow(page, 1).hover();
}

/** Each scroll to the end loads one more page. */
async function scrollToLastRow(page: Page, app: PreviewApp, number: number) {
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await app.waitUntilIdle();
    await expect(getRow(page, number)).toBeInViewport({ timeout: 100 });
  }).toPass();
}

test('a favorite toggle deep in the list keeps the scroll position', async ({
  page,
  app,
}) => {
  await openList(page, app, 180);
  await scrollToLastRow(page, app, 180);
  const row = getRow(page, 177);
  const expectedBox = await getBox(row);
  await row.getByRole('switch').click();
  await expect(row.getByRole('switch')).toBeChecked();
  await app.waitUntilIdle();
  expect(await getBox(row)).toEqual(expectedBox);
});

test('pressing the Library tab again scrolls to the top', async ({
  page,
  app,
}) => {
  await openList(page, app, 40);
  await scrollToLastRow(page, app, 40);
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(getRow(page, 1)).toBeInViewport();
});

test('the photo frame starts on the first row in view', async ({
  page,
  app,
}) => {
  await openList(page, app, 40);
  const listBox = await getBox(page.getByTestId('quote-list'));
  const rowBox = await getBox(getRow(page, 4));
  await page.mouse.wheel(0, rowBox.y - listBox.y - 20);
  await app.waitUntilIdle();
  await app.controls.rotateDevice('landscape');
  await expect(page.getByTestId('frame').getByText('Quote 4')).toBeVisible();
});

test('a search starts at its first match', async ({ page, app }) => {
  await openList(page, app, 40);
  await scrollToLastRow(page, app, 40);
  await searchLibrary(page, 'quote');
  await expect(page.getByText('40 matches')).toBeInViewport();
});

test('the last row is clear of the + button on a small phone', async ({
  page,
  app,
}) => {
  await page.setViewportSize(SCREEN_SIZES.small);
  await openList(page, app, 20);
  await scrollToLastRow(page, app, 20);
  const rowBox = await getBox(getRow(page, 20));
  const addBox = await getBox(getButton(page, 'Add quote'));
  expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(addBox.y);
});

test('a long press selects a row, and releasing it changes nothing', async ({
  page,
  app,
}) => {
  await openList(page, app, 3);
  await page.mouse.down();
  await page.getByText('1 selected').waitFor();
  await page.mouse.up();
  await app.waitUntilIdle();
  await expect(getRow(page, 1).getByRole('checkbox')).toBeChecked();
});

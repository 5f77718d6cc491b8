import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  addNumberedQuotes,
  getBox,
  getButton,
  LONGEST_QUOTE,
  showCards,
} from './support/libraryPage';
import type { PreviewApp } from './support/previewApp';
import { SCREEN_SIZES } from './support/screenSizes';

const SWIPE_DISTANCE = 220;

async function openCards(page: Page, app: PreviewApp, quoteCount: number) {
  await app.open();
  await addNumberedQuotes(app, quoteCount);
  await showCards(page);
}

/** Presses on the current card and drags it, without releasing it. */
async function dragCard(page: Page, distance: number) {
  const box = await getBox(page.getByTestId('current-card'));
  const startX = box.x + box.width / 2 - distance / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y, { steps: 12 });
}

async function swipeCard(
  page: Page,
  app: PreviewApp,
  direction: 'left' | 'right',
) {
  await dragCard(page, direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE);
  await page.mouse.up();
  await app.waitUntilIdle();
}

async function getCardOffset(page: Page) {
  const box = await getBox(page.getByTestId('current-card'));
  return Math.round(box.x + box.width / 2 - SCREEN_SIZES.phone.width / 2);
}

async function expectCenteredCard(page: Page, number: number, count: number) {
  await expect(getButton(page, `Quote ${number}`)).toBeVisible();
  await expect(page.getByText(`${number} of ${count}`)).toBeVisible();
  await expect.poll(() => getCardOffset(page)).toBe(0);
}

for (const quoteCount of [1, 2, 300]) {
  test(`a swipe wraps in both directions with ${quoteCount} quotes`, async ({
    page,
    app,
  }) => {
    await openCards(page, app, quoteCount);
    await swipeCard(page, app, 'right');
    await expectCenteredCard(page, quoteCount, quoteCount);
    await swipeCard(page, app, 'left');
    await expectCenteredCard(page, 1, quoteCount);
  });
}

test('the card follows the pointer', async ({ page, app }) => {
  await openCards(page, app, 3);
  await dragCard(page, -120);
  await expect.poll(() => getCardOffset(page)).toBeLessThan(-80);
});

test('a short drag returns the card, and does not open it', async ({
  page,
  app,
}) => {
  await openCards(page, app, 3);
  await dragCard(page, -36);
  await app.waitUntilIdle();
  await page.mouse.up();
  await app.waitUntilIdle();
  await expectCenteredCard(page, 1, 3);
});

test('the card that slides in is not replaced when the swipe settles', async ({
  page,
  app,
}) => {
  await openCards(page, app, 30);
  const nextCard = await page
    .getByTestId('neighbor-card')
    .last()
    .elementHandle();
  await swipeCard(page, app, 'left');
  expect(await nextCard?.getAttribute('data-testid')).toBe('current-card');
  expect(await nextCard?.textContent()).toContain('Quote 2');
});

test('a tap after a swipe opens the card', async ({ page, app }) => {
  await openCards(page, app, 3);
  await swipeCard(page, app, 'left');
  await getButton(page, 'Quote 2').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
});

test('the longest quote scrolls to its end inside the card', async ({
  page,
  app,
}) => {
  await app.open();
  await app.controls.addQuotes([LONGEST_QUOTE]);
  await showCards(page);
  const card = page.getByTestId('current-card');
  await card.hover();
  await page.mouse.wheel(0, 10_000);
  await app.waitUntilIdle();
  const textBox = await getBox(card.getByText('It was the best of times'));
  const toggleBox = await getBox(card.getByRole('switch', { name: 'Pin' }));
  expect(textBox.y + textBox.height).toBeLessThanOrEqual(toggleBox.y);
});

test('the card and its buttons are clear of the + button on a small phone', async ({
  page,
  app,
}) => {
  await page.setViewportSize(SCREEN_SIZES.small);
  await openCards(page, app, 3);
  await app.waitUntilIdle();
  const addBox = await getBox(getButton(page, 'Add quote'));
  const cardBox = await getBox(page.getByTestId('current-card'));
  const nextBox = await getBox(getButton(page, 'Next quote'));
  expect(cardBox.y + cardBox.height).toBeLessThanOrEqual(addBox.y);
  expect(nextBox.x + nextBox.width).toBeLessThanOrEqual(addBox.x);
});

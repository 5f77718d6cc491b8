import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  FRAME_QUOTES,
  openFrameWith,
  waitForSlide,
} from './support/frameSteps';
import { getBox, getButton } from './support/libraryPage';
import { orientSize, SCREEN_SIZES } from './support/screenSizes';

const QUOTES = [
  { text: 'Third quote', isFavorite: true },
  { text: 'Second quote', isFavorite: true },
  { text: 'First quote' },
];

async function expectPortraitWithoutFrame(page: Page): Promise<void> {
  await expect(page.getByTestId('frame')).toHaveCount(0);
  await expect.poll(() => page.viewportSize()).toEqual(SCREEN_SIZES.phone);
}

async function tapCenter(page: Page): Promise<void> {
  const { width, height } = orientSize(SCREEN_SIZES.phone, 'landscape');
  await page.mouse.click(width / 2, height / 2);
}

test('turning back closes the frame', async ({ page, app }) => {
  await openFrameWith(app, QUOTES);
  await waitForSlide(page, 'First quote');

  await app.controls.rotateDevice('portrait');

  await expectPortraitWithoutFrame(page);
});

test('after Close, the phone stays in portrait until it is next turned', async ({
  page,
  app,
}) => {
  await openFrameWith(app, QUOTES);

  await getButton(page, 'Close frame').click();
  await app.waitUntilIdle();
  await expectPortraitWithoutFrame(page);

  await app.controls.rotateDevice('portrait');
  await app.controls.rotateDevice('landscape');
  await waitForSlide(page, 'First quote');
});

test('rotation lock keeps the frame closed', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await app.controls.setRotationLocked(true);

  await app.controls.rotateDevice('landscape');

  await app.waitUntilIdle();
  await expectPortraitWithoutFrame(page);
});

test("taps follow the Library's filter and wrap", async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes(QUOTES);
  await page.getByText('First quote').waitFor();
  await app.waitUntilIdle();
  await page.getByText('Favorites', { exact: true }).click();
  await expect(page.getByText('First quote')).toHaveCount(0);
  await app.waitUntilIdle();

  await app.controls.rotateDevice('landscape');

  await waitForSlide(page, 'Second quote');
  await tapCenter(page);
  await waitForSlide(page, 'Third quote');
  await tapCenter(page);
  await waitForSlide(page, 'Second quote');
});

test('the frame starts on the row in view, which is in view again afterward', async ({
  page,
  app,
}) => {
  await app.open();
  await app.controls.addQuotes(
    Array.from({ length: 40 }, (_, index) => ({
      text: `Quote ${
        40 - index
      }: long enough to wrap in portrait, but not in landscape.`,
    })),
  );
  await page.getByText('Quote 1:').hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByText('Quote 1:')).not.toBeInViewport();
  await app.waitUntilIdle();

  await app.controls.rotateDevice('landscape');
  const slideText = await (await waitForSlide(page)).innerText();
  await app.controls.rotateDevice('portrait');

  await expectPortraitWithoutFrame(page);
  await app.waitUntilIdle();
  const label = slideText.slice(0, slideText.indexOf(':') + 1);
  expect(label).not.toBe('Quote 1:');
  await expect(page.getByText(label)).toBeInViewport();
});

for (const [name, quote] of Object.entries(FRAME_QUOTES)) {
  test(`the ${name} quote stays clear of the controls on a small phone with large text`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize(SCREEN_SIZES.small);
    await openFrameWith(app, [quote], { hasPhotoKey: true });
    await app.controls.setFontScale(2);
    const block = await waitForSlide(page, 'Photo by');
    await app.waitUntilIdle();

    const { x, y, width, height } = await getBox(block);
    const closeButton = await getBox(getButton(page, 'Close frame'));
    const credit = await getBox(page.getByRole('link'));
    expect(Math.min(x, y)).toBeGreaterThan(0);
    expect(x + width).toBeLessThanOrEqual(closeButton.x);
    expect(y + height).toBeLessThanOrEqual(credit.y);
  });
}

test('a tap continues a long quote with its next part', async ({
  page,
  app,
}) => {
  await openFrameWith(app, [FRAME_QUOTES.longest]);
  await waitForSlide(page, 'Part 1 of');

  await tapCenter(page);

  await waitForSlide(page, 'Part 2 of');
});

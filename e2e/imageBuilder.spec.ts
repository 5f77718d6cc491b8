import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { IMAGE_HEIGHTS } from '../src/constants/imageOptions';
import { IMAGE_TEMPLATES } from '../src/constants/imageTemplates';
import { expect, test } from './support/fixtures';
import {
  dragSliderToEnd,
  exportImage,
  IMAGE_QUOTES,
  openImageBuilder,
  pickDevicePhoto,
  selectOptions,
} from './support/imageBuilder';
import { SCREEN_SIZES } from './support/screenSizes';

const TEMPLATE_LABELS = Object.values(IMAGE_TEMPLATES).map(
  ({ label }) => label,
);
const MAX_DARK_CHANNEL = 100;

function getPixel({ data, width }: PNG, x: number, y: number): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 4)];
}

/** Returns the edges of the dark pixels of a light image, as fractions of its size. */
function getInkBounds({ data, width, height }: PNG): number[] {
  let [left, top, right, bottom] = [width, height, 0, 0];
  // The margin excludes the rounded corners and the shadow of the preview.
  const margin = Math.round(width * 0.03);
  for (let y = margin; y < height - margin; y += 1) {
    for (let x = margin; x < width - margin; x += 1) {
      if (data.readUInt8((y * width + x) * 4) < MAX_DARK_CHANNEL) {
        [left, right] = [Math.min(left, x), Math.max(right, x)];
        [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
      }
    }
  }
  return [left / width, top / height, right / width, bottom / height];
}

/** Returns how far the quote and its attribution reach past the text area, in canvas widths. */
function measureOverflow(page: Page): Promise<number> {
  return page
    .getByTestId('preview-canvas')
    .getByTestId('text-area')
    .evaluate((area: HTMLElement) => {
      const block = area.firstElementChild as HTMLElement;
      const textOverflows = [...area.querySelectorAll('[dir]')].map(
        text => text.scrollWidth - text.clientWidth,
      );
      const overflow = Math.max(
        block.offsetHeight - area.offsetHeight,
        block.offsetWidth - area.offsetWidth,
        ...textOverflows,
      );
      return overflow / area.parentElement!.offsetWidth;
    });
}

function countLinesOfWord(page: Page, word: string): Promise<number> {
  return page
    .getByTestId('preview-canvas')
    .getByText(word)
    .evaluate((element, length) => {
      const range = document.createRange();
      range.setStart(element.firstChild!, 0);
      range.setEnd(element.firstChild!, length);
      return range.getClientRects().length;
    }, word.length);
}

test('acceptance 12: a 9:16 image exports as a PNG of 1080×1920', async ({
  page,
  app,
}) => {
  await openImageBuilder(page, app);
  await page.getByRole('radio', { name: '9:16' }).click();

  const { width, height } = await exportImage(page);

  expect({ width, height }).toEqual({ width: 1080, height: 1920 });
});

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('every ratio exports at its exact size, filled to the last pixel', async ({
      page,
      app,
    }) => {
      await openImageBuilder(page, app);
      await selectOptions(page, 'Poster');

      for (const [ratio, height] of Object.entries(IMAGE_HEIGHTS)) {
        await selectOptions(page, ratio);
        const image = await exportImage(page, 'Share');

        expect([image.width, image.height]).toEqual([1080, height]);
        expect(getPixel(image, 1079, height - 1)).toEqual([255, 206, 51, 255]);
      }
    });
  });
}

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 3 });

  for (const [name, quote] of Object.entries(IMAGE_QUOTES)) {
    test(`the ${name} quote stays inside the text area of every template`, async ({
      page,
      app,
    }) => {
      test.slow();
      await openImageBuilder(page, app, quote);
      await selectOptions(page, '1:1');

      for (const label of TEMPLATE_LABELS) {
        await selectOptions(page, label);

        expect(await measureOverflow(page), label).toBeLessThan(0.005);
      }
    });
  }

  test('the largest size still fits', async ({ page, app }) => {
    await openImageBuilder(page, app);
    await selectOptions(page, 'Layout');

    await dragSliderToEnd(page, 'Size', 'max');

    await expect(page.getByRole('slider')).toContainText('100%');
    expect(await measureOverflow(page)).toBeLessThan(0.005);
  });

  test('a long word stays whole at the largest size', async ({ page, app }) => {
    await openImageBuilder(page, app, IMAGE_QUOTES.longWord);
    await selectOptions(page, '9:16', 'Layout');

    await dragSliderToEnd(page, 'Size', 'max');

    await expect(page.getByRole('slider')).toContainText('100%');
    expect(await countLinesOfWord(page, 'Incomprehensibilities')).toBe(1);
  });

  test('the export has the layout of the preview', async ({ page, app }) => {
    await openImageBuilder(page, app);
    await selectOptions(page, 'Minimal');
    const preview = await page.getByTestId('preview-canvas').screenshot();

    const exportBounds = getInkBounds(await exportImage(page));

    expect(exportBounds).toEqual(
      getInkBounds(PNG.sync.read(preview)).map(edge => expect.closeTo(edge, 2)),
    );
  });
});

test("the phone's text size does not change the export", async ({
  page,
  app,
}) => {
  await openImageBuilder(page, app);
  const regularImage = await exportImage(page, 'Share');

  await app.controls.setFontScale(2);
  const largeTextImage = await exportImage(page, 'Share');

  expect(largeTextImage.data.equals(regularImage.data)).toBe(true);
});

test('the export shows a device photo under the darkest overlay', async ({
  page,
  app,
}) => {
  const whitePhoto = new PNG({ width: 40, height: 30 });
  whitePhoto.data.fill(255);
  await openImageBuilder(page, app);
  await selectOptions(page, 'Background');
  await pickDevicePhoto(page, PNG.sync.write(whitePhoto));
  await page.getByTestId('background-photo').waitFor();
  await dragSliderToEnd(page, 'Darken', 'max');

  const image = await exportImage(page);

  expect(getPixel(image, 20, 20)).toEqual([51, 51, 51, 255]);
});

test('the canvas and the actions are visible on the smallest phone', async ({
  page,
  app,
}) => {
  await page.setViewportSize(SCREEN_SIZES.small);
  await openImageBuilder(page, app);
  const preview = page.getByRole('img', { name: /^Preview/ });

  expect((await preview.boundingBox())?.height).toBeGreaterThan(200);
  await expect(preview).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save PNG' })).toBeInViewport({
    ratio: 1,
  });
});

test('the selected template is in view when its section opens', async ({
  page,
  app,
}) => {
  await openImageBuilder(page, app);

  await selectOptions(page, 'Minimal', 'Layout', 'Style');

  await expect(page.getByRole('radio', { name: 'Minimal' })).toBeInViewport({
    ratio: 1,
  });
});

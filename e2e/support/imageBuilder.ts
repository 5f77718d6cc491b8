import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { QuoteFixture } from '../../dev/quoteFixtures';
import { expect } from './fixtures';
import type { PreviewApp } from './previewApp';

function repeatToLength(text: string, length: number): string {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

export const IMAGE_QUOTES = {
  sentence: {
    text: 'We suffer more often in imagination than in reality.',
    author: 'Seneca',
    source: { title: 'Moral Letters to Lucilius' },
  },
  shortest: { text: 'Be.' },
  longest: {
    text: repeatToLength(
      'I went to the woods because I wished to live deliberately, to front only the essential facts of life, and see if I could not learn what it had to teach. ',
      2000,
    ),
    author: repeatToLength('Henry David Thoreau and ', 120),
    source: { title: repeatToLength('Walden; or, Life in the Woods, ', 200) },
  },
  manyLines: { text: repeatToLength('One more line\n', 2000), author: 'Anon' },
  longWord: { text: 'Incomprehensibilities abound.', author: 'Anon' },
  unbroken: { text: 'w'.repeat(2000), author: 'W'.repeat(120) },
  chinese: {
    text: repeatToLength('知人者智，自知者明。胜人者有力，自胜者强。', 2000),
    author: '老子',
    source: { title: '道德经' },
  },
  arabic: {
    text: 'على قدر أهل العزم تأتي العزائم\nوتأتي على قدر الكرام المكارم',
    author: 'المتنبي',
  },
  emoji: { text: 'Keep going 🌊🌙✨ 👩‍👩‍👧‍👦 one wave at a time', author: 'Mom' },
} satisfies Record<string, QuoteFixture>;

export async function waitForTextFit(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: /^Preview/ })).toBeVisible();
  await page.waitForFunction(
    () => !document.querySelector('[data-testid="text-fit-probe"]'),
  );
}

export async function openImageBuilder(
  page: Page,
  app: PreviewApp,
  quote: QuoteFixture = IMAGE_QUOTES.sentence,
): Promise<void> {
  await app.open();
  await app.controls.addQuotes([quote]);
  await page.getByRole('button', { name: quote.text.slice(0, 12) }).click();
  await page.getByRole('button', { name: 'Make image' }).click();
  await waitForTextFit(page);
}

/** Selects each radio control in turn. */
export async function selectOptions(
  page: Page,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await waitForTextFit(page);
}

/** Drags a slider past one end of its track. */
export async function dragSliderToEnd(
  page: Page,
  name: string,
  end: 'min' | 'max',
): Promise<void> {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  await page.mouse.down();
  const box = (await slider.boundingBox())!;
  await page.mouse.move(box.x + (end === 'min' ? 1 : box.width - 1), box.y);
  await page.mouse.up();
}

export async function exportImage(
  page: Page,
  buttonName: 'Save PNG' | 'Share' = 'Save PNG',
): Promise<PNG> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await downloadPromise;
  return PNG.sync.read(await readFile(await download.path()));
}

export async function pickDevicePhoto(
  page: Page,
  buffer: Buffer,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

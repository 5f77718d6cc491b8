import type { Locator, Page } from '@playwright/test';
import type { QuoteFixture } from '../../dev/quoteFixtures';
import { expect } from './fixtures';
import type { PreviewApp } from './previewApp';

function repeatToLimit(text: string): string {
  return text.repeat(2000).slice(0, 2000).trim();
}

export const FRAME_QUOTES = {
  shortest: { text: 'Be.' },
  longest: {
    text: repeatToLimit(
      'I went to the woods because I wished to live deliberately, to front only the essential facts of life, and see if I could not learn what it had to teach. I did not wish to live what was not life, living is so dear. ',
    ),
    author: 'Henry David Thoreau',
    source: { title: 'Walden; or, Life in the Woods' },
  },
  verse: {
    text: '“Hope” is the thing with feathers\nThat perches in the soul,\nAnd sings the tune without the words,\nAnd never stops at all.',
    author: 'Emily Dickinson',
    source: { title: 'Poems' },
  },
  chinese: {
    text: repeatToLimit(
      '合抱之木，生于毫末；九层之台，起于累土；千里之行，始于足下。',
    ),
    author: '老子',
    source: { title: '道德经' },
  },
  arabic: {
    text: 'على قدر أهل العزم تأتي العزائم، وتأتي على قدر الكرام المكارم، وتعظم في عين الصغير صغارها',
    author: 'المتنبي',
  },
  unbroken: {
    text: 'W'.repeat(2000),
    author: 'Author '.repeat(17).trim(),
    source: { title: 'Title '.repeat(33).trim() },
  },
} satisfies Record<string, QuoteFixture>;

/** Waits until the cross-fade has ended, and returns the block of the quote and its attribution. */
export async function waitForSlide(
  page: Page,
  text: string | RegExp = /./,
): Promise<Locator> {
  const slide = page.getByTestId('frame-slide');
  await expect(slide.last()).toContainText(text);
  await expect(slide).toHaveCount(1);
  await expect(slide).toHaveCSS('opacity', '1');
  return slide.getByTestId('frame-quote');
}

/** Launches the app with `quotes`, the last as the newest, and turns the phone. */
export async function openFrameWith(
  app: PreviewApp,
  quotes: QuoteFixture[],
  { hasPhotoKey = false } = {},
): Promise<void> {
  await app.open();
  await app.controls.addQuotes(quotes);
  if (hasPhotoKey) {
    await app.controls.installTestKeys(['photo']);
  }
  await app.controls.rotateDevice('landscape');
}

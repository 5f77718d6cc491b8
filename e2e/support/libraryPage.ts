import type { Locator, Page } from '@playwright/test';
import { MAX_LENGTH } from '../../src/constants/limits';
import type { PreviewApp } from './previewApp';

function repeatToLength(text: string, length: number): string {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

/** Every field is at its limit. */
export const LONGEST_QUOTE = {
  text: repeatToLength(
    'It was the best of times, it was the worst of times, it was the age of wisdom, it was the age of foolishness. ',
    MAX_LENGTH.text,
  ),
  author: repeatToLength('Charles John Huffam Dickens ', MAX_LENGTH.author),
  category: repeatToLength('Opening lines of novels ', MAX_LENGTH.category),
  source: {
    title: repeatToLength('A Tale of Two Cities ', MAX_LENGTH.sourceTitle),
  },
  isPinned: true,
};

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function searchLibrary(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search quotes' }).fill(text);
}

export async function showCards(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Cards' }).click();
  await page.getByTestId('current-card').waitFor();
}

/** Adds "Quote 1" to "Quote <count>", the first as the newest. */
export async function addNumberedQuotes(
  app: PreviewApp,
  count: number,
): Promise<void> {
  await app.controls.addQuotes(
    Array.from({ length: count }, (_, index) => ({
      text: `Quote ${count - index}`,
    })),
  );
}

export async function getBox(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box.`);
  }
  return box;
}

/** Makes each later read of the database hang or fail. */
export async function interceptReads(
  page: Page,
  outcome: 'pending' | 'rejected',
): Promise<void> {
  await page.evaluate(async readOutcome => {
    const context = await window.preview.getContext();
    context.database = context.database.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: () =>
        readOutcome === 'pending'
          ? new Promise(() => {})
          : Promise.reject(new Error('disk I/O error')),
    });
  }, outcome);
}

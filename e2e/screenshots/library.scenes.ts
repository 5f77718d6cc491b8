import type { Page } from '@playwright/test';
import { UNDO_TIMEOUT_MS } from '../../src/constants/limits';
import {
  getButton,
  interceptReads,
  LONGEST_QUOTE,
  searchLibrary,
  showCards,
} from '../support/libraryPage';
import type { PreviewApp } from '../support/previewApp';
import { defineScene } from './defineScene';

const RIGHT_TO_LEFT_QUOTE = {
  text: 'على قدر أهل العزم تأتي العزائم، وتأتي على قدر الكرام المكارم',
  author: 'المتنبي',
  category: 'شعر',
  source: { title: 'ديوان المتنبي' },
  isPinned: true,
};

/** Keeps a toast on screen until every variant is captured. */
async function disableLongTimers(page: Page): Promise<void> {
  await page.evaluate(minDelayMs => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs = 0) =>
      delayMs < minDelayMs ? setTimeout(callback, delayMs) : 0;
  }, UNDO_TIMEOUT_MS);
}

async function openSampleLibrary(page: Page, app: PreviewApp): Promise<void> {
  await app.open({ library: 'sample' });
  await getButton(page, 'Dismiss backup reminder').click();
  await page.getByText('Back up your quotes').waitFor({ state: 'hidden' });
}

async function startSelection(page: Page): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page, 'Select quotes').click();
  await page.getByRole('checkbox', { name: 'I went to the woods' }).click();
  await page.getByText('1 selected').waitFor();
}

async function checkFilterValues(page: Page): Promise<void> {
  await getButton(page, 'Author').click();
  const checkboxes = page.getByRole('dialog').getByRole('checkbox');
  await checkboxes.nth(0).click();
  await checkboxes.nth(1).click();
}

defineScene('library-empty', async ({ page, app }) => {
  await app.open();
  await page.getByText('No quotes yet').waitFor();
});

defineScene('library-list', async ({ page, app }) => {
  await openSampleLibrary(page, app);
});

defineScene('library-backup-reminder', async ({ page, app }) => {
  await app.open({ library: 'sample' });
  await page.getByText('Back up your quotes').waitFor();
});

defineScene('library-loading', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await interceptReads(page, 'pending');
  await page.getByRole('radio', { name: 'Cards' }).click();
  await page.getByLabel('Loading').waitFor();
});

defineScene('library-error', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await interceptReads(page, 'rejected');
  await page.getByRole('checkbox', { name: 'Favorites' }).click();
  await getButton(page, 'Retry').waitFor();
});

defineScene('library-longest', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([{ text: 'Know thyself.' }, LONGEST_QUOTE]);
  await page.getByText('All quotes · 2').waitFor();
});

defineScene('library-right-to-left', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([
    { text: '千里之行，始于足下。', author: '老子', category: '道' },
    RIGHT_TO_LEFT_QUOTE,
  ]);
  await page.getByText('All quotes · 2').waitFor();
});

defineScene('library-search', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await app.controls.addQuotes([
    { text: `${LONGEST_QUOTE.text.slice(0, 880)}It was a season of patience.` },
    {
      text: 'No great thing is created suddenly.',
      author: 'Epictetus',
      category: 'Stoicism',
      source: { title: 'Discourses' },
      notes:
        'From the chapter on what philosophy promises. A fig needs time to ripen, so read this when I run out of patience.',
    },
  ]);
  await searchLibrary(page, 'patien');
  await page.getByText(/\d+ matches/).waitFor();
});

defineScene('library-no-matches', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await searchLibrary(page, 'zeppelin');
  await page.getByText('No matches').waitFor();
});

defineScene('library-no-favorites', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([{ text: 'Know thyself.' }]);
  await page.getByRole('checkbox', { name: 'Favorites' }).click();
  await page.getByText('No favorites yet').waitFor();
});

defineScene('library-filter-sheet', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await checkFilterValues(page);
});

defineScene('library-filtered', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await checkFilterValues(page);
  await page.getByRole('button', { name: 'Apply' }).click();
  await getButton(page, 'Clear filters').waitFor();
});

defineScene('library-menu', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await getButton(page, 'More options').click();
  await getButton(page, 'Photo frame').waitFor();
});

defineScene('library-sort-sheet', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await getButton(page, 'Sort: Newest').click();
  await page.getByText('Oldest first').waitFor();
});

defineScene('library-selection', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await startSelection(page);
});

defineScene('library-set-category', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await startSelection(page);
  await getButton(page, 'Set category').click();
  await getButton(page, 'No category').waitFor();
});

defineScene('library-cards', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await showCards(page);
});

defineScene('library-cards-search', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await showCards(page);
  await searchLibrary(page, 'life');
  await page.getByText(/\d+ match/).waitFor();
});

defineScene('library-cards-longest', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([{ text: 'Know thyself.' }, LONGEST_QUOTE]);
  await showCards(page);
});

defineScene('library-cards-right-to-left', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([RIGHT_TO_LEFT_QUOTE]);
  await showCards(page);
});

defineScene('library-cards-notes-match', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([
    {
      text: 'No great thing is created suddenly.',
      author: 'Epictetus',
      category: 'Patience',
      notes: 'Read this when I run out of patience.',
    },
  ]);
  await showCards(page);
  await searchLibrary(page, 'patien');
  await page.getByText('1 match').waitFor();
});

defineScene('library-undo-toast', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await startSelection(page);
  await getButton(page, 'Delete').click();
  await disableLongTimers(page);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await getButton(page, 'Undo').waitFor();
});

defineScene('library-filter-no-matches', async ({ page, app }) => {
  await openSampleLibrary(page, app);
  await getButton(page, 'Author').click();
  await page
    .getByRole('searchbox', { name: 'Find an author or category' })
    .fill('zzz');
  await page.getByText('No such author or category').waitFor();
});

defineScene('library-database-error', async ({ page, app }) => {
  await app.open();
  await page.evaluate(async () => {
    const connection = await window.preview.dependencies.sqlDriver.open();
    const { database } = await window.preview.getContext();
    // Reserving the connection keeps the write out of a startup transaction, which the reload would roll back.
    await database
      .connection()
      .execute(() => connection.execute('PRAGMA user_version = 999', []));
  });
  await page.reload();
  await page.getByText('Couldn’t open your library').waitFor();
});

import type { Page } from '@playwright/test';
import { SAMPLE_QUOTES } from '../../dev/quoteFixtures';
import {
  fillField,
  getField,
  openEditor,
  pasteClipboardText,
  pressButton,
  waitForStoredDraft,
} from '../support/editorSteps';
import type { PreviewApp } from '../support/previewApp';
import { defineScene } from './defineScene';

const QUOTE_TEXT = 'Begin at once to live, and count each day a separate life.';

async function openSampleEditor(page: Page, app: PreviewApp): Promise<void> {
  await app.open({ library: 'sample' });
  await openEditor(page);
}

async function fillForm(page: Page): Promise<void> {
  await fillField(page, 'Quote', QUOTE_TEXT);
  await fillField(page, 'Author', 'Seneca');
  await page.getByRole('radio', { name: 'Living' }).click();
  await page.getByRole('radio', { name: 'Book' }).click();
  await fillField(page, 'Source title', 'Moral Letters to Lucilius');
  await fillField(page, 'Source detail', 'Letter 101');
}

async function scrollToTop(page: Page): Promise<void> {
  await getField(page, 'Quote').click();
}

defineScene('editor-empty', async ({ page, app }) => {
  await app.open();
  await openEditor(page);
});

defineScene('editor-filled', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillForm(page);
  await scrollToTop(page);
});

defineScene('editor-edit', async ({ page, app }) => {
  const [quoteId] = await app.open({ library: 'sample' });
  await app.controls.sendLink(`epigraph://quote/${quoteId}`);
  await pressButton(page, 'Edit');
  await page.getByRole('heading', { name: 'Edit quote' }).waitFor();
});

defineScene('editor-suggestions', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillField(page, 'Quote', QUOTE_TEXT);
  await fillField(page, 'Author', 'ma');
  await page.getByRole('group', { name: 'Suggested authors' }).waitFor();
});

defineScene('editor-text-required', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await pressButton(page, 'Save');
  await page.getByText('Quote text is required.').waitFor();
});

defineScene('editor-too-long', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillField(page, 'Author', 'Lucius Annaeus Seneca '.repeat(6));
  await fillField(page, 'Quote', `${QUOTE_TEXT} `.repeat(36));
  await page.getByText('A quote can be up to 2,000 characters.').waitFor();
});

defineScene('editor-right-to-left', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillField(page, 'Author', 'المتنبي');
  await fillField(page, 'Quote', 'على قدر أهل العزم تأتي العزائم');
});

defineScene('editor-paste-split', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await pasteClipboardText(page, `“${QUOTE_TEXT}” — Seneca, Moral Letters`);
  await page.getByRole('button', { name: 'Undo split' }).waitFor();
});

defineScene('editor-pin-limit', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes(
    SAMPLE_QUOTES.slice(0, 10).map(quote => ({ ...quote, isPinned: true })),
  );
  await openEditor(page);
  await fillField(page, 'Notes', 'Read on the train home.');
  await page.getByRole('switch', { name: 'Pinned' }).click();
  await page.getByText('Unpin one first.').waitFor();
  await page
    .getByRole('button', { name: 'Save and add another' })
    .scrollIntoViewIfNeeded();
});

defineScene('editor-duplicate', async ({ page, app }) => {
  await app.open();
  await app.controls.addQuotes([{ text: QUOTE_TEXT, author: 'Seneca' }]);
  await openEditor(page);
  await fillField(page, 'Quote', QUOTE_TEXT);
  await fillField(page, 'Author', 'Seneca');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Save anyway' }).waitFor();
});

defineScene('editor-discard', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillField(page, 'Quote', QUOTE_TEXT);
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Keep editing' }).waitFor();
});

defineScene('editor-draft-recovered', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillForm(page);
  await waitForStoredDraft(page, 'Letter 101');
  await app.open();
  await page.getByText('Your unsaved draft is back.').waitFor();
});

defineScene('editor-original-deleted', async ({ page, app }) => {
  const [quoteId] = await app.open({ library: 'sample' });
  await app.controls.sendLink(`epigraph://quote/${quoteId}`);
  await pressButton(page, 'Edit');
  await fillField(page, 'Quote', QUOTE_TEXT);
  await app.controls.sendLink(`epigraph://quote/${quoteId}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByText('The original was deleted.').waitFor();
});

defineScene('editor-find-source', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillField(page, 'Author', 'Jane Austen');
  await pressButton(page, 'Find source');
  await page.getByRole('button', { name: 'Emma, Jane Austen' }).waitFor();
});

defineScene('editor-find-source-no-result', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await fillField(page, 'Author', 'Toni Morrison');
  await pressButton(page, 'Find source');
  await page.getByText('Not in the catalog').waitFor();
});

defineScene('editor-find-source-offline', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await page.evaluate(async () => {
    const context = await window.preview.getContext();
    context.catalogClient = {
      searchWorks: async () => ({ status: 'offline' }),
    };
  });
  await pressButton(page, 'Find source');
  await page.getByText("You're offline").waitFor();
});

defineScene('editor-find-source-error', async ({ page, app }) => {
  await openSampleEditor(page, app);
  await page.evaluate(async () => {
    const context = await window.preview.getContext();
    context.catalogClient = {
      searchWorks: () => Promise.reject(new Error('searchWorks failed')),
    };
  });
  await pressButton(page, 'Find source');
  await page.getByText('Couldn’t search the catalog').waitFor();
});

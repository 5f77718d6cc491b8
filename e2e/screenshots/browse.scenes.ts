import { interceptReads } from '../support/libraryPage';
import { defineScene } from './defineScene';

async function openBrowse(page, app, kind = 'Authors') {
  await app.open({ library: 'sample' });
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('radio', { name: kind }).click();
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .waitFor();
}

async function openRenameSheet(page, app) {
  await openBrowse(page, app);
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
}

defineScene('browse-authors', ({ page, app }) => openBrowse(page, app));

defineScene('browse-sources', ({ page, app }) =>
  openBrowse(page, app, 'Sources'),
);

defineScene('browse-category-menu', async ({ page, app }) => {
  await openBrowse(page, app, 'Categories');
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Delete category' }).waitFor();
});

defineScene('browse-rename', ({ page, app }) => openRenameSheet(page, app));

defineScene('browse-merge', async ({ page, app }) => {
  await openRenameSheet(page, app);
  await page.getByRole('textbox', { name: 'Name' }).fill('Laozi');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('alertdialog').waitFor();
});

defineScene('browse-source-quotes', async ({ page, app }) => {
  await openBrowse(page, app, 'Sources');
  await page
    .getByRole('button', { name: /^Walden/ })
    .first()
    .click();
  await page.getByText('in page order').waitFor();
});

defineScene('browse-no-matches', async ({ page, app }) => {
  await openBrowse(page, app);
  await page.getByRole('searchbox', { name: 'Find an author' }).fill('zzz');
  await page.getByText('No matches').waitFor();
});

defineScene('browse-empty', async ({ page, app }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByText('No authors yet').waitFor();
});

defineScene('browse-error', async ({ page, app }) => {
  await openBrowse(page, app);
  await interceptReads(page, 'rejected');
  await page.getByRole('radio', { name: 'Sources' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('browse-rename-error', async ({ page, app }) => {
  await openRenameSheet(page, app);
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Enter a name.').waitFor();
});

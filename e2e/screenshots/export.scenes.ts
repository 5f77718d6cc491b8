import { defineScene } from './defineScene';

async function openExport(page, app, library = 'sample') {
  await app.open({ library });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Export/ }).click();
  await page.getByRole('heading', { name: 'Export', exact: true }).waitFor();
}

/** Replaces the write of the export file, to hold the screen in one state. */
async function startExport(page, outcome) {
  await page.evaluate(writeOutcome => {
    window.preview.dependencies.fileStore.appendText = () =>
      writeOutcome === 'pending'
        ? new Promise(() => {})
        : Promise.reject(new Error('ENOSPC'));
  }, outcome);
  await page.getByRole('button', { name: 'Save file' }).click();
}

defineScene('export', ({ page, app }) => openExport(page, app));

defineScene('export-empty', ({ page, app }) => openExport(page, app, 'empty'));

defineScene('export-running', async ({ page, app }) => {
  await openExport(page, app);
  await startExport(page, 'pending');
  await page.getByRole('progressbar', { name: 'Exporting' }).waitFor();
});

defineScene('export-error', async ({ page, app }) => {
  await openExport(page, app);
  await startExport(page, 'rejected');
  await page.getByText('out of storage').waitFor();
});

defineScene('share-quote', async ({ page, app }) => {
  const [quoteId] = await app.open({ library: 'sample' });
  await app.controls.sendLink(`epigraph://quote/${quoteId}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('dialog', { name: 'Share' }).waitFor();
});

import {
  createBundle,
  createClippings,
  createNumberedClippings,
} from '../__tests__/support/importFiles';
import { expect, test } from './support/fixtures';
import { chooseFile, openImportScreen } from './support/importFiles';

test('a picked Kindle file reaches the Library', async ({ page, app }) => {
  await app.open();
  await openImportScreen(page);
  await chooseFile(page, 'My Clippings.txt', createClippings(['One.', 'Two.']));

  await page.getByRole('button', { name: 'Save to library' }).click();
  await page.getByRole('button', { name: 'Open library' }).click();

  await expect(page.getByRole('button', { name: /^Two\./ })).toBeVisible();
});

test('the preview is still there after an over-long quote is edited', async ({
  page,
  app,
}) => {
  await app.open();
  const clippings = createClippings(['One.', 'Two.', 'Long. '.repeat(400)]);
  await app.controls.sendFile('My Clippings.txt', clippings);
  await page.getByRole('button', { name: '1 left out' }).click();
  await page.getByRole('button', { name: 'Open in Editor' }).click();

  await page.getByRole('textbox', { name: 'Quote' }).fill('Shortened.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('group', { name: '2 new' })).toBeVisible();
});

test('a large preview renders only the rows near the viewport', async ({
  page,
  app,
}) => {
  await app.open();

  await app.controls.sendFile('large.txt', createNumberedClippings(5000));

  await expect(page.getByText('Highlight 1.', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Highlight \d+\.$/).count()).toBeLessThan(50);
});

test('ending the app during a save adds nothing and keeps the share', async ({
  page,
  app,
}) => {
  test.slow();
  await app.open();
  await app.controls.sendFile('large.txt', createNumberedClippings(15_000));
  await page.getByRole('button', { name: 'Save to library' }).click();
  // At 10% the first batches are written and not committed.
  await page.waitForFunction(
    () => {
      const progressBar = document.querySelector('[aria-label="Saving"]');
      return Number(progressBar?.getAttribute('aria-valuenow')) >= 10;
    },
    null,
    { timeout: 0 },
  );

  await app.open();

  await page.getByRole('group', { name: '15,000 new' }).waitFor({ timeout: 0 });
  await expect(
    page.getByRole('group', { name: '0 already here' }),
  ).toBeVisible();
});

test('a waiting share opens after the first is saved', async ({
  page,
  app,
}) => {
  await app.open();
  await app.controls.sendFile('first.json', createBundle({ text: 'First.' }));
  await app.controls.sendText('Second.');

  await page.getByRole('button', { name: 'Save to library' }).click();

  await expect(page.getByRole('textbox', { name: 'Quote' })).toHaveValue(
    'Second.',
  );
});

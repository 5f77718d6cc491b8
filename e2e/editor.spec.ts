import {
  fillField,
  getField,
  openEditor,
  pressButton,
  waitForStoredDraft,
} from './support/editorSteps';
import { expect, test } from './support/fixtures';

const QUOTE_TEXT = 'Adopt the pace of nature: her secret is patience.';

test('an added quote is found by searching after a reload', async ({
  page,
  app,
}) => {
  await app.open();
  await app.controls.addQuotes([{ text: 'Know thyself.' }]);
  await openEditor(page);
  await fillField(page, 'Quote', QUOTE_TEXT);
  await fillField(page, 'Author', 'Ralph Waldo Emerson');
  await pressButton(page, 'Save');
  await expect(getField(page, 'Quote')).toBeHidden();

  await app.open();
  await page.getByRole('searchbox').fill('patience');

  await expect(page.getByText('Know thyself.')).toBeHidden();
  await expect(page.getByRole('button', { name: QUOTE_TEXT })).toBeVisible();
});

test('an unsaved draft survives a reload', async ({ page, app }) => {
  await app.open();
  await openEditor(page);
  await fillField(page, 'Quote', QUOTE_TEXT);
  await fillField(page, 'Notes', 'For the essay');
  await waitForStoredDraft(page, 'For the essay');

  await app.open();

  await expect(getField(page, 'Quote')).toHaveValue(QUOTE_TEXT);
  await expect(getField(page, 'Notes')).toHaveValue('For the essay');
});

test('a double tap on Save adds one quote', async ({ page, app }) => {
  await app.open();
  await openEditor(page);
  await fillField(page, 'Quote', QUOTE_TEXT);

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expect(getField(page, 'Quote')).toBeHidden();
  await expect(page.getByText('Already in your library')).toBeHidden();

  await app.open();
  await expect(page.getByRole('button', { name: QUOTE_TEXT })).toHaveCount(1);
});

test('a suggestion stays in place while it is pressed', async ({
  page,
  app,
}) => {
  await app.open({ library: 'sample' });
  await openEditor(page);
  await fillField(page, 'Author', 'thor');

  await page
    .getByRole('button', { name: 'Henry David Thoreau', exact: true })
    .click({ delay: 300 });

  await expect(getField(page, 'Author')).toHaveValue('Henry David Thoreau');
});

test('Save and add another returns to the empty quote field', async ({
  page,
  app,
}) => {
  await app.open();
  await openEditor(page);
  await fillField(page, 'Quote', QUOTE_TEXT);

  await pressButton(page, 'Save and add another');

  await expect(getField(page, 'Quote')).toBeEmpty();
  await expect(getField(page, 'Quote')).toBeFocused();
  await expect(getField(page, 'Quote')).toBeInViewport({ ratio: 1 });
});

test('the Next key moves to the following field', async ({ page, app }) => {
  await app.open();
  await openEditor(page);

  await getField(page, 'Author').press('Enter');

  await expect(getField(page, 'Category')).toBeFocused();
});

test('the selected source type is scrolled into view', async ({
  page,
  app,
}) => {
  await app.open();
  const [quoteId] = await app.controls.addQuotes([
    { text: QUOTE_TEXT, source: { type: 'other', title: 'A lecture' } },
  ]);
  await app.controls.sendLink(`epigraph://quote/${quoteId}`);

  await pressButton(page, 'Edit');

  await expect(page.getByRole('radio', { name: 'Other' })).toBeInViewport({
    ratio: 1,
  });
});

import type { Page } from '@playwright/test';
import {
  createBundle,
  createClippings,
  createLibraryFile,
  UNCREDITED_LIST,
  UNKNOWN_COLUMNS_CSV,
} from '../../__tests__/support/importFiles';
import { openImportScreen } from '../support/importFiles';
import type { PreviewApp } from '../support/previewApp';
import { defineScene } from './defineScene';

const EMMA = 'Emma (Austen, Jane)';
const WOODS_TEXT =
  'I went to the woods because I wished to live deliberately, to front only the essential facts of life.';
const STORED_QUOTE = {
  text: 'Our life is frittered away by detail.',
  author: 'Henry David Thoreau',
};
const CLIPPINGS = createClippings([
  { text: WOODS_TEXT, location: 1070 },
  { text: 'There is no charm equal to tenderness of heart.', book: EMMA },
  {
    text: '“Hope” is the thing with feathers\nThat perches in the soul',
    book: 'Poems (Dickinson, Emily)',
  },
  STORED_QUOTE.text,
  '',
  `${WOODS_TEXT} `.repeat(25),
  { text: 'I always deserve the best treatment.', book: EMMA },
  {
    text: 'It is a narrow mind which cannot look at a subject from various points of view.',
    book: 'Middlemarch: A Study of Provincial Life (Penguin Classics Deluxe Edition) (Eliot, George)',
  },
]);
const BUNDLE_QUOTE = {
  text: 'We suffer more often in imagination than in reality.',
  author: 'Seneca',
  category: 'Stoicism',
  notes: 'For the night before the exam. Read the whole letter, it is short.',
};
const BUNDLE = createBundle(BUNDLE_QUOTE, {
  source: { type: 'book', title: 'Letters from a Stoic', detail: 'Letter 13' },
});

async function receiveFile(
  app: PreviewApp,
  fileName: string,
  content: string,
): Promise<void> {
  await app.open();
  await app.controls.addQuotes([STORED_QUOTE]);
  await app.controls.sendFile(fileName, content);
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

function waitForPreview(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Save to library' }).waitFor();
}

defineScene('import-start', async ({ page, app }) => {
  await app.open();
  await openImportScreen(page);
});

defineScene('import-guide', async ({ page, app }) => {
  await app.open();
  await openImportScreen(page);
  await pressButton(page, /^Kindle/);
  await page.getByText('Connect your Kindle').waitFor();
});

defineScene('import-reading', async ({ page, app }) => {
  await app.open();
  await page.evaluate(() => {
    window.preview.dependencies.fileStore.readBytes = () =>
      new Promise(() => undefined);
  });
  await app.controls.sendFile('My Clippings.txt', CLIPPINGS);
  await page.getByRole('progressbar', { name: 'Reading' }).waitFor();
});

defineScene('import-preview', async ({ page, app }) => {
  await receiveFile(app, 'My Clippings.txt', CLIPPINGS);
  await waitForPreview(page);
});

defineScene('import-left-out', async ({ page, app }) => {
  await receiveFile(app, 'My Clippings.txt', CLIPPINGS);
  await pressButton(page, '2 left out');
  await page.getByText('Open in Editor').waitFor();
});

defineScene('import-books', async ({ page, app }) => {
  await receiveFile(app, 'My Clippings.txt', CLIPPINGS);
  await pressButton(page, /^Choose books/);
  await app.waitUntilIdle();
  await page.getByRole('checkbox', { name: /^Emma/ }).click();
});

defineScene('import-nothing-new', async ({ page, app }) => {
  await receiveFile(app, 'My Clippings.txt', CLIPPINGS);
  await pressButton(page, 'Save to library');
  await pressButton(page, 'Open library');
  const extendedText = `${WOODS_TEXT} I did not wish to live what was not life.`;
  await app.controls.sendFile(
    'My Clippings.txt',
    CLIPPINGS + createClippings([{ text: extendedText, location: 1070 }]),
  );
  await page.getByRole('switch', { name: 'Import again' }).waitFor();
});

defineScene('import-bundle', async ({ page, app }) => {
  await receiveFile(app, 'Seneca.json', BUNDLE);
  await waitForPreview(page);
});

defineScene('import-bundle-duplicate', async ({ page, app }) => {
  await receiveFile(app, 'Thoreau.json', createBundle(STORED_QUOTE));
  await page.getByRole('radio', { name: 'Keep both' }).click();
});

defineScene('import-longest', async ({ page, app }) => {
  const quote = {
    text: 'الصبر مفتاح الفرج، ومن جد وجد ومن زرع حصد. '.repeat(6),
    author: 'An author with a very long name '.repeat(3),
    category: 'A category with a name that runs on and on',
  };
  const fileName = `${'a-very-long-file-name-'.repeat(6)}.json`;
  await receiveFile(app, fileName, createBundle(quote));
  await waitForPreview(page);
});

defineScene('import-columns', async ({ page, app }) => {
  await receiveFile(app, 'sayings.csv', UNKNOWN_COLUMNS_CSV);
  await pressButton(page, 'Voice: Leave out');
  await app.waitUntilIdle();
  await page.getByRole('radio', { name: 'Author' }).click();
  await page.getByRole('button', { name: 'Voice: Author' }).waitFor();
});

defineScene('import-column-menu', async ({ page, app }) => {
  await receiveFile(app, 'sayings.csv', UNKNOWN_COLUMNS_CSV);
  await pressButton(page, 'Voice: Leave out');
  await page.getByRole('radio', { name: 'Author' }).waitFor();
});

defineScene('import-unused-columns', async ({ page, app }) => {
  const rows = [
    'Quote,Author,Rating,Where I heard it',
    'Well begun is half done.,Aristotle,5,At school',
    'Brevity is the soul of wit.,William Shakespeare,4,On the radio',
    'Total,2,,',
  ];
  await receiveFile(app, 'quotes.csv', rows.join('\n'));
  await page.getByText('Not imported: Rating').waitFor();
});

defineScene('import-all-left-out', async ({ page, app }) => {
  await receiveFile(app, 'quotes.csv', 'Quote,Author\n#NAME?,Seneca');
  await page.getByText('Everything was left out.').waitFor();
});

defineScene('import-wrong-encoding', async ({ page, app }) => {
  await receiveFile(app, 'quotes.csv', 'Q\0u\0o\0t\0e\0');
  await page.getByText('UTF-8 text encoding').waitFor();
});

defineScene('import-read-error', async ({ page, app }) => {
  await app.open();
  await page.evaluate(() => {
    window.preview.dependencies.fileStore.readBytes = () =>
      Promise.reject(new Error('readBytes failed'));
  });
  await app.controls.sendFile('My Clippings.txt', CLIPPINGS);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('import-list-confirmation', async ({ page, app }) => {
  await receiveFile(app, 'mottos.txt', UNCREDITED_LIST);
  await page.getByRole('button', { name: 'Read as a list' }).waitFor();
});

defineScene('import-refused', async ({ page, app }) => {
  await receiveFile(app, 'settings.json', '{"volume": 3}');
  await page.getByText("This file isn't a quote bundle.").waitFor();
});

defineScene('import-newer-version', async ({ page, app }) => {
  const bundle = createBundle(BUNDLE_QUOTE, { version: 2 });
  await receiveFile(app, 'Seneca.json', bundle);
  await page.getByText('newer version').waitFor();
});

defineScene('import-saving', async ({ page, app }) => {
  await receiveFile(app, 'My Clippings.txt', CLIPPINGS);
  await waitForPreview(page);
  // A transaction that never ends keeps the save waiting for the connection.
  await page.evaluate(async () => {
    const { database } = await window.preview.getContext();
    await database.startTransaction().execute();
  });
  await pressButton(page, 'Save to library');
  await page.getByRole('progressbar', { name: 'Saving' }).waitFor();
});

defineScene('import-result', async ({ page, app }) => {
  const quotes = Array.from({ length: 412 }, (_, index) => ({
    id: `quote-${index}`,
    text: `Quote ${index}`,
    isPinned: index < 12,
  }));
  await receiveFile(app, 'Epigraph.json', createLibraryFile(quotes));
  await pressButton(page, 'Save to library');
  await page.getByText('412 quotes added').waitFor();
});

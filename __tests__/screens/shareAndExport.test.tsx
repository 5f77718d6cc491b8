import { screen, waitFor } from '@testing-library/react-native';
import {
  createScreenDependencies,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createSource, listQuotes } from '../support/testContext';

const QUOTE = {
  text: 'Begin at once to live.',
  author: 'Seneca',
  category: 'Stoicism',
  source: createSource({
    title: 'Letters',
    detail: 'Letter 101',
    url: 'https://example.org/101',
  }),
  notes: 'A private note',
};
const PLAIN_TEXT =
  '“Begin at once to live.”\n— Seneca, Letters, Letter 101\nhttps://example.org/101';

async function shareQuote(optionName) {
  const { shareService } = (await renderApp({ quotes: [QUOTE] })).dependencies;
  await pressControl(/^Begin at once/);
  await pressControl('Share');
  await pressControl(optionName);
  await waitFor(() =>
    expect([
      ...shareService.sharedFiles,
      ...shareService.sharedTexts,
    ]).toHaveLength(1),
  );
  return shareService;
}

async function openExport(quotes = [QUOTE]) {
  const app = await renderApp({ quotes });
  await pressControl('Settings', 'tab');
  await pressControl('Export, No backup yet');
  return app;
}

it('acceptance 10: a shared bundle imports on a fresh install with the same fields', async () => {
  const [file] = (await shareQuote(/^Share bundle/)).sharedFiles;
  screen.unmount();

  const dependencies = createScreenDependencies();
  dependencies.documentPicker.nextDocument = {
    fileName: file.fileName,
    content: file.bytes,
  };
  const { context } = await renderApp({ dependencies });
  await pressControl('Import from Kindle or a file');
  await pressControl('Choose a file');
  await pressControl('Save to library');
  await screen.findByRole('button', { name: 'Edit' });
  expect(await listQuotes(context)).toMatchObject([QUOTE]);
});

it('sends the plain text with the bundle, after saying that notes are included', async () => {
  const { sharedFiles } = await shareQuote(
    /^Share bundle.*includes your notes/,
  );
  expect(sharedFiles).toMatchObject([
    { fileName: 'Seneca-quote.json', message: PLAIN_TEXT },
  ]);
});

it('shares text without the notes', async () => {
  expect((await shareQuote(/^Share as text/)).sharedTexts).toEqual([
    PLAIN_TEXT,
  ]);
});

it('shows the time of the backup after saving one', async () => {
  await openExport();
  await pressControl('Save file');
  expect(await screen.findByText('Last exported today')).toBeOnTheScreen();
});

it('shares the chosen format', async () => {
  const { dependencies } = await openExport();
  await pressControl('Table, CSV', 'radio');
  await pressControl('Share');
  await screen.findByText('Library exported');
  expect(dependencies.shareService.sharedFiles).toMatchObject([
    { fileName: 'Epigraph-2026-03-10.csv' },
  ]);
});

it('names a full disk as the cause of a failed export', async () => {
  const { dependencies } = await openExport();
  dependencies.fileStore.isFull = true;
  await pressControl('Save file');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

it('hides the Library’s backup reminder when it is dismissed', async () => {
  await renderApp({
    quotes: [QUOTE],
    prepare: context => context.clock.advanceDays(30),
  });
  await pressControl('Dismiss backup reminder');
  await waitFor(() =>
    expect(screen.queryByText('Back up your quotes')).toBeNull(),
  );
});

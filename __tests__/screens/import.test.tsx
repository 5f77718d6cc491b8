import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { importFile } from '../../dev/importFile';
import { deleteQuotes } from '../../src/services/deleteQuotes';
import {
  createBundle,
  createClippings,
  createLibraryFile,
  UNCREDITED_LIST,
  UNKNOWN_COLUMNS_CSV,
} from '../support/importFiles';
import { pressControl, renderApp } from '../support/renderApp';
import { listQuotes, listTexts } from '../support/testContext';

const LONG_TEXT = 'Long. '.repeat(400).trim();
const CLIPPINGS = createClippings([
  'One.',
  { text: 'Two.', book: 'Emma (Austen, Jane)' },
  LONG_TEXT,
]);
const SENECA = { text: 'We suffer more in imagination.', author: 'Seneca' };

afterEach(() => jest.restoreAllMocks());

async function openImportScreen(options?) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  await pressControl(/^Import, /);
  return app;
}

async function chooseFile(content, options?) {
  const app = await openImportScreen(options);
  app.dependencies.documentPicker.nextDocument = { fileName: 'file', content };
  await pressControl('Choose a file');
  return app;
}

describe('the start', () => {
  test('explains how to get the file from a Kindle', async () => {
    await openImportScreen();

    await pressControl(/^Kindle/);

    expect(await screen.findByText(/documents folder/)).toBeOnTheScreen();
  });

  test('stays when the picker is canceled', async () => {
    await openImportScreen();

    await pressControl('Choose a file');

    expect(screen.getByText('How to get your file')).toBeOnTheScreen();
  });

  test('opens one picker for a double tap', async () => {
    const { dependencies } = await openImportScreen();
    const pickDocument = jest
      .spyOn(dependencies.documentPicker, 'pickDocument')
      .mockReturnValue(new Promise(() => undefined));

    await pressControl('Choose a file');
    await pressControl('Choose a file');

    expect(pickDocument).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['an unknown file', '{"volume": 3}', "This file isn't a quote bundle."],
    ['a newer bundle', createBundle(SENECA, { version: 2 }), /newer version/],
  ])('refuses %s', async (_, content, expectedTitle) => {
    await chooseFile(content);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('a bundle', () => {
  test('is shown with its notes and source', async () => {
    const source = { type: 'book', title: 'Letters', detail: 'Letter 13' };

    await chooseFile(createBundle({ ...SENECA, notes: 'A note' }, { source }));

    expect(await screen.findByText('A note')).toBeOnTheScreen();
    expect(screen.getByText('Book · Letter 13')).toBeOnTheScreen();
  });

  test('opens its Detail once saved', async () => {
    await chooseFile(createBundle(SENECA));

    await pressControl('Save to library');

    expect(
      await screen.findByRole('button', { name: 'Edit' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(SENECA.text)).toBeOnTheScreen();
  });

  test('is not saved by Discard', async () => {
    const { context } = await chooseFile(createBundle(SENECA));

    await pressControl('Discard');

    expect(await listTexts(context)).toEqual([]);
  });

  test('that is a duplicate is skipped by default', async () => {
    const { context } = await chooseFile(createBundle(SENECA), {
      quotes: [SENECA],
    });

    expect(await screen.findByRole('radio', { name: 'Skip' })).toBeChecked();
    await pressControl('Done');

    expect(await listTexts(context)).toHaveLength(1);
  });

  test('that is a duplicate is added by Keep both', async () => {
    const { context } = await chooseFile(createBundle(SENECA), {
      quotes: [SENECA],
    });

    await pressControl('Keep both', 'radio');
    await pressControl('Save to library');

    await screen.findByText('Saved to your library');
    expect(await listTexts(context)).toHaveLength(2);
  });
});

describe('the preview', () => {
  test('counts new, already here and left out', async () => {
    await chooseFile(CLIPPINGS, {
      quotes: [{ text: 'Two.', author: 'Jane Austen' }],
    });

    expect(await screen.findByLabelText('1 new')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 already here')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 left out')).toBeOnTheScreen();
  });

  test('gives the reason for a left-out record', async () => {
    await chooseFile(CLIPPINGS);

    await pressControl('1 left out');

    expect(await screen.findByText(/longer than 2,000/)).toBeOnTheScreen();
  });

  test('opens an over-long quote in the Editor', async () => {
    await chooseFile(CLIPPINGS);

    await pressControl('1 left out');
    await pressControl('Open in Editor: Entry 3');

    expect(await screen.findByDisplayValue(LONG_TEXT)).toBeOnTheScreen();
  });

  test('leaves out an unchecked book', async () => {
    const { context } = await chooseFile(CLIPPINGS);

    await pressControl(/^Choose books/);
    await pressControl(/^Emma/, 'checkbox');
    await pressControl('Done');
    await pressControl('Save to library');

    await screen.findByText('1 quote added');
    expect(await listTexts(context)).toEqual(['One.']);
  });

  test('says that a highlight extended on the Kindle stays out', async () => {
    const extension = createClippings([{ text: 'One. More.', location: 100 }]);

    await chooseFile(CLIPPINGS + extension, {
      prepare: context => importFile(context, CLIPPINGS),
    });

    expect(
      await screen.findByText(/longer or shorter on your Kindle/),
    ).toBeOnTheScreen();
  });

  test('brings back deleted highlights on request', async () => {
    await chooseFile(CLIPPINGS, {
      prepare: async context =>
        deleteQuotes(context, (await importFile(context, CLIPPINGS)).quoteIds),
    });

    await pressControl('Import again', 'switch');
    await pressControl('Save to library');

    expect(await screen.findByText('2 quotes added')).toBeOnTheScreen();
  });
});

describe('a file that needs an answer', () => {
  async function assignColumn(columnLabel, fieldLabel) {
    await pressControl(columnLabel);
    await pressControl(fieldLabel, 'radio');
  }

  test('is imported with the chosen columns', async () => {
    const { context } = await chooseFile(UNKNOWN_COLUMNS_CSV);

    await assignColumn('Voice: Leave out', 'Author');
    await pressControl('Show preview');
    await pressControl('Save to library');

    await screen.findByText('3 quotes added');
    expect((await listQuotes(context)).map(quote => quote.author)).toEqual([
      'Laozi',
      'Jane Austen',
      'Seneca',
    ]);
  });

  test('needs a quote column', async () => {
    await chooseFile(UNKNOWN_COLUMNS_CSV);

    await assignColumn('Saying: Quote', 'Notes');
    await pressControl('Show preview');

    expect(screen.getByText(/Choose the column that holds/)).toBeOnTheScreen();
  });

  test('keeps the chosen columns when they are changed again', async () => {
    await chooseFile(UNKNOWN_COLUMNS_CSV);
    await assignColumn('Voice: Leave out', 'Author');
    await pressControl('Show preview');

    await pressControl(/^Change columns/);

    expect(screen.getByLabelText('Voice: Author')).toBeOnTheScreen();
  });

  test('imports a column that the known header left unused', async () => {
    const { context } = await chooseFile('Quote,Said by\nKnow thyself.,Thales');

    await pressControl('Change columns, Not imported: Said by');
    await assignColumn('Said by: Leave out', 'Author');
    await pressControl('Show preview');
    await pressControl('Save to library');

    await screen.findByText('Saved to your library');
    expect(await listQuotes(context)).toMatchObject([{ author: 'Thales' }]);
  });

  test('is read as a list on request', async () => {
    await chooseFile(UNCREDITED_LIST);

    await pressControl('Read as a list');

    expect(await screen.findByLabelText('3 new')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  /** Starts a save that waits for the connection, and returns the function that releases it. */
  async function startBlockedSave(context) {
    await screen.findByLabelText('2 new');
    const transaction = await context.database.startTransaction().execute();
    await pressControl('Save to library');
    await screen.findByRole('progressbar', { name: 'Saving' });
    return () => act(() => transaction.rollback().execute());
  }

  test('leads to the Library', async () => {
    await chooseFile(CLIPPINGS);

    await pressControl('Save to library');
    await pressControl('Open library');

    expect(await screen.findByText('Two.')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  });

  test('reports the quotes that lost their pin', async () => {
    const quotes = Array.from({ length: 12 }, (_, index) => ({
      id: `id-${index}`,
      text: `Quote ${index}`,
      isPinned: true,
    }));
    await chooseFile(createLibraryFile(quotes));

    await pressControl('Save to library');

    expect(
      await screen.findByText(/2 quotes arrived unpinned/),
    ).toBeOnTheScreen();
  });

  test('Cancel adds nothing and returns to the preview', async () => {
    const { context } = await chooseFile(CLIPPINGS);
    const releaseConnection = await startBlockedSave(context);

    await pressControl('Cancel');
    await releaseConnection();

    expect(await screen.findByLabelText('2 new')).toBeOnTheScreen();
    expect(await listTexts(context)).toEqual([]);
  });

  test("Android's back button cancels without leaving the screen", async () => {
    const { context } = await chooseFile(CLIPPINGS);
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const releaseConnection = await startBlockedSave(context);
    await waitFor(() => expect(addListener).toHaveBeenCalled());

    const [, pressBackButton] = addListener.mock.lastCall;
    act(() => {
      pressBackButton();
    });
    await releaseConnection();

    expect(await screen.findByText(/Import canceled/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('2 new')).toBeOnTheScreen();
  });

  test('a full disk is reported, and the preview can be saved again', async () => {
    const { dependencies } = await chooseFile(CLIPPINGS);
    await screen.findByLabelText('2 new');
    dependencies.sqlDriver.onExecute = sql => {
      if (sql === 'COMMIT') {
        throw new Error('database or disk is full');
      }
    };
    await pressControl('Save to library');
    await screen.findByText(/out of storage/);

    dependencies.sqlDriver.onExecute = null;
    await pressControl('Save to library');

    expect(await screen.findByText('2 quotes added')).toBeOnTheScreen();
  });
});

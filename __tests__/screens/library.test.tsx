import { act, fireEvent, screen } from '@testing-library/react-native';
import { QuoteRow } from '../../src/components/quote/QuoteRow';
import { SORT_SETTING } from '../../src/services/libraryView';
import { setQuotePinned } from '../../src/services/pinQuote';
import { writeSetting } from '../../src/services/settings';
import {
  addNumberedQuotes,
  chooseMenuItem,
  expectRows,
  findRow,
  findSearchField,
  typeSearch,
} from '../support/librarySteps';
import { pressControl, renderApp } from '../support/renderApp';
import { addQuote } from '../support/testContext';

jest.mock('../../src/components/quote/QuoteRow', () => ({
  QuoteRow: jest.fn(
    jest.requireActual('../../src/components/quote/QuoteRow').QuoteRow,
  ),
}));

const QUOTES = [
  { text: 'Oldest line', author: 'Seneca' },
  { text: 'Middle line', author: 'Austen' },
  { text: 'Newest line' },
];

function listRenderedTexts() {
  return QuoteRow.mock.calls.map(([props]) => props.quote.text);
}

beforeEach(() => QuoteRow.mockClear());

describe('the empty Library', () => {
  test('opens the Editor from Add', async () => {
    await renderApp();
    await screen.findByText('No quotes yet');
    await pressControl('Add');
    expect(await screen.findByText('New quote')).toBeVisible();
  });

  test('offers an import', async () => {
    await renderApp();
    await pressControl('Import from Kindle or a file');
    expect(
      await screen.findByRole('heading', { name: 'Import' }),
    ).toBeVisible();
  });

  test('is replaced by the list once a quote is saved', async () => {
    const { context } = await renderApp();
    await screen.findByText('No quotes yet');
    await act(() => addQuote(context, { text: 'First line' }));
    await expectRows(['First line']);
  });
});

describe('the list', () => {
  test('starts with the newest quote', async () => {
    await renderApp({ quotes: QUOTES });
    await expectRows(['Newest line', 'Middle line', 'Oldest line']);
  });

  test('shows a missing author as "Unknown"', async () => {
    await renderApp({ quotes: QUOTES });
    expect((await findRow('Newest line')).getByText('Unknown')).toBeVisible();
  });

  test('opens Detail from a row', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl(/Middle line/);
    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });

  test('opens the Editor from the + button', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl('Add quote');
    expect(await screen.findByText('New quote')).toBeVisible();
  });

  test('lists the most recently pinned quote first', async () => {
    await renderApp({
      quotes: QUOTES,
      prepare: async (context, [oldestId, , newestId]) => {
        await setQuotePinned(context, newestId, true);
        context.clock.advanceMilliseconds(1000);
        await setQuotePinned(context, oldestId, true);
      },
    });
    const cards = await screen.findAllByRole('button', { name: /^Pinned:/ });
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveTextContent(/Oldest line/);
  });

  test('recovers from a failed read with Retry', async () => {
    const { dependencies } = await renderApp({ quotes: QUOTES });
    await findRow('Newest line');
    dependencies.sqlDriver.onExecute = () => {
      throw new Error('disk I/O error');
    };
    await typeSearch('Middle');
    await screen.findByText('Couldn’t load your quotes');
    dependencies.sqlDriver.onExecute = null;
    await pressControl('Retry');
    await expectRows(['Middle line']);
  });
});

describe('sorting', () => {
  test('by author puts quotes without an author last', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl('Sort: Newest');
    await pressControl('Author, A to Z', 'radio');
    await expectRows(['Middle line', 'Oldest line', 'Newest line']);
  });

  test('is remembered after a relaunch', async () => {
    const { dependencies } = await renderApp({ quotes: QUOTES });
    await chooseMenuItem(/^Sort, Newest first/);
    await pressControl('Oldest first', 'radio');
    await screen.findByRole('button', { name: 'Sort: Oldest' });
    screen.unmount();
    await renderApp({ dependencies });
    await expectRows(['Oldest line', 'Middle line', 'Newest line']);
  });

  test('applies from the first row that is rendered at launch', async () => {
    await renderApp({
      quotes: QUOTES,
      prepare: context => writeSetting(context, SORT_SETTING, 'oldest'),
    });
    await findRow('Newest line');
    expect(listRenderedTexts()[0]).toBe('Oldest line');
  });
});

describe('rendering', () => {
  const prepare = context => addNumberedQuotes(context, 120);

  test('a favorite toggle renders only its row', async () => {
    const { user } = await renderApp({ prepare });
    const row = await findRow('Quote 3');
    await screen.findByText('Quote 9');
    QuoteRow.mockClear();
    await user.press(row.getByRole('switch', { name: 'Favorite' }));
    await row.findByRole('switch', { name: 'Favorite', checked: true });
    expect(listRenderedTexts()).toEqual(['Quote 3']);
  });

  test('typing renders no row before the search starts', async () => {
    await renderApp({ prepare });
    await screen.findByText('Quote 9');
    const field = await findSearchField();
    QuoteRow.mockClear();
    fireEvent(field, 'focus');
    ['q', 'qu', 'quo'].forEach(text => fireEvent.changeText(field, text));
    expect(listRenderedTexts()).toEqual([]);
  });
});

test('the view toggle has a fixed width, without which Yoga pushes the menu button off screen', async () => {
  await renderApp({ quotes: [{ text: 'A line' }] });
  expect(await screen.findByLabelText('View')).toHaveStyle({ width: 96 });
});

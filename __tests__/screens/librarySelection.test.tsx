import { act, screen, userEvent, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { chooseMenuItem, expectRows } from '../support/librarySteps';
import { pressControl, renderApp } from '../support/renderApp';
import { listQuotes, listTexts } from '../support/testContext';

const QUOTES = [
  { text: 'Third line', category: 'Time' },
  { text: 'Second line', category: 'Love' },
  { text: 'First line' },
];

async function selectFirstTwoQuotes() {
  await userEvent.longPress(
    await screen.findByRole('button', { name: /First line/ }),
  );
  await pressControl(/Second line/, 'checkbox');
}

async function listCategories(context) {
  return (await listQuotes(context)).map(quote => quote.category);
}

afterEach(() => jest.restoreAllMocks());

test('a long press starts selecting, and a tap adds a quote', async () => {
  await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  expect(screen.getByText('2 selected')).toBeVisible();
});

test('starting a selection dismisses the keyboard', async () => {
  await renderApp({ quotes: QUOTES });
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await selectFirstTwoQuotes();
  expect(dismiss).toHaveBeenCalled();
});

test('a second tap deselects a quote', async () => {
  await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl(/First line/, 'checkbox');
  expect(
    screen.getByRole('checkbox', { name: /First line/ }),
  ).not.toBeChecked();
});

test('the menu starts an empty selection, whose actions are disabled', async () => {
  await renderApp({ quotes: QUOTES });
  await chooseMenuItem('Select quotes');
  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('Favorite marks the selected quotes', async () => {
  const { context } = await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl('Favorite');
  await screen.findByText('2 quotes added to favorites');
  expect(
    await listTexts(context, { filter: { isFavoritesOnly: true } }),
  ).toEqual(['First line', 'Second line']);
});

test('Unfavorite replaces Favorite when every selected quote is a favorite', async () => {
  const quotes = QUOTES.map(quote => ({ ...quote, isFavorite: true }));
  const { context } = await renderApp({ quotes });
  await selectFirstTwoQuotes();
  await pressControl('Unfavorite');
  await screen.findByText('2 quotes removed from favorites');
  expect(
    await listTexts(context, { filter: { isFavoritesOnly: true } }),
  ).toEqual(['Third line']);
});

test('the selected quotes move to an existing category', async () => {
  const { context } = await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl('Set category');
  await pressControl('Time, 1 quote');
  await screen.findByText('2 quotes moved to Time');
  expect(await listCategories(context)).toEqual(['Time', 'Time', 'Time']);
});

test('the selected quotes move to a new category', async () => {
  const { context, user } = await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl('Set category');
  await user.type(
    await screen.findByLabelText('Find or add a category'),
    'Hope',
  );
  await pressControl('Add “Hope”');
  await screen.findByText('2 quotes moved to Hope');
  expect(await listCategories(context)).toEqual(['Hope', 'Hope', 'Time']);
});

test('"No category" clears the category of the selected quotes', async () => {
  const { context } = await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl('Set category');
  await pressControl('No category');
  await screen.findByText('Category removed from 2 quotes');
  expect(await listCategories(context)).toEqual([null, null, 'Time']);
});

test('one Undo restores every deleted quote', async () => {
  const { user } = await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl('Delete');
  const dialog = within(await screen.findByLabelText('Delete 2 quotes?'));
  await user.press(dialog.getByRole('button', { name: 'Delete' }));
  await expectRows(['Third line']);
  await pressControl('Undo');
  await expectRows(['First line', 'Second line', 'Third line']);
});

test('a failed action keeps the selection', async () => {
  const { dependencies } = await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  dependencies.sqlDriver.onExecute = sql => {
    if (/^\s*update/i.test(sql)) {
      throw new Error('database or disk is full');
    }
  };
  await pressControl('Favorite');
  await screen.findByText(/storage|space|full/i);
  expect(screen.getByText('2 selected')).toBeVisible();
});

test('a change of the filter ends the selection', async () => {
  await renderApp({ quotes: QUOTES });
  await selectFirstTwoQuotes();
  await pressControl('Favorites', 'checkbox');
  await screen.findByText('No favorites yet');
  expect(screen.queryByText(/selected/)).toBeNull();
});

test('Android’s back button ends the selection', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderApp({ quotes: QUOTES });
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await selectFirstTwoQuotes();
  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(screen.queryByText(/selected/)).toBeNull();
});

import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { VIEW_MODE_SETTING } from '../../src/services/libraryView';
import { writeSetting } from '../../src/services/settings';
import {
  addNumberedQuotes,
  chooseMenuItem,
  listHighlights,
  typeSearch,
} from '../support/librarySteps';
import { pressControl, renderApp } from '../support/renderApp';
import { addQuote } from '../support/testContext';

async function renderCards(count, getFields?) {
  const app = await renderApp({
    prepare: async context => {
      await addNumberedQuotes(context, count, getFields);
      await writeSetting(context, VIEW_MODE_SETTING, 'cards');
    },
  });
  await screen.findByTestId('current-card');
  return app;
}

function expectCard(text, pagerText) {
  return waitFor(() => {
    expect(screen.getByRole('button', { name: text })).toBeVisible();
    expect(screen.getByText(pagerText)).toBeVisible();
  });
}

test('the card view is remembered after a relaunch', async () => {
  const { dependencies } = await renderApp({ quotes: [{ text: 'A line' }] });
  await pressControl('Cards', 'radio');
  await expectCard('A line', '1 of 1');
  screen.unmount();
  await renderApp({ dependencies });
  await expectCard('A line', '1 of 1');
});

test('moving to another card dismisses the keyboard', async () => {
  await renderCards(2);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressControl('Next quote');
  expect(dismiss).toHaveBeenCalled();
});

test('Previous wraps from the first card to the last', async () => {
  await renderCards(120);
  await pressControl('Previous quote');
  await expectCard('Quote 120', '120 of 120');
});

test('Next wraps from the last card to the first', async () => {
  await renderCards(2);
  await pressControl('Next quote');
  await expectCard('Quote 2', '2 of 2');
  await pressControl('Next quote');
  await expectCard('Quote 1', '1 of 2');
});

test('only the two neighbors of the current card are mounted', async () => {
  await renderCards(120);
  const neighbors = screen.getAllByTestId('neighbor-card', {
    includeHiddenElements: true,
  });
  expect(neighbors).toHaveLength(2);
  expect(neighbors[0]).toHaveTextContent(/Quote 120/);
  expect(neighbors[1]).toHaveTextContent(/Quote 2/);
});

test.each(['Favorite', 'Pin'])(
  'the %s toggle of a card keeps that card in view',
  async name => {
    await renderCards(3);
    await pressControl('Next quote');
    await pressControl(name, 'switch');
    await screen.findByRole('switch', { name, checked: true });
    await expectCard('Quote 2', '2 of 3');
  },
);

test('a search starts on its first match, highlighted', async () => {
  await renderCards(30);
  await pressControl('Next quote');
  await typeSearch('quote 3');
  await expectCard('Quote 3', '1 of 2');
  expect(listHighlights()).toEqual(['Quote', '3']);
});

test('a quote that is added keeps the current card in view', async () => {
  const { context } = await renderCards(3);
  await pressControl('Next quote');
  await act(() => addQuote(context, { text: 'A newer line' }));
  await expectCard('Quote 2', '3 of 4');
});

test('pressing the Library tab again returns to the first card', async () => {
  await renderCards(3);
  await pressControl('Next quote');
  await pressControl('Library', 'tab');
  await expectCard('Quote 1', '1 of 3');
});

test('the photo frame starts on the current card', async () => {
  await renderCards(3);
  await pressControl('Next quote');
  await chooseMenuItem('Photo frame');
  const frame = within(await screen.findByTestId('frame'));
  expect(await frame.findByText('Quote 2')).toBeOnTheScreen();
});

describe('under the Favorites filter', () => {
  async function renderFavorites(favoriteCount) {
    await renderCards(5, number => ({ isFavorite: number <= favoriteCount }));
    await pressControl('Favorites', 'checkbox');
    await expectCard('Quote 1', `1 of ${favoriteCount}`);
  }

  test('unfavoriting a card moves on to the next', async () => {
    await renderFavorites(3);
    await pressControl('Next quote');
    await pressControl('Favorite', 'switch');
    await expectCard('Quote 3', '2 of 2');
  });

  test('unfavoriting the only card shows the empty state', async () => {
    await renderFavorites(1);
    await pressControl('Favorite', 'switch');
    expect(await screen.findByText('No favorites yet')).toBeVisible();
  });
});

test.each([
  ['its notes', { notes: 'Read this for patience' }, ['patience']],
  ['its category', { category: 'Patience' }, ['Patience']],
  [
    'the end of a long text, above that text',
    { text: `${'Wait. '.repeat(100)}Have patience.` },
    ['patience', 'patience'],
  ],
])('a card shows a match in %s', async (_field, fields, expectedHighlights) => {
  await renderCards(1, () => fields);
  await typeSearch('patience');
  await screen.findByText('1 match');
  expect(listHighlights()).toEqual(expectedHighlights);
});

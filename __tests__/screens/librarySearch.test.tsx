import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SEARCH_DEBOUNCE_MS } from '../../src/constants/limits';
import {
  expectRows,
  findSearchField,
  listHighlights,
  typeSearch,
} from '../support/librarySteps';
import { pressControl, renderApp } from '../support/renderApp';
import { createSource } from '../support/testContext';

const PATIENCE = 'How poor are they that have not patience!';
const QUOTES = [
  { text: 'Know thyself.', isPinned: true },
  { text: PATIENCE, author: 'William Shakespeare' },
  { text: '千里之行，始于足下。', isFavorite: true },
];
const ALL_ROWS = ['千里之行', PATIENCE, 'Know thyself.'];

/** Returns the full-text statements that the app runs from now on. */
function recordSearches({ sqlDriver }) {
  const statements = [];
  sqlDriver.onExecute = sql => sql.includes('MATCH') && statements.push(sql);
  return statements;
}

/** Replaces only the timers that the pause depends on. React needs the others to finish rendering. */
function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

afterEach(() => jest.useRealTimers());

test('acceptance 03: a search for "PATIENCE" lists exactly that quote, with the word highlighted', async () => {
  await renderApp({ quotes: QUOTES });
  await typeSearch('PATIENCE');
  await expectRows([PATIENCE]);
  expect(listHighlights()).toEqual(['patience']);
  expect(screen.queryByText('Know thyself.')).toBeNull();
});

test('a search starts only after a pause in typing', async () => {
  const { dependencies } = await renderApp({ quotes: QUOTES });
  const field = await findSearchField();
  const searches = recordSearches(dependencies);
  installFakeTimers();
  fireEvent.changeText(field, 'pa');
  await advanceTime(SEARCH_DEBOUNCE_MS - 1);
  fireEvent.changeText(field, 'pat');
  await advanceTime(SEARCH_DEBOUNCE_MS - 1);
  expect(searches).toHaveLength(0);
  await advanceTime(1);
  expect(searches).not.toHaveLength(0);
});

test('one Latin letter starts no search', async () => {
  const { dependencies } = await renderApp({ quotes: QUOTES });
  const field = await findSearchField();
  const searches = recordSearches(dependencies);
  installFakeTimers();
  fireEvent.changeText(field, 'p');
  await advanceTime(2 * SEARCH_DEBOUNCE_MS);
  expect(searches).toHaveLength(0);
});

test('one Han character is enough to search', async () => {
  await renderApp({ quotes: QUOTES });
  await typeSearch('足');
  await expectRows(['千里之行']);
  expect(listHighlights()).toEqual(['足']);
});

test.each([
  ['author', { author: 'Émile Zola' }],
  ['category', { category: 'Émile and others' }],
  ['source title', { source: createSource({ title: 'Émile' }) }],
  ['notes', { notes: `${'A long note. '.repeat(40)}From Émile.` }],
])('a match in the %s is highlighted', async (_field, fields) => {
  await renderApp({ quotes: [{ text: 'A line', ...fields }] });
  await typeSearch('emile');
  await screen.findByText('1 match');
  expect(listHighlights()).toEqual(['Émile']);
});

test('a match deep in a long quote shows as an excerpt', async () => {
  const text = `Opening words. ${'More words. '.repeat(100)}The lighthouse.`;
  await renderApp({ quotes: [{ text }] });
  await typeSearch('lighthouse');
  expect(await screen.findByText(/^….*The lighthouse\.$/)).toBeVisible();
  expect(screen.queryByText(/Opening words/)).toBeNull();
});

test('Clear, under "No matches", empties the field and restores the list', async () => {
  await renderApp({ quotes: QUOTES });
  await typeSearch('zeppelin');
  await screen.findByText('No matches');
  await pressControl('Clear');
  await expectRows(ALL_ROWS);
  expect(await findSearchField()).toHaveDisplayValue('');
});

test('Cancel restores the title and the list', async () => {
  await renderApp({ quotes: QUOTES });
  await typeSearch('patience');
  await expectRows([PATIENCE]);
  await pressControl('Cancel');
  await expectRows(ALL_ROWS);
  expect(screen.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a search that the filter leaves empty offers to search all quotes', async () => {
  await renderApp({ quotes: QUOTES });
  await pressControl('Favorites', 'checkbox');
  await typeSearch('patience');
  await pressControl('Search all quotes');
  await expectRows([PATIENCE]);
});

test.each([
  ['thyself', '1 match'],
  ['zeppelin', 'No matches'],
])('a search for "%s" announces "%s"', async (searchText, message) => {
  await renderApp({ quotes: QUOTES });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();
  await typeSearch(searchText);
  await screen.findByText(message);
  expect(announce).toHaveBeenCalledWith(message);
});

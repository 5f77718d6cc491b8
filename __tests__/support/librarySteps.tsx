import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { addQuotes } from '../../src/services/addQuotes';
import { createQuoteInput } from '../../src/services/quoteInput';
import { pressControl } from './renderApp';

/** Adds "Quote 1" to "Quote <count>", the first as the newest. */
export function addNumberedQuotes(context, count, getFields = _number => ({})) {
  const inputs = Array.from({ length: count }, (_, index) =>
    createQuoteInput({ text: `Quote ${index + 1}`, ...getFields(index + 1) }),
  );
  return addQuotes(context, inputs.reverse());
}

/** FlashList recycles its cells, so only their offsets give the order on screen. */
function getCellOffset(element) {
  return (
    StyleSheet.flatten(element.props.style)?.top ??
    getCellOffset(element.parent)
  );
}

/** Waits until the rows on screen start with `expectedTexts`, from the top down. */
export function expectRows(expectedTexts) {
  return waitFor(() => {
    const rows = screen
      .queryAllByTestId('quote-row')
      .sort((left, right) => getCellOffset(left) - getCellOffset(right));
    // toHaveLength would serialize every row on each failed attempt, which takes seconds.
    expect(rows.length).toBe(expectedTexts.length);
    rows.forEach((row, index) =>
      expect(row).toHaveTextContent(expectedTexts[index], { exact: false }),
    );
  });
}

export function findRow(text) {
  return waitFor(() => {
    const row = screen
      .getAllByTestId('quote-row')
      .find(candidate => within(candidate).queryByText(text));
    expect(row).toBeDefined();
    return within(row);
  });
}

export function findSearchField() {
  return screen.findByRole('searchbox', { name: /^Search quotes/ });
}

export async function typeSearch(text) {
  await userEvent.type(await findSearchField(), text);
}

export function listHighlights() {
  return screen
    .queryAllByTestId('search-highlight')
    .map(highlight => highlight.props.children);
}

export async function chooseMenuItem(name) {
  await pressControl('More options');
  await pressControl(name);
}

/** Opens the Filter sheet from `chipName`, checks the values that start with `names`, and applies. */
export async function applyFilter(chipName, names) {
  await pressControl(chipName);
  for (const name of names) {
    await pressControl(new RegExp(`^${name},`), 'checkbox');
  }
  await pressControl(/^Apply/);
}

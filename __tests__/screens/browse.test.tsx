import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { createSource } from '../support/testContext';

const QUOTES = [
  {
    text: 'On page nine',
    author: 'Thoreau',
    category: 'Living',
    source: createSource({ title: 'Walden', detail: 'Page 9' }),
  },
  {
    text: 'On page ninety',
    author: 'Thoreau',
    category: 'Living',
    source: createSource({ title: 'Walden', detail: 'Page 90' }),
  },
  { text: 'Begin at once', author: 'Seneca' },
];

async function openBrowse(quotes = QUOTES) {
  const app = await renderApp({ quotes });
  await pressControl('Browse', 'tab');
  return app;
}

async function renameSeneca(user, newName) {
  await pressControl('Options for Seneca');
  await pressControl('Rename');
  const field = await screen.findByLabelText('Name');
  await user.clear(field);
  await user.paste(field, newName);
  await pressControl('Save');
}

it('lists authors with their counts', async () => {
  await openBrowse();
  expect(
    await screen.findByRole('button', { name: 'Thoreau, 2 quotes' }),
  ).toBeOnTheScreen();
});

it('narrows the list to what is typed', async () => {
  const { user } = await openBrowse();
  await user.paste(await screen.findByLabelText('Find an author'), 'zz');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('opens the quotes of a book in page order', async () => {
  await openBrowse();
  await pressControl('Sources', 'radio');
  await pressControl('Walden, 2 quotes · Thoreau');
  await screen.findByText('2 quotes · in page order');
  const texts = (await screen.findAllByText(/^On page/)).map(
    text => text.props.children,
  );
  expect(texts).toEqual(['On page nine', 'On page ninety']);
});

it('does not repeat the title of a book on its rows', async () => {
  await openBrowse();
  await pressControl('Sources', 'radio');
  await pressControl(/^Walden/);
  const row = await screen.findByRole('button', { name: /^On page ninety/ });
  expect(row).not.toHaveTextContent(/Walden/);
});

it('renames an author', async () => {
  const { user } = await openBrowse();
  await renameSeneca(user, 'Seneca the Younger');
  expect(
    await screen.findByRole('button', { name: 'Seneca the Younger, 1 quote' }),
  ).toBeOnTheScreen();
});

it('merges authors after a confirmation', async () => {
  const { user } = await openBrowse();
  await renameSeneca(user, 'thoreau');
  await screen.findByText('Merge into “Thoreau”?');
  await pressControl('Merge');
  expect(
    await screen.findByRole('button', { name: 'Thoreau, 3 quotes' }),
  ).toBeOnTheScreen();
});

it('shows the error of a blank name beside the field', async () => {
  const { user } = await openBrowse();
  await renameSeneca(user, ' ');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('announces the error of a field', async () => {
  const { user } = await openBrowse();
  await renameSeneca(user, ' ');
  await screen.findByText('Enter a name.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});

it('moves the quotes of a deleted category to No category', async () => {
  await openBrowse();
  await pressControl('Categories', 'radio');
  await pressControl('Options for Living');
  await pressControl('Delete category');
  await pressControl('Delete');
  expect(
    await screen.findByRole('button', { name: 'No category, 3 quotes' }),
  ).toBeOnTheScreen();
});

it('offers to add a quote when the library is empty', async () => {
  await openBrowse([]);
  await pressControl('Add a quote');
  expect(await screen.findByText('New quote')).toBeOnTheScreen();
});

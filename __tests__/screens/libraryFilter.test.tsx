import { act, screen, within } from '@testing-library/react-native';
import { deleteCategory, renameFacet } from '../../src/services/editFacets';
import { findFacet } from '../../src/services/readFacets';
import {
  addNumberedQuotes,
  applyFilter,
  expectRows,
} from '../support/librarySteps';
import { pressControl, renderApp } from '../support/renderApp';

const QUOTES = [
  { text: 'Anonymous line' },
  { text: 'Austen on love', author: 'Austen', category: 'Love' },
  { text: 'Austen on time', author: 'Austen', category: 'Time' },
  { text: 'Seneca on love', author: 'Seneca', category: 'Love' },
  {
    text: 'Seneca on time',
    author: 'Seneca',
    category: 'Time',
    isFavorite: true,
  },
];
const ALL_ROWS = QUOTES.map(quote => quote.text).reverse();

function getFacet(context, kind, name) {
  return findFacet(context, { kind, name, author: null });
}

describe('filtering', () => {
  test('acceptance 04: a filter by one author and one category lists only quotes that match both', async () => {
    await renderApp({ quotes: QUOTES });
    await applyFilter('Author', ['Seneca', 'Love']);
    await expectRows(['Seneca on love']);
  });

  test('two authors list the quotes of either', async () => {
    await renderApp({ quotes: QUOTES });
    await applyFilter('Author', ['Austen', 'Unknown']);
    await expectRows(['Austen on time', 'Austen on love', 'Anonymous line']);
    expect(
      screen.getByRole('button', { name: 'Author: 2 authors' }),
    ).toBeVisible();
  });

  test('"No category" lists the quotes without one', async () => {
    await renderApp({ quotes: QUOTES });
    await applyFilter('Category', ['No category']);
    await expectRows(['Anonymous line']);
  });

  test('the Favorites chip lists the favorites', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl('Favorites', 'checkbox');
    await expectRows(['Seneca on time']);
  });

  test('the photo frame shows the filtered quotes when the phone is turned', async () => {
    const { dependencies } = await renderApp({ quotes: QUOTES });
    await applyFilter('Author', ['Austen']);
    await expectRows(['Austen on time', 'Austen on love']);
    await act(async () =>
      dependencies.orientationController.rotateDevice('landscape'),
    );
    const frame = within(await screen.findByTestId('frame'));
    expect(await frame.findByText('Austen on time')).toBeOnTheScreen();
  });

  test('one tap clears every filter', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl('Favorites', 'checkbox');
    await applyFilter('Author', ['Seneca', 'Time']);
    await pressControl('Clear filters');
    await expectRows(ALL_ROWS);
  });

  test('a filter without results has its own empty state', async () => {
    await renderApp({ quotes: QUOTES });
    await applyFilter('Author', ['Unknown', 'Love']);
    await screen.findByText('No quotes fit these filters');
    await pressControl('Show all quotes');
    await expectRows(ALL_ROWS);
  });
});

describe('the Filter sheet', () => {
  const prepare = context =>
    addNumberedQuotes(context, 200, number => ({
      author: `Author ${String(number).padStart(3, '0')}`,
    }));

  test('shows the resulting count on Apply', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl('Author');
    await pressControl('Seneca, 2 quotes', 'checkbox');
    expect(await screen.findByText('Apply · 2 quotes')).toBeVisible();
  });

  test('changes nothing when it is closed without Apply', async () => {
    await renderApp({ quotes: QUOTES });
    await pressControl('Author');
    await pressControl('Seneca, 2 quotes', 'checkbox');
    await pressControl('Close');
    await expectRows(ALL_ROWS);
  });

  test('unchecks every value on Reset', async () => {
    await renderApp({ quotes: QUOTES });
    await applyFilter('Author', ['Seneca', 'Love']);
    await pressControl('Author: Seneca');
    await pressControl('Reset');
    await pressControl('Apply · 5 quotes');
    await expectRows(ALL_ROWS);
  });

  test('finds a value beyond its first page', async () => {
    const { user } = await renderApp({ prepare });
    await pressControl('Author');
    await user.type(
      await screen.findByLabelText('Find an author or category'),
      '187',
    );
    await pressControl('Author 187, 1 quote', 'checkbox');
    await pressControl(/^Apply/);
    await expectRows(['Quote 187']);
  });

  test('keeps a found value in view after its search is cleared', async () => {
    const { user } = await renderApp({ prepare });
    await pressControl('Author');
    await user.type(
      await screen.findByLabelText('Find an author or category'),
      '187',
    );
    await pressControl('Author 187, 1 quote', 'checkbox');
    await pressControl('Clear search');
    await screen.findByRole('checkbox', { name: /^Author 001/ });
    expect(screen.getByRole('checkbox', { name: /^Author 187/ })).toBeChecked();
  });

  test('lists further values on request', async () => {
    await renderApp({ prepare });
    await pressControl('Author');
    await screen.findByRole('checkbox', { name: /^Author 004/ });
    expect(screen.queryByRole('checkbox', { name: /^Author 005/ })).toBeNull();
    await pressControl('More authors');
    expect(
      await screen.findByRole('checkbox', { name: /^Author 005/ }),
    ).toBeVisible();
  });
});

describe('a filtered value that changes', () => {
  test.each([
    ['renamed', 'Lucius Seneca'],
    ['merged', 'Austen'],
  ])('leaves the filter when its author is %s', async (_change, newName) => {
    const { context } = await renderApp({ quotes: QUOTES });
    await applyFilter('Author', ['Seneca']);
    await expectRows(['Seneca on time', 'Seneca on love']);
    const author = await getFacet(context, 'author', 'Seneca');
    await act(() => renameFacet(context, author, newName));
    await expectRows(ALL_ROWS);
    expect(screen.getByRole('button', { name: 'Author' })).toBeVisible();
  });

  test('shows the new name of a renamed category', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await applyFilter('Category', ['Love']);
    const category = await getFacet(context, 'category', 'Love');
    await act(() => renameFacet(context, category, 'Affection'));
    await screen.findByRole('button', { name: 'Category: Affection' });
    await expectRows(['Seneca on love', 'Austen on love']);
  });

  test('keeps the other values when its category is deleted', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await applyFilter('Category', ['Love', 'Austen']);
    await expectRows(['Austen on love']);
    const category = await getFacet(context, 'category', 'Love');
    await act(() => deleteCategory(context, category.key));
    await expectRows(['Austen on time', 'Austen on love']);
  });
});

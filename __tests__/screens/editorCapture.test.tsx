import { screen } from '@testing-library/react-native';
import {
  expectFieldValue,
  fillFields,
  renderEditQuote,
  renderNewQuote,
  saveAndOpenDetail,
} from '../support/editorSteps';
import { createScreenDependencies, pressControl } from '../support/renderApp';
import { createSource, listQuotes, listTexts } from '../support/testContext';

const TEXT = 'We suffer more often in imagination than in reality.';
const CREDITED_TEXT = `“${TEXT}” — Seneca, Moral Letters`;
const WALDEN_QUOTE = {
  text: 'Simplify, simplify.',
  author: 'Henry David Thoreau',
  category: 'Nature',
  source: createSource({ title: 'Walden', externalRef: 'gutenberg:205' }),
};

function renderWithCatalog(searchWorks) {
  const dependencies = createScreenDependencies();
  dependencies.catalogClient = { searchWorks };
  return renderNewQuote({ dependencies });
}

describe('suggestions', () => {
  test('part of a name suggests an existing author', async () => {
    await renderNewQuote({ quotes: [WALDEN_QUOTE] });
    await fillFields({ Author: 'thor' });

    await pressControl('Henry David Thoreau');

    await expectFieldValue('Author', 'Henry David Thoreau');
  });

  test('an existing category is picked with one tap', async () => {
    await renderNewQuote({ quotes: [WALDEN_QUOTE] });

    await pressControl('Nature', 'radio');

    await expectFieldValue('Category', 'Nature');
  });

  test('a suggested source fills its author and type', async () => {
    await renderNewQuote({ quotes: [WALDEN_QUOTE] });
    await fillFields({ 'Source title': 'wal' });

    await pressControl('Walden · Henry David Thoreau');

    await expectFieldValue('Author', 'Henry David Thoreau');
    expect(screen.getByRole('radio', { name: 'Book' })).toBeChecked();
  });

  test('a suggested source keeps the author and type already entered', async () => {
    await renderNewQuote({ quotes: [WALDEN_QUOTE] });
    await pressControl('Website', 'radio');
    await fillFields({ Author: 'Confucius', 'Source title': 'wal' });

    await pressControl('Walden · Henry David Thoreau');

    await expectFieldValue('Source title', 'Walden');
    await expectFieldValue('Author', 'Confucius');
    expect(screen.getByRole('radio', { name: 'Website' })).toBeChecked();
  });
});

describe('Paste', () => {
  test('the clipboard is read only on the tap', async () => {
    const dependencies = createScreenDependencies();
    const readText = jest.spyOn(dependencies.clipboard, 'readText');
    await renderNewQuote({ dependencies });
    expect(readText).not.toHaveBeenCalled();

    await pressControl('Paste');

    expect(readText).toHaveBeenCalledTimes(1);
  });

  test('an empty clipboard is reported', async () => {
    await renderNewQuote();

    await pressControl('Paste');

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('a credit moves into the author and the title', async () => {
    const { dependencies } = await renderNewQuote();
    dependencies.clipboard.text = CREDITED_TEXT;

    await pressControl('Paste');

    await expectFieldValue('Quote', TEXT);
    await expectFieldValue('Author', 'Seneca');
    await expectFieldValue('Source title', 'Moral Letters');
  });

  test('Undo split restores the whole text and the typed author', async () => {
    const { dependencies } = await renderNewQuote();
    await fillFields({ Author: 'Epictetus' });
    dependencies.clipboard.text = CREDITED_TEXT;

    await pressControl('Paste');
    await pressControl('Undo split');

    await expectFieldValue('Quote', CREDITED_TEXT);
    await expectFieldValue('Author', 'Epictetus');
    await expectFieldValue('Source title', '');
  });
});

describe('duplicates', () => {
  async function submitDuplicate() {
    const app = await renderNewQuote({
      quotes: [{ text: TEXT, author: 'Seneca', notes: 'The first copy' }],
    });
    await fillFields({ Quote: TEXT.toUpperCase(), Author: 'seneca' });
    await pressControl('Save');
    return app;
  }

  test('viewing the existing quote keeps the draft', async () => {
    await submitDuplicate();

    await pressControl('View existing');
    await screen.findByText('The first copy');
    await pressControl('Back');

    await expectFieldValue('Quote', TEXT.toUpperCase());
  });

  test('Save anyway adds the duplicate', async () => {
    const { context } = await submitDuplicate();

    await pressControl('Save anyway');

    await screen.findByRole('button', { name: 'Edit' });
    expect(await listTexts(context)).toHaveLength(2);
  });
});

describe('Find source', () => {
  test('it starts from the typed author, and fills the title, type and reference', async () => {
    const { context } = await renderNewQuote();
    await fillFields({ Quote: 'Angry people…', Author: 'Austen' });

    await pressControl('Find source');
    await pressControl('Pride and Prejudice, Jane Austen');
    await saveAndOpenDetail();

    const [quote] = await listQuotes(context);
    expect(quote.source).toEqual(
      createSource({
        title: 'Pride and Prejudice',
        externalRef: 'gutenberg:1342',
      }),
    );
  });

  test('changing the title by hand clears the reference', async () => {
    const { context } = await renderEditQuote([WALDEN_QUOTE]);

    await fillFields({ 'Source title': 'Walking' });
    await saveAndOpenDetail();

    const [quote] = await listQuotes(context);
    expect(quote.source).toEqual(createSource({ title: 'Walking' }));
  });

  test('a search without a result offers the whole catalog', async () => {
    await renderNewQuote();
    await fillFields({ Author: 'Toni Morrison' });

    await pressControl('Find source');
    await pressControl('Show all works');

    expect(await screen.findByText('Little Women')).toBeOnTheScreen();
  });

  test('an offline catalog says so, and Retry searches again', async () => {
    const work = { title: 'Emma', author: null, type: 'book' };
    await renderWithCatalog(
      jest
        .fn()
        .mockResolvedValueOnce({ status: 'offline' })
        .mockResolvedValue({ status: 'success', works: [work] }),
    );

    await pressControl('Find source');
    await screen.findByText("You're offline");
    await pressControl('Retry');

    expect(await screen.findByText('Emma')).toBeOnTheScreen();
  });

  test('a failing catalog shows an error', async () => {
    await renderWithCatalog(jest.fn().mockRejectedValue(new Error('HTTP 500')));

    await pressControl('Find source');

    expect(
      await screen.findByText('Couldn’t search the catalog'),
    ).toBeOnTheScreen();
  });
});

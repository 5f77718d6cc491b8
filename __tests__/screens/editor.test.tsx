import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_PINNED_COUNT } from '../../src/constants/limits';
import { listFacets } from '../../src/services/readFacets';
import {
  expectFieldValue,
  fillFields,
  renderEditQuote,
  renderNewQuote,
  saveAndOpenDetail,
  waitForEditorToClose,
} from '../support/editorSteps';
import { pressControl } from '../support/renderApp';
import {
  addQuote,
  createSource,
  listQuotes,
  listTexts,
} from '../support/testContext';

const TEXT = 'We suffer more often in imagination than in reality.';

function createPinnedQuotes(count) {
  return Array.from({ length: count }, (_, index) => ({
    text: `Saying ${index}.`,
    isPinned: true,
  }));
}

describe('saving', () => {
  test('acceptance 01: the first quote appears in the Library, and its new category exists', async () => {
    const { context } = await renderNewQuote();
    await fillFields({ Quote: TEXT, Author: 'Seneca', Category: 'Stoicism' });
    await pressControl('Book', 'radio');

    await saveAndOpenDetail();
    await pressControl('Back');

    expect(
      await screen.findAllByRole('button', { name: new RegExp(TEXT) }),
    ).toHaveLength(1);
    expect(await listQuotes(context)).toMatchObject([
      { text: TEXT, author: 'Seneca', source: { type: 'book', title: null } },
    ]);
    expect(
      await listFacets(
        context,
        { kind: 'category', searchText: '', order: 'name' },
        { offset: 0, limit: 10 },
      ),
    ).toMatchObject([{ name: 'Stoicism', quoteCount: 1 }]);
  });

  test('acceptance 02: blank text shows the error, and nothing is saved', async () => {
    const { context } = await renderNewQuote();
    await fillFields({ Author: 'Seneca' });

    await pressControl('Save');

    expect(await screen.findByText('Quote text is required.')).toBeVisible();
    expect(await listTexts(context)).toEqual([]);
  });

  test('every field is saved', async () => {
    const { context } = await renderNewQuote();
    await fillFields({
      Quote: TEXT,
      'Source title': 'Moral Letters',
      'Source detail': 'Letter 13',
      'Source URL': 'https://example.org/13',
      Notes: 'Before the interview',
    });
    await pressControl('Magazine', 'radio');
    await pressControl('Favorite', 'switch');
    await pressControl('Pinned', 'switch');

    await saveAndOpenDetail();

    expect(await listQuotes(context)).toMatchObject([
      {
        source: {
          type: 'magazine',
          title: 'Moral Letters',
          detail: 'Letter 13',
          url: 'https://example.org/13',
        },
        notes: 'Before the interview',
        isFavorite: true,
        isPinned: true,
      },
    ]);
  });

  test('text over the limit is kept whole, with its error and counter', async () => {
    await renderNewQuote();

    await fillFields({ Quote: 'a'.repeat(2001) });

    await screen.findByText('A quote can be up to 2,000 characters.');
    expect(screen.getByText('2,001 / 2,000')).toBeVisible();
    await expectFieldValue('Quote', 'a'.repeat(2001));
  });

  test('a double tap on Save adds one quote', async () => {
    const { context } = await renderNewQuote();
    await fillFields({ Quote: TEXT });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole('button', { name: 'Edit' });
    expect(await listTexts(context)).toEqual([TEXT]);
  });

  test('a failed save shows the reason, and the typed text can be saved again', async () => {
    const { context, dependencies } = await renderNewQuote();
    await fillFields({ Quote: TEXT });
    dependencies.sqlDriver.onExecute = statement => {
      if (/^\s*insert/i.test(statement)) {
        throw new Error('database or disk is full');
      }
    };

    await pressControl('Save');
    await screen.findByText(/out of storage/);
    dependencies.sqlDriver.onExecute = undefined;
    await saveAndOpenDetail();

    expect(await listTexts(context)).toEqual([TEXT]);
  });

  test('a saved edit returns to the Detail that it came from', async () => {
    await renderEditQuote([{ text: TEXT }]);
    await fillFields({ Quote: 'Begin at once to live.' });

    await saveAndOpenDetail();
    await screen.findByText('Begin at once to live.');
    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeVisible();
  });

  test('Save and add another keeps the author and the source', async () => {
    const { context } = await renderNewQuote();
    await fillFields({
      Quote: TEXT,
      Author: 'Seneca',
      'Source title': 'Moral Letters',
      Notes: 'Before the interview',
    });

    await pressControl('Save and add another');
    await expectFieldValue('Quote', '');
    await fillFields({ Quote: 'Begin at once to live.' });
    await saveAndOpenDetail();

    const keptFields = { author: 'Seneca', source: { title: 'Moral Letters' } };
    expect(await listQuotes(context)).toMatchObject([
      { ...keptFields, text: 'Begin at once to live.', notes: null },
      { ...keptFields, text: TEXT },
    ]);
  });
});

describe('leaving', () => {
  test('an untouched Editor closes without a question', async () => {
    await renderEditQuote([{ text: TEXT, source: createSource({}) }]);

    await pressControl('Cancel');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });

  test('Keep editing returns to the typed text', async () => {
    await renderNewQuote();
    await fillFields({ Quote: TEXT });

    await pressControl('Cancel');
    await pressControl('Keep editing');

    await expectFieldValue('Quote', TEXT);
  });

  test('Discard leaves the stored quote unchanged', async () => {
    const { context } = await renderEditQuote([{ text: TEXT }]);
    await fillFields({ Quote: 'Changed' });

    await pressControl('Cancel');
    await pressControl('Discard');

    await waitForEditorToClose();
    expect(await listTexts(context)).toEqual([TEXT]);
  });

  test('the fields kept by Save and add another close without a question', async () => {
    await renderNewQuote();
    await fillFields({ Quote: TEXT, Author: 'Seneca' });
    await pressControl('Save and add another');
    await expectFieldValue('Quote', '');

    await pressControl('Cancel');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeVisible();
  });
});

describe('the pin limit', () => {
  test('the Pinned switch refuses an eleventh pin', async () => {
    await renderNewQuote({ quotes: createPinnedQuotes(MAX_PINNED_COUNT) });

    await pressControl('Pinned', 'switch');

    expect(await screen.findByText('Unpin one first.')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Pinned' })).not.toBeChecked();
  });

  test('a limit reached while editing stops the save until the switch is off', async () => {
    const { context } = await renderNewQuote({
      quotes: createPinnedQuotes(MAX_PINNED_COUNT - 1),
    });
    await fillFields({ Quote: TEXT });
    await pressControl('Pinned', 'switch');
    await act(() => addQuote(context, { text: 'Tenth', isPinned: true }));

    await pressControl('Save');
    await screen.findByText('Unpin one first.');
    await pressControl('Pinned', 'switch');
    await saveAndOpenDetail();

    expect(await listTexts(context)).toContain(TEXT);
  });
});

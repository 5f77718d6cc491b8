import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { deleteQuotes } from '../../src/services/deleteQuotes';
import { storeDraft } from '../../src/services/editor/drafts';
import { EMPTY_FORM_VALUES } from '../../src/services/editor/formValues';
import {
  expectFieldValue,
  fillFields,
  relaunchApp,
  renderEditQuote,
  renderNewQuote,
  saveAndOpenDetail,
  waitForDraftCount,
  waitForEditorToClose,
} from '../support/editorSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { listQuotes, listTexts } from '../support/testContext';

const TEXT = 'We suffer more often in imagination than in reality.';
const SHARED_TEXT = `“${TEXT}” — Seneca, Moral Letters`;

function storeTextDraft(context, text) {
  context.clock.advanceMilliseconds(1000);
  return storeDraft(context, {
    id: `Editor-${text}`,
    values: { ...EMPTY_FORM_VALUES, text },
  });
}

async function discardDraft() {
  await pressControl('Cancel');
  await pressControl('Discard');
}

async function renderSharedText(text = SHARED_TEXT) {
  const app = await renderApp();
  await act(async () => app.dependencies.incomingShareQueue.sendText(text));
  await screen.findByLabelText('Quote');
  return app;
}

test('the keyboard cannot reopen over the discard question', async () => {
  await renderNewQuote();
  await fillFields({ Quote: TEXT });
  await pressControl('Cancel');
  await screen.findByText('Discard this quote?');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', {}));

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('drafts', () => {
  test('a draft reopens after the app ends in the background', async () => {
    const app = await renderNewQuote();
    await fillFields({ Quote: TEXT, Notes: 'Unfinished' });

    await relaunchApp(app);

    await expectFieldValue('Quote', TEXT);
    await expectFieldValue('Notes', 'Unfinished');
  });

  test.each([
    ['Save', saveAndOpenDetail],
    ['Discard', discardDraft],
    ['Save and add another', () => pressControl('Save and add another')],
  ])('%s removes the draft, and cancels its pending write', async (_, end) => {
    const app = await renderNewQuote();
    await fillFields({ Quote: TEXT });
    await waitForDraftCount(app.context, 1);
    await fillFields({ Notes: 'Typed at the last moment' });

    await end();
    await waitForDraftCount(app.context, 0);
    const { context } = await relaunchApp(app);

    await waitForDraftCount(context, 0);
  });

  test('erasing everything removes the draft', async () => {
    const { context } = await renderNewQuote();
    await fillFields({ Quote: TEXT });
    await waitForDraftCount(context, 1);

    await fillFields({ Quote: '' });

    await waitForDraftCount(context, 0);
  });

  test('the recovered draft of an edit saves into the same quote', async () => {
    const app = await renderEditQuote([{ text: TEXT }]);
    await fillFields({ Notes: 'Unfinished' });

    const { context } = await relaunchApp(app);
    await saveAndOpenDetail();

    expect(await listQuotes(context)).toMatchObject([
      { id: app.quoteIds[0], notes: 'Unfinished' },
    ]);
  });

  test('the draft of a deleted quote saves as a new quote', async () => {
    const app = await renderEditQuote([{ text: TEXT }]);
    await fillFields({ Quote: 'Begin at once to live.' });
    await act(() => deleteQuotes(app.context, app.quoteIds));

    const { context } = await relaunchApp(app);
    await screen.findByText(/The original was deleted/);
    await saveAndOpenDetail();

    expect(await listTexts(context)).toEqual(['Begin at once to live.']);
  });

  test('discarding the upper of two Editors keeps the draft of the lower', async () => {
    const app = await renderApp({
      prepare: async context => {
        await storeTextDraft(context, 'Older');
        await storeTextDraft(context, 'Newer');
      },
    });
    await expectFieldValue('Quote', 'Newer');

    await discardDraft();
    await waitForDraftCount(app.context, 1);
    await relaunchApp(app);

    await expectFieldValue('Quote', 'Older');
  });
});

describe('a widget link', () => {
  test('at launch it opens above the recovered draft', async () => {
    await renderApp({
      quotes: [{ text: TEXT }],
      prepare: (context, [quoteId]) => {
        context.linkService.initialUrl = `epigraph://quote/${quoteId}`;
        return storeTextDraft(context, 'Unfinished');
      },
    });
    await screen.findByRole('button', { name: 'Edit' });

    await pressControl('Back');

    await expectFieldValue('Quote', 'Unfinished');
  });

  test('during the confirmation it does not stop Discard from closing the Editor', async () => {
    const { dependencies, quoteIds } = await renderNewQuote({
      quotes: [{ text: TEXT }],
    });
    await fillFields({ Quote: 'Unfinished' });
    await pressControl('Cancel');
    await act(async () =>
      dependencies.linkService.sendUrl(`epigraph://quote/${quoteIds[0]}`),
    );

    await pressControl('Discard');
    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeVisible();
  });
});

describe('text from another app', () => {
  test('it is split as Paste splits it, and the split can be undone', async () => {
    await renderSharedText();
    await expectFieldValue('Author', 'Seneca');

    await pressControl('Undo split');

    await expectFieldValue('Quote', SHARED_TEXT);
    await expectFieldValue('Author', '');
  });

  test('text over the limit shows its error from the start', async () => {
    await renderSharedText('a'.repeat(2500));

    expect(
      await screen.findByText('A quote can be up to 2,000 characters.'),
    ).toBeVisible();
  });

  test.each([
    ['Save', saveAndOpenDetail],
    ['Discard', discardDraft],
  ])('it stays queued until %s', async (_, end) => {
    const { incomingShareQueue } = (await renderSharedText()).dependencies;
    expect(await incomingShareQueue.listShares()).toHaveLength(1);

    await end();

    await waitForEditorToClose();
    expect(await incomingShareQueue.listShares()).toEqual([]);
  });

  test('its draft reopens in exactly one Editor', async () => {
    const app = await renderSharedText();
    await fillFields({ Notes: 'Unfinished' });

    await relaunchApp(app);

    await expectFieldValue('Notes', 'Unfinished');
    expect(
      screen.getAllByLabelText('Quote', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  test('arriving at launch, it leaves an unrecovered draft intact', async () => {
    const { context } = await renderApp({
      prepare: async setupContext => {
        await storeTextDraft(setupContext, 'Unfinished');
        setupContext.incomingShareQueue.sendText('Shared');
      },
    });
    await expectFieldValue('Quote', 'Shared');

    await discardDraft();

    await expectFieldValue('Quote', 'Unfinished');
    await waitForDraftCount(context, 1);
  });
});

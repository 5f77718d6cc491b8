import { act, fireEvent, screen } from '@testing-library/react-native';
import { createClippings } from '../support/importFiles';
import { chooseMenuItem } from '../support/librarySteps';
import {
  createScreenDependencies,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { listTexts } from '../support/testContext';

const QUOTES = [{ text: 'Know thyself.', notes: 'Carved at Delphi' }];

async function sendUrl({ linkService }, url) {
  await act(async () => linkService.sendUrl(url));
}

function listScreensWith(label) {
  return screen.queryAllByLabelText(label, { includeHiddenElements: true });
}

test("a cold start from a quote's link opens its Detail", async () => {
  const dependencies = createScreenDependencies();

  await renderApp({
    quotes: QUOTES,
    dependencies,
    prepare(_context, [quoteId]) {
      dependencies.linkService.initialUrl = `epigraph://quote/${quoteId}`;
    },
  });

  expect(await screen.findByText('Carved at Delphi')).toBeOnTheScreen();
});

test('a repeated quote link opens one Detail', async () => {
  const { context, quoteIds } = await renderApp({ quotes: QUOTES });
  await sendUrl(context, `epigraph://quote/${quoteIds[0]}`);
  await screen.findByText('Carved at Delphi');

  await sendUrl(context, `epigraph://quote/${quoteIds[0]}`);

  expect(listScreensWith('Edit')).toHaveLength(1);
});

test('a repeated link to a new quote opens one Editor', async () => {
  const { context } = await renderApp();
  await sendUrl(context, 'epigraph://new');
  await screen.findByLabelText('Quote');

  await sendUrl(context, 'epigraph://new');

  expect(listScreensWith('Cancel')).toHaveLength(1);
});

test('a link to a deleted quote says so', async () => {
  const { context } = await renderApp();

  await sendUrl(
    context,
    'epigraph://quote/0b0e7a52-5d0c-4c53-9a0e-3f6f5f6d1c11',
  );

  expect(await screen.findByText('This quote was deleted')).toBeOnTheScreen();
});

test('an open draft is still there after a link', async () => {
  const { context, quoteIds } = await renderApp({ quotes: QUOTES });
  await sendUrl(context, 'epigraph://new');
  fireEvent.changeText(await screen.findByLabelText('Quote'), 'Half a thought');

  await sendUrl(context, `epigraph://quote/${quoteIds[0]}`);
  await screen.findByText('Carved at Delphi');
  await pressControl('Back');

  expect(await screen.findByLabelText('Quote')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('a link waits until an open sheet closes', async () => {
  const { context, quoteIds } = await renderApp({ quotes: QUOTES });
  await pressControl('More options');
  await screen.findByRole('button', { name: 'Close' });

  await sendUrl(context, `epigraph://quote/${quoteIds[0]}`);
  expect(listScreensWith('Back')).toHaveLength(0);
  await pressControl('Close');

  expect(await screen.findByText('Carved at Delphi')).toBeOnTheScreen();
});

test.each([
  [
    'a turn',
    ({ orientationController }) =>
      act(async () => orientationController.rotateDevice('landscape')),
  ],
  ['the menu', () => chooseMenuItem('Photo frame')],
])(
  'a link replaces a frame that %s opened with a portrait Detail',
  async (_, openFrame) => {
    const { context, quoteIds } = await renderApp({ quotes: QUOTES });
    await screen.findByText('Know thyself.');
    await openFrame(context);
    await screen.findByTestId('frame-quote');

    await sendUrl(context, `epigraph://quote/${quoteIds[0]}`);

    expect(await screen.findByText('Carved at Delphi')).toBeOnTheScreen();
    expect(
      screen.queryByTestId('frame', { includeHiddenElements: true }),
    ).toBeNull();
    expect(context.orientationController.getInterfaceOrientation()).toBe(
      'portrait',
    );
  },
);

test.each([
  ['one quote', ['One.']],
  ['several quotes', ['One.', 'Two.']],
])(
  'a link opens after a running import of %s has been saved',
  async (_, importedTexts) => {
    const { context, quoteIds } = await renderApp({ quotes: QUOTES });
    await act(async () =>
      context.incomingShareQueue.sendFile(
        'clippings.txt',
        createClippings(importedTexts),
      ),
    );
    await screen.findByRole('button', { name: 'Save to library' });
    // The open transaction holds the connection, which keeps the import running.
    const transaction = await context.database.startTransaction().execute();
    await pressControl('Save to library');
    await screen.findByRole('progressbar', { name: 'Saving' });

    await sendUrl(context, `epigraph://quote/${quoteIds[0]}`);
    await act(() => transaction.rollback().execute());

    expect(await screen.findByText('Carved at Delphi')).toBeOnTheScreen();
    expect(await listTexts(context)).toEqual(
      expect.arrayContaining(importedTexts),
    );
  },
);

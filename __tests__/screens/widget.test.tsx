import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { pinQuoteToWidget } from '../../src/services/widget/updateWidget';
import { pressControl, renderApp } from '../support/renderApp';
import { listQuotes } from '../support/testContext';
import {
  readShownEntry,
  readShownId,
  readSnapshot,
} from '../support/widgetFixture';

// The first quote of a library is the widget's quote on that day.
const FIRST = 'Know thyself.';
const SECOND = 'Nothing in excess.';
const QUOTES = [{ text: FIRST }, { text: SECOND }];

function findQuoteButton(text) {
  return screen.findByRole('button', { name: new RegExp(text) });
}

function expectWidgetText(context, text) {
  return waitFor(async () =>
    expect((await readShownEntry(context))?.text).toBe(text),
  );
}

async function reopenAfterDays({ clock, appLifecycle }, dayCount) {
  await act(async () => {
    appLifecycle.setForeground(false);
    clock.advanceDays(dayCount);
    appLifecycle.setForeground(true);
  });
}

async function deleteTodaysQuote(text) {
  await pressControl('Today', 'tab');
  await pressControl(new RegExp(text));
  await pressControl('More options');
  await pressControl('Delete');
  await screen.findByText('Delete this quote?');
  await pressControl('Delete');
}

async function openWidgetSettings() {
  await pressControl('Settings', 'tab');
  await pressControl(/^Widget/);
}

function pinSecondQuote(context, quoteIds) {
  return pinQuoteToWidget(context, quoteIds[1]);
}

describe('the widget', () => {
  test('acceptance 06: in pinned mode it shows the chosen quote after a refresh', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await pressControl(new RegExp(SECOND));
    await pressControl(/^Use in widget/);
    await screen.findByRole('button', { name: /^On your widget/ });

    await reopenAfterDays(context, 2);

    await waitFor(async () =>
      expect(await readSnapshot(context)).toMatchObject({
        startDate: '2026-03-12',
        entries: [{ text: SECOND }],
      }),
    );
  });

  test('acceptance 07: deleting the shown quote shows another', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await expectWidgetText(context, FIRST);

    await deleteTodaysQuote(FIRST);

    await expectWidgetText(context, SECOND);
  });

  test('acceptance 07: deleting the last quote shows the empty prompt', async () => {
    const { context } = await renderApp({ quotes: [{ text: FIRST }] });

    await deleteTodaysQuote(FIRST);

    await waitFor(async () =>
      expect((await readSnapshot(context)).entries).toEqual([]),
    );
  });

  test('gets its empty prompt at the first launch', async () => {
    const { context } = await renderApp();

    await waitFor(async () =>
      expect((await readSnapshot(context)).entries).toEqual([]),
    );
  });
});

describe('Today', () => {
  test('"Another one" changes the card and the widget', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await pressControl('Today', 'tab');

    await pressControl('Another one');

    expect(await findQuoteButton(SECOND)).toBeOnTheScreen();
    await expectWidgetText(context, SECOND);
  });

  test("a new day changes the date and lists yesterday's quote", async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await pressControl('Today', 'tab');
    await screen.findByText(/^Tue.*Mar.* 10$/);

    await reopenAfterDays(context, 1);

    expect(await screen.findByText(/^Wed.*Mar.* 11$/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: `${FIRST}, Tuesday · Unknown` }),
    ).toBeOnTheScreen();
  });

  test('the heart makes the quote a favorite', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await pressControl('Today', 'tab');
    await screen.findByRole('button', { name: 'Another one' });

    await pressControl('Favorite', 'switch');

    await screen.findByRole('switch', { name: 'Favorite', checked: true });
    expect(
      await listQuotes(context, { filter: { isFavoritesOnly: true } }),
    ).toMatchObject([{ text: FIRST }]);
  });

  test('Share sends the quote', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await pressControl('Today', 'tab');

    await pressControl('Share');
    await pressControl(/^Share as text/);

    await waitFor(() =>
      expect(context.shareService.sharedTexts).toEqual([
        expect.stringContaining(FIRST),
      ]),
    );
  });

  test('pinned mode has no "Another one"', async () => {
    await renderApp({ quotes: QUOTES, prepare: pinSecondQuote });

    await pressControl('Today', 'tab');

    await screen.findByText('Your widget keeps this quote');
    expect(screen.queryByRole('button', { name: 'Another one' })).toBeNull();
  });

  test('a single quote has no "Another one"', async () => {
    await renderApp({ quotes: [{ text: FIRST }] });

    await pressControl('Today', 'tab');

    await screen.findByText('Add a second quote');
    expect(screen.queryByRole('button', { name: 'Another one' })).toBeNull();
  });

  test('an empty library leads to the Editor', async () => {
    await renderApp();
    await pressControl('Today', 'tab');

    await pressControl('Add your first quote');

    expect(await screen.findByLabelText('Quote')).toBeOnTheScreen();
  });
});

describe('the widget settings', () => {
  test('choosing pinned mode asks for the quote', async () => {
    const { context } = await renderApp({ quotes: QUOTES });
    await openWidgetSettings();

    await pressControl(/^Pinned quote/, 'radio');
    await pressControl(new RegExp(SECOND), 'radio');

    expect(
      await screen.findByRole('img', { name: `Widget preview: ${SECOND}` }),
    ).toBeOnTheScreen();
    await expectWidgetText(context, SECOND);
  });

  test('closing the picker keeps rotate mode', async () => {
    await renderApp({ quotes: QUOTES });
    await openWidgetSettings();
    await pressControl(/^Pinned quote/, 'radio');

    await pressControl('Close');

    expect(
      await screen.findByRole('radio', { name: /^Rotate daily/ }),
    ).toBeChecked();
  });

  test('the picker narrows to the search', async () => {
    await renderApp({ quotes: QUOTES });
    await openWidgetSettings();
    await pressControl(/^Pinned quote/, 'radio');
    await screen.findByRole('radio', { name: new RegExp(FIRST) });

    fireEvent.changeText(screen.getByLabelText('Search your quotes'), 'excess');

    await waitFor(() =>
      expect(
        within(screen.getByLabelText('Quotes')).getByRole('radio'),
      ).toHaveTextContent(/excess/),
    );
  });

  test('"Rotate daily" leaves pinned mode', async () => {
    const { context, quoteIds } = await renderApp({
      quotes: QUOTES,
      prepare: pinSecondQuote,
    });
    await openWidgetSettings();

    await pressControl(/^Rotate daily/, 'radio');

    await screen.findByRole('radio', { name: /^Rotate daily/, checked: true });
    expect(await readShownId(context)).toBe(quoteIds[0]);
  });

  test('name the favorites as the pool from 5 favorites', async () => {
    await renderApp({
      quotes: [1, 2, 3, 4, 5, 6].map(number => ({
        text: `Saying ${number}.`,
        isFavorite: number <= 5,
      })),
    });

    await openWidgetSettings();

    expect(await screen.findByText('From your 5 favorites')).toBeOnTheScreen();
  });
});

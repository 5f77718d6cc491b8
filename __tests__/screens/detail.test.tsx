import { screen, waitFor } from '@testing-library/react-native';
import { getQuote, listPinnedQuotes } from '../../src/services/readQuotes';
import { pressControl, renderApp } from '../support/renderApp';
import { createSource, listTexts } from '../support/testContext';

const TEXT = 'We suffer more often in imagination than in reality.';

async function openDetail(fields = {}, otherQuotes = []) {
  const app = await renderApp({
    quotes: [...otherQuotes, { text: TEXT, ...fields }],
  });
  await pressControl(/^We suffer/);
  await screen.findByRole('button', { name: 'Edit' });
  return { ...app, quoteId: app.quoteIds.at(-1) };
}

async function answerDeletion(answer) {
  await pressControl('More options');
  await pressControl('Delete');
  await screen.findByText('Delete this quote?');
  await pressControl(answer);
}

it('shows the quote with its metadata', async () => {
  await openDetail({
    author: 'Seneca',
    category: 'Stoicism',
    source: createSource({ title: 'Letters', detail: 'Letter 13' }),
    notes: 'A note',
  });
  for (const expectedText of [
    TEXT,
    'Seneca',
    'Stoicism',
    'Letters',
    'Book · Letter 13',
    'A note',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

it('shows a blank author as Unknown', async () => {
  await openDetail();
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});

it.each([
  ['https://example.org/13', 'https://example.org/13'],
  ['example.org/13', 'https://example.org/13'],
])('opens the source URL %s', async (url, expectedUrl) => {
  const { dependencies } = await openDetail({ source: createSource({ url }) });
  await pressControl(/^Open the source/, 'link');
  expect(dependencies.linkService.openedUrls).toEqual([expectedUrl]);
});

it('shows a URL of another scheme without making it a link', async () => {
  await openDetail({ source: createSource({ url: 'tel:123' }) });
  expect(screen.getByText('tel:123')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('stores a favorite', async () => {
  const { context, quoteId } = await openDetail();
  await pressControl('Favorite', 'switch');
  await screen.findByRole('switch', { name: 'Favorite', checked: true });
  expect((await getQuote(context, quoteId)).isFavorite).toBe(true);
});

it('gives haptic feedback for a favorite', async () => {
  const { dependencies } = await openDetail();
  await pressControl('Favorite', 'switch');
  await screen.findByRole('switch', { name: 'Favorite', checked: true });
  expect(dependencies.haptics.playedEffects).toEqual(['toggleOn']);
});

it('acceptance 05: an eleventh pin is refused and the count stays at 10', async () => {
  const pinnedQuotes = Array.from({ length: 10 }, (_, index) => ({
    text: `Pinned ${index}`,
    isPinned: true,
  }));
  const { context } = await openDetail({}, pinnedQuotes);
  await pressControl('Pin', 'switch');
  expect(await screen.findByText('Unpin one first.')).toBeOnTheScreen();
  expect(await listPinnedQuotes(context)).toHaveLength(10);
});

it('copies the quote without its notes', async () => {
  const { dependencies } = await openDetail({
    author: 'Seneca',
    notes: 'Private',
  });
  await pressControl('More options');
  await pressControl('Copy');
  expect(await dependencies.clipboard.readText()).toBe(`“${TEXT}”\n— Seneca`);
});

it('keeps the quote when the deletion is cancelled', async () => {
  const { context } = await openDetail();
  await answerDeletion('Cancel');
  expect(await listTexts(context)).toEqual([TEXT]);
});

it('returns to the Library without the deleted quote', async () => {
  await openDetail();
  await answerDeletion('Delete');
  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

it('brings the quote back on Undo', async () => {
  await openDetail();
  await answerDeletion('Delete');
  await screen.findByText('No quotes yet');
  await pressControl('Undo');
  expect(
    await screen.findByRole('button', { name: /^We suffer/ }),
  ).toBeOnTheScreen();
});

it('removes the deleted rows once the undo period has passed', async () => {
  const { context } = await openDetail();
  await answerDeletion('Delete');
  await waitFor(
    async () =>
      expect(
        await context.database.selectFrom('quote').selectAll().execute(),
      ).toEqual([]),
    { timeout: 20000 },
  );
});

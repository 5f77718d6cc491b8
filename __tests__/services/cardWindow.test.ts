import {
  CARD_WINDOW_RADIUS,
  loadCardWindow,
} from '../../src/services/cardWindow';
import { deleteQuotes } from '../../src/services/deleteQuotes';
import { addQuote, createQuery, openTestContext } from '../support/testContext';

const QUERY = createQuery({ sort: 'oldest' });

/** The text of each quote is its index. */
async function createLibrary(quoteCount) {
  const context = await openTestContext();
  const quoteIds = [];
  for (let index = 0; index < quoteCount; index += 1) {
    quoteIds.push(await addQuote(context, { text: String(index) }));
  }
  return { context, quoteIds };
}

function getCenterText({ quotes }) {
  return quotes[CARD_WINDOW_RADIUS].text;
}

test.each([
  [1, 0, '0 0 0 0 0 0 0 0 0'],
  [2, 1, '1 0 1 0 1 0 1 0 1'],
  [30, 1, '27 28 29 0 1 2 3 4 5'],
  [30, 15, '11 12 13 14 15 16 17 18 19'],
  [30, 29, '25 26 27 28 29 0 1 2 3'],
])(
  'of %i quotes, the window at index %i is %s',
  async (quoteCount, index, expectedTexts) => {
    const { context } = await createLibrary(quoteCount);
    const { quotes } = await loadCardWindow(context, QUERY, {
      index,
      quoteId: null,
    });
    expect(quotes.map(quote => quote.text).join(' ')).toBe(expectedTexts);
  },
);

test('the window is empty when nothing matches', async () => {
  const { context } = await createLibrary(0);
  expect(
    await loadCardWindow(context, QUERY, { index: 3, quoteId: null }),
  ).toEqual({ index: 0, totalCount: 0, quotes: [] });
});

test('the window follows a quote whose index changed', async () => {
  const { context, quoteIds } = await createLibrary(5);
  await deleteQuotes(context, quoteIds.slice(0, 2));
  const cardWindow = await loadCardWindow(context, QUERY, {
    index: 3,
    quoteId: quoteIds[3],
  });
  expect([cardWindow.index, getCenterText(cardWindow)]).toEqual([1, '3']);
});

test.each([
  ['the next quote', 2, '3'],
  ['the first quote, after the last,', 4, '0'],
])('%s replaces a deleted center', async (_name, index, expectedText) => {
  const { context, quoteIds } = await createLibrary(5);
  await deleteQuotes(context, [quoteIds[index]]);
  const cardWindow = await loadCardWindow(context, QUERY, {
    index,
    quoteId: quoteIds[index],
  });
  expect(getCenterText(cardWindow)).toBe(expectedText);
});

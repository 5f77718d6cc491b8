import { listFacets } from '../../src/services/readFacets';
import {
  countMatchingQuotes,
  findQuoteIndex,
} from '../../src/services/readQuotes';
import { setQuotesCategory } from '../../src/services/updateQuotes';
import {
  addQuote,
  createQuery,
  createSource,
  listTexts,
  openTestContext,
} from '../support/testContext';

let context;
let quoteIds;

beforeEach(async () => {
  context = await openTestContext();
  quoteIds = [
    await addQuote(context, {
      text: 'One',
      author: 'Zola',
      category: 'Work',
      isFavorite: true,
    }),
    await addQuote(context, { text: 'Two', author: null, category: 'Work' }),
    await addQuote(context, {
      text: 'Three',
      author: 'Émile',
      category: 'Time',
    }),
    await addQuote(context, { text: 'Four', author: 'Zola', category: null }),
  ];
});

function findFacets(kind, searchText = '') {
  return listFacets(
    context,
    { kind, searchText, order: 'count' },
    { offset: 0, limit: 50 },
  );
}

async function findKeys(kind, names) {
  return (await findFacets(kind))
    .filter(facet => names.includes(facet.name))
    .map(facet => facet.key);
}

it.each([
  ['newest', ['Four', 'Three', 'Two', 'One']],
  ['oldest', ['One', 'Two', 'Three', 'Four']],
  ['author', ['Three', 'Four', 'One', 'Two']],
])('sorts by %s', async (sort, expectedTexts) => {
  expect(await listTexts(context, { sort })).toEqual(expectedTexts);
});

it.each([
  ['two authors', ['Zola', 'Émile'], [], false, ['Four', 'Three', 'One']],
  ['the unknown author', [null], [], false, ['Two']],
  ['a category or none', [], ['Time', null], false, ['Four', 'Three']],
  ['an author and a category', ['Zola'], ['Work'], false, ['One']],
  ['favorites', [], [], true, ['One']],
  ['favorites in a category', [], ['Time'], true, []],
])(
  'filters by %s',
  async (_name, authors, categories, isFavoritesOnly, expectedTexts) => {
    const filter = {
      authorKeys: await findKeys('author', authors),
      categoryKeys: await findKeys('category', categories),
      isFavoritesOnly,
    };
    expect(await listTexts(context, { filter })).toEqual(expectedTexts);
    expect(await countMatchingQuotes(context, createQuery({ filter }))).toBe(
      expectedTexts.length,
    );
  },
);

it('searches within a filter', async () => {
  const filter = { categoryKeys: await findKeys('category', ['Work']) };
  expect(await listTexts(context, { searchText: 'zola', filter })).toEqual([
    'One',
  ]);
});

it('counts the quotes of each author, with the unknown author last among equals', async () => {
  const counts = (await findFacets('author')).map(facet => [
    facet.name,
    facet.quoteCount,
  ]);
  expect(counts).toEqual([
    ['Zola', 2],
    ['Émile', 1],
    [null, 1],
  ]);
});

it('finds an author without the accent', async () => {
  expect((await findFacets('author', 'emi')).map(facet => facet.name)).toEqual([
    'Émile',
  ]);
});

it('keeps a category that has lost its last quote', async () => {
  await setQuotesCategory(context, [quoteIds[2]], 'work');
  const counts = (await findFacets('category')).map(facet => [
    facet.name,
    facet.quoteCount,
  ]);
  expect(counts).toEqual([
    ['Work', 3],
    [null, 1],
    ['Time', 0],
  ]);
});

it('finds the index of a quote in the sorted list', async () => {
  expect(
    await findQuoteIndex(context, createQuery({ sort: 'author' }), quoteIds[0]),
  ).toBe(2);
});

it.each([
  [['Page xii', 'p. 9', 'Chapter 1, page 10', 'Page 100', null]],
  [['Book IV, 3', 'Book IV, 12', 'Book V, 1', 'Book IX']],
])('lists the quotes of a source in reading order: %j', async details => {
  for (const detail of [...details].reverse()) {
    await addQuote(context, {
      text: String(detail),
      source: createSource({ title: 'Meditations', detail }),
    });
  }
  const [sourceKey] = await findKeys('source', ['Meditations']);
  expect(
    await listTexts(context, { sort: 'page', filter: { sourceKey } }),
  ).toEqual(details.map(String));
});

import { deleteQuotes, undoDeletion } from '../../src/services/deleteQuotes';
import {
  deleteCategory,
  findMergeTarget,
  renameFacet,
} from '../../src/services/editFacets';
import { findFacet, listFacets } from '../../src/services/readFacets';
import { getQuote } from '../../src/services/readQuotes';
import {
  addQuote,
  createSource,
  listQuotes,
  listTexts,
  openTestContext,
} from '../support/testContext';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

function getFacet(kind, name, author = null) {
  return findFacet(context, { kind, name, author });
}

async function listCounts(kind) {
  const facets = await listFacets(
    context,
    { kind, searchText: '', order: 'name' },
    { offset: 0, limit: 50 },
  );
  return facets.map(facet => [facet.name, facet.quoteCount]);
}

describe.each([
  ['author', name => ({ author: name })],
  ['category', name => ({ category: name })],
  ['source', name => ({ source: createSource({ title: name }) })],
])('renaming: %s', (kind, createFields) => {
  let quoteId;

  beforeEach(async () => {
    quoteId = await addQuote(context, {
      text: 'One',
      ...createFields('Alpha'),
    });
    await addQuote(context, { text: 'Two', ...createFields('Beta') });
  });

  async function renameAlpha(newName) {
    await renameFacet(context, await getFacet(kind, 'Alpha'), newName);
  }

  it('changes the name on its quotes', async () => {
    await renameAlpha(' Gamma ');
    expect(await getQuote(context, quoteId)).toMatchObject(
      createFields('Gamma'),
    );
  });

  it('is searchable by the new name only', async () => {
    await renameAlpha('Gamma');
    expect(await listTexts(context, { searchText: 'gamma' })).toEqual(['One']);
    expect(await listTexts(context, { searchText: 'alpha' })).toEqual([]);
  });

  it('can change only the letter case', async () => {
    await renameAlpha('ALPHA');
    expect(await listCounts(kind)).toEqual([
      ['ALPHA', 1],
      ['Beta', 1],
    ]);
  });

  it('reports the name that it would merge into', async () => {
    expect(
      (await findMergeTarget(context, await getFacet(kind, 'Alpha'), 'beta'))
        .name,
    ).toBe('Beta');
  });

  it('merges into an existing name and takes its spelling', async () => {
    await renameAlpha('beta');
    expect(await listCounts(kind)).toEqual([['Beta', 2]]);
  });

  it('reaches a quote that is restored afterwards', async () => {
    await addQuote(context, { text: 'Three', ...createFields('Alpha') });
    const deletion = await deleteQuotes(context, [quoteId]);
    await renameAlpha('Gamma');
    await undoDeletion(context, deletion);
    expect(await listTexts(context, { searchText: 'gamma' })).toEqual([
      'Three',
      'One',
    ]);
  });

  it('rejects a blank name', async () => {
    await expect(renameAlpha(' ')).rejects.toThrow('Enter a name.');
  });

  it('rejects a name over its limit', async () => {
    await expect(renameAlpha('a'.repeat(201))).rejects.toThrow('can be up to');
  });
});

it('leaves a source of the same title by another author unchanged', async () => {
  await addQuote(context, {
    text: 'One',
    author: 'Bacon',
    source: createSource({ title: 'Essays' }),
  });
  await addQuote(context, {
    text: 'Two',
    author: 'Montaigne',
    source: createSource({ title: 'Essays' }),
  });
  await renameFacet(
    context,
    await getFacet('source', 'Essays', 'Montaigne'),
    'Essais',
  );
  expect(await listCounts('source')).toEqual([
    ['Essais', 1],
    ['Essays', 1],
  ]);
});

it('regroups sources when their authors merge', async () => {
  await addQuote(context, {
    text: 'One',
    author: 'Thoreau',
    source: createSource({ title: 'Walden' }),
  });
  await addQuote(context, {
    text: 'Two',
    author: 'H. D. Thoreau',
    source: createSource({ title: 'Walden' }),
  });
  await renameFacet(
    context,
    await getFacet('author', 'Thoreau'),
    'H. D. Thoreau',
  );
  expect(await listCounts('source')).toEqual([['Walden', 2]]);
});

describe('deleting a category', () => {
  beforeEach(async () => {
    await addQuote(context, { text: 'One', category: 'Stoicism' });
    await deleteCategory(context, (await getFacet('category', 'Stoicism')).key);
  });

  it('keeps its quotes, with no category', async () => {
    expect(await listQuotes(context)).toMatchObject([
      { text: 'One', category: null },
    ]);
  });

  it('removes its name from search', async () => {
    expect(await listTexts(context, { searchText: 'stoicism' })).toEqual([]);
  });
});

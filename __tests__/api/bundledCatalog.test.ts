import { BUNDLED_CATALOG } from '../../src/api/catalog/bundledCatalog';
import { findLengthError } from '../../src/services/quoteInput';

async function searchWorks(searchText) {
  return (await BUNDLED_CATALOG.searchWorks(searchText)).works;
}

test.each([
  ['the start of a title word', 'wuther', 'Wuthering Heights'],
  ['an author, without accents', 'bronte', 'Jane Eyre'],
  ['a title and an author together', 'joyce ulysses', 'Ulysses'],
  ['another spelling', 'koran', 'The Quran'],
  ['a fuller name of the author', 'Lucius Annaeus Seneca', 'On Anger'],
])('finds a work by %s', async (_, searchText, expectedTitle) => {
  const works = await searchWorks(searchText);

  expect(works.map(work => work.title)).toContain(expectedTitle);
});

test('every term must match', async () => {
  expect(await searchWorks('austen ulysses')).toEqual([]);
});

test('a sacred text has its type and its ebook number', async () => {
  expect(await searchWorks('tao te ching')).toEqual([
    {
      title: 'Tao Te Ching',
      author: 'Laozi',
      type: 'sacred_text',
      externalRef: 'gutenberg:216',
    },
  ]);
});

test('a work without a confirmed ebook number has no reference', async () => {
  expect(await searchWorks('shortness of life')).toMatchObject([
    { author: 'Seneca', externalRef: null },
  ]);
});

test('no work is listed twice', async () => {
  const works = await searchWorks('');
  const keys = new Set(works.map(work => `${work.title}\n${work.author}`));

  expect(keys.size).toBe(works.length);
});

test('every title and author fits its field', async () => {
  const invalidWorks = (await searchWorks('')).filter(
    work =>
      findLengthError('sourceTitle', work.title) ??
      findLengthError('author', work.author ?? ''),
  );

  expect(invalidWorks).toEqual([]);
});

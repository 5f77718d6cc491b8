import type { CatalogClient, CatalogWork } from '../../types/catalog';
import type { SourceType } from '../../types/quote';
import { parseSearchTerms } from '../../utils/searchQuery';
import { normalizeSearchText } from '../../utils/searchText';
import { BOOKS } from './books';
import type { CatalogEntry } from './catalogEntry';
import { SACRED_TEXTS } from './sacredTexts';

interface IndexedWork {
  work: CatalogWork;
  /** Normalized, with a space before every word. */
  searchedText: string;
  authorWords: string[];
}

let cachedIndex: IndexedWork[] | undefined;

/** Searches the list that ships with the app, so it never reports `offline`. */
export const BUNDLED_CATALOG: CatalogClient = {
  async searchWorks(searchText) {
    const matches = findByPrefixes(searchText);
    const results = matches.length > 0 ? matches : findByFullName(searchText);
    return { status: 'success', works: results.map(({ work }) => work) };
  },
};

/** Every term must start a word of the title, the author or the keywords. */
function findByPrefixes(searchText: string): IndexedWork[] {
  const terms = parseSearchTerms(searchText);
  return getIndex().filter(({ searchedText }) =>
    terms.every(term =>
      term.some(phrase => searchedText.includes(` ${phrase}`)),
    ),
  );
}

/** Finds "Seneca" for "Lucius Annaeus Seneca": the search starts from the author as the user typed it. */
function findByFullName(searchText: string): IndexedWork[] {
  const words = normalizeSearchText(searchText).split(' ');
  return getIndex().filter(
    ({ authorWords }) =>
      authorWords.length > 0 && authorWords.every(word => words.includes(word)),
  );
}

function getIndex(): IndexedWork[] {
  cachedIndex ??= [
    ...BOOKS.map(entry => indexEntry(entry, 'book')),
    ...SACRED_TEXTS.map(entry => indexEntry(entry, 'sacred_text')),
  ];
  return cachedIndex;
}

function indexEntry(
  [title, author, ebookNumber, keywords]: CatalogEntry,
  type: SourceType,
): IndexedWork {
  const externalRef = ebookNumber ? `gutenberg:${ebookNumber}` : null;
  return {
    work: { title, author, type, externalRef },
    searchedText: ` ${normalizeSearchText(
      [title, author, keywords].join(' '),
    )}`,
    authorWords: author ? normalizeSearchText(author).split(' ') : [],
  };
}

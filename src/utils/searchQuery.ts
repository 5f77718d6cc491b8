import { MIN_SEARCH_LENGTH } from '../constants/limits';
import { normalizeSearchText, unifyApostrophes } from './searchText';
import { countCodePoints } from './text';

export const ARABIC_ARTICLE = '\u0627\u0644';

const TERM_SEPARATORS = /[^\p{L}\p{N}\p{M}'\u00AD\u200D]+/u;
const HAN_OR_HANGUL =
  /[\u3400-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\u{20000}-\u{323AF}]/u;
const STARTS_WITH_ARABIC_LETTER = /^[\u0621-\u064A]/;
const MIN_ARABIC_STEM_LENGTH = 2;

/** Alternative normalized phrases. A term matches where one of them starts at the start of a token. */
export type SearchTerm = string[];

/** Reports whether the user has typed enough for a search to start. */
export function isSearchable(searchText: string): boolean {
  return (
    countCodePoints(searchText.trim()) >= MIN_SEARCH_LENGTH ||
    HAN_OR_HANGUL.test(searchText)
  );
}

/** Splits what the user typed into terms, all of which must match. The result has no query syntax. */
export function parseSearchTerms(searchText: string): SearchTerm[] {
  const phrases = unifyApostrophes(searchText)
    // A symbol such as ™ is indexed as its letters, so it must not separate terms.
    .normalize('NFKC')
    .split(TERM_SEPARATORS)
    .map(normalizeSearchText);
  return [...new Set(phrases)]
    .filter(phrase => phrase !== '')
    .map(listPhraseVariants);
}

function listPhraseVariants(phrase: string): SearchTerm {
  if (!STARTS_WITH_ARABIC_LETTER.test(phrase)) {
    return [phrase];
  }
  const stem = phrase.slice(ARABIC_ARTICLE.length);
  const hasArticle =
    phrase.startsWith(ARABIC_ARTICLE) && stem.length >= MIN_ARABIC_STEM_LENGTH;
  return [phrase, hasArticle ? stem : ARABIC_ARTICLE + phrase];
}

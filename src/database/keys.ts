import { UNKNOWN_AUTHOR_LABEL } from '../constants/labels';
import { hashText } from '../utils/hash';
import { normalizeSearchText } from '../utils/searchText';
import { foldCase } from '../utils/text';

/* The keys below are stored. A change to any of them needs a migration that rebuilds its column. */

/** The key of a missing author, category or page. It sorts after every other key. */
export const MISSING_KEY = '\u{10FFFD}';

const NUMBER_WIDTH = 8;
const PAGE_NUMBER = /\b(?:pages?|pp?|pg)\.?\s*(\d+|[ivxl]+\b)/i;
const NUMBER_OR_NUMERAL = /\d+|\b[IVXLC]+\b/g;
const ROMAN_DIGITS: Record<string, number> = {
  I: 1,
  V: 5,
  X: 10,
  L: 50,
  C: 100,
};

/**
 * The part before the tab ignores accents, for sorting and searching. The part after it makes two
 * keys equal only when the names are equal under case folding.
 */
export function createNameKey(name: string): string {
  const foldedName = foldCase(name);
  return `${normalizeSearchText(foldedName)}\t${foldedName}`;
}

const UNKNOWN_AUTHOR_KEY = createNameKey(UNKNOWN_AUTHOR_LABEL);

/** An author typed as "Unknown" shares the key of a missing author, since both read the same. */
export function createAuthorKey(author: string | null): string {
  const key = author === null ? MISSING_KEY : createNameKey(author);
  return key === UNKNOWN_AUTHOR_KEY ? MISSING_KEY : key;
}

/** Equals the generated column `quote.source_key`. */
export function createSourceKey(title: string, author: string | null): string {
  return `${createNameKey(title)}\n${createAuthorKey(author)}`;
}

/** Two quotes are duplicates when both their text keys and their author keys are equal. */
export function createTextKey(text: string): string {
  return hashText(foldCase(text));
}

/** Orders source details by page, then by their numbers: "Book IV, 3" before "Book IX, 1". */
export function createPageKey(detail: string | null): string {
  if (detail === null) {
    return MISSING_KEY;
  }
  const numbers = (detail.match(NUMBER_OR_NUMERAL) ?? []).map(parseNumber);
  const page = PAGE_NUMBER.exec(detail)?.[1];
  if (page !== undefined) {
    // Pages with Roman numerals are front matter, which precedes page 1.
    numbers.unshift(Number(page) || 0);
  }
  return (
    numbers.map(value => String(value).padStart(NUMBER_WIDTH, '0')).join('') ||
    MISSING_KEY
  );
}

function parseNumber(text: string): number {
  if (!Number.isNaN(Number(text))) {
    return Number(text);
  }
  const digits = text.split('').map(letter => ROMAN_DIGITS[letter] ?? 0);
  return digits.reduce(
    (sum, digit, index) =>
      digit < (digits[index + 1] ?? 0) ? sum - digit : sum + digit,
    0,
  );
}

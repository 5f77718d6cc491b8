import { isAscii } from './text';

/** Scripts without spaces between words: Thai, kana, Han and Hangul. Each character is a token. */
const UNSPACED_CHARACTER =
  /[\u0E00-\u0E7F\u3005\u3007\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7A3\u{20000}-\u{323AF}]/gu;

/** Accents, Hebrew and Arabic vowel marks, tatweel, and invisible format characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u0610-\u061A\u0640\u064B-\u0652\u0656-\u065F\u0670\u06D6-\u06DC\u06DF-\u06E8\u06EA-\u06ED\u00AD\u200D\u2060\u20E3\uFE00-\uFE0F]/g;

const APOSTROPHES = /['`´ʹʻʼʽ‘’‛′＇]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const ASCII_SEPARATORS = /[^a-z0-9]{2,}|[^a-z0-9 ]/g;
const TYPOGRAPHIC_PUNCTUATION = /[\u2010-\u2027]/g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '\u0622': '\u0627',
  '\u0623': '\u0627',
  '\u0625': '\u0627',
  '\u0671': '\u0627',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Folds case and accents, and puts a space wherever a token ends. The spaces at both ends are kept,
 * so that the results for consecutive parts of a text can be concatenated.
 */
export function foldSearchText(text: string): string {
  const plainText = text.replace(TYPOGRAPHIC_PUNCTUATION, ' ');
  if (isAscii(plainText)) {
    return plainText.toLowerCase().replace(ASCII_SEPARATORS, ' ');
  }
  return plainText
    .replace(APOSTROPHES, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(SEPARATORS, ' ');
}

/** Returns the space-separated tokens of `text`, as the index stores them and a query asks for them. */
export function normalizeSearchText(text: string): string {
  return foldSearchText(text).trim();
}

export function unifyApostrophes(text: string): string {
  return text.replace(APOSTROPHES, "'");
}

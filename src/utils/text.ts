const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const NON_ASCII = /[\u0080-\uFFFF]/;
/** Lowercase letters that Unicode case folding replaces. */
const CASE_VARIANTS = /[ßςſµﬀ-ﬆ]/g;
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** `maxLength` is in code points. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

/** Returns at most `maxLength` code points, the last of them an ellipsis when `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
  if (!exceedsLength(text, maxLength)) {
    return text;
  }
  const prefix = Array.from(text)
    .slice(0, maxLength - 1)
    .join('');
  return `${prefix.trimEnd()}…`;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

export function isAscii(text: string): boolean {
  return !NON_ASCII.test(text);
}

/** Returns a key that is equal for texts that differ only in case, white space or Unicode form. */
export function foldCase(text: string): string {
  const lowercaseText = collapseWhitespace(text).toLowerCase();
  if (isAscii(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .replace(CASE_VARIANTS, letter => letter.toUpperCase().toLowerCase())
    .normalize('NFC');
}

/** Reports the direction of the first letter, which sets the direction of a paragraph. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}

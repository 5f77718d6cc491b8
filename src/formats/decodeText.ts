import { utf8toString } from '@exodus/bytes/utf8.js';
import { TextEncodingError } from './importErrors';

export const BYTE_ORDER_MARK = '\uFEFF';
const NUL_SEARCH_LENGTH = 100;
const ALTERNATING_NULS = /\0[^\0]\0/;
// eslint-disable-next-line no-control-regex -- NUL padding and the DOS end-of-file mark.
const NON_CONTENT_CHARACTERS = /[\uFEFF\x00\x1A]/g;

/** Decodes strict UTF-8, without a leading byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  let text: string;
  try {
    text = utf8toString(bytes);
  } catch {
    throw new TextEncodingError();
  }
  // ASCII text in UTF-16 without a byte order mark is valid UTF-8 in which every other byte is NUL.
  if (ALTERNATING_NULS.test(text.slice(0, NUL_SEARCH_LENGTH))) {
    throw new TextEncodingError();
  }
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}

/** Converts CRLF, CR CR LF and CR to LF, and removes the characters that are never content. */
export function normalizeText(text: string): string {
  return text
    .replace(NON_CONTENT_CHARACTERS, '')
    .replace(/\r(?:\r?\n)?/g, '\n');
}

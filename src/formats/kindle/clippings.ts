import { collapseWhitespace } from '../../utils/text';
import { parseMetadataLine, type ClippingMetadata } from './metadataLine';
import { parseTitleLine, type KindleBook } from './titleLine';

/** The lookahead covers files that were concatenated without a final line break. */
const SEPARATOR = /^[ \t]*={10}(?:[ \t]*$|(?=[^=\s]))/m;
const MAX_HEADER_LINE_COUNT = 6;
const DETECTION_BLOCK_COUNT = 5;

const TRAILING_BRACKETS = /[<＜]([^<>＜＞\n]{6,200})[>＞]$/;
const LIMIT_WORD =
  /l[ií]mi[te]|maxim|erreicht|bereikt|лимит|предел|достиг|上限|限制|制限/i;
const SENTENCE = /^\p{Lu}[^\s="]*(?: [^\s="]+){3,}$/u;
const IDENTIFIER = /^[\w./-]+$/;

export interface Clipping {
  recordNumber: number;
  book: KindleBook;
  metadata: ClippingMetadata;
  /** The body, without a clipping-limit notice. */
  text: string;
  hasLimitNotice: boolean;
}

export function splitClippingBlocks(text: string): string[] {
  return text.split(SEPARATOR).filter(block => block.trim() !== '');
}

export function isKindleFile(sample: string): boolean {
  const hasSeparator = SEPARATOR.test(sample);
  return splitClippingBlocks(sample)
    .slice(0, DETECTION_BLOCK_COUNT)
    .some(block => {
      const clipping = parseClipping(block, 1, new Map());
      if (!clipping || !hasPosition(clipping.metadata)) {
        return false;
      }
      const hasDate = clipping.metadata.createdAt !== null;
      return hasSeparator
        ? hasDate || clipping.text !== ''
        : hasDate && block.includes('|');
    });
}

/**
 * Parses the text between two separators, or returns null unless it has exactly one metadata line.
 * `bookCache` gives all clippings of a book the same `KindleBook` object.
 */
export function parseClipping(
  block: string,
  recordNumber: number,
  bookCache: Map<string, KindleBook>,
): Clipping | null {
  const lines = block.trim().split('\n');
  const headerLineCount = Math.min(lines.length, MAX_HEADER_LINE_COUNT);
  for (let index = 0; index < headerLineCount; index += 1) {
    const metadata = parseMetadataLine(lines[index]?.trim() ?? '');
    // A title can start with a dash too, but no blank line follows it.
    if (!metadata || (!hasPosition(metadata) && lines[index + 1]?.trim())) {
      continue;
    }
    const bodyLines = lines.slice(index + 1);
    if (bodyLines.some(isCompleteMetadataLine)) {
      return null;
    }
    const body = bodyLines.join('\n').trim();
    const text = removeLimitNotice(body);
    const book = getBook(lines.slice(0, index).join(' '), bookCache);
    return {
      recordNumber,
      book,
      metadata,
      text,
      hasLimitNotice: text !== body,
    };
  }
  return null;
}

function hasPosition({ page, location }: ClippingMetadata): boolean {
  return page !== null || location !== null;
}

/** In a body, such a line shows that a separator is missing. */
function isCompleteMetadataLine(line: string): boolean {
  const metadata = line.includes('|') ? parseMetadataLine(line) : null;
  return (
    metadata !== null && metadata.createdAt !== null && hasPosition(metadata)
  );
}

function getBook(
  rawTitleLine: string,
  bookCache: Map<string, KindleBook>,
): KindleBook {
  let book = bookCache.get(rawTitleLine);
  if (!book) {
    const titleLine = collapseWhitespace(rawTitleLine);
    book = bookCache.get(titleLine) ?? parseTitleLine(titleLine);
    bookCache.set(titleLine, book).set(rawTitleLine, book);
  }
  return book;
}

/** Removes `<You have reached the clipping limit…>`, but not markup such as `<limits.h>`. */
function removeLimitNotice(body: string): string {
  const isBracketed = body.endsWith('>') || body.endsWith('＞');
  const match = isBracketed ? TRAILING_BRACKETS.exec(body) : null;
  if (!match) {
    return body;
  }
  const content = match[1]?.trim() ?? '';
  const isNotice =
    (LIMIT_WORD.test(content) && !IDENTIFIER.test(content)) ||
    (match.index === 0 && SENTENCE.test(content));
  return isNotice ? body.slice(0, match.index).trimEnd() : body;
}

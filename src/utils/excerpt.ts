import type { TextRange } from './highlight';

export interface MarkedText {
  text: string;
  highlights: TextRange[];
}

const ELLIPSIS = '…';
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;
/** The share of an excerpt that precedes its first highlight. */
const LEADING_FRACTION = 0.25;
/** Scripts without spaces have no word boundary within this distance, and are cut anywhere. */
const MAX_BOUNDARY_DISTANCE = 16;

/** Cuts `source` to about `maxLength` characters around its first highlight, without line breaks. */
export function createExcerpt(
  source: MarkedText,
  maxLength: number,
): MarkedText {
  const text = source.text.replace(/\s/g, ' ');
  const match = source.highlights[0] ?? { start: 0, end: 0 };
  const idealStart = Math.min(
    match.start - Math.round(maxLength * LEADING_FRACTION),
    text.length - maxLength,
  );
  const start = findStartIndex(text, idealStart, match);
  const end = findEndIndex(text, Math.max(start + maxLength, match.end), match);
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < text.length ? ELLIPSIS : '';
  const offset = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + suffix,
    highlights: source.highlights
      .filter(range => range.start < end)
      .map(range => ({
        start: range.start + offset,
        end: Math.min(range.end, end) + offset,
      })),
  };
}

function findStartIndex(text: string, index: number, match: TextRange): number {
  if (index <= 0) {
    return 0;
  }
  const wordStart = text.indexOf(' ', index - 1) + 1;
  const maxIndex = Math.min(match.start, index + MAX_BOUNDARY_DISTANCE);
  return wordStart > 0 && wordStart <= maxIndex
    ? wordStart
    : alignToCodePoint(text, index);
}

function findEndIndex(text: string, index: number, match: TextRange): number {
  if (index >= text.length) {
    return text.length;
  }
  const wordEnd = text.lastIndexOf(' ', index);
  const minIndex = Math.max(match.end, index - MAX_BOUNDARY_DISTANCE);
  return wordEnd >= minIndex ? wordEnd : alignToCodePoint(text, index);
}

function alignToCodePoint(text: string, index: number): number {
  return LOW_SURROGATE.test(text.charAt(index)) ? index - 1 : index;
}

import { parseDate } from '../dates';

const MAX_LINE_LENGTH = 300;
const LEADING_DASH = /^[-–—]/;
const NOTE_WORD = /\bnot(?:e|iz|a|itie)\b|заметка|メモ|笔记|筆記/;
const BOOKMARK_WORD =
  /bookmark|lesezeichen|marcador|signet|segnalibro|bladwijzer|закладка|ブックマーク|书签|書籤/;
const LOCATION =
  /(?:loc|pos|emplacement|мест|позици|位置)[^\d|]{0,12}(\d+)(?: ?(?:[-–]|t\/m) ?(\d+))?/;
const PAGE_AFTER_WORD =
  /(?:pages?|p[aá]gina|seite|страниц[аеы]) (\d+|[ivxlcdm]+\b)(?: ?(?:[-–]|t\/m) ?(\d+))?/;
const PAGE_BEFORE_WORD = /(\d+|[ivxlcdm]+)(?:-(\d+))? ?(?:ページ|页|頁)/;
const LAST_RANGE = /(\d+)(?:[-–](\d+))?\D*$/;
const THOUSANDS_SEPARATOR = /(\d)[,.](?=\d{3}\b)/g;

export type ClippingKind = 'highlight' | 'note' | 'bookmark';

export interface NumberRange {
  start: number;
  end: number;
}

export interface ClippingMetadata {
  kind: ClippingKind;
  /** A string is a Roman page number. */
  page: NumberRange | string | null;
  location: NumberRange | null;
  createdAt: number | null;
}

/**
 * Parses a line such as `- Your Highlight on page 12 | Location 170-171 | Added on …` in any
 * language. Returns null if `line` does not start with a dash.
 */
export function parseMetadataLine(line: string): ClippingMetadata | null {
  if (line.length > MAX_LINE_LENGTH || !LEADING_DASH.test(line)) {
    return null;
  }
  const barIndex = line.lastIndexOf('|');
  const lastSection = line.slice(barIndex + 1);
  const createdAt = parseDate(lastSection);
  const hasDateSection =
    barIndex >= 0 &&
    (createdAt !== null || !LOCATION.test(lastSection.toLowerCase()));
  const description = (hasDateSection ? line.slice(0, barIndex) : line)
    .toLowerCase()
    .replace(/\s{2,}|\u00A0/g, ' ')
    .replace(THOUSANDS_SEPARATOR, '$1');

  const pageMatch =
    PAGE_AFTER_WORD.exec(description) ?? PAGE_BEFORE_WORD.exec(description);
  const locationMatch =
    LOCATION.exec(description) ??
    // In an unknown wording the last number is the location.
    (hasDateSection && !pageMatch ? LAST_RANGE.exec(description) : null);
  return {
    kind: findKind(description),
    page: pageMatch && (parseRange(pageMatch) ?? pageMatch[1] ?? null),
    location: locationMatch && parseRange(locationMatch),
    createdAt,
  };
}

/** Returns a source detail such as `Page 12, location 170-171`. */
export function formatPosition({ page, location }: ClippingMetadata): string {
  if (page === null) {
    return location ? `Location ${formatRange(location)}` : '';
  }
  const pageText = `Page ${
    typeof page === 'string' ? page : formatRange(page)
  }`;
  return location ? `${pageText}, location ${formatRange(location)}` : pageText;
}

function findKind(description: string): ClippingKind {
  if (NOTE_WORD.test(description)) {
    return 'note';
  }
  return BOOKMARK_WORD.test(description) ? 'bookmark' : 'highlight';
}

/** Early Kindles omit the leading digits of the end: `4536-37` is 4536 to 4537. */
function parseRange(match: RegExpExecArray): NumberRange | null {
  const startDigits = match[1] ?? '';
  const endDigits = match[2] ?? startDigits;
  const start = Number(startDigits);
  const end = Number(startDigits.slice(0, -endDigits.length) + endDigits);
  if (!Number.isSafeInteger(start)) {
    return null;
  }
  return { start, end: Math.max(start, end) };
}

function formatRange({ start, end }: NumberRange): string {
  return start === end ? `${start}` : `${start}-${end}`;
}

import type { TextArea } from '../../types/frame';
import {
  estimateWidthEm,
  getLineHeightRatio,
  getMinLegibleFontSize,
} from './typography';

/** The lines that the attribution and its margin take. */
const ATTRIBUTION_LINE_COUNT = 1.5;
/** A page gives up at most this fraction of its text to end at a natural break. */
const BREAK_SEARCH_FRACTION = 0.4;
/** Each matches a text up to its last break of one kind, the best kind first. */
const BREAK_PATTERNS = [
  /^[^]*\n/,
  /^[^]*(?:[.!?؟।]['"’”»)]?\s|[。！？][」』”]?)/,
  /^[^]*(?:[,;:،]\s|[，、；])/,
  /^[^]*\s/,
];

/**
 * Splits `text` into pages of similar length that are legible in `area`. Most quotes are one page.
 * The widths are estimates: the slide measures its page, and shrinks it when it overflows.
 */
export function paginateText(text: string, area: TextArea): string[] {
  const fontSize = getMinLegibleFontSize(area);
  const lineWidthEm = Math.max(1, area.width / fontSize);
  const linesPerPage = Math.max(
    1,
    area.height / (fontSize * getLineHeightRatio(text)) -
      ATTRIBUTION_LINE_COUNT,
  );
  const pages: string[] = [];
  let remainingText = text;
  while (remainingText !== '') {
    const page = takePage(remainingText, lineWidthEm, linesPerPage);
    pages.push(page.trim());
    remainingText = remainingText.slice(page.length).trimStart();
  }
  return pages;
}

/** Returns the non-empty prefix of `text` that is its first page. */
function takePage(
  text: string,
  lineWidthEm: number,
  linesPerPage: number,
): string {
  const characters = Array.from(text);
  // The number of lines that are filled after each character.
  let lineCount = 0;
  const lineCounts = characters.map(character => {
    lineCount =
      character === '\n'
        ? Math.floor(lineCount) + 1
        : lineCount + estimateWidthEm(character) / lineWidthEm;
    return lineCount;
  });
  const pageCount = Math.ceil(lineCount / linesPerPage);
  if (pageCount === 1) {
    return text;
  }
  // Aims above the even share, because the break is searched backward.
  const lineLimit = (lineCount / pageCount + linesPerPage) / 2;
  const endIndex = lineCounts.findIndex(count => count > lineLimit);
  return trimToBreak(characters.slice(0, Math.max(1, endIndex)).join(''));
}

function trimToBreak(text: string): string {
  const minLength = text.length * (1 - BREAK_SEARCH_FRACTION);
  const prefixes = BREAK_PATTERNS.map(pattern => pattern.exec(text)?.[0] ?? '');
  return prefixes.find(prefix => prefix.length >= minLength) ?? text;
}

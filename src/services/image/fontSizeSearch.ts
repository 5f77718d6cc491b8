import { MIN_SIZE_PERCENT } from '../../constants/imageOptions';
import type { FittedImage, TextLayout } from '../../types/image';

/** Font sizes are whole pixels of the exported image, because Android rounds them to pixels. */
export interface FontSizeSearch {
  /** The largest size that is known to fit. */
  lowerBound: number;
  /** The smallest size that is known not to fit. */
  upperBound: number;
  /** The size to measure next, or null when `lowerBound` is the result. */
  candidate: number | null;
}

const MIN_FONT_SIZE = 4;
const MAX_FONT_SIZE = 240;
const RELATIVE_TOLERANCE = 0.03;
/** Glyph advances are not exactly proportional to the font size. */
const WIDTH_MARGIN = 1.04;
/** The area of an average character with its share of line spacing, in square ems. */
const ESTIMATED_CHARACTER_AREA = 0.9;
/** A longer run, such as a URL, could stay whole only at an unreadable size. */
const MAX_UNBROKEN_WORD_LENGTH = 80;
const MEASURED_WORD_COUNT = 24;
const MAX_VERSE_LINE_LENGTH = 60;
const MIN_VERSE_SCALE = 0.45;
/** Breaking spaces, and scripts that wrap without spaces: Thai, Lao, Myanmar, Khmer, CJK and emoji. */
const WORD_BOUNDARY =
  /[ \t\n\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u2E80-\u9FFF\uFF00-\uFFEF\p{Emoji_Presentation}]+/u;

/** Returns the words that can be the widest, longest first. */
export function listLongestWords(text: string): string[] {
  return [...new Set(text.split(WORD_BOUNDARY))]
    .filter(word => word !== '' && word.length <= MAX_UNBROKEN_WORD_LENGTH)
    .sort((first, second) => second.length - first.length)
    .slice(0, MEASURED_WORD_COUNT);
}

function createSearch(
  lowerBound: number,
  upperBound: number,
  estimate: number,
): FontSizeSearch {
  const range = upperBound - lowerBound;
  const minStep = Math.max(1, Math.floor(lowerBound * RELATIVE_TOLERANCE));
  if (range <= minStep) {
    return { lowerBound, upperBound, candidate: null };
  }
  const candidate = Math.min(
    upperBound - 1,
    Math.max(lowerBound + minStep, Math.round(estimate)),
  );
  return { lowerBound, upperBound, candidate };
}

/** `widestWordEm` is the measured width of the widest word, as a multiple of the font size. */
export function startFontSizeSearch(
  { area, lineWidth, text }: TextLayout,
  widestWordEm: number,
): FontSizeSearch {
  const wordLimit = lineWidth / Math.max(1, widestWordEm * WIDTH_MARGIN);
  const upperBound = Math.floor(Math.min(MAX_FONT_SIZE, wordLimit)) + 1;
  const estimate = Math.sqrt(
    (lineWidth * area.height) / (text.length * ESTIMATED_CHARACTER_AREA),
  );
  return createSearch(MIN_FONT_SIZE, upperBound, estimate);
}

/** `fillRatio` is the height measured at `search.candidate`, divided by the available height. */
export function advanceFontSizeSearch(
  search: FontSizeSearch,
  fillRatio: number,
): FontSizeSearch {
  const { lowerBound, upperBound, candidate } = search;
  if (candidate === null) {
    return search;
  }
  // The height of wrapped text grows with the square of its font size.
  const estimate = candidate / Math.sqrt(fillRatio);
  if (fillRatio <= 1) {
    return createSearch(candidate, upperBound, estimate);
  }
  // Past a line wrap the estimate undershoots the known bound; bisection is faster there.
  const nextSize =
    estimate > lowerBound ? estimate : (lowerBound + candidate) / 2;
  return createSearch(
    lowerBound,
    candidate,
    Math.min(nextSize, candidate * (1 - RELATIVE_TOLERANCE)),
  );
}

/** Returns the lines of a poem, and none for prose, whose paragraphs are meant to wrap. */
export function listVerseLines(text: string): string[] {
  const lines = text.split('\n');
  const isVerse =
    lines.length > 1 &&
    lines.every(line => line.length <= MAX_VERSE_LINE_LENGTH);
  return isVerse ? lines : [];
}

/** Reduces the preferred size, within a limit, so that no line of a poem wraps. */
export function getVerseFontSize(
  { lineWidth, preferredFontSize }: TextLayout,
  widestVerseLineEm: number,
): number {
  const verseLimit = lineWidth / (widestVerseLineEm * WIDTH_MARGIN);
  return verseLimit >= preferredFontSize * MIN_VERSE_SCALE
    ? Math.min(preferredFontSize, verseLimit)
    : preferredFontSize;
}

/** Returns the font size as a percent of the largest that fits. */
export function getSizePercent({
  style,
  maxFontSize,
  defaultFontSize,
}: FittedImage): number {
  const defaultPercent = Math.floor((100 * defaultFontSize) / maxFontSize);
  return (
    style.sizePercent ??
    Math.min(100, Math.max(MIN_SIZE_PERCENT, defaultPercent))
  );
}

export function getFontSize(image: FittedImage): number {
  return Math.floor((image.maxFontSize * getSizePercent(image)) / 100);
}

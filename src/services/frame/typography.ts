import type { Slide, TextArea } from '../../types/frame';
import {
  FALLBACK_LINE_HEIGHT_RATIO,
  needsFallbackFont,
} from '../image/fallbackFont';
import { listLongestWords } from '../image/fontSizeSearch';

interface SlideTypography {
  /** The size to use if it fits. */
  preferredFontSize: number;
  lineHeightRatio: number;
  maxWidth: number;
  /** A text of many lines is easier to read aligned than centered. */
  isDense: boolean;
}

const LINE_HEIGHT_RATIO = 1.45;
const MIN_LEGIBLE_FONT_SIZE = 16;
/** At larger scales a page would hold only a few words. */
const MAX_FONT_SCALE = 1.5;
/** A sentence of `SENTENCE_WIDTH_EM` is set at the mean side of the area, divided by this. */
const AREA_TO_FONT_SIZE_RATIO = 14.5;
const SENTENCE_WIDTH_EM = 55;
const MAX_LENGTH_SCALE = 1.8;
const MAX_PAGE_LENGTH_SCALE = 0.7;
const DENSE_WIDTH_EM = 220;
const MAX_LINE_WIDTH_EM = 20;
const MAX_DENSE_LINE_WIDTH_EM = 42;
const WIDE_WORD_MARGIN = 1.3;
/** Han, kana, Hangul, full-width forms and emoji. */
const WIDE_CHARACTER = /[\u2E80-\uD7FF\uFF00-\uFFEF\u{10000}-\u{10FFFF}]/u;

export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += WIDE_CHARACTER.test(character) ? 1 : 0.5;
  }
  return widthEm;
}

export function getLineHeightRatio(text: string): number {
  return needsFallbackFont(text)
    ? FALLBACK_LINE_HEIGHT_RATIO
    : LINE_HEIGHT_RATIO;
}

export function getMinLegibleFontSize({ fontScale }: TextArea): number {
  return Math.round(MIN_LEGIBLE_FONT_SIZE * clampFontScale(fontScale));
}

/** Sets a short text larger than a long one, and small enough that its longest word stays whole. */
export function getSlideTypography(
  { text, pageCount }: Slide,
  area: TextArea,
): SlideTypography {
  const widthEm = estimateWidthEm(text);
  // A short last page keeps a size close to that of the others.
  const lengthScale = Math.min(
    pageCount > 1 ? MAX_PAGE_LENGTH_SCALE : MAX_LENGTH_SCALE,
    (SENTENCE_WIDTH_EM / widthEm) ** 0.22,
  );
  const lengthFontSize =
    (Math.sqrt(area.width * area.height) / AREA_TO_FONT_SIZE_RATIO) *
    lengthScale *
    clampFontScale(area.fontScale);
  const [longestWord = ''] = listLongestWords(text);
  const wordFontSize =
    area.width / (estimateWidthEm(longestWord) * WIDE_WORD_MARGIN);
  const preferredFontSize = Math.max(
    getMinLegibleFontSize(area),
    Math.round(Math.min(lengthFontSize, wordFontSize)),
  );
  const isDense = pageCount > 1 || widthEm > DENSE_WIDTH_EM;
  const lineWidthEm = isDense ? MAX_DENSE_LINE_WIDTH_EM : MAX_LINE_WIDTH_EM;
  return {
    preferredFontSize,
    lineHeightRatio: getLineHeightRatio(text),
    maxWidth: Math.min(
      area.width,
      Math.max(area.width * 0.85, lineWidthEm * preferredFontSize),
    ),
    isDense,
  };
}

function clampFontScale(fontScale: number): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
}

import {
  IMAGE_FONTS,
  IMAGE_HEIGHTS,
  IMAGE_WIDTH,
} from '../../constants/imageOptions';
import {
  IMAGE_TEMPLATES,
  SIDE_BAR_INDENT,
} from '../../constants/imageTemplates';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import type {
  ImageAlignment,
  ImageRatio,
  ImageRect,
  ImageStyle,
  ImageTemplate,
  TextAlign,
  TextLayout,
} from '../../types/image';
import type { Quote } from '../../types/quote';
import { countCodePoints, isRightToLeft } from '../../utils/text';
import { FALLBACK_LINE_HEIGHT_RATIO, needsFallbackFont } from './fallbackFont';

export type ImageQuote = Pick<Quote, 'text' | 'author' | 'source'>;

const EMOJI = /\p{Emoji_Presentation}/u;
const EMOJI_LINE_HEIGHT_RATIO = 1.3;
const CLAUSE_END = /[，。；！？](?=\p{L})/gu;
const MAX_SAYING_LENGTH = 32;
const MAX_UPPERCASE_LENGTH = 280;
/** With less height for each line than this, line breaks become slashes, as in quoted verse. */
const MIN_LINE_HEIGHT = 28;
/** Above this length, the margins shrink in favor of the font size. */
const DENSE_TEXT_LENGTH = 500;
const DENSE_MARGIN_SCALE = 0.66;
/** Keeps the text clear of the photo credit. */
const MIN_MARGIN = 76;
/** Apps draw their own controls over the top and bottom of a story. */
const STORY_MARGIN = 150;
const SENTENCE_LENGTH = 60;
const MAX_LENGTH_SCALE = 2;
const RATIO_FONT_SCALES: Record<ImageRatio, number> = {
  '1:1': 0.92,
  '4:5': 1,
  '9:16': 1.12,
};

function getTextArea(
  { margins }: ImageTemplate,
  ratio: ImageRatio,
  marginScale: number,
): ImageRect {
  const scaleMargin = (margin: number): number =>
    Math.max(MIN_MARGIN, Math.round(margin * marginScale));
  const storyMargin = ratio === '9:16' ? STORY_MARGIN : 0;
  const left = scaleMargin(margins.horizontal);
  const top = scaleMargin(margins.top) + storyMargin;
  const bottom = scaleMargin(margins.bottom) + storyMargin;
  return {
    left,
    top,
    width: IMAGE_WIDTH - 2 * left,
    height: IMAGE_HEIGHTS[ratio] - top - bottom,
  };
}

function limitLineBreaks(text: string, maxLineCount: number): string {
  const lines = text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n');
  return lines.length <= maxLineCount
    ? lines.join('\n')
    : lines.filter(line => line !== '').join('\u00A0/ ');
}

/** Chinese and Japanese can wrap anywhere, which splits the phrases of a short saying. */
function splitShortClauses(text: string): string {
  return text.length <= MAX_SAYING_LENGTH && !text.includes('\n')
    ? text.replace(CLAUSE_END, '$&\n')
    : text;
}

/** Short quotes are set larger than long ones, whatever would fit. */
function getLengthScale(length: number): number {
  return Math.min(MAX_LENGTH_SCALE, (SENTENCE_LENGTH / length) ** 0.22);
}

export function createTextLayout(
  quote: ImageQuote,
  { templateId, ratio, fontId, hasAttribution }: ImageStyle,
): TextLayout {
  const template = IMAGE_TEMPLATES[templateId];
  const font = IMAGE_FONTS[fontId];
  const length = countCodePoints(quote.text);
  const marginScale = length > DENSE_TEXT_LENGTH ? DENSE_MARGIN_SCALE : 1;
  const area = getTextArea(template, ratio, marginScale);
  const panelPadding = Math.round((template.panel?.padding ?? 0) * marginScale);
  const indent = template.ornament === 'sideBar' ? SIDE_BAR_INDENT : 0;
  const text = limitLineBreaks(
    splitShortClauses(quote.text),
    area.height / MIN_LINE_HEIGHT,
  );
  const usesFallbackFont = needsFallbackFont(text);
  const isUppercase = font.isUppercase && length <= MAX_UPPERCASE_LENGTH;
  return {
    templateId,
    area,
    panelPadding,
    lineWidth: area.width - 2 * panelPadding - indent,
    text: isUppercase ? text.toUpperCase() : text,
    fontFamily: font.family,
    lineHeightRatio: Math.max(
      font.lineHeightRatio,
      usesFallbackFont ? FALLBACK_LINE_HEIGHT_RATIO : 0,
      EMOJI.test(text) ? EMOJI_LINE_HEIGHT_RATIO : 0,
    ),
    preferredFontSize:
      template.fontSize *
      RATIO_FONT_SCALES[ratio] *
      getLengthScale(length) *
      (usesFallbackFont ? 0.85 : font.opticalScale),
    attribution: hasAttribution
      ? {
          author: quote.author ?? UNKNOWN_AUTHOR_LABEL,
          sourceTitle: quote.source?.title ?? null,
        }
      : null,
  };
}

export function getTextAlign(
  alignment: ImageAlignment,
  text: string,
): TextAlign {
  if (alignment === 'center') {
    return 'center';
  }
  return (alignment === 'end') === isRightToLeft(text) ? 'left' : 'right';
}

import { z } from 'zod';
import {
  MAX_OVERLAY_PERCENT,
  MIN_SIZE_PERCENT,
  PHOTO_OVERLAY_PERCENT,
} from '../../constants/imageOptions';
import { IMAGE_TEMPLATES } from '../../constants/imageTemplates';
import {
  IMAGE_ALIGNMENTS,
  IMAGE_FONT_IDS,
  IMAGE_RATIOS,
  IMAGE_TEMPLATE_IDS,
  isPhotoBackground,
  type ColorBackground,
  type ImageBackground,
  type ImageStyle,
  type ImageTemplateId,
} from '../../types/image';
import { getQuoteGradient } from '../../utils/gradient';
import { definePreference } from '../settings';
import { getTextContrast, MIN_TEXT_CONTRAST } from './textColor';

type StoredImageStyle = ImageStyle<ColorBackground>;

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

const storedStyleSchema = z.object({
  templateId: z.enum(IMAGE_TEMPLATE_IDS),
  ratio: z.enum(IMAGE_RATIOS),
  background: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('solid'), color: colorSchema }),
    z.object({
      kind: z.literal('gradient'),
      gradient: z.tuple([colorSchema, colorSchema]),
    }),
  ]),
  overlayPercent: z.number().min(0).max(MAX_OVERLAY_PERCENT),
  fontId: z.enum(IMAGE_FONT_IDS),
  sizePercent: z.number().min(MIN_SIZE_PERCENT).max(100).nullable(),
  alignment: z.enum(IMAGE_ALIGNMENTS),
  textColor: colorSchema.nullable(),
  hasAttribution: z.boolean(),
});

/** The style that the user chose last, or null before the first change. */
export const IMAGE_STYLE_SETTING = definePreference<StoredImageStyle | null>(
  'imageStyle',
  storedStyleSchema.nullable(),
  null,
);

export function createTemplateStyle(
  templateId: ImageTemplateId,
  quoteId: string,
): StoredImageStyle {
  const { background, fontId, alignment } = IMAGE_TEMPLATES[templateId];
  return {
    templateId,
    ratio: '4:5',
    background: background ?? {
      kind: 'gradient',
      gradient: getQuoteGradient(quoteId),
    },
    overlayPercent: 0,
    fontId,
    sizePercent: null,
    alignment,
    textColor: null,
    hasAttribution: true,
  };
}

/** Keeps the ratio, the attribution choice, and a photo with its overlay. */
export function applyTemplate(
  style: ImageStyle,
  templateId: ImageTemplateId,
  quoteId: string,
): ImageStyle {
  const { ratio, hasAttribution, background, overlayPercent } = style;
  return {
    ...createTemplateStyle(templateId, quoteId),
    ratio,
    hasAttribution,
    ...(isPhotoBackground(background) && { background, overlayPercent }),
  };
}

/**
 * Resets the overlay when switching between a color and a photo, and resets a chosen text color
 * that is unreadable on `background`.
 */
export function applyBackground(
  style: ImageStyle,
  background: ImageBackground,
): ImageStyle {
  const nextStyle = { ...style, background };
  const isPhoto = isPhotoBackground(background);
  if (isPhoto !== isPhotoBackground(style.background)) {
    nextStyle.overlayPercent = isPhoto ? PHOTO_OVERLAY_PERCENT : 0;
  }
  if (
    style.textColor !== null &&
    getTextContrast(nextStyle, style.textColor) < MIN_TEXT_CONTRAST
  ) {
    nextStyle.textColor = null;
  }
  return nextStyle;
}

/** A photo is a temporary file, so the stored style has the template's colors in its place. */
export function createStoredStyle(
  style: ImageStyle,
  quoteId: string,
): StoredImageStyle {
  if (!isPhotoBackground(style.background)) {
    return { ...style, background: style.background };
  }
  const { background, overlayPercent, textColor } = createTemplateStyle(
    style.templateId,
    quoteId,
  );
  return { ...style, background, overlayPercent, textColor };
}

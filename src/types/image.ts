import type { Gradient } from '../constants/gradients';

export const IMAGE_RATIOS = ['1:1', '4:5', '9:16'] as const;
export const IMAGE_ALIGNMENTS = ['start', 'center', 'end'] as const;
export const IMAGE_FONT_IDS = [
  'book',
  'italic',
  'elegant',
  'modern',
  'poster',
  'handwritten',
  'typewriter',
] as const;
export const IMAGE_TEMPLATE_IDS = [
  'classic',
  'page',
  'poster',
  'editorial',
  'note',
  'sunrise',
  'card',
  'typed',
  'minimal',
] as const;

export type ImageRatio = (typeof IMAGE_RATIOS)[number];
/** Relative to the direction of the quote: `start` is the right edge for Arabic. */
export type ImageAlignment = (typeof IMAGE_ALIGNMENTS)[number];
export type TextAlign = 'left' | 'center' | 'right';
export type ImageFontId = (typeof IMAGE_FONT_IDS)[number];
export type ImageTemplateId = (typeof IMAGE_TEMPLATE_IDS)[number];

export type ColorBackground =
  | { kind: 'solid'; color: string }
  | { kind: 'gradient'; gradient: Gradient };

export type PhotoBackground =
  | { kind: 'devicePhoto'; uri: string }
  | { kind: 'servicePhoto'; uri: string; photographer: string };

export type ImageBackground = ColorBackground | PhotoBackground;

export function isPhotoBackground(
  background: ImageBackground,
): background is PhotoBackground {
  return 'uri' in background;
}

/** The choices that the user makes in the image builder. */
export interface ImageStyle<Background = ImageBackground> {
  templateId: ImageTemplateId;
  ratio: ImageRatio;
  background: Background;
  overlayPercent: number;
  fontId: ImageFontId;
  /** Percent of the largest font size that fits. Null selects a size from the length of the quote. */
  sizePercent: number | null;
  alignment: ImageAlignment;
  /** Null selects a color that is readable on the background. */
  textColor: string | null;
  hasAttribution: boolean;
}

export interface ImageFont {
  label: string;
  family: string;
  /** Line height as a multiple of the font size. */
  lineHeightRatio: number;
  /** Multiplies the font size, so that every face looks equally large. */
  opticalScale: number;
  isUppercase?: boolean;
}

export interface AttributionStyle {
  separator: 'rule' | 'fullRule' | 'diamond' | 'none';
  authorFamily: string;
  titleFamily: string;
  isAuthorUppercase?: boolean;
  authorPrefix?: string;
  /** Multiplies the default font size. */
  sizeScale?: number;
}

/** Every length is in pixels of the exported image. */
export interface ImageTemplate {
  label: string;
  fontId: ImageFontId;
  alignment: ImageAlignment;
  /** Null stands for the gradient that the quote has elsewhere in the app. */
  background: ColorBackground | null;
  /** The preferred font size for a quote of one sentence. */
  fontSize: number;
  margins: { top: number; bottom: number; horizontal: number };
  /** `spread` puts the quote at the top and its attribution at the bottom. */
  anchor: 'center' | 'bottom' | 'spread';
  ornament: 'quoteMark' | 'tape' | 'sideBar' | 'none';
  attribution: AttributionStyle;
  /** An opaque surface between the background and the text. */
  panel?: { color: string; padding: number; radius: number; rotation: string };
}

export interface ImageRect {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The inputs that determine which font sizes fit. Lengths are in pixels of the exported image. */
export interface TextLayout {
  templateId: ImageTemplateId;
  area: ImageRect;
  panelPadding: number;
  /** The width of `area` that remains for lines of text. */
  lineWidth: number;
  text: string;
  fontFamily: string;
  lineHeightRatio: number;
  preferredFontSize: number;
  attribution: { author: string; sourceTitle: string | null } | null;
}

/** Everything that the canvas draws. */
export interface FittedImage {
  style: ImageStyle;
  layout: TextLayout;
  maxFontSize: number;
  /** The size to use until the user selects one. It can exceed `maxFontSize`. */
  defaultFontSize: number;
}

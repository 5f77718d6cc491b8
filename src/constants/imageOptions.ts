import type {
  ColorBackground,
  ImageFont,
  ImageFontId,
  ImageRatio,
} from '../types/image';
import { GRADIENTS } from './gradients';
import { FONTS } from './theme';

export const IMAGE_WIDTH = 1080;
export const IMAGE_HEIGHTS: Record<ImageRatio, number> = {
  '1:1': 1080,
  '4:5': 1350,
  '9:16': 1920,
};

export const MAX_OVERLAY_PERCENT = 80;
/** The lightest overlay under which white text has AA contrast on a pure white photo. */
export const PHOTO_OVERLAY_PERCENT = 55;
export const MIN_SIZE_PERCENT = 30;

export const IMAGE_FONTS: Record<ImageFontId, ImageFont> = {
  book: {
    label: 'Book',
    family: FONTS.serif,
    lineHeightRatio: 1.36,
    opticalScale: 1,
  },
  italic: {
    label: 'Italic',
    family: FONTS.serifItalic,
    lineHeightRatio: 1.38,
    opticalScale: 1.04,
  },
  elegant: {
    label: 'Elegant',
    family: 'PlayfairDisplay-SemiBold',
    lineHeightRatio: 1.24,
    opticalScale: 1,
  },
  modern: {
    label: 'Modern',
    family: FONTS.semibold,
    lineHeightRatio: 1.28,
    opticalScale: 0.94,
  },
  poster: {
    label: 'Poster',
    family: 'Oswald-Medium',
    lineHeightRatio: 1.2,
    opticalScale: 1.05,
    isUppercase: true,
  },
  handwritten: {
    label: 'Handwritten',
    family: 'Caveat-Medium',
    lineHeightRatio: 1.12,
    opticalScale: 1.35,
  },
  typewriter: {
    label: 'Typewriter',
    family: 'CourierPrime-Regular',
    lineHeightRatio: 1.42,
    opticalScale: 0.94,
  },
};

/** Keyed by the name that a screen reader announces. */
export const IMAGE_BACKGROUNDS = {
  'Sunset gradient': { kind: 'gradient', gradient: GRADIENTS.orange },
  'Indigo gradient': { kind: 'gradient', gradient: GRADIENTS.indigo },
  Cream: { kind: 'solid', color: '#F6EFE0' },
  Ink: { kind: 'solid', color: '#16171F' },
  'Teal gradient': { kind: 'gradient', gradient: GRADIENTS.teal },
  'Forest gradient': { kind: 'gradient', gradient: GRADIENTS.green },
  'Magenta gradient': { kind: 'gradient', gradient: GRADIENTS.magenta },
  'Slate gradient': { kind: 'gradient', gradient: GRADIENTS.slate },
  'Peach gradient': { kind: 'gradient', gradient: ['#FFEBD2', '#FDBBA7'] },
  'Sky gradient': { kind: 'gradient', gradient: ['#CDE7FA', '#D5C8FA'] },
  White: { kind: 'solid', color: '#FFFFFF' },
  Paper: { kind: 'solid', color: '#ECEAE4' },
  Yellow: { kind: 'solid', color: '#FFCE33' },
  Sage: { kind: 'solid', color: '#9DB8A4' },
  Brick: { kind: 'solid', color: '#A8362A' },
  Navy: { kind: 'solid', color: '#14305A' },
} as const satisfies Record<string, ColorBackground>;

export const IMAGE_TEXT_COLORS = {
  White: '#FFFFFF',
  Ink: '#1E1B22',
  Cream: '#FBEFD5',
  Gold: '#FFD166',
  Rose: '#FFC2CE',
  Mint: '#B8F0D8',
  Navy: '#14305A',
  Crimson: '#9E1B32',
} as const;

import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F8FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF0F5',
  /** The selected segment of a control, which must stand out from `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  text: '#232A3B',
  textMuted: '#5B6679',
  primary: '#5457E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF0FF',
  danger: '#D0224A',
  dangerTint: '#FFF0F3',
  success: '#0B7A55',
  searchHighlight: '#FFE9A8',
  backdrop: 'rgba(18, 19, 28, 0.45)',
  toast: '#232A3B',
  onToast: '#FFFFFF',
  toastAction: '#BFC2FF',
  onGradient: '#FFFFFF',
  /** A panel on a gradient. */
  gradientPanel: 'rgba(0, 0, 0, 0.24)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#12131C',
  surface: '#1A1C27',
  surfaceMuted: '#242735',
  surfaceRaised: '#363A50',
  border: '#2C3040',
  text: '#ECEEF5',
  textMuted: '#A3AABD',
  primary: '#A5A9FF',
  onPrimary: '#12131C',
  primaryTint: '#282B4D',
  danger: '#FF8098',
  dangerTint: '#3A1F2B',
  success: '#4FD6A3',
  searchHighlight: '#5A4A12',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  toast: '#363A50',
  onToast: '#FFFFFF',
  toastAction: '#BFC2FF',
  onGradient: '#FFFFFF',
  gradientPanel: 'rgba(0, 0, 0, 0.24)',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** On a tablet, content is centered in a column of this width. */
export const MAX_CONTENT_WIDTH = 720;
export const MOTION_DURATION_MS = 220;

export const SHADOWS = {
  card: '0 2px 8px rgba(35, 42, 59, 0.05)',
  segment: '0 1px 3px rgba(18, 19, 28, 0.14)',
  floating: '0 6px 18px rgba(18, 19, 28, 0.22)',
} as const;

/** PostScript names of the files in assets/fonts. Never add `fontWeight`: Android would use the system font. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
} as const;

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONTS.semibold,
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  quote: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 26 },
  sourceTitle: { fontFamily: FONTS.serifItalic, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps the phone's text size setting for headers, tabs and other text with no room to wrap. */
export const COMPACT_FONT_SCALE = 1.3;

export const RIGHT_TO_LEFT_TEXT = {
  textAlign: 'right',
  writingDirection: 'rtl',
} as const satisfies TextStyle;

import { IMAGE_TEXT_COLORS } from '../../constants/imageOptions';
import { IMAGE_TEMPLATES } from '../../constants/imageTemplates';
import { isPhotoBackground, type ImageStyle } from '../../types/image';
import { darkenColor, getContrastRatio } from '../../utils/color';

export const MIN_TEXT_CONTRAST = 4.5;

/** In order of preference. Pure black covers the midtones on which neither of the others passes. */
const AUTOMATIC_COLORS = [
  IMAGE_TEXT_COLORS.White,
  IMAGE_TEXT_COLORS.Ink,
  '#000000',
];

/** The pixels of a photo are unknown, so it counts as spanning black to white. */
const PHOTO_COLOR_RANGE = ['#000000', '#FFFFFF'];

function listColorsBehindText(style: ImageStyle): readonly string[] {
  const { panel } = IMAGE_TEMPLATES[style.templateId];
  if (panel) {
    return [panel.color];
  }
  const { background, overlayPercent } = style;
  const applyOverlay = (color: string): string =>
    darkenColor(color, overlayPercent / 100);
  switch (background.kind) {
    case 'solid':
      return [applyOverlay(background.color)];
    case 'gradient':
      return background.gradient.map(applyOverlay);
    default:
      return PHOTO_COLOR_RANGE.map(applyOverlay);
  }
}

/** Returns the lowest contrast ratio that `color` has anywhere behind the text, overlay included. */
export function getTextContrast(style: ImageStyle, color: string): number {
  return Math.min(
    ...listColorsBehindText(style).map(surfaceColor =>
      getContrastRatio(color, surfaceColor),
    ),
  );
}

export function getTextColor(style: ImageStyle): string {
  if (style.textColor !== null) {
    return style.textColor;
  }
  // The overlay can only darken a photo, so light text is the choice that it can make readable.
  if (
    isPhotoBackground(style.background) &&
    !IMAGE_TEMPLATES[style.templateId].panel
  ) {
    return IMAGE_TEXT_COLORS.White;
  }
  return AUTOMATIC_COLORS.reduce((bestColor, color) => {
    const bestContrast = getTextContrast(style, bestColor);
    return bestContrast >= MIN_TEXT_CONTRAST ||
      bestContrast >= getTextContrast(style, color)
      ? bestColor
      : color;
  });
}

import { PixelRatio } from 'react-native';
import type { TextAlign } from '../../../types/image';

export const FLEX_ALIGNMENTS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const satisfies Record<TextAlign, string>;

/**
 * Returns the layout units for each image pixel that make it one screen pixel. Android captures a
 * view at its on-screen resolution, so any smaller scale would export a blurred image.
 */
export function getExportScale(): number {
  return 1 / PixelRatio.get();
}

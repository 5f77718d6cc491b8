import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { TextArea } from '../../types/frame';

export interface FrameLayout {
  /** The distances from the edges of the screen to `area`. */
  margins: EdgeInsets;
  area: TextArea;
  /** The distances from the edges of the screen to the close button and the credit. */
  controlInsets: EdgeInsets;
}

/** Keeps the quote centered, and clear of cutouts, the close button and the credit. */
export function useFrameLayout(): FrameLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(() => {
    const controlInsets = {
      top: Math.max(top, SPACING.sm),
      right: Math.max(right, SPACING.sm),
      bottom,
      left: Math.max(left, SPACING.sm),
    };
    const sideMargin =
      Math.max(controlInsets.left, controlInsets.right) +
      MIN_TOUCH_SIZE +
      SPACING.sm;
    const margins = {
      top: top + SPACING.xl,
      right: sideMargin,
      bottom: bottom + MIN_TOUCH_SIZE,
      left: sideMargin,
    };
    const area = {
      width: width - 2 * sideMargin,
      height: height - margins.top - margins.bottom,
      fontScale,
    };
    return { margins, area, controlInsets };
  }, [width, height, fontScale, top, right, bottom, left]);
}

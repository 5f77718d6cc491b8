import type { ViewportSize } from '@playwright/test';
import type { Orientation } from '../../src/platform/system';

export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
} as const;

export function orientSize(
  { width, height }: ViewportSize,
  orientation: Orientation,
): ViewportSize {
  const [shortSide, longSide] = [
    Math.min(width, height),
    Math.max(width, height),
  ];
  return orientation === 'portrait'
    ? { width: shortSide, height: longSide }
    : { width: longSide, height: shortSide };
}

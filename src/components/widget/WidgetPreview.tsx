import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Gradient } from '../../constants/gradients';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Quote } from '../../types/quote';
import { truncateText } from '../../utils/text';
import { GradientFill } from '../common/GradientFill';
import { WIDGET_HEIGHT, WidgetTile } from './WidgetTile';

interface WidgetPreviewProps {
  quote: Quote | null;
}

const WALLPAPERS: Record<Theme['scheme'], Gradient> = {
  light: ['#C5CBE0', '#9AA3BD'],
  dark: ['#4A5170', '#2C3047'],
};
const MEDIUM_WIDTH = 324;
const MAX_LABEL_LENGTH = 160;

/** The medium widget on a wallpaper, and the small one beside it where there is room. */
export function WidgetPreview({ quote }: WidgetPreviewProps): ReactElement {
  const { scheme } = useTheme();
  const [contentWidth, setContentWidth] = useState(0);
  const hasRoomForBoth =
    contentWidth >= WIDGET_HEIGHT + SPACING.md + MEDIUM_WIDTH;
  const description = quote
    ? truncateText(quote.text, MAX_LABEL_LENGTH)
    : 'Add your first quote';
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${description}`}
      style={styles.wallpaper}
    >
      <GradientFill gradient={WALLPAPERS[scheme]} />
      <View
        style={styles.tiles}
        onLayout={event => setContentWidth(event.nativeEvent.layout.width)}
      >
        {(hasRoomForBoth || quote === null) && (
          <WidgetTile quote={quote} width={WIDGET_HEIGHT} />
        )}
        {quote !== null && contentWidth > 0 && (
          <WidgetTile
            quote={quote}
            width={Math.min(MEDIUM_WIDTH, contentWidth)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  tiles: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    height: WIDGET_HEIGHT,
  },
});

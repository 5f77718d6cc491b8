import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import { FONTS, RADIUS, SHADOWS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Quote } from '../../types/quote';
import { getQuoteGradient } from '../../utils/gradient';
import { isRightToLeft } from '../../utils/text';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { IconTile } from '../common/IconTile';
import { QuoteText } from '../quote/QuoteText';

interface WidgetTileProps {
  /** Null draws the prompt of an empty library. */
  quote: Quote | null;
  width: number;
}

export const WIDGET_HEIGHT = 152;

const PADDING = 14;
const TEXT_HEIGHT = WIDGET_HEIGHT - 2 * PADDING - 18;
const FONT_SIZES = [20, 18, 16, 14];
const MIN_FONT_SIZE = 12;
const LINE_HEIGHT_RATIO = 1.3;
/** The average advance of a Literata character in ems, with the space lost at line ends. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** Draws a home screen widget. Its size is fixed, so its text ignores the phone's text size. */
export function WidgetTile({ quote, width }: WidgetTileProps): ReactElement {
  const { colors } = useTheme();
  if (quote === null) {
    return (
      <View
        style={[
          styles.tile,
          styles.prompt,
          { width, backgroundColor: colors.surface },
        ]}
      >
        <IconTile icon="plus" />
        <AppText
          variant="labelStrong"
          allowFontScaling={false}
          style={styles.promptLabel}
        >
          Add your first quote
        </AppText>
      </View>
    );
  }
  const fontSize = estimateFontSize(quote.text, width - 2 * PADDING);
  return (
    <View style={[styles.tile, { width }]}>
      <GradientFill gradient={getQuoteGradient(quote.id)} />
      <QuoteText
        text={quote.text}
        color="onGradient"
        allowFontScaling={false}
        numberOfLines={countLines(fontSize)}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      />
      <AppText
        variant="small"
        color="onGradient"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.author, isRightToLeft(quote.text) && styles.rightToLeft]}
      >
        {quote.author ?? UNKNOWN_AUTHOR_LABEL}
      </AppText>
    </View>
  );
}

function countLines(fontSize: number): number {
  return Math.floor(TEXT_HEIGHT / (fontSize * LINE_HEIGHT_RATIO));
}

/** Approximates the native widgets, which shrink their text until it fits. */
function estimateFontSize(text: string, textWidth: number): number {
  const paragraphs = text.split('\n');
  const canFitText = (fontSize: number): boolean => {
    const lineLength = textWidth / (fontSize * CHARACTER_WIDTH_RATIO);
    const lineCount = paragraphs.reduce(
      (sum, { length }) => sum + Math.max(1, Math.ceil(length / lineLength)),
      0,
    );
    return lineCount <= countLines(fontSize);
  };
  return FONT_SIZES.find(canFitText) ?? MIN_FONT_SIZE;
}

const styles = StyleSheet.create({
  tile: {
    height: WIDGET_HEIGHT,
    justifyContent: 'space-between',
    padding: PADDING,
    borderRadius: RADIUS.sheet - 2,
    boxShadow: SHADOWS.floating,
    overflow: 'hidden',
  },
  prompt: { alignItems: 'center', justifyContent: 'center', gap: 10 },
  promptLabel: { maxWidth: 88, textAlign: 'center' },
  author: { fontFamily: FONTS.semibold, textAlign: 'left' },
  rightToLeft: { textAlign: 'right' },
});

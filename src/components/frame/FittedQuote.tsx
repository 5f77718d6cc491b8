import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import {
  COMPACT_FONT_SCALE,
  FONTS,
  RIGHT_TO_LEFT_TEXT,
} from '../../constants/theme';
import { getSlideTypography } from '../../services/frame/typography';
import {
  advanceFontSizeSearch,
  type FontSizeSearch,
} from '../../services/image/fontSizeSearch';
import type { Slide, TextArea } from '../../types/frame';
import { isRightToLeft } from '../../utils/text';
import { AppText } from '../common/AppText';

interface FittedQuoteProps {
  slide: Slide;
  area: TextArea;
  /** Called once the font size is final. */
  onFit: () => void;
}

const MIN_FONT_SIZE = 8;
const MIN_ATTRIBUTION_FONT_SIZE = 14;
/** The attribution grows with the square root of the quote's size, so it never competes with it. */
const ATTRIBUTION_SCALE = 2.7;

/** The text and its attribution, shrunk until they fit `area`. Remount it when either changes. */
export function FittedQuote({
  slide,
  area,
  onFit,
}: FittedQuoteProps): ReactElement {
  const { text, quote } = slide;
  const { preferredFontSize, lineHeightRatio, maxWidth, isDense } =
    getSlideTypography(slide, area);
  const [search, setSearch] = useState<FontSizeSearch>({
    lowerBound: MIN_FONT_SIZE,
    upperBound: preferredFontSize + 1,
    candidate: preferredFontSize,
  });
  const fontSize = search.candidate ?? search.lowerBound;
  const attributionFontSize = Math.max(
    MIN_ATTRIBUTION_FONT_SIZE * Math.min(area.fontScale, COMPACT_FONT_SCALE),
    Math.sqrt(fontSize) * ATTRIBUTION_SCALE,
  );
  const leftToRightStyle = isDense ? styles.alignedLeft : styles.centered;
  const alignment = isRightToLeft(quote.text)
    ? styles.alignedRight
    : leftToRightStyle;

  function measureBlock({ nativeEvent }: LayoutChangeEvent): void {
    const fillRatio = nativeEvent.layout.height / area.height;
    const nextSearch = advanceFontSizeSearch(search, fillRatio);
    setSearch(nextSearch);
    if (nextSearch.candidate === null) {
      onFit();
    }
  }

  return (
    // Native text is measured no taller than its parent, so the parent extends beyond `area`.
    <View style={[styles.measuringArea, { marginVertical: -area.height }]}>
      <View
        // `onLayout` does not fire again for an unchanged size.
        key={fontSize}
        testID="frame-quote"
        accessible
        onLayout={measureBlock}
        style={{ maxWidth, gap: Math.min(fontSize / 2, attributionFontSize) }}
      >
        <AppText
          variant="quote"
          color="onGradient"
          allowFontScaling={false}
          style={[
            alignment,
            { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) },
          ]}
        >
          {text}
        </AppText>
        <AppText
          variant="labelStrong"
          color="onGradient"
          allowFontScaling={false}
          numberOfLines={2}
          style={[
            alignment,
            {
              fontSize: attributionFontSize,
              lineHeight: Math.round(attributionFontSize * 1.5),
            },
          ]}
        >
          {quote.author ?? UNKNOWN_AUTHOR_LABEL}
          {quote.source?.title && (
            <Text style={styles.sourceTitle}> · {quote.source.title}</Text>
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  measuringArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  centered: { textAlign: 'center' },
  alignedLeft: { textAlign: 'left' },
  alignedRight: RIGHT_TO_LEFT_TEXT,
  sourceTitle: { fontFamily: FONTS.serifItalic },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Quote } from '../../types/quote';
import { getQuoteGradient } from '../../utils/gradient';
import type { SearchTerm } from '../../utils/searchQuery';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { Touchable } from '../common/Touchable';
import { HiddenMatches } from '../search/HiddenMatches';
import { HighlightedText, markMatches } from '../search/HighlightedText';
import { CardScrollView } from './CardScrollView';
import { OpeningMark } from './OpeningMark';
import { QuoteText } from './QuoteText';

interface GradientQuoteCardProps {
  quote: Quote;
  /** Without it the text is not a control. */
  onPress?: () => void;
  /** Icon buttons in the bottom corner. */
  actions?: ReactNode;
  searchTerms?: SearchTerm[];
  /** `fit` is as tall as its text. `fill` takes the height of its parent, and scrolls a longer text. */
  size?: 'fit' | 'fill';
  /** Leaves out the quotation mark and uses the type of a row, for a parent of little height. */
  isCompact?: boolean;
  /** Limits the text of a `fit` card. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function GradientQuoteCard({
  quote,
  onPress,
  actions,
  searchTerms,
  size = 'fit',
  isCompact = false,
  numberOfLines,
  style,
}: GradientQuoteCardProps): ReactElement {
  const { colors } = useTheme();
  const sourceTitle = quote.source?.title;
  const bodyStyle = [styles.body, isCompact && styles.compactBody];
  const content = (
    <>
      {!isCompact && (
        <OpeningMark text={quote.text} color={colors.onGradient} />
      )}
      {searchTerms && <HiddenMatches quote={quote} searchTerms={searchTerms} />}
      <View style={styles.text}>
        <QuoteText
          text={quote.text}
          size={isCompact ? 'row' : 'display'}
          color="onGradient"
          numberOfLines={numberOfLines}
        >
          <HighlightedText {...markMatches(quote.text, searchTerms)} />
        </QuoteText>
      </View>
    </>
  );
  const body = onPress ? (
    <Touchable onPress={() => onPress()} style={bodyStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  return (
    <View style={[styles.card, size === 'fill' && styles.fill, style]}>
      <GradientFill gradient={getQuoteGradient(quote.id)} />
      {size === 'fill' ? (
        <CardScrollView key={quote.id}>{body}</CardScrollView>
      ) : (
        body
      )}
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        <View style={styles.fill}>
          <AppText
            variant="labelStrong"
            color="onGradient"
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.attribution}
          >
            {quote.author === null ? (
              UNKNOWN_AUTHOR_LABEL
            ) : (
              <HighlightedText {...markMatches(quote.author, searchTerms)} />
            )}
          </AppText>
          {sourceTitle ? (
            <AppText
              variant="sourceTitle"
              color="onGradient"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.attribution}
            >
              <HighlightedText {...markMatches(sourceTitle, searchTerms)} />
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
  fill: { flex: 1 },
  body: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  compactBody: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  text: { flexGrow: 1, justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: 12,
    paddingTop: 12,
    paddingBottom: SPACING.md,
  },
  compactFooter: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: 6,
    paddingBottom: SPACING.sm,
  },
  attribution: { textAlign: 'left' },
});

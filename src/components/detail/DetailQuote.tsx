import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useOpenFacet } from '../../hooks/useOpenFacet';
import type { Quote } from '../../types/quote';
import { isRightToLeft } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { OpeningMark } from '../quote/OpeningMark';
import { QuoteText } from '../quote/QuoteText';

/** The full quote. Its author and category open their other quotes. */
export function DetailQuote({ quote }: { quote: Quote }): ReactElement {
  const { colors } = useTheme();
  const openFacet = useOpenFacet();
  const { text, category } = quote;
  const author = quote.author ?? UNKNOWN_AUTHOR_LABEL;
  return (
    <View style={styles.quote}>
      <OpeningMark text={text} color={colors.primary} />
      <QuoteText selectable text={text} size="display" />
      <View
        style={[styles.attribution, isRightToLeft(text) && styles.reversed]}
      >
        <Touchable
          accessibilityHint="Shows this author’s quotes"
          onPress={() =>
            openFacet({ kind: 'author', name: author, author: null })
          }
          style={styles.link}
        >
          <AppText variant="heading">{author}</AppText>
        </Touchable>
        {category !== null && (
          <Touchable
            accessibilityHint="Shows this category’s quotes"
            onPress={() =>
              openFacet({ kind: 'category', name: category, author: null })
            }
            style={styles.link}
          >
            <Tag>{category}</Tag>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  reversed: { flexDirection: 'row-reverse' },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import { RADIUS, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePinnedQuotes } from '../../hooks/usePinnedQuotes';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Quote } from '../../types/quote';
import { getQuoteGradient } from '../../utils/gradient';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';
import { QuoteText } from '../quote/QuoteText';

interface PinnedSectionProps {
  isDisabled: boolean;
}

interface PinnedCardProps extends PinnedSectionProps {
  quote: Quote;
  width: number | '100%';
}

const CARD_WIDTH = 250;
const LARGE_TEXT_CARD_WIDTH = 300;
const CARD_GAP = 10;
const MAX_FONT_SCALE = 1.5;

/** Renders nothing while no quote is pinned. */
export function PinnedSection({
  isDisabled,
}: PinnedSectionProps): ReactElement | null {
  const { data: quotes = [] } = usePinnedQuotes();
  const cardWidth = useIsLargeText() ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  const [firstQuote] = quotes;
  if (firstQuote === undefined) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View style={styles.margins}>
        <SectionHeader title={`Pinned · ${quotes.length}`} />
      </View>
      {quotes.length === 1 ? (
        <View style={styles.margins}>
          <PinnedCard quote={firstQuote} width="100%" isDisabled={isDisabled} />
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.margins, styles.cards]}
        >
          {quotes.map(quote => (
            <PinnedCard
              key={quote.id}
              quote={quote}
              width={cardWidth}
              isDisabled={isDisabled}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function PinnedCard({
  quote,
  width,
  isDisabled,
}: PinnedCardProps): ReactElement {
  const navigation = useRootNavigation();
  const author = quote.author ?? UNKNOWN_AUTHOR_LABEL;
  return (
    <Touchable
      aria-label={`Pinned: ${quote.text} ${author}`}
      disabled={isDisabled}
      onPress={() => navigation.navigate('Detail', { quoteId: quote.id })}
      style={[styles.card, { width }]}
    >
      <GradientFill gradient={getQuoteGradient(quote.id)} />
      <QuoteText
        text={quote.text}
        color="onGradient"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      />
      <View style={styles.footer}>
        <AppText
          variant="captionStrong"
          color="onGradient"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.author}
        >
          {author}
        </AppText>
        <Icon name="pin" size={18} color="onGradient" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.xs },
  margins: { paddingHorizontal: SPACING.md },
  cards: { gap: CARD_GAP },
  card: {
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 112,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  text: { fontSize: 16, lineHeight: 24 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  author: { flex: 1, textAlign: 'left' },
});

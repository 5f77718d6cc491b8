import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme';
import type { CardWindowState } from '../../hooks/useCardWindow';
import { useSearchTerms } from '../../hooks/useSearchTerms';
import { useSwipeGesture } from '../../hooks/useSwipeGesture';
import { CardPager } from './CardPager';
import { NEIGHBOR_SHRINK_FRACTION, SwipeCard } from './SwipeCard';

interface CardCarouselProps {
  cards: CardWindowState;
  size: { width: number; height: number };
}

const CARD_GAP = 12;
/** The space on each side of the current card, in which its neighbors show. */
const CARD_MARGIN = 26;
const MAX_CARD_WIDTH = 500;
const MAX_CARD_HEIGHT = 700;
/** Below this height of the carousel, a card has no room for large type. */
const MIN_REGULAR_HEIGHT = 420;

/** The current card between its two neighbors, above the previous and next buttons. */
export function CardCarousel({ cards, size }: CardCarouselProps): ReactElement {
  const { position, index, totalCount, loadedQuery, getQuoteAt } = cards;
  const windowWidth = useWindowDimensions().width;
  const searchTerms = useSearchTerms(loadedQuery?.searchText ?? '');
  const cardWidth = Math.min(size.width - 2 * CARD_MARGIN, MAX_CARD_WIDTH);
  // A single quote is its own neighbor, which stays off screen until a swipe.
  const stepWidth =
    totalCount === 1
      ? windowWidth
      : cardWidth * (1 - NEIGHBOR_SHRINK_FRACTION / 2) + CARD_GAP;
  const { gesture, scrollPosition, moveBy } = useSwipeGesture({
    initialPosition: position,
    stepWidth,
    onMove: handleMove,
  });

  function handleMove(nextPosition: number): void {
    // The keyboard of a search covers the bottom of the card.
    Keyboard.dismiss();
    cards.moveTo(nextPosition);
  }

  function handleMoveBy(stepCount: number): void {
    const quote = getQuoteAt(position + stepCount);
    if (quote) {
      AccessibilityInfo.announceForAccessibility(quote.text);
    }
    moveBy(stepCount);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.swipeArea}>
          <View style={[styles.cards, { width: cardWidth }]}>
            {[position - 1, position, position + 1].map(cardPosition => {
              const quote = getQuoteAt(cardPosition);
              return (
                quote && (
                  <SwipeCard
                    key={cardPosition}
                    quote={quote}
                    position={cardPosition}
                    scrollPosition={scrollPosition}
                    stepWidth={stepWidth}
                    isCurrent={cardPosition === position}
                    isCompact={size.height < MIN_REGULAR_HEIGHT}
                    searchTerms={searchTerms}
                  />
                )
              );
            })}
          </View>
        </View>
      </GestureDetector>
      <CardPager
        index={index}
        totalCount={totalCount}
        onMoveBy={handleMoveBy}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swipeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
  cards: { flex: 1, maxHeight: MAX_CARD_HEIGHT },
});

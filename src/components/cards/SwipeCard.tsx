import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Quote } from '../../types/quote';
import type { SearchTerm } from '../../utils/searchQuery';
import { Icon, type IconName } from '../common/Icon';
import { GradientQuoteCard } from '../quote/GradientQuoteCard';
import { FavoriteToggle, PinToggle } from '../quote/QuoteToggles';

interface SwipeCardProps {
  quote: Quote;
  position: number;
  scrollPosition: SharedValue<number>;
  stepWidth: number;
  isCurrent: boolean;
  isCompact: boolean;
  searchTerms: SearchTerm[] | undefined;
}

export const NEIGHBOR_SHRINK_FRACTION = 0.08;

/** A neighbor looks like the current card, but has no controls and is hidden from screen readers. */
export const SwipeCard = memo(function SwipeCardContent({
  quote,
  position,
  scrollPosition,
  stepWidth,
  isCurrent,
  isCompact,
  searchTerms,
}: SwipeCardProps): ReactElement {
  const navigation = useRootNavigation();
  const animatedStyle = useAnimatedStyle(() => {
    const offset = position - scrollPosition.get();
    const distance = Math.min(Math.abs(offset), 1);
    return {
      transform: [
        { translateX: offset * stepWidth },
        { scale: 1 - distance * NEIGHBOR_SHRINK_FRACTION },
      ],
    };
  });

  function handlePress(): void {
    // A touch that ends while the card is displaced was a swipe.
    if (scrollPosition.get() === position) {
      navigation.navigate('Detail', { quoteId: quote.id });
    }
  }

  return (
    <Animated.View
      testID={isCurrent ? 'current-card' : 'neighbor-card'}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <GradientQuoteCard
        quote={quote}
        size="fill"
        isCompact={isCompact}
        searchTerms={searchTerms}
        onPress={isCurrent ? handlePress : undefined}
        actions={
          isCurrent ? (
            <>
              <FavoriteToggle quote={quote} isOnGradient />
              <PinToggle quote={quote} isOnGradient />
            </>
          ) : (
            <>
              <StateIcon name={quote.isFavorite ? 'heart' : 'heart-outline'} />
              <StateIcon name={quote.isPinned ? 'pin' : 'pin-outline'} />
            </>
          )
        }
      />
    </Animated.View>
  );
});

function StateIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.icon}>
      <Icon name={name} color="onGradient" />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});

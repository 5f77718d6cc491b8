import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Quote } from '../../types/quote';
import { GradientQuoteCard } from '../quote/GradientQuoteCard';
import { FavoriteToggle } from '../quote/QuoteToggles';

interface TodayCardProps {
  quote: Quote;
}

/** Keeps the buttons below the card within reach. Detail shows the whole text. */
const MAX_LINE_COUNT = 10;
const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);

export function TodayCard({ quote }: TodayCardProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <Animated.View key={quote.id} entering={FADE_IN}>
        <GradientQuoteCard
          quote={quote}
          numberOfLines={MAX_LINE_COUNT}
          onPress={() => navigation.push('Detail', { quoteId: quote.id })}
          actions={<FavoriteToggle quote={quote} isOnGradient />}
          style={styles.card}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 292 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Quote } from '../../types/quote';
import { IconButton } from '../common/IconButton';
import { GradientQuoteCard } from '../quote/GradientQuoteCard';
import { FavoriteToggle } from '../quote/QuoteToggles';
import { ShareQuoteSheet } from '../share/ShareQuoteSheet';

interface TodayCardProps {
  quote: Quote;
}

/** A longer quote is cut to `MAX_LINE_COUNT`, to keep the buttons below it within reach. */
const MAX_UNCUT_LENGTH = 360;
const MAX_LINE_COUNT = 10;
const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);

export function TodayCard({ quote }: TodayCardProps): ReactElement {
  const navigation = useRootNavigation();
  const shareSheet = useDisclosure();
  const isLong = quote.text.length > MAX_UNCUT_LENGTH;
  return (
    <>
      <Animated.View key={quote.id} entering={FADE_IN}>
        <GradientQuoteCard
          quote={quote}
          numberOfLines={isLong ? MAX_LINE_COUNT : undefined}
          onPress={() => navigation.push('Detail', { quoteId: quote.id })}
          actions={
            <>
              <FavoriteToggle quote={quote} isOnGradient />
              <IconButton
                icon="share-variant-outline"
                label="Share"
                color="onGradient"
                onPress={shareSheet.open}
              />
            </>
          }
          style={styles.card}
        />
      </Animated.View>
      <ShareQuoteSheet
        quote={quote}
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 292 },
});

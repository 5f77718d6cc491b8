import { useScrollToTop } from '@react-navigation/native';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCardWindow } from '../../hooks/useCardWindow';
import { useFrameSource } from '../../hooks/useFrameSource';
import type { QuoteQuery } from '../../types/library';
import { LoadingState } from '../common/LoadingState';
import { LibraryErrorState } from '../quote/LibraryErrorState';
import { CardCarousel } from './CardCarousel';

interface QuoteCardsViewProps {
  query: QuoteQuery;
  /** Replaces the cards when no quote matches. */
  emptyState: (loadedQuery: QuoteQuery) => ReactElement;
  /** Floats over the results, but not over an empty or error state, whose buttons it could cover. */
  floatingButton: ReactElement;
  renderHeader?: (totalCount: number, loadedQuery: QuoteQuery) => ReactElement;
}

/** The results of `query`, one card at a time. */
export function QuoteCardsView({
  query,
  emptyState,
  floatingButton,
  renderHeader,
}: QuoteCardsViewProps): ReactElement {
  const cards = useCardWindow(query);
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });

  useFrameSource(() => ({
    query,
    quoteId: cards.getQuoteAt(cards.position)?.id,
  }));

  const scrollableRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(scrollableRef, () => ({
    scrollToTop: cards.moveToFirst,
  }));
  useScrollToTop(scrollableRef);

  function renderContent(): ReactElement {
    if (cards.error !== null) {
      return <LibraryErrorState error={cards.error} />;
    }
    if (cards.loadedQuery === null) {
      return <LoadingState />;
    }
    if (cards.totalCount === 0) {
      return emptyState(cards.loadedQuery);
    }
    return (
      <>
        {renderHeader?.(cards.totalCount, cards.loadedQuery)}
        <CardCarousel cards={cards} size={size} />
        {floatingButton}
      </>
    );
  }

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.container}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

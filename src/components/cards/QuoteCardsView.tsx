import { useScrollToTop } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCardWindow } from '../../hooks/useCardWindow';
import type { QuoteQuery } from '../../types/library';
import { LoadingState } from '../common/LoadingState';
import { LibraryErrorState } from '../quote/LibraryErrorState';
import { CardCarousel } from './CardCarousel';

interface QuoteCardsViewProps {
  query: QuoteQuery;
  /** Replaces the cards when no quote matches. */
  emptyState: (loadedQuery: QuoteQuery) => ReactElement;
  renderHeader?: (totalCount: number, loadedQuery: QuoteQuery) => ReactElement;
  onVisibleQuoteChange: (quoteId: string) => void;
}

/** The results of `query`, one card at a time. */
export function QuoteCardsView({
  query,
  emptyState,
  renderHeader,
  onVisibleQuoteChange,
}: QuoteCardsViewProps): ReactElement {
  const cards = useCardWindow(query);
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const visibleQuoteId = cards.getQuoteAt(cards.position)?.id;

  const scrollableRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(scrollableRef, () => ({
    scrollToTop: cards.moveToFirst,
  }));
  useScrollToTop(scrollableRef);

  useEffect(() => {
    if (visibleQuoteId !== undefined) {
      onVisibleQuoteChange(visibleQuoteId);
    }
  }, [visibleQuoteId, onVisibleQuoteChange]);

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

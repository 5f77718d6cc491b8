import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_SCROLL_ANCHORING } from '../../constants/lists';
import { useBackButton } from '../../hooks/useBackButton';
import { useFrameSource } from '../../hooks/useFrameSource';
import { useQuoteList } from '../../hooks/usePagedLists';
import type { QuoteSelection } from '../../hooks/useQuoteSelection';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSearchTerms } from '../../hooks/useSearchTerms';
import type { FacetKind, QuoteQuery } from '../../types/library';
import type { Quote } from '../../types/quote';
import { LoadingState } from '../common/LoadingState';
import { LibraryErrorState } from './LibraryErrorState';
import { QuoteListItem } from './QuoteListItem';
import { SelectionBar } from './SelectionBar';

interface QuoteListViewProps {
  query: QuoteQuery;
  /** From `useQuoteSelection`. A long press starts it, and the list shows its actions. */
  selection: QuoteSelection;
  /** Replaces the list when no quote matches. */
  emptyState: ReactElement | ((loadedQuery: QuoteQuery) => ReactElement);
  /** Scrolls with the rows. `loadedQuery` is the query that produced them. */
  renderHeader?: (totalCount: number, loadedQuery: QuoteQuery) => ReactElement;
  /** Floats over the results, but not over an empty or error state, whose buttons it could cover. */
  floatingButton?: ReactElement;
  /** The field that all results share. A row shows the page in place of a shared category or source. */
  facetKind?: FacetKind;
  /** The height of the home bar, on a screen without a tab bar. */
  bottomInset?: number;
}

/** In viewport heights. */
const LOAD_MORE_DISTANCE = 3;
/** Keeps the last row clear of the selection bar and of the + button. */
const BOTTOM_PADDING = 80;

/** The paged results of `query`. Pressing a row opens Detail. */
export function QuoteListView({
  query,
  selection,
  emptyState,
  renderHeader,
  floatingButton,
  facetKind,
  bottomInset = 0,
}: QuoteListViewProps): ReactElement {
  const navigation = useRootNavigation();
  const listRef = useRef<FlashListRef<Quote>>(null);
  const { quotes, totalCount, loadedQuery, error, loadMore } =
    useQuoteList(query);
  const searchTerms = useSearchTerms(loadedQuery?.searchText ?? '');
  const { isActive, selectedIds, toggleQuote, end } = selection;

  useScrollToTop(listRef);
  useFrameSource(() => ({
    query,
    quoteId: quotes[getVisibleIndex(listRef.current)]?.id,
  }));
  useBackButton(useIsFocused() && isActive, end);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadedQuery]);

  const openQuote = useCallback(
    (quoteId: string) => navigation.navigate('Detail', { quoteId }),
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<Quote>>(
    ({ item }) => (
      <QuoteListItem
        quote={item}
        facetKind={facetKind}
        searchTerms={searchTerms}
        isSelecting={isActive}
        isSelected={selectedIds.has(item.id)}
        onOpen={openQuote}
        onToggleSelection={toggleQuote}
      />
    ),
    [facetKind, searchTerms, isActive, selectedIds, openQuote, toggleQuote],
  );

  function renderContent(): ReactElement {
    if (error !== null) {
      return <LibraryErrorState error={error} />;
    }
    if (loadedQuery === null) {
      return <LoadingState />;
    }
    if (totalCount === 0) {
      return typeof emptyState === 'function'
        ? emptyState(loadedQuery)
        : emptyState;
    }
    return (
      <>
        <FlashList
          ref={listRef}
          testID="quote-list"
          data={quotes}
          keyExtractor={getQuoteId}
          renderItem={renderItem}
          ListHeaderComponent={renderHeader?.(totalCount, loadedQuery)}
          onEndReached={loadMore}
          onEndReachedThreshold={LOAD_MORE_DISTANCE}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingBottom: BOTTOM_PADDING + bottomInset,
          }}
        />
        {!isActive && floatingButton}
      </>
    );
  }

  return (
    <View style={styles.container}>
      {renderContent()}
      {isActive && (
        <SelectionBar
          selectedQuotes={quotes.filter(quote => selectedIds.has(quote.id))}
          bottomInset={bottomInset}
          onEnd={end}
        />
      )}
    </View>
  );
}

/** Returns the index of the first row whose middle is below the top edge of `list`. */
function getVisibleIndex(list: FlashListRef<Quote> | null): number {
  if (list === null) {
    return 0;
  }
  const index = Math.max(0, list.getFirstVisibleIndex());
  const layout = list.getLayout(index);
  const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return layout && layout.y + layout.height / 2 < offset ? index + 1 : index;
}

function getQuoteId(quote: Quote): string {
  return quote.id;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

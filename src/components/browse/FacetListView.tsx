import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NO_SCROLL_ANCHORING } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import { useFacetList } from '../../hooks/usePagedLists';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { FacetQuery } from '../../services/readFacets';
import type { Facet } from '../../types/library';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { NoMatches } from '../search/NoMatches';
import { FACET_KIND_TEXTS } from './facetKinds';
import { FacetRow } from './FacetRow';

interface FacetListViewProps {
  query: FacetQuery;
  onOpenMenu: (facet: Facet) => void;
  onClearSearch: () => void;
}

export function FacetListView({
  query,
  onOpenMenu,
  onClearSearch,
}: FacetListViewProps): ReactElement {
  const navigation = useRootNavigation();
  const listRef = useRef<FlashListRef<Facet>>(null);
  const { facets, isPending, isStale, error, loadMore, reload } =
    useFacetList(query);
  const { kind, searchText, order } = query;
  const openFacet = useCallback(
    (facet: Facet) => navigation.navigate('FacetQuotes', { facet }),
    [navigation],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [kind, searchText, order]);

  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  if (facets.length > 0) {
    return (
      <FlashList
        ref={listRef}
        data={facets}
        keyExtractor={facet => facet.key}
        renderItem={({ item, index }) => (
          <FacetRow
            facet={item}
            isFirst={index === 0}
            isLast={index === facets.length - 1}
            onOpen={openFacet}
            onOpenMenu={onOpenMenu}
          />
        )}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  }
  if (isPending || isStale) {
    return <LoadingState />;
  }
  if (searchText.trim() !== '') {
    return (
      <NoMatches
        message="Check the spelling, or try fewer letters."
        onClear={onClearSearch}
      />
    );
  }
  const { icon, plural, emptyMessage } = FACET_KIND_TEXTS[kind];
  return (
    <EmptyState
      icon={icon}
      title={`No ${plural.toLowerCase()} yet`}
      message={emptyMessage}
    >
      <Button
        label="Add a quote"
        icon="plus"
        onPress={() => navigation.navigate('Editor')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});

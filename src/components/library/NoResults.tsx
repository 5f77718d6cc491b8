import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { isFilterActive } from '../../services/libraryFilter';
import type { QuoteQuery } from '../../types/library';
import { truncateText } from '../../utils/text';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface NoResultsProps {
  query: QuoteQuery;
  onClearSearch: () => void;
  onClearFilter: () => void;
}

const MAX_SHOWN_SEARCH_LENGTH = 40;

const NO_FILTER_MATCHES = {
  icon: 'filter-variant',
  title: 'No quotes fit these filters',
  message: 'Try another author or category.',
} as const;

const NO_FAVORITES = {
  icon: 'heart-outline',
  title: 'No favorites yet',
  message: 'Tap the heart on a quote to keep it here.',
} as const;

/** The state of a search or a filter that no quote matches. */
export function NoResults({
  query: { searchText, filter },
  onClearSearch,
  onClearFilter,
}: NoResultsProps): ReactElement {
  if (searchText !== '') {
    const isFiltered = isFilterActive(filter);
    const shownText = truncateText(searchText, MAX_SHOWN_SEARCH_LENGTH);
    return (
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        style={styles.container}
      >
        <EmptyState
          icon="magnify"
          title="No matches"
          message={
            isFiltered
              ? `Nothing for “${shownText}” with these filters.`
              : `Nothing for “${shownText}”.\nTry fewer or shorter words.`
          }
        >
          <Button label="Clear" variant="secondary" onPress={onClearSearch} />
          {isFiltered && (
            <Button
              label="Search all quotes"
              variant="text"
              onPress={onClearFilter}
            />
          )}
        </EmptyState>
      </KeyboardAvoidingView>
    );
  }
  const hasFacets = isFilterActive({ ...filter, isFavoritesOnly: false });
  return (
    <EmptyState {...(hasFacets ? NO_FILTER_MATCHES : NO_FAVORITES)}>
      <Button
        label="Show all quotes"
        variant="secondary"
        onPress={onClearFilter}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

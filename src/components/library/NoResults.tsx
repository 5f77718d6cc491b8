import type { ReactElement } from 'react';
import { isFilterActive } from '../../services/libraryFilter';
import type { QuoteQuery } from '../../types/library';
import { truncateText } from '../../utils/text';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { NoMatches } from '../search/NoMatches';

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
      <NoMatches
        onClear={onClearSearch}
        message={
          isFiltered
            ? `Nothing for “${shownText}” with these filters.`
            : `Nothing for “${shownText}”.\nTry fewer or shorter words.`
        }
      >
        {isFiltered && (
          <Button
            label="Search all quotes"
            variant="text"
            onPress={onClearFilter}
          />
        )}
      </NoMatches>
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

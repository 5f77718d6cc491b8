import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../../constants/limits';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useQuoteList } from '../../hooks/usePagedLists';
import { useSearchTerms } from '../../hooks/useSearchTerms';
import { ALL_QUOTES_QUERY } from '../../services/readQuotes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { SearchField } from '../common/SearchField';
import { QuoteRow } from '../quote/QuoteRow';

interface QuotePickerProps {
  chosenQuoteId: string | null;
  onChoose: (quoteId: string) => void;
}

/** A searchable list of the library, for a tall sheet. */
export function QuotePicker({
  chosenQuoteId,
  onChoose,
}: QuotePickerProps): ReactElement {
  const { colors } = useTheme();
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText, SEARCH_DEBOUNCE_MS);
  const query = useMemo(
    () => ({ ...ALL_QUOTES_QUERY, searchText }),
    [searchText],
  );
  const list = useQuoteList(query);
  const loadedSearchText = list.loadedQuery?.searchText ?? '';
  const searchTerms = useSearchTerms(loadedSearchText);

  function renderResults(): ReactElement {
    if (list.error) {
      return <ErrorState error={list.error} onRetry={list.reload} />;
    }
    if (list.isPending) {
      return <LoadingState />;
    }
    if (list.totalCount === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Try fewer or different words."
        >
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => setInputText('')}
          />
        </EmptyState>
      );
    }
    return (
      <FlatList
        key={loadedSearchText}
        role="radiogroup"
        aria-label="Quotes"
        data={list.quotes}
        renderItem={({ item: quote }) => (
          <QuoteRow
            quote={quote}
            searchTerms={searchTerms}
            role="radio"
            isChecked={quote.id === chosenQuoteId}
            onPress={() => onChoose(quote.id)}
          />
        )}
        onEndReached={list.loadMore}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { backgroundColor: colors.background }]}
        contentContainerStyle={styles.rows}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <SearchField
        isInSheet
        placeholder="Search your quotes"
        value={inputText}
        onChangeText={setInputText}
        style={styles.search}
      />
      {renderResults()}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: 12 },
  search: { marginHorizontal: SPACING.md },
  list: { marginHorizontal: SPACING.sm, borderRadius: RADIUS.sheet },
  rows: { gap: SPACING.sm, padding: SPACING.sm },
});

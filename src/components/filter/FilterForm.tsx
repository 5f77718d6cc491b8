import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFilterSection } from '../../hooks/useFilterSection';
import { useMatchCount } from '../../hooks/useLibraryFilter';
import {
  createQuoteFilter,
  toggleFacet,
  type FilterKind,
  type LibraryFilter,
} from '../../services/libraryFilter';
import { ALL_QUOTES_QUERY } from '../../services/readQuotes';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SearchField } from '../common/SearchField';
import { FilterList } from './FilterList';

interface FilterFormProps {
  /** The section that is listed first. */
  firstKind: FilterKind;
  appliedFilter: LibraryFilter;
  /** The Library's search. */
  searchText: string;
  onApply: (filter: LibraryFilter) => void;
}

/** The content of the Filter sheet. Nothing changes in the Library until Apply. */
export function FilterForm({
  firstKind,
  appliedFilter,
  searchText,
  onApply,
}: FilterFormProps): ReactElement {
  const { colors } = useTheme();
  const [nameText, setNameText] = useState('');
  const [facets, setFacets] = useState(appliedFilter.facets);
  // The checked values are listed first. They move there only with a search, never under the finger.
  const [leadingFacets, setLeadingFacets] = useState(facets);
  const authors = useFilterSection('author', nameText, leadingFacets);
  const categories = useFilterSection('category', nameText, leadingFacets);
  const filter = { ...appliedFilter, facets };
  const matchCount = useMatchCount({
    ...ALL_QUOTES_QUERY,
    searchText,
    filter: createQuoteFilter(filter),
  });

  function handleChangeNameText(text: string): void {
    setNameText(text);
    setLeadingFacets(facets);
  }

  return (
    <>
      <SearchField
        isInSheet
        placeholder="Find an author or category"
        value={nameText}
        onChangeText={handleChangeNameText}
        style={styles.field}
      />
      <FilterList
        // A new search starts at the top of the list.
        key={nameText}
        sections={
          firstKind === 'author' ? [authors, categories] : [categories, authors]
        }
        checkedFacets={facets}
        onToggle={facet => setFacets(toggleFacet(facets, facet))}
      />
      <View style={[styles.footer, { borderTopColor: colors.border }]}>
        <ButtonRow>
          <Button
            label="Reset"
            variant="secondary"
            isDisabled={facets.length === 0}
            onPress={() => setFacets([])}
          />
          <Button
            label={
              matchCount === undefined
                ? 'Apply'
                : `Apply · ${formatCount(matchCount, 'quote')}`
            }
            onPress={() => onApply(filter)}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
  footer: { paddingHorizontal: SPACING.md, paddingTop: 12, borderTopWidth: 1 },
});

import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import {
  EMPTY_LIBRARY_FILTER,
  listFacetsOfKind,
  type FilterKind,
  type LibraryFilter,
} from '../../services/libraryFilter';
import type { Facet } from '../../types/library';
import { truncateText } from '../../utils/text';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { FILTER_KIND_LABELS, getFacetLabel } from './facetLabels';
import { FilterForm } from './FilterForm';

interface FilterBarProps {
  filter: LibraryFilter;
  /** The current search, which the sheet's count takes into account. */
  searchText: string;
  onChange: (filter: LibraryFilter) => void;
}

interface FacetChipProps {
  kind: FilterKind;
  facets: Facet[];
  onPress: () => void;
}

const FILTER_KINDS: FilterKind[] = ['author', 'category'];
const MAX_CHIP_LABEL_LENGTH = 20;

/** The filter chips, and the sheet that they open. */
export function FilterBar({
  filter,
  searchText,
  onChange,
}: FilterBarProps): ReactElement {
  const { colors } = useTheme();
  const [openKind, setOpenKind] = useState<FilterKind | null>(null);
  const { facets, isFavoritesOnly } = filter;
  const activeKinds = FILTER_KINDS.filter(kind =>
    facets.some(facet => facet.kind === kind),
  );
  const inactiveKinds = FILTER_KINDS.filter(
    kind => !activeKinds.includes(kind),
  );

  function handleApply(nextFilter: LibraryFilter): void {
    setOpenKind(null);
    onChange(nextFilter);
  }

  function renderFacetChip(kind: FilterKind): ReactElement {
    return (
      <FacetChip
        key={kind}
        kind={kind}
        facets={listFacetsOfKind(facets, kind)}
        onPress={() => setOpenKind(kind)}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        // Active chips come first, and a new key scrolls back to them.
        key={activeKinds.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {activeKinds.map(renderFacetChip)}
        <Chip
          role="checkbox"
          label="Favorites"
          icon={isFavoritesOnly ? 'heart' : 'heart-outline'}
          isSelected={isFavoritesOnly}
          onPress={() =>
            onChange({ facets, isFavoritesOnly: !isFavoritesOnly })
          }
        />
        {inactiveKinds.map(renderFacetChip)}
      </ScrollView>
      {facets.length > 0 && (
        <IconButton
          icon="filter-remove-outline"
          label="Clear filters"
          color="primary"
          size={22}
          onPress={() => onChange(EMPTY_LIBRARY_FILTER)}
          style={[styles.clearButton, { borderLeftColor: colors.border }]}
        />
      )}
      <Sheet
        isOpen={openKind !== null}
        onClose={() => setOpenKind(null)}
        title="Filter"
        size="tall"
      >
        {openKind !== null && (
          <FilterForm
            firstKind={openKind}
            appliedFilter={filter}
            searchText={searchText}
            onApply={handleApply}
          />
        )}
      </Sheet>
    </View>
  );
}

function FacetChip({ kind, facets, onPress }: FacetChipProps): ReactElement {
  const { singular, plural } = FILTER_KIND_LABELS[kind];
  const names = facets.map(getFacetLabel);
  const label =
    names.length > 1
      ? `${names.length} ${plural.toLowerCase()}`
      : names[0] ?? singular;
  return (
    <Chip
      label={truncateText(label, MAX_CHIP_LABEL_LENGTH)}
      accessibilityLabel={names.length > 0 ? `${singular}: ${label}` : singular}
      trailingIcon="chevron-down"
      isSelected={names.length > 0}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 2,
  },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  clearButton: { width: 56, borderLeftWidth: 1 },
});

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_SCROLL_ANCHORING } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import type { FilterSection } from '../../hooks/useFilterSection';
import { includesFacet } from '../../services/libraryFilter';
import type { Facet } from '../../types/library';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { SectionHeader } from '../common/SectionHeader';
import { FacetCheckbox } from './FacetCheckbox';
import { FILTER_KIND_LABELS } from './facetLabels';

interface FilterListProps {
  sections: FilterSection[];
  checkedFacets: Facet[];
  onToggle: (facet: Facet) => void;
}

type Row =
  | { type: 'header' | 'more'; key: string; section: FilterSection }
  | { type: 'facet'; key: string; facet: Facet };

export function FilterList({
  sections,
  checkedFacets,
  onToggle,
}: FilterListProps): ReactElement {
  const failedSection = sections.find(section => section.error !== null);
  if (failedSection) {
    return (
      <ErrorState
        error={failedSection.error}
        onRetry={() => sections.forEach(section => section.reload())}
      />
    );
  }
  if (sections.some(section => section.isPending)) {
    return <LoadingState />;
  }
  const rows = sections.flatMap(createRows);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No such author or category"
        message="Try the start of a name."
      />
    );
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'facet') {
      return (
        <FacetCheckbox
          facet={row.facet}
          isChecked={includesFacet(checkedFacets, row.facet)}
          onPress={() => onToggle(row.facet)}
        />
      );
    }
    const { plural } = FILTER_KIND_LABELS[row.section.kind];
    return row.type === 'header' ? (
      <View style={styles.header}>
        <SectionHeader title={plural} />
      </View>
    ) : (
      <Button
        label={`More ${plural.toLowerCase()}`}
        icon="chevron-down"
        variant="text"
        size="compact"
        onPress={row.section.showMore}
        style={styles.moreButton}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function createRows(section: FilterSection): Row[] {
  const { kind, facets, hasMore } = section;
  if (facets.length === 0) {
    return [];
  }
  const rows: Row[] = [{ type: 'header', key: `header:${kind}`, section }];
  for (const facet of facets) {
    rows.push({ type: 'facet', key: `${kind}:${facet.key}`, facet });
  }
  if (hasMore) {
    rows.push({ type: 'more', key: `more:${kind}`, section });
  }
  return rows;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  header: { paddingTop: SPACING.xs },
  moreButton: {
    justifyContent: 'flex-start',
    gap: 14,
    paddingLeft: SPACING.xs,
  },
});

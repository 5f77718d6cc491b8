import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FacetActions } from '../components/browse/FacetActions';
import { FACET_KIND_TEXTS } from '../components/browse/facetKinds';
import { FacetListView } from '../components/browse/FacetListView';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TabHeader } from '../components/common/TabHeader';
import { SPACING } from '../constants/theme';
import { useLibraryCounts } from '../hooks/useQuotes';
import type { FacetQuery } from '../services/readFacets';
import type { Facet } from '../types/library';

const KIND_SEGMENTS = (['author', 'category', 'source'] as const).map(kind => ({
  value: kind,
  label: FACET_KIND_TEXTS[kind].plural,
}));

export function BrowseScreen(): ReactElement {
  const [query, setQuery] = useState<FacetQuery>({
    kind: 'author',
    searchText: '',
    order: 'count',
  });
  const [menuFacet, setMenuFacet] = useState<Facet | null>(null);
  const hasQuotes = useLibraryCounts().data?.quoteCount !== 0;
  const isSortedByCount = query.order === 'count';
  const orderLabel = isSortedByCount ? 'Most quotes' : 'A to Z';

  function updateQuery(changes: Partial<FacetQuery>): void {
    setQuery({ ...query, ...changes });
  }

  return (
    <Screen>
      <TabHeader
        title="Browse"
        trailing={
          hasQuotes && (
            <Button
              variant="text"
              size="compact"
              icon="swap-vertical"
              label={orderLabel}
              accessibilityLabel={`Change order, now ${orderLabel}`}
              onPress={() =>
                updateQuery({ order: isSortedByCount ? 'name' : 'count' })
              }
            />
          )
        }
      />
      <View style={styles.controls}>
        <SegmentedControl
          label="Browse by"
          segments={KIND_SEGMENTS}
          value={query.kind}
          onChange={kind => updateQuery({ kind, searchText: '' })}
        />
        {hasQuotes && (
          <SearchField
            placeholder={FACET_KIND_TEXTS[query.kind].searchPlaceholder}
            value={query.searchText}
            onChangeText={searchText => updateQuery({ searchText })}
          />
        )}
      </View>
      <FacetListView
        query={query}
        onOpenMenu={setMenuFacet}
        onClearSearch={() => updateQuery({ searchText: '' })}
      />
      <FacetActions facet={menuFacet} onClose={() => setMenuFacet(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: 12,
  },
});

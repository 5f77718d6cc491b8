import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FACET_KIND_TEXTS } from '../components/browse/facetKinds';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionHeader } from '../components/common/SectionHeader';
import { getFacetLabel } from '../components/filter/facetLabels';
import { QuoteListView } from '../components/quote/QuoteListView';
import { SPACING } from '../constants/theme';
import { useQuoteSelection } from '../hooks/useQuoteSelection';
import { createFacetQuoteQuery } from '../services/readFacets';
import type { RootScreenProps } from '../types/navigation';
import { formatCount } from '../utils/format';

export function FacetQuotesScreen({
  navigation,
  route,
}: RootScreenProps<'FacetQuotes'>): ReactElement {
  const { facet } = route.params;
  const query = useMemo(() => createFacetQuoteQuery(facet), [facet]);
  const selection = useQuoteSelection();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={getFacetLabel(facet)} />
      <QuoteListView
        query={query}
        selection={selection}
        facetKind={facet.kind}
        bottomInset={bottom}
        renderHeader={totalCount => (
          <View style={styles.header}>
            <SectionHeader
              title={
                formatCount(totalCount, 'quote') +
                (query.sort === 'page' ? ' · in page order' : '')
              }
            />
          </View>
        )}
        emptyState={
          <EmptyState
            icon={FACET_KIND_TEXTS[facet.kind].icon}
            title="No quotes here"
            message={`No quote in your library has this ${facet.kind}.`}
          >
            <Button
              label="Go back"
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md },
});

import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SOURCE_TYPE_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { useCatalogSearch } from '../../hooks/editor/useCatalogSearch';
import type { CatalogWork } from '../../types/catalog';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { SOURCE_TYPE_ICONS } from '../quote/sourceIcons';

interface CatalogResultsProps {
  searchText: string;
  onSelect: (work: CatalogWork) => void;
  onClear: () => void;
}

export function CatalogResults({
  searchText,
  onSelect,
  onClear,
}: CatalogResultsProps): ReactElement {
  const { data: result, error, refetch } = useCatalogSearch(searchText);
  if (error) {
    return (
      <ErrorState
        title="Couldn’t search the catalog"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (result === undefined) {
    return <LoadingState />;
  }
  if (result.status === 'offline') {
    return (
      <EmptyState
        icon="wifi-off"
        title="You're offline"
        message="Reconnect to search the catalog, or type the title yourself."
      >
        <Button label="Retry" icon="refresh" onPress={refetch} />
      </EmptyState>
    );
  }
  if (result.works.length === 0) {
    return (
      <EmptyState
        icon="book-search-outline"
        title="Not in the catalog"
        message="It lists public-domain classics and sacred texts. For anything else, type the title yourself."
      >
        <Button label="Show all works" variant="secondary" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={result.works}
      keyExtractor={({ title, author }) => `${title}\n${author}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.list}
      renderItem={({ item: work }) => (
        <ListRow
          icon={SOURCE_TYPE_ICONS[work.type]}
          title={work.title}
          subtitle={work.author ?? SOURCE_TYPE_LABELS[work.type]}
          onPress={() => onSelect(work)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
});

import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { foldCase } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { SearchField } from '../common/SearchField';
import { ServiceErrorView } from './ServiceErrorView';

interface OptionListProps {
  /** Undefined until they have loaded. */
  options: string[] | undefined;
  error: Error | null;
  selectedOption: string;
  onSelect: (option: string) => void;
  onRetry: () => void;
}

const TYPE_NAME_HINT = 'You can close this and type the name instead.';

export function OptionList({
  options,
  error,
  selectedOption,
  onSelect,
  onRetry,
}: OptionListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  if (error) {
    return (
      <View style={styles.content}>
        <ServiceErrorView error={error} onRetry={onRetry} />
        <AppText variant="caption" color="textMuted">
          {TYPE_NAME_HINT}
        </AppText>
      </View>
    );
  }
  if (!options) {
    return <LoadingState />;
  }
  const searchKey = foldCase(searchText);
  return (
    <View style={styles.content}>
      <SearchField
        isInSheet
        placeholder="Search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={options.filter(option => foldCase(option).includes(searchKey))}
        keyExtractor={option => option}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            title={option}
            isChecked={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={options.length > 0 ? 'No matches' : 'The server lists none'}
            message={TYPE_NAME_HINT}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_SCROLL_ANCHORING } from '../../constants/lists';
import { NO_CATEGORY_LABEL } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { useFacetList } from '../../hooks/usePagedLists';
import { findLengthError, normalizeName } from '../../services/quoteInput';
import { formatCount } from '../../utils/format';
import { foldCase } from '../../utils/text';
import { ErrorState } from '../common/ErrorState';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

interface CategoryChoicesProps {
  /** `categoryName` is null for no category. */
  onChoose: (categoryName: string | null) => void;
}

interface SetCategorySheetProps extends CategoryChoicesProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SetCategorySheet({
  isOpen,
  onClose,
  onChoose,
}: SetCategorySheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Set category" size="tall">
      <CategoryChoices onChoose={onChoose} />
    </Sheet>
  );
}

function CategoryChoices({ onChoose }: CategoryChoicesProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const list = useFacetList({ kind: 'category', searchText, order: 'count' });
  const categories = list.facets.flatMap(({ name, ...facet }) =>
    name === null ? [] : [{ ...facet, name }],
  );
  const typedName = normalizeName(searchText);
  const lengthError = findLengthError('category', typedName ?? '');
  const canCreate =
    typedName !== null &&
    lengthError === null &&
    !categories.some(({ name }) => foldCase(name) === foldCase(typedName));

  return (
    <>
      <View style={styles.margins}>
        <SearchField
          isInSheet
          placeholder="Find or add a category"
          autoCapitalize="sentences"
          value={searchText}
          onChangeText={setSearchText}
        />
        <FieldError message={lengthError} />
      </View>
      {list.error ? (
        <ErrorState error={list.error} onRetry={list.reload} />
      ) : (
        <FlashList
          data={categories}
          keyExtractor={category => category.key}
          renderItem={({ item }) => (
            <ListRow
              icon="tag-outline"
              title={item.name}
              subtitle={formatCount(item.quoteCount, 'quote')}
              onPress={() => onChoose(item.name)}
            />
          )}
          ListHeaderComponent={
            <>
              {canCreate && (
                <ListRow
                  icon="plus"
                  title={`Add “${typedName}”`}
                  onPress={() => onChoose(typedName)}
                />
              )}
              {typedName === null && (
                <ListRow
                  icon="tag-off-outline"
                  title={NO_CATEGORY_LABEL}
                  onPress={() => onChoose(null)}
                />
              )}
            </>
          }
          onEndReached={list.loadMore}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.margins}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

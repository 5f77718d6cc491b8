import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { CatalogWork } from '../../types/catalog';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { CatalogResults } from './CatalogResults';

interface CatalogSearchProps {
  initialSearchText: string;
  onSelect: (work: CatalogWork) => void;
}

interface FindSourceSheetProps extends CatalogSearchProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FindSourceSheet({
  isOpen,
  onClose,
  ...searchProps
}: FindSourceSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Find source" size="tall">
      <CatalogSearch {...searchProps} />
    </Sheet>
  );
}

function CatalogSearch({
  initialSearchText,
  onSelect,
}: CatalogSearchProps): ReactElement {
  const [searchText, setSearchText] = useState(initialSearchText);
  return (
    <>
      <SearchField
        isInSheet
        placeholder="Search by title or author"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.field}
      />
      <CatalogResults
        searchText={searchText}
        onSelect={onSelect}
        onClear={() => setSearchText('')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});

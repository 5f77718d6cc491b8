import { useIsFocused } from '@react-navigation/native';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import type { Disclosure } from '../../hooks/useDisclosure';
import { isSearchable } from '../../utils/searchQuery';
import { Button } from '../common/Button';
import { SearchField } from '../common/SearchField';

export interface SearchBarHandle {
  clear: () => void;
}

interface LibrarySearchBarProps {
  /** Open from the moment that the field is focused until Cancel. */
  searchMode: Disclosure;
  /** Called after a pause in typing, and at once with an empty string when the text is too short. */
  onSearch: (searchText: string) => void;
  ref: Ref<SearchBarHandle>;
}

/** Owns the typed text, so that a key renders only the field. */
export function LibrarySearchBar({
  searchMode,
  onSearch,
  ref,
}: LibrarySearchBarProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (isSearchable(nextText)) {
      scheduleSearch(nextText.trim());
    } else {
      scheduleSearch.cancel();
      onSearch('');
    }
  }

  function handleCancel(): void {
    handleChangeText('');
    inputRef.current?.blur();
    searchMode.close();
  }

  useImperativeHandle(ref, () => ({ clear: () => handleChangeText('') }));
  useBackButton(useIsFocused() && searchMode.isOpen, handleCancel);

  return (
    <View style={[styles.bar, searchMode.isOpen && styles.openBar]}>
      <SearchField
        ref={inputRef}
        placeholder="Search quotes, authors, notes"
        value={text}
        onChangeText={handleChangeText}
        onFocus={searchMode.open}
        onSubmitEditing={() => scheduleSearch.flush()}
        style={styles.field}
      />
      {searchMode.isOpen && (
        <Button
          label="Cancel"
          variant="text"
          size="compact"
          onPress={handleCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  openBar: { paddingTop: SPACING.sm, paddingRight: SPACING.sm },
  field: { flex: 1 },
});

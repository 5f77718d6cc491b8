import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ImportBook } from '../../types/importPreview';
import { formatCount, formatNumber } from '../../utils/format';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface BookPickerProps {
  books: ImportBook[];
  excludedKeys: ReadonlySet<string>;
  onChange: (excludedKeys: ReadonlySet<string>) => void;
}

/** A row that opens the list of books, in which each can be unchecked. */
export function BookPicker({
  books,
  excludedKeys,
  onChange,
}: BookPickerProps): ReactElement {
  const sheet = useDisclosure();
  const areAllIncluded = excludedKeys.size === 0;
  const includedCount = books.length - excludedKeys.size;

  function toggleBook({ key }: ImportBook): void {
    const nextKeys = new Set(excludedKeys);
    if (!nextKeys.delete(key)) {
      nextKeys.add(key);
    }
    onChange(nextKeys);
  }

  function toggleAllBooks(): void {
    onChange(new Set(areAllIncluded ? books.map(book => book.key) : []));
  }

  return (
    <>
      <ListRow
        icon="bookshelf"
        title="Choose books"
        subtitle={
          areAllIncluded
            ? 'All included'
            : `${formatNumber(includedCount)} of ${formatNumber(
                books.length,
              )} included`
        }
        trailingIcon="chevron-right"
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Books"
        size="tall"
        footer={
          <ButtonRow>
            <Button
              label={areAllIncluded ? 'Select none' : 'Select all'}
              variant="secondary"
              onPress={toggleAllBooks}
            />
            <Button label="Done" onPress={sheet.close} />
          </ButtonRow>
        }
      >
        <FlashList
          data={books}
          keyExtractor={book => book.key}
          contentContainerStyle={styles.list}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: book }) => (
            <ListRow
              role="checkbox"
              title={book.title ?? 'Quotes without a book'}
              subtitle={describeBook(book)}
              numberOfLines={3}
              isChecked={!excludedKeys.has(book.key)}
              onPress={() => toggleBook(book)}
            />
          )}
        />
      </Sheet>
    </>
  );
}

function describeBook({ author, quoteCount }: ImportBook): string {
  return [author, formatCount(quoteCount, 'quote')].filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
});

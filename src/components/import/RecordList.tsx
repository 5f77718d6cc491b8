import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_SCROLL_ANCHORING } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import type { ImportRecord } from '../../types/import';
import { formatCount } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { QuoteRow } from '../quote/QuoteRow';

interface RecordListProps {
  records: ImportRecord[];
  /** Says why `records` is empty. */
  emptyMessage: string;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function RecordList({
  records,
  emptyMessage,
  children,
}: RecordListProps): ReactElement {
  return (
    <FlashList
      data={records}
      tabIndex={0}
      keyExtractor={record => String(record.recordNumber)}
      renderItem={renderRecord}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader
            title={
              records.length === 0
                ? 'Preview'
                : `Preview · ${formatCount(records.length, 'quote')} to add`
            }
          />
        </View>
      }
      ListEmptyComponent={
        <RowGroup>
          <ListRow
            icon="information-outline"
            title="No quotes to add"
            subtitle={emptyMessage}
          />
        </RowGroup>
      }
    />
  );
}

function renderRecord({
  item: { input },
}: ListRenderItemInfo<ImportRecord>): ReactElement {
  // "Page 61" of "Page 61, location 930-932".
  const position = input.source?.detail?.split(', ')[0];
  return (
    <View style={styles.row}>
      <QuoteRow quote={input} tagLabel={input.category ?? position} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  header: { gap: 12, paddingTop: SPACING.xs },
  row: { paddingBottom: 12 },
});

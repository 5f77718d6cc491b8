import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { SkippedRecord } from '../../types/import';
import type { ImportPreview } from '../../types/importPreview';
import type { QuoteInput } from '../../types/quote';
import { formatNumber } from '../../utils/format';
import { truncateText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { Sheet } from '../common/Sheet';
import { QuoteText } from '../quote/QuoteText';
import { FORMAT_LABELS } from './importLabels';

interface SkippedSheetProps {
  preview: ImportPreview;
  isOpen: boolean;
  onClose: () => void;
}

interface SkippedRowProps {
  record: SkippedRecord;
  recordNoun: string;
  onOpenEditor: (input: QuoteInput) => void;
}

const MAX_EXCERPT_LENGTH = 400;

export function SkippedSheet({
  preview: { skipped, format },
  isOpen,
  onClose,
}: SkippedSheetProps): ReactElement {
  const navigation = useRootNavigation();
  // The sheet gives way to the Editor, and returns with this screen.
  const isFocused = useIsFocused();
  // Thousands of bookmarks must not bury the few records that the user can still add.
  const records = useMemo(
    () => [
      ...skipped.filter(record => record.input !== null),
      ...skipped.filter(record => record.input === null),
    ],
    [skipped],
  );
  return (
    <Sheet
      isOpen={isOpen && isFocused}
      onClose={onClose}
      title={`${formatNumber(skipped.length)} left out`}
      size="tall"
    >
      <FlashList
        data={records}
        tabIndex={0}
        getItemType={record => (record.input ? 'editable' : 'empty')}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <SkippedRow
            record={item}
            recordNoun={FORMAT_LABELS[format].recordNoun}
            onOpenEditor={initialInput =>
              navigation.push('Editor', { initialInput })
            }
          />
        )}
      />
    </Sheet>
  );
}

function SkippedRow({
  record: { recordNumber, reason, input },
  recordNoun,
  onOpenEditor,
}: SkippedRowProps): ReactElement {
  const recordLabel = `${recordNoun} ${formatNumber(recordNumber)}`;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {[recordLabel, input?.source?.title].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="label">{reason}</AppText>
      {input && (
        <>
          <QuoteText
            text={truncateText(
              input.text || (input.notes ?? ''),
              MAX_EXCERPT_LENGTH,
            )}
            color="textMuted"
            numberOfLines={3}
          />
          <Button
            label="Open in Editor"
            accessibilityLabel={`Open in Editor: ${recordLabel}`}
            icon="pencil-outline"
            variant="secondary"
            size="compact"
            onPress={() => onOpenEditor(input)}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md },
  row: { gap: SPACING.xs, paddingVertical: 12 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});

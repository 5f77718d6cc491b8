import { useMemo, useState, type ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  DEFAULT_IMPORT_CHOICES,
  findSingleQuote,
  planImport,
} from '../../services/import/planImport';
import type {
  ImportChoices,
  ImportPreview,
  ImportResult,
} from '../../types/importPreview';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { BookPicker } from './BookPicker';
import { FileSummaryCard } from './FileSummaryCard';
import { FullQuoteCard } from './FullQuoteCard';
import { ImportCounts } from './ImportCounts';
import { ImportLayout } from './ImportLayout';
import { ImportOptions } from './ImportOptions';
import { RecordList } from './RecordList';
import { SaveActions } from './SaveActions';
import { SkippedSheet } from './SkippedSheet';

interface PreviewStepProps {
  fileName: string;
  preview: ImportPreview;
  onSaved: (result: ImportResult) => void;
  onDiscard: () => void;
  /** Opens the column picker. Absent when the header accounts for every column. */
  onChangeColumns?: () => void;
}

export function PreviewStep({
  fileName,
  preview,
  onSaved,
  onDiscard,
  onChangeColumns,
}: PreviewStepProps): ReactElement {
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  const skippedSheet = useDisclosure();
  const plan = useMemo(
    () => planImport(preview.candidates, choices),
    [preview, choices],
  );
  const singleQuote = findSingleQuote(preview);
  const hasBookChoice = preview.books.length > 1;

  function updateChoices(changes: Partial<ImportChoices>): void {
    setChoices({ ...choices, ...changes });
  }

  const options = (
    <>
      {(hasBookChoice || onChangeColumns) && (
        <RowGroup>
          {hasBookChoice && (
            <BookPicker
              books={preview.books}
              excludedKeys={choices.excludedBookKeys}
              onChange={excludedBookKeys => updateChoices({ excludedBookKeys })}
            />
          )}
          {onChangeColumns && (
            <ListRow
              icon="table-column"
              title="Change columns"
              subtitle={describeUnusedColumns(preview)}
              numberOfLines={3}
              trailingIcon="chevron-right"
              onPress={onChangeColumns}
            />
          )}
        </RowGroup>
      )}
      <ImportOptions
        format={preview.format}
        plan={plan}
        choices={choices}
        isSingleQuote={singleQuote !== null}
        onChange={updateChoices}
      />
    </>
  );

  return (
    <ImportLayout
      actions={
        <SaveActions
          preview={preview}
          choices={choices}
          quoteCount={plan.records.length}
          onSaved={onSaved}
          onDiscard={onDiscard}
        />
      }
    >
      {singleQuote ? (
        <ScreenScrollView tabIndex={0}>
          <FileSummaryCard fileName={fileName} preview={preview} />
          {options}
          <FullQuoteCard quote={singleQuote} />
        </ScreenScrollView>
      ) : (
        <RecordList
          records={plan.records}
          emptyMessage={explainEmptyPlan(preview, choices)}
        >
          <FileSummaryCard fileName={fileName} preview={preview}>
            <ImportCounts
              plan={plan}
              skippedCount={preview.skipped.length}
              onShowSkipped={skippedSheet.open}
            />
          </FileSummaryCard>
          {options}
        </RecordList>
      )}
      <SkippedSheet
        preview={preview}
        isOpen={skippedSheet.isOpen}
        onClose={skippedSheet.close}
      />
    </ImportLayout>
  );
}

function describeUnusedColumns({
  columnSelection,
}: ImportPreview): string | null {
  const names = columnSelection?.unusedColumnNames ?? [];
  return names.length > 0 ? `Not imported: ${names.join(', ')}` : null;
}

function explainEmptyPlan(
  { candidates, skipped, hasRestorableExtras }: ImportPreview,
  { excludedBookKeys }: ImportChoices,
): string {
  if (hasRestorableExtras) {
    return 'Saving still restores the rest of this backup, such as its categories.';
  }
  if (excludedBookKeys.size > 0) {
    return 'Choose more books to add their quotes.';
  }
  if (candidates.length > 0) {
    return 'There is nothing new in this file.';
  }
  return skipped.length > 0
    ? 'Everything was left out. Tap “left out” to see why.'
    : 'This file has no quotes.';
}

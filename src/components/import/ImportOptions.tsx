import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ImportFormat } from '../../types/import';
import type {
  DuplicatePolicy,
  ImportChoices,
  ImportPlan,
} from '../../types/importPreview';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

interface ImportOptionsProps {
  format: ImportFormat;
  plan: ImportPlan;
  choices: ImportChoices;
  isSingleQuote: boolean;
  onChange: (changes: Partial<ImportChoices>) => void;
}

const DUPLICATE_SEGMENTS: Segment<DuplicatePolicy>[] = [
  { value: 'skip', label: 'Skip' },
  { value: 'keepBoth', label: 'Keep both' },
];

/** The questions that the file raises: duplicates, and records of an earlier import. */
export function ImportOptions({
  format,
  plan,
  choices,
  isSingleQuote,
  onChange,
}: ImportOptionsProps): ReactElement {
  const { duplicateCount, repeatedCount, previouslyImportedCount } = plan;
  return (
    <>
      {duplicateCount + repeatedCount > 0 && (
        <View>
          <SectionHeader
            title={
              isSingleQuote
                ? 'Already in your library'
                : describeDuplicates(plan)
            }
          />
          <SegmentedControl
            label="Duplicates"
            segments={DUPLICATE_SEGMENTS}
            value={choices.duplicatePolicy}
            onChange={duplicatePolicy => onChange({ duplicatePolicy })}
          />
        </View>
      )}
      {previouslyImportedCount > 0 && (
        <View>
          <SectionHeader
            title={`${formatNumber(
              previouslyImportedCount,
            )} changed since an earlier import`}
          />
          <RowGroup>
            <SwitchRow
              label="Import again"
              isOn={choices.includesPreviouslyImported}
              onChange={includesPreviouslyImported =>
                onChange({ includesPreviouslyImported })
              }
            />
          </RowGroup>
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {format === 'kindle'
              ? 'A highlight stays out if you have since deleted or edited it here, or made it longer or shorter on your Kindle. Turn this on to add it as the Kindle has it now.'
              : 'A quote that you have since deleted or edited stays out unless you turn this on.'}
          </AppText>
        </View>
      )}
    </>
  );
}

function describeDuplicates({
  duplicateCount,
  repeatedCount,
}: ImportPlan): string {
  const subject = formatCount(duplicateCount + repeatedCount, 'is', 'are');
  if (repeatedCount === 0) {
    return `${subject} already in your library`;
  }
  return duplicateCount === 0
    ? `${subject} repeated in this file`
    : `${subject} already here or repeated`;
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});

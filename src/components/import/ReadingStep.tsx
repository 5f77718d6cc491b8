import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';
import { ImportLayout } from './ImportLayout';

interface ReadingStepProps {
  fraction: number;
  cancelLabel: string;
  onCancel: () => void;
}

export function ReadingStep({
  fraction,
  cancelLabel,
  onCancel,
}: ReadingStepProps): ReactElement {
  return (
    <ImportLayout>
      <EmptyState
        icon="file-search-outline"
        title="Reading your file…"
        message="Nothing is added until you save."
      >
        <ProgressBar label="Reading" fraction={fraction} />
        <Button
          label={cancelLabel}
          variant="text"
          onPress={onCancel}
          style={styles.cancel}
        />
      </EmptyState>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  cancel: { marginTop: SPACING.sm },
});

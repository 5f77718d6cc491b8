import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';
import type { ImportGuide } from './importGuides';

interface GuideSheetProps {
  /** Null closes the sheet. */
  guide: ImportGuide | null;
  onClose: () => void;
  onChooseFile: () => void;
}

export function GuideSheet({
  guide,
  onClose,
  onChooseFile,
}: GuideSheetProps): ReactElement {
  function handleChooseFile(): void {
    onClose();
    onChooseFile();
  }

  return (
    <Sheet
      isOpen={guide !== null}
      onClose={onClose}
      title={guide?.name ?? ''}
      footer={<Button label="Choose the file" onPress={handleChooseFile} />}
    >
      <View style={styles.steps}>
        {guide?.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <IconTile initials={String(index + 1)} size={28} />
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
        <AppText variant="caption" color="textMuted">
          {guide?.note}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.md, paddingTop: SPACING.sm },
  step: { flexDirection: 'row', gap: 12 },
  stepText: { flex: 1, paddingTop: 2 },
});

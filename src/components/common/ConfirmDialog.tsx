import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type Text } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ConfirmOptions } from '../../context/ConfirmContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DialogCard } from './DialogCard';
import { Overlay } from './Overlay';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const titleRef = useRef<Text>(null);

  function handleCancel(): void {
    onAnswer(false);
  }

  return (
    <Overlay
      isOpen
      onClose={handleCancel}
      role="alertdialog"
      label={title}
      titleRef={titleRef}
    >
      <DialogCard onBackdropPress={handleCancel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.texts}
        >
          <AppText ref={titleRef} role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textMuted">{message}</AppText>
          )}
        </ScrollView>
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={handleCancel}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </DialogCard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});

import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import type { ConfirmOptions } from '../../context/ConfirmContext';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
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
  const { colors } = useTheme();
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
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleCancel}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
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
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating,
  },
  texts: { gap: SPACING.sm },
});

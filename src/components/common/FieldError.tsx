import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconNote } from './IconNote';

/** Renders nothing without a message. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useAnnouncement(message ?? null);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <IconNote
        role="alert"
        icon="alert-circle-outline"
        variant="caption"
        color="danger"
      >
        {message}
      </IconNote>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: SPACING.xs },
});

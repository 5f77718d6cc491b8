import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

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
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingVertical: SPACING.xs },
  message: { flex: 1 },
});

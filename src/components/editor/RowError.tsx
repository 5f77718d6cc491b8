import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { FieldError } from '../common/FieldError';

/** A `FieldError` below a row of a `RowGroup`, closer to that row than to the next. */
export function RowError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: {
    marginTop: -SPACING.sm,
    marginBottom: SPACING.sm,
    pointerEvents: 'none',
  },
});

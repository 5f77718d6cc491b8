import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';

/** The scrolling body of a screen, with the standard margins and gap. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + SPACING.lg },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
});

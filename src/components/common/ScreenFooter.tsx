import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const VERTICAL_PADDING = 12;

/** A fixed bar for a screen's main action, clear of the home bar. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: bottom + VERTICAL_PADDING,
        },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: VERTICAL_PADDING, borderTopWidth: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});

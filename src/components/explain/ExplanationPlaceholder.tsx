import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

const LINE_WIDTHS = ['100%', '94%', '98%', '88%', '56%'] as const;

export function ExplanationPlaceholder(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      {LINE_WIDTHS.map(width => (
        <View
          key={width}
          style={[styles.line, { width, backgroundColor: colors.surfaceMuted }]}
        />
      ))}
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="label" color="textMuted" style={styles.statusText}>
          Writing an explanation…
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingVertical: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.pill },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  statusText: { flex: 1 },
});

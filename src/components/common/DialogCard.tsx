import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface DialogCardProps {
  onBackdropPress?: () => void;
  children: ReactNode;
}

/** A card in the center of a backdrop that fills its parent. */
export function DialogCard({
  onBackdropPress,
  children,
}: DialogCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
      {onBackdropPress && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onBackdropPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating,
  },
});

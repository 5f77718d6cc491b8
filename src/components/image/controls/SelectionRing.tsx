import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';

interface SelectionRingProps {
  isSelected: boolean;
  /** The corner radius of the content. */
  radius: number;
  children: ReactNode;
}

const RING_WIDTH = 2;

export function SelectionRing({
  isSelected,
  radius,
  children,
}: SelectionRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.ring,
        { borderRadius: radius + 2 * RING_WIDTH },
        isSelected && { borderColor: colors.primary },
      ]}
    >
      <View style={[styles.content, { borderRadius: radius }]}>
        {children}
        <View
          style={[
            styles.outline,
            { borderRadius: radius, borderColor: colors.textMuted },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  content: { overflow: 'hidden' },
  // Separates content that has the color of the panel from the panel.
  outline: { ...StyleSheet.absoluteFill, borderWidth: 1, opacity: 0.25 },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';

interface OptionStripProps {
  label: string;
  /** Buttons that precede the options. */
  leading?: ReactNode;
  /** Controls with the `radio` role. */
  children: ReactNode;
}

/** A row of options that scrolls to the edges of the screen. */
export function OptionStrip({
  label,
  leading,
  children,
}: OptionStripProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.row, styles.content]}
    >
      {leading}
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  // The selection ring of an option takes the rest of the screen margin.
  content: { paddingHorizontal: SPACING.md - SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

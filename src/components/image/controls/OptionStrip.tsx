import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SPACING } from '../../../constants/theme';

interface OptionStripProps {
  label: string;
  /** The option that is in view when the strip appears. Omit it to keep `leading` in view. */
  selectedIndex?: number;
  /** Buttons that precede the options. */
  leading?: ReactNode;
  /** Controls with the `radio` role. */
  children: ReactNode;
}

/** A row of options that scrolls to the edges of the screen. */
export function OptionStrip({
  label,
  selectedIndex = 0,
  leading,
  children,
}: OptionStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  // The options are of similar width, so their share of the content locates one closely enough.
  function scrollToSelection(contentWidth: number): void {
    const optionWidth = contentWidth / Children.count(children);
    const centerX = (selectedIndex + 0.5) * optionWidth;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, centerX - windowWidth / 2),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToSelection}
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

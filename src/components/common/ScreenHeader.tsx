import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../constants/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** `back` and `close` are buttons that leave the screen. */
  leading?: 'back' | 'close' | ReactElement;
  trailing?: ReactNode;
}

const LEAVE_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** The header of a screen above the tabs. */
export function ScreenHeader({
  title,
  leading = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {typeof leading === 'string' ? (
          <IconButton {...LEAVE_BUTTONS[leading]} onPress={navigation.goBack} />
        ) : (
          leading
        )}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>
        {trailing || <View style={styles.buttonSpace} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
  },
  side: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailing: { justifyContent: 'flex-end' },
  // Balances the leading button, so that the title is centered.
  buttonSpace: { width: MIN_TOUCH_SIZE },
  title: { flexShrink: 1, textAlign: 'center' },
});

import { Portal } from '@gorhom/portal';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {
  COMPACT_FONT_SCALE,
  MOTION_DURATION_MS,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Overlay } from '../common/Overlay';
import { ProgressBar } from '../common/ProgressBar';

interface SavingDialogProps {
  quoteCount: number;
  fraction: number;
  onCancel: () => void;
}

/** A small import finishes sooner, and a dialog for it would only flicker. */
const APPEARANCE_DELAY_MS = 150;

/** Covers the whole app: the save holds the database connection, so no other screen could load. */
export function SavingDialog({
  quoteCount,
  fraction,
  onCancel,
}: SavingDialogProps): ReactElement {
  const { colors } = useTheme();
  const titleRef = useRef<Text>(null);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const title = `Saving ${formatCount(quoteCount, 'quote')}…`;

  useEffect(() => {
    opacity.value = withDelay(
      APPEARANCE_DELAY_MS,
      withTiming(1, { duration: MOTION_DURATION_MS }),
    );
  }, [opacity]);

  return (
    <Portal>
      <Overlay
        isOpen
        onClose={onCancel}
        role="dialog"
        label={title}
        titleRef={titleRef}
      >
        <Animated.View
          style={[
            styles.backdrop,
            { backgroundColor: colors.backdrop },
            fadeStyle,
          ]}
        >
          <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
            <AppText
              ref={titleRef}
              role="heading"
              variant="title"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            <ProgressBar label="Saving" fraction={fraction} />
            <AppText variant="label" color="textMuted">
              Keep Epigraph open. If you cancel, nothing is added.
            </AppText>
            <Button label="Cancel" variant="secondary" onPress={onCancel} />
          </View>
        </Animated.View>
      </Overlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating,
  },
});

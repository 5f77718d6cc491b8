import { Portal } from '@gorhom/portal';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type Text } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { COMPACT_FONT_SCALE, MOTION_DURATION_MS } from '../../constants/theme';
import { formatCount } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DialogCard } from '../common/DialogCard';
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
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <DialogCard>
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
          </DialogCard>
        </Animated.View>
      </Overlay>
    </Portal>
  );
}

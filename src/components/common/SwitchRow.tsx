import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  MOTION_DURATION_MS,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({
  label,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  function handlePress(): void {
    haptics.playEffect(isOn ? 'toggleOff' : 'toggleOn');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? colors.primary : colors.border },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.onGradient },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
  },
  label: { flex: 1 },
  track: { width: 48, height: 28, padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.segment,
  },
});

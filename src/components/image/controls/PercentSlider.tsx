import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { AppText } from '../../common/AppText';

interface PercentSliderProps {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
}

const STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The whole row is one adjustable element, so a screen reader announces the percent that it shows. */
export function PercentSlider({
  label,
  value,
  minValue,
  maxValue,
  onChange,
}: PercentSliderProps): ReactElement {
  const { colors } = useTheme();

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? STEP : -STEP;
    onChange(Math.min(maxValue, Math.max(minValue, value + change)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={minValue}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={`${value}%`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={styles.row}
    >
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <View aria-hidden style={styles.track}>
        <Slider
          value={value}
          minimumValue={minValue}
          maximumValue={maxValue}
          step={STEP}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <AppText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {`${value}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  track: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.sm },
  slider: { height: MIN_TOUCH_SIZE },
  value: { minWidth: 44, textAlign: 'right' },
});

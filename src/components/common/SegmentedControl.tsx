import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const foreground = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [
                  styles.selected,
                  { backgroundColor: colors.surfaceRaised },
                ],
              ]}
            >
              {segment.icon ? (
                <Icon name={segment.icon} size={22} color={foreground} />
              ) : (
                <AppText
                  variant="labelStrong"
                  color={foreground}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {segment.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 48, padding: 3 },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 6,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
  selected: { boxShadow: SHADOWS.segment },
});

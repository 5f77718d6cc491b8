import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type ColorName,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` is a pill for headers and rows. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_FONT_SCALE = 1.5;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.text,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={colors[foreground]}
        />
      )}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={size === 'regular' ? 'button' : 'labelStrong'}
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 50, borderRadius: RADIUS.control },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  text: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

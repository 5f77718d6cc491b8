import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}

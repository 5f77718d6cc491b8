import type { ComponentType, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  /** Inside a sheet, the field must tell the sheet to move above the keyboard. */
  isInSheet?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed text field without a frame. */
export function AppTextInput({
  isInSheet = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  const { SheetTextInput } = useServices();
  const Input: ComponentType<TextInputProps> = isInSheet
    ? SheetTextInput
    : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { QuoteForm } from '../../hooks/editor/useQuoteForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { AppTextInput, type AppTextInputProps } from '../common/AppTextInput';
import { RowError } from './RowError';

export type RowFieldName =
  | 'author'
  | 'category'
  | 'sourceTitle'
  | 'sourceDetail'
  | 'sourceUrl';

interface FieldRowProps extends AppTextInputProps {
  form: QuoteForm;
  name: RowFieldName;
  label: string;
  /** Receives the focus from the keyboard's Next key. */
  nextName: RowFieldName | 'notes';
  /** Suggestions, below the field. */
  children?: ReactNode;
}

const ROW_HEIGHT = 52;

/** A labeled text field in a `RowGroup`, with its error. The label moves above it at a large text size. */
export function FieldRow({
  form,
  name,
  label,
  nextName,
  children,
  onChangeText,
  onFocus,
  ...inputProps
}: FieldRowProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View>
      <View style={isLargeText ? styles.stack : styles.row}>
        <AppText
          aria-hidden
          variant="label"
          color={isFocused ? 'primary' : 'textMuted'}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppTextInput
          aria-label={label}
          enterKeyHint="next"
          submitBehavior="submit"
          {...inputProps}
          ref={field.ref}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => form.setFocus(nextName)}
          style={[styles.input, !isLargeText && styles.rowInput]}
        />
      </View>
      <RowError message={fieldState.error?.message} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { paddingTop: SPACING.sm },
  label: { minWidth: 72 },
  input: { minHeight: ROW_HEIGHT },
  rowInput: { flex: 1 },
});

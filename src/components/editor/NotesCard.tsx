import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import type { QuoteForm } from '../../hooks/editor/useQuoteForm';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { LengthCounter } from './LengthCounter';

interface NotesCardProps {
  form: QuoteForm;
  onFocus: () => void;
}

export function NotesCard({ form, onFocus }: NotesCardProps): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'notes',
  });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText aria-hidden variant="label" color="textMuted">
          Notes
        </AppText>
        {field.value !== '' && (
          <LengthCounter field="notes" value={field.value} />
        )}
      </View>
      <AppTextInput
        ref={field.ref}
        aria-label="Notes"
        placeholder="Why it stayed with you"
        multiline
        value={field.value}
        onChangeText={field.onChange}
        onFocus={onFocus}
        style={[TYPOGRAPHY.body, styles.input]}
      />
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: { maxHeight: 216 },
});

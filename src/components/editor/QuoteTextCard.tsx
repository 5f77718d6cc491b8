import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  FONTS,
  RIGHT_TO_LEFT_TEXT,
  SPACING,
  TYPOGRAPHY,
} from '../../constants/theme';
import { usePaste } from '../../hooks/editor/usePaste';
import type { QuoteForm } from '../../hooks/editor/useQuoteForm';
import type { PasteSplit } from '../../services/editor/paste';
import { isRightToLeft } from '../../utils/text';
import { AppTextInput } from '../common/AppTextInput';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FieldError } from '../common/FieldError';
import { EditorNotice } from './EditorNotice';
import { LengthCounter } from './LengthCounter';

interface QuoteTextCardProps {
  form: QuoteForm;
  initialSplit: PasteSplit | null;
  shouldAutoFocus: boolean;
  onFocus: () => void;
}

/** A longer quote is set in the smaller type of a list row. */
const MAX_SHORT_LENGTH = 260;
/** Leaves room for several words on a line. */
const MAX_FONT_SCALE = 1.7;

export function QuoteTextCard({
  form,
  initialSplit,
  shouldAutoFocus,
  onFocus,
}: QuoteTextCardProps): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const { pasteClipboard, undoSplit } = usePaste(form, initialSplit);
  return (
    <>
      <Card style={styles.card}>
        <AppTextInput
          ref={field.ref}
          aria-label="Quote"
          placeholder="Type or paste a quote"
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoFocus={shouldAutoFocus}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={onFocus}
          style={[
            styles.input,
            field.value.length > MAX_SHORT_LENGTH && TYPOGRAPHY.quote,
            isRightToLeft(field.value) && styles.rightToLeft,
          ]}
        />
        <FieldError message={fieldState.error?.message} />
        <View style={styles.footer}>
          <Chip
            label="Paste"
            icon="content-paste"
            isSelected
            onPress={pasteClipboard}
          />
          <LengthCounter field="text" value={field.value} />
        </View>
      </Card>
      {undoSplit && (
        <EditorNotice
          icon="auto-fix"
          message="Split into fields below."
          action={
            <Button
              label="Undo split"
              variant="text"
              size="compact"
              onPress={undoSplit}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  input: {
    minHeight: 90,
    // Longer text scrolls inside the field, so that the counter and the error stay in view.
    maxHeight: 260,
    fontFamily: FONTS.serif,
    fontSize: 21,
    lineHeight: 30,
  },
  rightToLeft: RIGHT_TO_LEFT_TEXT,
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

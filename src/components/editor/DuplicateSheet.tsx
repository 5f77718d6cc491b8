import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Quote } from '../../types/quote';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../common/Sheet';
import { QuoteText } from '../quote/QuoteText';

interface DuplicateSheetProps {
  /** The existing quote. Null closes the sheet. */
  duplicate: Quote | null;
  onView: (quoteId: string) => void;
  onSave: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicate,
  onView,
  onSave,
  onClose,
}: DuplicateSheetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet
      isOpen={duplicate !== null}
      onClose={onClose}
      title="Already in your library"
      footer={
        duplicate && (
          <ButtonRow>
            <Button
              label="View existing"
              variant="secondary"
              onPress={() => onView(duplicate.id)}
            />
            <Button label="Save anyway" onPress={onSave} />
          </ButtonRow>
        )
      }
    >
      {duplicate && (
        <View style={[styles.quote, { backgroundColor: colors.surfaceMuted }]}>
          <QuoteText text={duplicate.text} numberOfLines={4} />
          <View>
            <AppText variant="labelStrong">
              {duplicate.author ?? UNKNOWN_AUTHOR_LABEL}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {`Added ${format(duplicate.createdAt, 'd MMMM yyyy')}`}
            </AppText>
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quote: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
});

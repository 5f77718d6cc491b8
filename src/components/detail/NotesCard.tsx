import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RIGHT_TO_LEFT_TEXT, SPACING } from '../../constants/theme';
import { isRightToLeft } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function NotesCard({ notes }: { notes: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="textMuted">
        Your notes
      </AppText>
      <AppText selectable style={isRightToLeft(notes) && styles.rightToLeft}>
        {notes}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  rightToLeft: RIGHT_TO_LEFT_TEXT,
});

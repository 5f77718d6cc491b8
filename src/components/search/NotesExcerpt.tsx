import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { createExcerpt } from '../../utils/excerpt';
import type { SearchTerm } from '../../utils/searchQuery';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { HighlightedText, markMatches } from './HighlightedText';

interface NotesExcerptProps {
  notes: string;
  searchTerms: SearchTerm[];
}

const MAX_EXCERPT_LENGTH = 72;

/** Renders nothing unless `notes` has a match. */
export function NotesExcerpt({
  notes,
  searchTerms,
}: NotesExcerptProps): ReactElement | null {
  const { colors } = useTheme();
  const markedNotes = markMatches(notes, searchTerms);
  if (markedNotes.highlights.length === 0) {
    return null;
  }
  return (
    <View style={[styles.excerpt, { backgroundColor: colors.background }]}>
      <Icon name="note-text-outline" size={18} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        <HighlightedText {...createExcerpt(markedNotes, MAX_EXCERPT_LENGTH)} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  text: { flex: 1 },
});

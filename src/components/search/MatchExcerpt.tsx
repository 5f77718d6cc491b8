import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { createExcerpt } from '../../utils/excerpt';
import type { SearchTerm } from '../../utils/searchQuery';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { HighlightedText, markMatches } from './HighlightedText';

interface MatchExcerptProps {
  /** Names the field that `text` comes from. */
  icon: IconName;
  text: string;
  searchTerms: SearchTerm[];
}

const MAX_EXCERPT_LENGTH = 72;

/** Renders nothing unless `text` has a match. */
export function MatchExcerpt({
  icon,
  text,
  searchTerms,
}: MatchExcerptProps): ReactElement | null {
  const { colors } = useTheme();
  const markedText = markMatches(text, searchTerms);
  if (markedText.highlights.length === 0) {
    return null;
  }
  return (
    <View style={[styles.excerpt, { backgroundColor: colors.background }]}>
      <Icon name={icon} size={18} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        <HighlightedText {...createExcerpt(markedText, MAX_EXCERPT_LENGTH)} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  text: { flex: 1 },
});

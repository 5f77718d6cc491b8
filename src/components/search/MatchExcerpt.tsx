import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { createExcerpt } from '../../utils/excerpt';
import type { SearchTerm } from '../../utils/searchQuery';
import type { IconName } from '../common/Icon';
import { IconNote } from '../common/IconNote';
import { HighlightedText, markMatches } from './HighlightedText';

interface MatchExcerptProps {
  /** Names the field that `text` comes from. */
  icon: IconName;
  text: string;
  searchTerms: SearchTerm[];
  isOnGradient?: boolean;
}

const MAX_EXCERPT_LENGTH = 72;

/** Renders nothing unless `text` has a match. */
export function MatchExcerpt({
  icon,
  text,
  searchTerms,
  isOnGradient = false,
}: MatchExcerptProps): ReactElement | null {
  const { colors } = useTheme();
  const markedText = markMatches(text, searchTerms);
  if (markedText.highlights.length === 0) {
    return null;
  }
  const backgroundColor = isOnGradient
    ? colors.gradientPanel
    : colors.background;
  return (
    <View style={[styles.excerpt, { backgroundColor }]}>
      <IconNote
        icon={icon}
        variant="caption"
        color={isOnGradient ? 'onGradient' : 'textMuted'}
      >
        <HighlightedText {...createExcerpt(markedText, MAX_EXCERPT_LENGTH)} />
      </IconNote>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { padding: SPACING.sm, borderRadius: SPACING.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { MarkedText } from '../../utils/excerpt';
import { findHighlights } from '../../utils/highlight';
import type { SearchTerm } from '../../utils/searchQuery';

export function markMatches(
  text: string,
  searchTerms: SearchTerm[] = [],
): MarkedText {
  const highlights =
    searchTerms.length > 0 ? findHighlights(text, searchTerms) : [];
  return { text, highlights };
}

/** The content of a text component, from which it inherits its font. */
export function HighlightedText({
  text,
  highlights,
}: MarkedText): ReactElement {
  const { colors } = useTheme();
  const parts: ReactNode[] = [];
  let index = 0;
  for (const { start, end } of highlights) {
    parts.push(
      text.slice(index, start),
      <Text
        key={start}
        testID="search-highlight"
        style={{ color: colors.text, backgroundColor: colors.searchHighlight }}
      >
        {text.slice(start, end)}
      </Text>,
    );
    index = end;
  }
  parts.push(text.slice(index));
  return <>{parts}</>;
}

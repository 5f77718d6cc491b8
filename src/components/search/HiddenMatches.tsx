import type { ReactElement } from 'react';
import type { Quote } from '../../types/quote';
import { findHighlights } from '../../utils/highlight';
import type { SearchTerm } from '../../utils/searchQuery';
import { MatchExcerpt } from './MatchExcerpt';

interface HiddenMatchesProps {
  quote: Quote;
  searchTerms: SearchTerm[];
}

/** About as many characters as a card shows before it scrolls. */
const VISIBLE_TEXT_LENGTH = 240;

/** Excerpts of the matches that a card does not show: far into its text, in its category or in its notes. */
export function HiddenMatches({
  quote: { text, category, notes },
  searchTerms,
}: HiddenMatchesProps): ReactElement {
  const firstMatchIndex = findHighlights(text, searchTerms)[0]?.start ?? 0;
  return (
    <>
      {firstMatchIndex > VISIBLE_TEXT_LENGTH && (
        <MatchExcerpt
          isOnGradient
          icon="text-search"
          text={text}
          searchTerms={searchTerms}
        />
      )}
      {category !== null && (
        <MatchExcerpt
          isOnGradient
          icon="tag-outline"
          text={category}
          searchTerms={searchTerms}
        />
      )}
      {notes !== null && (
        <MatchExcerpt
          isOnGradient
          icon="note-text-outline"
          text={notes}
          searchTerms={searchTerms}
        />
      )}
    </>
  );
}

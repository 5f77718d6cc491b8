import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { FacetKind } from '../../types/library';
import type { Quote } from '../../types/quote';
import type { SearchTerm } from '../../utils/searchQuery';
import { QuoteRow } from './QuoteRow';
import { FavoriteToggle } from './QuoteToggles';

interface QuoteListItemProps {
  quote: Quote;
  facetKind: FacetKind | undefined;
  searchTerms: SearchTerm[] | undefined;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (quoteId: string) => void;
  onToggleSelection: (quoteId: string) => void;
}

/** Memoized, so that a change to one quote renders one row. */
export const QuoteListItem = memo(function QuoteListItemContent({
  quote,
  facetKind,
  searchTerms,
  isSelecting,
  isSelected,
  onOpen,
  onToggleSelection,
}: QuoteListItemProps): ReactElement {
  const onPress = isSelecting ? onToggleSelection : onOpen;
  const isTagDetail = facetKind === 'category' || facetKind === 'source';
  return (
    <View testID="quote-row" style={styles.item}>
      <QuoteRow
        quote={quote}
        tagLabel={isTagDetail ? quote.source?.detail ?? null : quote.category}
        isSourceTitleHidden={facetKind === 'source'}
        searchTerms={searchTerms}
        role={isSelecting ? 'checkbox' : 'button'}
        isChecked={isSelected}
        onPress={() => onPress(quote.id)}
        onLongPress={() => onToggleSelection(quote.id)}
        accessory={
          isSelecting ? undefined : <FavoriteToggle quote={quote} size={22} />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.md, paddingBottom: 10 },
});

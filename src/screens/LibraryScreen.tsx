import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { AddQuoteButton } from '../components/library/AddQuoteButton';
import { EmptyLibrary } from '../components/library/EmptyLibrary';
import { QuoteListView } from '../components/quote/QuoteListView';
import { useLibraryCounts } from '../hooks/useQuotes';
import { useQuoteSelection } from '../hooks/useQuoteSelection';
import { ALL_QUOTES_QUERY } from '../services/readQuotes';

export function LibraryScreen(): ReactElement {
  const selection = useQuoteSelection();
  const hasQuotes = Boolean(useLibraryCounts().data?.quoteCount);
  return (
    <Screen>
      <TabHeader title="Library" />
      <QuoteListView
        query={ALL_QUOTES_QUERY}
        selection={selection}
        emptyState={<EmptyLibrary />}
      />
      {hasQuotes && !selection.isActive && <AddQuoteButton />}
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { QuoteDetail } from '../components/detail/QuoteDetail';
import { UnavailableQuote } from '../components/quote/UnavailableQuote';
import { useQuoteActions } from '../hooks/useQuoteActions';
import { useQuote } from '../hooks/useQuotes';
import type { RootScreenProps } from '../types/navigation';
import type { Quote } from '../types/quote';

export function DetailScreen({
  navigation,
  route,
}: RootScreenProps<'Detail'>): ReactElement {
  const result = useQuote(route.params.quoteId);
  const { confirmDeletion } = useQuoteActions();
  // Stays on the screen between the deletion and the end of the closing transition.
  const [quoteBeingDeleted, setQuoteBeingDeleted] = useState<Quote | null>(
    null,
  );
  const quote = result.data ?? quoteBeingDeleted;

  async function deleteQuote(): Promise<void> {
    setQuoteBeingDeleted(quote);
    if (await confirmDeletion([route.params.quoteId])) {
      navigation.goBack();
    } else {
      setQuoteBeingDeleted(null);
    }
  }

  return quote ? (
    <QuoteDetail key={quote.id} quote={quote} onDelete={deleteQuote} />
  ) : (
    <UnavailableQuote result={result} />
  );
}

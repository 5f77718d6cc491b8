import type { ReactElement } from 'react';
import { showToast } from '../../context/toast';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWidgetActions, useWidgetOverview } from '../../hooks/useWidget';
import type { Quote } from '../../types/quote';
import { ListRow } from '../common/ListRow';

interface UseInWidgetRowProps {
  quote: Quote;
}

/** Chooses `quote` for the widget. For the quote that is already chosen, it opens the widget's settings. */
export function UseInWidgetRow({ quote }: UseInWidgetRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { data: overview } = useWidgetOverview();
  const { pinQuote } = useWidgetActions();

  async function chooseQuote(): Promise<void> {
    if (await pinQuote(quote.id)) {
      showToast('Your widget now shows this quote');
    }
  }

  if (overview?.mode === 'pinned' && overview.quote?.id === quote.id) {
    return (
      <ListRow
        icon="check"
        title="On your widget"
        subtitle="Stays until you change it"
        subtitleColor="success"
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('WidgetSettings')}
      />
    );
  }
  return (
    <ListRow
      icon="widgets-outline"
      title="Use in widget"
      subtitle="Keep it on your home screen"
      onPress={chooseQuote}
    />
  );
}

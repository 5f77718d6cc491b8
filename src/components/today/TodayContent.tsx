import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWidgetActions } from '../../hooks/useWidget';
import type { WidgetOverview } from '../../services/widget/readWidget';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { QuoteCardsIllustration } from '../quote/QuoteCardsIllustration';
import { EarlierDays } from './EarlierDays';
import { TodayCard } from './TodayCard';
import { TodayHint } from './TodayHint';

interface TodayContentProps {
  overview: WidgetOverview;
}

export function TodayContent({ overview }: TodayContentProps): ReactElement {
  const navigation = useRootNavigation();
  const { showAnotherQuote, refresh } = useWidgetActions();
  const { quote, mode, pool, earlierDays } = overview;

  if (pool.quoteCount === 0) {
    return (
      <EmptyState
        illustration={<QuoteCardsIllustration />}
        title="A quote for each day"
        message="Every morning one of your quotes appears here and on your home screen."
      >
        <Button
          label="Add your first quote"
          icon="plus"
          onPress={() => navigation.push('Editor')}
        />
      </EmptyState>
    );
  }
  if (quote === null) {
    return (
      <ErrorState
        title="Couldn’t pick today’s quote"
        error={null}
        onRetry={refresh}
      />
    );
  }
  return (
    <ScreenScrollView>
      <TodayCard quote={quote} />
      <ButtonRow>
        {mode === 'rotate' && pool.quoteCount > 1 && (
          <Button
            label="Another one"
            icon="shuffle-variant"
            variant="secondary"
            onPress={showAnotherQuote}
          />
        )}
        <Button
          label="Photo frame"
          icon="image-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Frame', { quoteId: quote.id, trigger: 'menu' })
          }
        />
      </ButtonRow>
      <TodayHint overview={overview} />
      {earlierDays.length > 0 && <EarlierDays days={earlierDays} />}
    </ScreenScrollView>
  );
}

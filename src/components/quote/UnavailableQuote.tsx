import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** The screen to show while a `useQuote` result holds no quote: loading, failed or deleted. */
export function UnavailableQuote({
  result,
}: {
  result: UseQueryResult;
}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader />
      {result.isPending && <LoadingState />}
      {result.isError && (
        <ErrorState error={result.error} onRetry={result.refetch} />
      )}
      {result.isSuccess && (
        <EmptyState
          icon="text-box-remove-outline"
          title="This quote was deleted"
          message="It’s no longer in your library."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '../common/ErrorState';

/** Retry repeats every read that failed, since one database fault fails several at once. */
export function LibraryErrorState({ error }: { error: Error }): ReactElement {
  const queryClient = useQueryClient();
  return (
    <ErrorState
      title="Couldn’t load your quotes"
      error={error}
      onRetry={() =>
        queryClient.invalidateQueries({
          predicate: query => query.state.status === 'error',
        })
      }
    />
  );
}

import type { ReactElement } from 'react';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';

interface StartupScreenProps {
  /** Undefined while the database is opening. */
  error: unknown;
  onRetry: () => void;
}

export function StartupScreen({
  error,
  onRetry,
}: StartupScreenProps): ReactElement {
  return (
    <Screen>
      {error === undefined ? (
        <LoadingState />
      ) : (
        <ErrorState
          title="Couldn’t open your library"
          error={error}
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}

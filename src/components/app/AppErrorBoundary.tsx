import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';

export function AppErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
  );
}

function ErrorFallback({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        error={error}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

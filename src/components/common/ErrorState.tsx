import type { ReactElement } from 'react';
import { getErrorMessage } from '../../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Couldn’t load this',
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const message = getErrorMessage(
    error,
    'Nothing was changed or removed. Please try again.',
  );
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

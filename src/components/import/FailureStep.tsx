import type { ReactElement } from 'react';
import {
  ImportRefusedError,
  NewerVersionError,
} from '../../formats/importErrors';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ImportLayout } from './ImportLayout';

interface FailureStepProps {
  error: unknown;
  /** True for a file from another app, which cannot be exchanged for a different one. */
  isIncomingFile: boolean;
  onOpenFile: () => void;
  onDiscard: () => void;
  /** Leaves an incoming file in the queue, for the next launch. */
  onPostpone: () => void;
}

export function FailureStep({
  error,
  isIncomingFile,
  onOpenFile,
  onDiscard,
  onPostpone,
}: FailureStepProps): ReactElement {
  const isRefusal = error instanceof ImportRefusedError;
  const canSucceedLater = !isRefusal || error instanceof NewerVersionError;
  return (
    <ImportLayout>
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title={isRefusal ? error.title : 'Couldn’t read this file'}
        message={isRefusal ? error.hint : getErrorMessage(error)}
      >
        {!isIncomingFile && (
          <Button label="Choose another file" onPress={onOpenFile} />
        )}
        {isIncomingFile && !isRefusal && (
          <Button label="Retry" icon="refresh" onPress={onOpenFile} />
        )}
        {isIncomingFile && canSucceedLater && (
          <Button
            label="Keep for later"
            variant="secondary"
            onPress={onPostpone}
          />
        )}
        {isIncomingFile && (
          <Button
            label="Discard"
            variant={canSucceedLater ? 'text' : 'secondary'}
            onPress={onDiscard}
          />
        )}
      </EmptyState>
    </ImportLayout>
  );
}

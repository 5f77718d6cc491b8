import type { ReactElement } from 'react';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import type { CancellableMutation } from '../../hooks/useCancellableMutation';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ScreenFooter } from '../common/ScreenFooter';
import { IconNote } from '../common/IconNote';
import { ServiceErrorMessage } from './ServiceErrorMessage';

interface ServiceFormFooterProps {
  test: Pick<CancellableMutation<never, void>, 'status' | 'error'>;
  isSaving: boolean;
  onTest: () => void;
  onSave: () => void;
}

/** Test and Save, with the result of the test above them. */
export function ServiceFormFooter({
  test,
  isSaving,
  onTest,
  onSave,
}: ServiceFormFooterProps): ReactElement {
  return (
    <ScreenFooter>
      {test.status === 'success' && (
        <IconNote
          role="alert"
          aria-live="polite"
          icon="check-circle"
          color="success"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Key works. The server answered.
        </IconNote>
      )}
      {test.error && <ServiceErrorMessage error={test.error} />}
      <ButtonRow>
        <Button
          label={test.error ? 'Retry' : 'Test'}
          variant="secondary"
          isLoading={test.status === 'pending'}
          onPress={onTest}
        />
        <Button label="Save" isLoading={isSaving} onPress={onSave} />
      </ButtonRow>
    </ScreenFooter>
  );
}
